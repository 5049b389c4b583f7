import { toThousandths } from '@tidecall/domain/quantity';
import { newId, toInstant } from '../../database/columns';
import { nextCount } from '../../database/next-count';
import type { OrderRow } from '../../database/tables/orders';
import type { Tx } from '../../database/transact';
import type { Reservation } from './stock';

/** From 1001, so that an order's number is never mistaken for a quantity. */
export async function nextOrderNumber(tx: Tx): Promise<number> {
  return 1000 + (await nextCount(tx, 'orders'));
}

/** Stores one delivery day's reservations as an order, and returns its id. */
export async function insertOrder(
  tx: Tx,
  checkout: Pick<OrderRow, 'restaurantId' | 'checkoutKey' | 'cartHash'>,
  reservations: [Reservation, ...Reservation[]],
): Promise<string> {
  const id = newId();
  const number = await nextOrderNumber(tx);
  const { weekStart, deliveryDate } = reservations[0].listing;
  await tx.db
    .insertInto('orders')
    .values({
      ...checkout,
      id,
      number,
      weekStart,
      deliveryDate,
      status: 'submitted',
      upcoming: 1,
      createdAt: toInstant(tx.now),
    })
    .execute();

  const lines = reservations.map(({ listing, requestedQty }, position) => ({
    id: newId(),
    orderId: id,
    listingId: listing.id,
    position,
    queuePlace: number,
    species: listing.species,
    unit: listing.unit,
    unitPrice: listing.pricePerUnit,
    requestedQty: toThousandths(requestedQty),
  }));
  await tx.db.insertInto('orderLines').values(lines).execute();
  return id;
}
