import { setTimeout as sleep } from 'node:timers/promises';
import { sumQty } from '@tidecall/domain/quantity';
import type { Delivery } from '@tidecall/domain/schemas/deliveries';
import type { ListingOrders } from '@tidecall/domain/schemas/desk';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { START } from '../support/parts';
import { CATCH } from '../support/samples';
import type { DoomedMarket } from './open-doomed-market';
import { unless } from './patient-client';
import { payInvoice } from './pay-invoice';
import type { OrderedTrip, Sale } from './take-orders';

async function harvest(market: DoomedMarket, trip: OrderedTrip, { id: listingId }: Listing) {
  const { operator, harvester, ledger } = market;
  const path = `/listings/${listingId}`;
  while ((await operator.get<Listing>(path)).status !== 'closed') await sleep(50);
  const { request } = await operator.get<ListingOrders>(`${path}/orders`);
  if (!request) return;

  const { id, totalQty, sentAt } = request;
  ledger.count(listingId === trip.listings[0].id ? 'cutoffs by hand' : 'cutoffs by the clock');
  const answeredQty = totalQty - trip.answerShortBy;
  await harvester.post(`/harvest-requests/${id}/confirm`, { confirmedQty: answeredQty });
  ledger.count('answers');
  ledger.note('requests', { id, totalQty, sentAt, answeredQty });

  const record = {
    ...CATCH,
    listingId,
    harvestedAt: START,
    actualQty: totalQty - trip.catchShortBy,
  };
  ledger.note('lots', { ...(await harvester.post<Lot>('/lots', record)), ...record });
  ledger.count('catches');
}

async function deliver({ operator, ledger }: DoomedMarket, { orderId, purchase }: Sale) {
  const order = await operator.get<Order>(`/orders/${orderId}`);
  const lines = order.lines.map(({ id, confirmedQty }) => ({
    lineId: id,
    deliveredQty: confirmedQty ? sumQty([confirmedQty, purchase.over]) : 0,
  }));
  const { invoice } = await operator.post<Delivery>('/deliveries', { orderId, lines });
  if (!invoice) return undefined;

  const { id, number, total, issuedAt } = invoice;
  ledger.count('deliveries');
  ledger.note('orders', { id: orderId, status: 'delivered' });
  const billed = lines.filter((line) => line.deliveredQty > 0);
  ledger.note('invoices', { id, number, total, issuedAt, orderId, lines: billed });
  return invoice;
}

async function deliverAgain(market: DoomedMarket, sale: Sale, { id }: Invoice) {
  await unless(/is void/, market.operator.post(`/invoices/${id}/void`, { reason: 'Wrong tote' }));
  market.ledger.count('voided invoices');
  market.ledger.note('invoices', { id, status: 'void' });
  return deliver(market, sale);
}

/** From a trip's cutoff to its money. */
export async function fillOrders(market: DoomedMarket, trip: OrderedTrip): Promise<void> {
  await Promise.all(trip.listings.map((listing) => harvest(market, trip, listing)));
  await Promise.all(
    trip.sales.map(async (sale) => {
      const first = await deliver(market, sale);
      const invoice =
        first && sale.purchase.voided ? await deliverAgain(market, sale, first) : first;
      if (invoice) await payInvoice(market, sale, invoice);
    }),
  );
}
