import { UNIT_WORDS, type Unit } from './units';

// A quantity travels as a number of up to three decimals. Every sum is done in whole thousandths,
// where it is exact.

export function toThousandths(qty: number): number {
  return Math.round(qty * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}

export function isExactQty(qty: number): boolean {
  return fromThousandths(toThousandths(qty)) === qty;
}

export function sumQty(quantities: readonly number[]): number {
  return fromThousandths(quantities.reduce((sum, qty) => sum + toThousandths(qty), 0));
}

export function subtractQty(from: number, qty: number): number {
  return sumQty([from, -qty]);
}

export function isOnStep(qty: number, increment: number): boolean {
  return qty > 0 && isExactQty(qty) && toThousandths(qty) % toThousandths(increment) === 0;
}

export function floorToStep(qty: number, increment: number): number {
  const thousandths = toThousandths(qty);
  return fromThousandths(thousandths - (thousandths % toThousandths(increment)));
}

/** The next multiple of the increment above or below, also from a quantity between two steps. */
export function stepQty(qty: number, increment: number, direction: 1 | -1): number {
  const floor = floorToStep(qty, increment);
  return direction === -1 && floor < qty ? floor : sumQty([floor, direction * increment]);
}

/** Counted seafood comes whole: half a dozen is six oysters, and half a piece is nothing. */
export function suitsUnit(qty: number, unit: Unit): boolean {
  if (unit === 'piece') return Number.isInteger(qty);
  return unit !== 'dozen' || (toThousandths(qty) * 12) % 1000 === 0;
}

/** "4.5 kg", "1 piece", "24 pieces" */
export function formatQty(qty: number, unit: Unit): string {
  return `${qty} ${qty === 1 ? UNIT_WORDS[unit].one : UNIT_WORDS[unit].many}`;
}
