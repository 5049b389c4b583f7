/** What the sample's people do, each through the server's own use case. */
import { sumQty } from '@tidecall/domain/quantity';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Delivery } from '@tidecall/domain/schemas/deliveries';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../server/context';
import { toInstant } from '../../server/database/columns';
import { recordDelivery } from '../../server/modules/deliveries/record-delivery';
import { addListing } from '../../server/modules/listings/add-listing';
import { placeOrders } from '../../server/modules/orders/place-orders';
import { getOrder } from '../../server/modules/orders/queries';
import { notFound } from '../../server/refuse';
import type { SampleBuyer, SamplePerson } from './data/people';
import { recall } from './ledger';
import type { DatedOffer } from './schedule';

export function userOf({ db }: Context, { email }: SamplePerson): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('contact', '=', email)
    .executeTakeFirstOrThrow(() => notFound('account'));
}

/** Of the harvester that the ledger holds under this key. */
export async function harvesterIdOf(context: Context, key: string): Promise<string> {
  const id = await recall(context, key);
  if (!id) throw notFound('harvester');
  return id;
}

export async function publish(
  context: Context,
  { harvester, product, harvestDay, cutoff }: Omit<DatedOffer, 'slot'>,
): Promise<Listing> {
  const harvesterId = await harvesterIdOf(context, harvester.email);
  const cutoffAt = toInstant(cutoff);
  return addListing(context, {
    ...product,
    harvesterId,
    harvestDay,
    cutoffAt,
    status: 'published',
  });
}

export async function order(
  context: Context,
  buyer: SampleBuyer,
  cart: { listing: Listing; qty: number }[],
): Promise<Order[]> {
  const lines = cart.map(({ listing, qty }) => ({
    listingId: listing.id,
    requestedQty: qty,
    unitPrice: listing.pricePerUnit,
  }));
  return placeOrders(context, await userOf(context, buyer), { lines });
}

/** Fish sold by the kilogram come in a little heavy. */
export async function deliver(context: Context, id: string): Promise<Delivery> {
  const { lines } = await getOrder(context, id);
  const weighed = lines.map((line) => ({
    lineId: line.id,
    deliveredQty: line.confirmedQty ? sumQty([line.confirmedQty, line.unit === 'kg' ? 0.2 : 0]) : 0,
  }));
  return recordDelivery(context, { orderId: id, lines: weighed, confirmOver: true });
}
