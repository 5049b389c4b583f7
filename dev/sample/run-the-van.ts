import { addDays, DAY, dayOf, HOUR, MINUTE, startOfDay, type Day } from '@tidecall/domain/calendar';
import { deliveryState } from '@tidecall/domain/delivery-rules';
import { sumQty } from '@tidecall/domain/quantity';
import type { Order } from '@tidecall/domain/schemas/orders';
import { newId, toInstant } from '../../server/database/columns';
import { transact } from '../../server/database/transact';
import { closeListing } from '../../server/modules/listings/close-listing';
import { recordCatch } from '../../server/modules/lots/record-catch';
import { getOrder } from '../../server/modules/orders/queries';
import { recordPayment } from '../../server/modules/payments/record-payment';
import { deliver, order, publish, userOf } from './actions';
import { PAST_ROUNDS, TODAYS_STOPS, type SampleStop } from './data/rounds';
import { THIS_WEEK } from './data/this-week';
import { recall, remember } from './ledger';
import type { Timeline } from './timeline';
import { unlessRefused } from './unless-refused';

/** Offers, orders and catches all that a day's stops need. */
async function loadVan({ at }: Timeline, day: Day, stops: SampleStop[]): Promise<Order[]> {
  const harvestDay = addDays(day, -1);
  const cutoff = startOfDay(harvestDay) - 2 * DAY;
  const offers = [];
  for (const offer of THIS_WEEK.filter(({ slot }) => stops.some(({ cart }) => cart[slot]))) {
    const listing = await publish(at(cutoff - 2 * DAY), { ...offer, harvestDay, cutoff });
    offers.push({ ...offer, listing });
  }

  const orders: Order[] = [];
  for (const { buyer, cart } of stops) {
    const lines = offers.map(({ slot, listing }) => ({ listing, qty: cart[slot] ?? 0 }));
    const wanted = lines.filter(({ qty }) => qty > 0);
    orders.push(...(await order(at(cutoff - 9 * HOUR), buyer, wanted)));
  }

  const hauled = startOfDay(harvestDay) + 6 * HOUR + 40 * MINUTE;
  for (const { harvester, listing } of offers) {
    const { reservedQty } = await closeListing(at(cutoff), listing.id);
    const context = at(hauled + 2 * HOUR);
    await recordCatch(context, await userOf(context, harvester), {
      listingId: listing.id,
      actualQty: sumQty([reservedQty, 1]),
      harvestedAt: toInstant(hauled),
      area: listing.region,
      method: listing.harvestMethod,
      vessel: harvester.business.vessel,
    });
  }
  return orders;
}

async function runPastRounds(timeline: Timeline): Promise<void> {
  const { now, at } = timeline;
  const before = newId();
  for (const { daysAgo, stops } of PAST_ROUNDS) {
    const day = addDays(dayOf(now), -daysAgo);
    for (const [turn, placed] of (await loadVan(timeline, day, stops)).entries()) {
      const arrival = startOfDay(day) + (9 + 3 * turn) * HOUR;
      const { invoice } = await deliver(at(arrival), placed.id);
      const paidBy = stops[turn]?.paidBy;
      if (invoice && paidBy) await recordPayment(at(arrival + 6 * DAY), invoice.id, paidBy);
    }
  }

  // Its mail went, and its news was read, weeks ago.
  await transact(at(now), async ({ db }) => {
    await db.deleteFrom('outbox').where('id', '>', before).execute();
    await db
      .updateTable('notices')
      .set({ readAt: toInstant(now) })
      .where('id', '>', before)
      .execute();
  });
}

async function catchUp(timeline: Timeline): Promise<void> {
  const context = timeline.at(timeline.now);
  const today = dayOf(timeline.now);
  const [lastDay, ...lastOrderIds] = (await recall(context, 'van'))?.split(' ') ?? [];
  if (lastDay === today) return;
  if (!lastDay) await runPastRounds(timeline);

  // Left alone, each day's stops would pile up as late ones.
  for (const id of lastOrderIds) {
    if (deliveryState(await getOrder(context, id)) === 'ready') await deliver(context, id);
  }
  const orders = await loadVan(timeline, today, TODAYS_STOPS);
  await remember(context, 'van', [today, ...orders.map(({ id }) => id)].join(' '));
}

/** A month of invoices on the first start, and a round to deliver on each day that the market starts. */
export async function runTheVan({ now, at }: Timeline): Promise<void> {
  const allOrNone = transact(at(now), (tx) =>
    catchUp({ now, at: (instant) => ({ ...tx, clock: at(instant).clock, now: instant }) }),
  );
  await unlessRefused("today's deliveries", allOrNone);
}
