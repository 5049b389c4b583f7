import { addDays, HOUR } from '@tidecall/domain/calendar';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBooks, readBooks, type Books } from '../support/check-books';
import { openMarket, type Market } from '../support/market';
import { cartOf, type CartLine } from '../support/samples';

/** Makes one call, or none if there is no record to make it on. `which` picks the record. */
type Move = (market: Market, books: Books, which: number, qty: number) => unknown;

const pick = <Item>(items: Item[], which: number) => items[which % items.length];

const MOVES = {
  order({ buyer }, { listings }, which, qty) {
    const chosen = listings.filter((_, index) => ((which % 7) + 1) & (1 << index));
    return buyer.post('/orders', cartOf(...chosen.map((listing): CartLine => [listing, qty])));
  },
  cancel({ buyer }, { orders }, which) {
    const order = pick(orders, which);
    return order && buyer.post(`/orders/${order.id}/cancel`);
  },
  wait: ({ clock }, _books, which) => clock.advance(which * HOUR),
  sweep: ({ sweep }) => sweep(),
  close: ({ operator }, { listings }, which) =>
    operator.post(`/listings/${pick(listings, which)?.id}/close`),
  withdraw: ({ operator }, { listings }, which) =>
    operator.post(`/listings/${pick(listings, which)?.id}/withdraw`),
  postpone({ postpone }, { listings }, which) {
    const listing = pick(listings, which);
    return listing && postpone(listing, addDays('2027-01-08', which % 5));
  },
  answer({ answer, operator }, { requests }, which, qty) {
    const request = pick(requests, which);
    return request && answer(request, qty * 2, operator);
  },
  catch({ recordCatch }, { listings }, which, qty) {
    const listing = pick(listings, which);
    return listing && recordCatch(listing, { actualQty: qty * 2.5 });
  },
  correct({ harvester }, { lots }, which, qty) {
    const lot = pick(lots, which);
    return lot && harvester.patch(`/lots/${lot.id}`, { actualQty: qty * 2.5 });
  },
} satisfies Record<string, Move>;

function stepsOf(length: number, ...moves: (keyof typeof MOVES)[]) {
  const step = fc.record({
    move: fc.constantFrom(...moves),
    which: fc.nat(41),
    qty: fc.nat(12).map((halves) => halves / 2),
  });
  return fc.noBias(fc.array(step, { minLength: length / 2, maxLength: length, size: 'max' }));
}

// Orders come first, or most runs would close their listings with nothing on them.
const sequences = fc.tuple(
  stepsOf(8, 'order', 'order', 'order', 'order', 'cancel', 'postpone'),
  stepsOf(
    8,
    'order',
    'cancel',
    'wait',
    'sweep',
    'close',
    'close',
    'answer',
    'withdraw',
    'postpone',
  ),
  stepsOf(
    16,
    'cancel',
    'wait',
    'sweep',
    'answer',
    'answer',
    'catch',
    'correct',
    'withdraw',
    'postpone',
  ),
);

// Some 4,000 calls, which outlast the usual limit on a busy machine.
const LONG = { timeout: 120_000 };

test('stock, requests and the queue stay exact through any sequence of moves', LONG, async () => {
  const madeAChange = new Set<string>();

  const holds = fc.asyncProperty(sequences, async (phases) => {
    const market = await openMarket();
    await market.publish({ estQty: 12, cutoffAt: '2027-01-05T07:00:00Z' });
    await market.publish({ estQty: 20 });
    const { weekStart } = await market.publish({ estQty: 15, harvestDay: '2027-01-08' });
    let books = await readBooks(market.operator, weekStart);

    for (const { move, which, qty } of phases.flat()) {
      const before = books;
      const [result] = await Promise.allSettled([MOVES[move](market, before, which, qty)]);
      books = await readBooks(market.operator, weekStart);
      checkBooks(books);
      if (result.status === 'rejected') {
        expect([400, 409]).toContain(result.reason.status);
        expect(books, 'a refusal changes nothing').toEqual(before);
      } else if (JSON.stringify(books) !== JSON.stringify(before)) madeAChange.add(move);
    }
  });
  await fc.assert(holds, { seed: 2027, numRuns: Number(process.env.PROPERTY_RUNS ?? 25) });

  expect(Object.keys(MOVES).filter((move) => !madeAChange.has(move))).toEqual(['wait']);
});
