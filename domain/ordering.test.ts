import fc from 'fast-check';
import { expect, test } from 'vitest';
import { largestOrder, lineFault, quantityFault, supplyOf, type Offer } from './ordering';
import { isOnStep, stepQty, sumQty } from './quantity';

const cutoffAt = '2027-01-12T07:00:00.000Z';
const cutoff = Date.parse(cutoffAt);
const offer: Offer = {
  status: 'published',
  cutoffAt,
  unit: 'kg',
  increment: 0.5,
  estQty: 10,
  reservedQty: 8,
  pricePerUnit: 3000,
};
const fault = (requestedQty: number, now = 0, unitPrice = 3000) =>
  lineFault(offer, { requestedQty, unitPrice }, now)?.message;

test('a quantity is a positive multiple of the increment', () => {
  expect(fault(1.5)).toBeUndefined();
  expect([1.3, 0, -0.5].map((qty) => fault(qty))).toEqual(
    Array(3).fill('Order in steps of 0.5 kg.'),
  );
});

test('no more can be ordered than is left', () => {
  expect(fault(2)).toBeUndefined();
  expect(fault(3)).toBe('Only 2 left.');
  expect(
    quantityFault({ ...offer, increment: 0.1, estQty: 0.3, reservedQty: 0.1 }, 0.3)?.message,
  ).toBe('Only 0.2 left.');
});

test('ordering closes at the very instant of the cutoff', () => {
  expect(fault(1, cutoff - 1)).toBeUndefined();
  expect(fault(1, cutoff)).toBe('Ordering for this item has closed.');
});

test('a changed price is named with the old one', () => {
  expect(fault(1, 0, 2800)).toBe('The price has changed from $28.00 to $30.00.');
});

test('stock is low from a fifth down, and sold out under one step', () => {
  const supplies = [7.5, 8, 9.5, 9.7].map((reservedQty) => supplyOf({ ...offer, reservedQty }, 0));
  expect(supplies).toEqual(['plenty', 'low', 'low', 'sold_out']);
});

test('the largest order is accepted, and one step more is not', () => {
  const qty = (min: number) => fc.integer({ min, max: 50_000 }).map((each) => each / 1000);
  fc.assert(
    fc.property(qty(1), qty(0), qty(0), (increment, reservedQty, spare) => {
      const any = {
        ...offer,
        increment,
        reservedQty,
        estQty: sumQty([reservedQty, increment, spare]),
      };
      const oneMore = stepQty(largestOrder(any), increment, 1);
      expect(quantityFault(any, largestOrder(any))).toBeUndefined();
      expect(quantityFault(any, oneMore)?.kind).toBe('stock');
      expect(stepQty(oneMore, increment, -1)).toBe(largestOrder(any));
      expect(isOnStep(stepQty(spare, increment, 1), increment)).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
