import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, lineAmount, totalsOf } from './money';

test('a line rounds half up to the cent', () => {
  expect(lineAmount(0.35, 1350)).toBe(473);
  expect(lineAmount(1.005, 100)).toBe(101);
});

test('GST is rounded half up once, on the subtotal', () => {
  expect(totalsOf([lineAmount(3, 1010)], 5)).toEqual({ subtotal: 3030, gst: 152, total: 3182 });
  expect(totalsOf([10, 10, 10], 5).gst).toBe(2);
  expect(totalsOf([lineAmount(6.2, 3000)], 5).total).toBe(19530);
});

test('a line is never more than half a cent from the exact product, up to the limits', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), fc.nat(1_000_000), (thousandths, cents) => {
      const over =
        BigInt(lineAmount(thousandths / 1000, cents)) * 1000n - BigInt(thousandths) * BigInt(cents);
      expect(over).toBeGreaterThan(-500n);
      expect(over).toBeLessThanOrEqual(500n);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('money has its cents and its thousands', () => {
  expect([0, 5, 3000, 120050, 123456789].map(formatMoney)).toEqual([
    '$0.00',
    '$0.05',
    '$30.00',
    '$1,200.50',
    '$1,234,567.89',
  ]);
});
