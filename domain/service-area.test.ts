import { expect, test } from 'vitest';
import { areaProblem, readPostalCode } from './service-area';

test.each(['v6b1a1', ' V6B  1A1 ', 'v6b-1a1'])('"%s" is the postal code V6B 1A1', (typed) => {
  expect(readPostalCode(typed)).toBe('V6B 1A1');
});

test('Vancouver, UBC and Whistler are served', () => {
  expect(['V6B 1A1', 'V6T 1Z4', 'V7X 1A1'].map((code) => areaProblem(code, 'vancouver'))).toEqual(
    Array(3).fill(undefined),
  );
  expect(['V8E 0A1', 'V0N 1B4'].map((code) => areaProblem(code, 'whistler'))).toEqual(
    Array(2).fill(undefined),
  );
});

test.each(['V5H 1A1', 'V6X 1A1', 'V7L 1A1', 'V0N 2L0', 'M5V 2T6'])(
  '%s is outside both areas',
  (code) => {
    expect(areaProblem(code, 'vancouver')).toBe("We don't deliver to this area yet.");
    expect(areaProblem(code, 'whistler')).toBe("We don't deliver to this area yet.");
  },
);

test('a code of the other served area says which area it is in', () => {
  expect(areaProblem('V8E 0A1', 'vancouver')).toMatch(/^V8E 0A1 is in Whistler\./);
});
