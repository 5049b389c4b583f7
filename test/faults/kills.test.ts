import { MINUTE } from '@tidecall/domain/calendar';
import { expect, test } from 'vitest';
import { checkBooks, readBooks } from '../support/check-books';
import { createClient } from '../support/client';
import { LISTING } from '../support/samples';
import { startServer } from '../support/server';
import { checkCharges, checkMail, checkNothingLostOrDoubled } from './audit';
import { fillOrders } from './fill-orders';
import { LEAST_WORK } from './ledger';
import { openDoomedMarket, type DoomedMarket } from './open-doomed-market';
import { KILLS, SEED } from './plan';
import { takeOrders, type OrderedTrip } from './take-orders';

const TRIPS_AT_ONCE = 3;
const LETTERS_AT_ONCE = 8;

/** Begins new trips until the last kill, and fills each once its cutoff has passed. */
async function trade(market: DoomedMarket): Promise<void> {
  const { server, operator, trips } = market;
  const ordered: OrderedTrip[] = [];
  while (server.isDoomed()) {
    const next = trips.shift();
    if (!next) throw new Error('The plan ran out of trips before the last kill.');
    const trip = await takeOrders(market, next);
    if (trip) {
      await operator.post(`/listings/${trip.listings[0].id}/close`);
      ordered.push(trip);
    }
    const ripe = ordered.filter(({ cutoff }) => cutoff <= server.now()).length;
    for (const each of ordered.splice(0, Math.min(ripe, 2))) await fillOrders(market, each);
  }
  for (const trip of ordered) await fillOrders(market, trip);
}

test(`${KILLS} kills lose nothing and double nothing`, { timeout: 5 * MINUTE }, async () => {
  const market = await openDoomedMarket();
  const { server, mail, processor, ledger } = market;

  await Promise.all(Array.from({ length: TRIPS_AT_ONCE }, () => trade(market)));
  await server.sweep();

  const { app, db } = await startServer({ env: market.database });
  const operator = createClient(app, market.operatorToken);
  const patience = { timeout: MINUTE, interval: 200 };
  await expect
    .poll(() => db.selectFrom('outbox').select('lastError').execute(), patience)
    .toEqual([]);
  await expect
    .poll(() => operator.get('/invoices/balance'), patience)
    .toMatchObject({ owed: { count: 0 } });

  const books = await readBooks(operator, LISTING.harvestDay);
  checkNothingLostOrDoubled(books, ledger);
  checkBooks(books);
  checkCharges(books, processor.payments);
  const repeats = await checkMail(books, db, mail.received);
  expect(repeats, 'mails that came twice').toBeLessThanOrEqual(KILLS * LETTERS_AT_ONCE);
  expect(server.errors).toEqual([]);

  console.log(`Seed ${SEED}:`, {
    ...Object.fromEntries(ledger.work),
    'kills that cut off a write': ledger.killsMidWrite.size,
    'mail outages met': mail.hangUps(),
    mails: mail.received.length - repeats,
    'mails that came twice': repeats,
  });
  expect(ledger.killsMidWrite.size).toBeGreaterThanOrEqual(KILLS / 2);
  expect(mail.hangUps()).toBeGreaterThan(0);
  for (const [kind, least] of Object.entries(LEAST_WORK)) {
    expect(ledger.work.get(kind) ?? 0, kind).toBeGreaterThanOrEqual(least);
  }
});
