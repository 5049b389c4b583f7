import { randomUUID } from 'node:crypto';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { assert } from 'vitest';
import { cartOf, type CartLine } from '../support/samples';
import { DOWNTIME } from './doomed-server';
import type { DoomedMarket } from './open-doomed-market';
import { unless, type PatientClient } from './patient-client';
import type { Purchase } from './plan';

export interface Sale {
  purchase: Purchase;
  buyer: PatientClient;
  orderId: string;
}

export type OrderedTrip = NonNullable<Awaited<ReturnType<typeof takeOrders>>>;

/** Gives the sale, unless it is refused or cancelled. */
async function buy(
  { buyers, ledger }: DoomedMarket,
  listings: readonly Listing[],
  purchase: Purchase,
): Promise<Sale | undefined> {
  const buyer = buyers[purchase.buyer];
  assert(buyer);
  const chosen = listings.filter((_, index) => purchase.listings.includes(index));
  const cart = cartOf(...chosen.map((listing): CartLine => [listing, purchase.qty]));
  const placing = buyer.post<{ items: Order[] }>('/orders', cart, {
    'idempotency-key': randomUUID(),
  });
  const order = (await unless(/Only .* left|has closed/, placing))?.items[0];
  if (!order) return undefined;

  const { id, number, createdAt } = order;
  ledger.count('orders');
  ledger.note('orders', { id, number, createdAt, lines: cart.lines });
  const sale = { purchase, buyer, orderId: id };
  if (!purchase.cancels) return sale;

  const { status, cancelledAt } =
    (await unless(/already cancelled|has passed/, buyer.post<Order>(`/orders/${id}/cancel`))) ??
    (await buyer.get<Order>(`/orders/${id}`));
  if (status !== 'cancelled') return sale;
  ledger.count('cancellations');
  ledger.note('orders', { id, status, cancelledAt });
  return undefined;
}

/** Publishes a trip's listings, to close three kills from now, and has its buyers order all at once. */
export async function takeOrders(market: DoomedMarket, trip: DoomedMarket['trips'][number]) {
  const cutoff = market.server.now() + 2.5 * DOWNTIME;
  const terms = { status: 'published', cutoffAt: new Date(cutoff).toISOString() };
  for (const { id } of trip.listings) {
    const published = market.operator.patch(`/listings/${id}`, terms);
    if (!(await unless(/has passed|has closed/, published))) return undefined;
  }
  const sales = await Promise.all(trip.purchases.map((each) => buy(market, trip.listings, each)));
  return { ...trip, cutoff, sales: sales.filter((sale) => sale !== undefined) };
}
