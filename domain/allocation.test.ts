import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allocate } from './allocation';
import { fromThousandths, sumQty } from './quantity';

const waiting = (requestedQty: number) => ({ requestedQty, deliveredQty: null });

test('a line says whether the answer or the catch left it short', () => {
  expect(allocate([3, 3, 3].map(waiting), 6, 4)).toMatchObject([
    { confirmedQty: 3, shortfall: null },
    { confirmedQty: 1, shortfall: 'short_catch' },
    { confirmedQty: 0, shortfall: 'short_answer' },
  ]);
});

test('a heavy delivery shorts no one while the catch meets the answer', () => {
  const queue = [{ requestedQty: 6, deliveredQty: 6.4 }, waiting(6)];
  expect(allocate(queue, 12, 12)).toMatchObject([{ confirmedQty: 6 }]);
  expect(allocate(queue, 12, 10)).toMatchObject([{ confirmedQty: 3.6 }]);
  expect(allocate(queue, 12, 5)).toMatchObject([{ confirmedQty: 0 }]);
});

test('the shares come to exactly the least of what was asked, answered and caught', () => {
  const qty = fc.nat(20_000).map(fromThousandths);
  const holds = fc.property(fc.array(qty), qty, qty, (asked, answered, caught) => {
    const shares = allocate(asked.map(waiting), answered, caught);
    const shared = sumQty(shares.map((share) => share.confirmedQty));
    expect(shared).toBe(Math.min(sumQty(asked), answered, caught));
  });
  fc.assert(holds, { seed: 2027 });
});
