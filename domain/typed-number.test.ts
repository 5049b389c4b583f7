import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatUnitPrice } from './money';
import { formatQty } from './quantity';
import { readPrice, readQuantity } from './typed-number';
import { UNITS } from './units';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  ['.5', 0.5],
  [' 2 ', 2],
  ['2.', 2],
  ['2 kg', 2],
  ['2KG', 2],
  ['2 kilos', 2],
  ['0,500', 0.5],
  ['1,200.50', 1200.5],
  ['1.200,50', 1200.5],
  ['1\u00a0200,5', 1200.5],
])('the quantity "%s" means %d', (typed, value) => {
  expect(readQuantity(typed, 'kg')).toEqual({ value });
});

test.each([
  ['$30', 3000],
  ['30,00', 3000],
  ['30 $', 3000],
  ['$ 17.5', 1750],
  ['1,200.50', 120050],
  ['$30/kg', 3000],
  ['30 per kilo', 3000],
  ['30 CAD', 3000],
])('the price "%s" means %i cents', (typed, value) => {
  expect(readPrice(typed, 'kg')).toEqual({ value });
});

test('"1,200" could be either, and is not guessed at', () => {
  const problem = '1,200 could mean 1200 or 1.2. Type the one you mean.';
  expect(readQuantity('1,200', 'kg')).toEqual({ problem });
  expect(readPrice('$1,200', 'kg')).toEqual({ problem });
});

test("another unit than the listing's is a mistake", () => {
  expect(readQuantity('2 lb', 'kg').problem).toBe('This is sold by the kg, not in “lb”.');
  expect(readPrice('$30/lb', 'kg').problem).toBe('This is sold by the kg, not in “lb”.');
});

test.each(['', '.', 'two', '-1', '1.2.3', '1 2', '1e3', '1½', '1 1/2', '$2'])(
  '"%s" is not a quantity',
  (typed) => {
    expect(readQuantity(typed, 'kg').problem).toBe('Type a quantity, like 2 or 1.5.');
  },
);

test('a number that is too fine or too large names the limit', () => {
  expect(readQuantity('1.2345', 'kg').problem).toBe('A quantity has at most three decimals.');
  expect(readQuantity('100001', 'kg').problem).toBe('A quantity can be at most 100,000.');
  expect(readPrice('1.234', 'kg').problem).toBe('A price has at most two decimals.');
  expect(readPrice('10000.01', 'kg').problem).toBe('A price can be at most $10,000.');
});

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(
      fc.nat(100_000_000),
      fc.nat(1_000_000),
      fc.constantFrom(...UNITS),
      (thousandths, cents, unit) => {
        const qty = thousandths / 1000;
        expect(readQuantity(formatQty(qty, unit), unit)).toEqual({ value: qty });
        expect(readPrice(formatMoney(cents), unit)).toEqual({ value: cents });
        expect(readPrice(formatUnitPrice(cents, unit), unit)).toEqual({ value: cents });
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
