import { DAY } from '@tidecall/domain/calendar';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { expect, test } from 'vitest';
import { itemsOf } from '../../test/support/market';
import { startServer } from '../../test/support/server';
import { BUYERS, OPERATOR } from './data/people';
import { gatherPeople } from './gather-people';
import { openLedger } from './ledger';
import { runTheVan } from './run-the-van';
import { createTimeline } from './timeline';

test('the sample has open, overdue and paid invoices, and three stops on any day that it starts', async () => {
  const { db, context, clock, signIn } = await startServer();
  const timeline = () => createTimeline(db, context.settings, clock.now());
  await openLedger(context);
  await gatherPeople(timeline());
  await runTheVan(timeline());

  const buyer = await signIn(BUYERS.tinLantern.email);
  const invoices = await itemsOf<Invoice>(buyer, '/invoices');
  expect(invoices.map(({ status }) => status)).toEqual(['open', 'open', 'paid']);
  expect(await buyer.get('/invoices/balance')).toMatchObject({ overdue: { count: 1 } });
  expect(invoices.flatMap(({ lines }) => lines).filter(({ lotId }) => !lotId)).toEqual([]);

  const operator = await signIn(OPERATOR.email);
  for (const gap of [0, DAY, 5 * DAY]) {
    clock.advance(gap);
    await runTheVan(timeline());
    const stop = { state: 'ready', late: false };
    expect(await itemsOf(operator, '/deliveries')).toMatchObject([stop, stop, stop]);
  }
});
