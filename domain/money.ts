import { toThousandths } from './quantity';
import { UNIT_WORDS, type Unit } from './units';

export interface Totals {
  subtotal: number;
  gst: number;
  total: number;
}

// In big integers, since the product of the largest amounts passes what a double holds exactly.
function scaleHalfUp(cents: number, times: number, per: number): number {
  return Number((BigInt(cents) * BigInt(times) + BigInt(per / 2)) / BigInt(per));
}

/** A line's price in cents, rounded half up. */
export function lineAmount(qty: number, unitPrice: number): number {
  return scaleHalfUp(unitPrice, toThousandths(qty), 1000);
}

/** GST is rounded half up once, on the subtotal. */
export function totalsOf(lineAmounts: readonly number[], gstPercent: number): Totals {
  const subtotal = lineAmounts.reduce((sum, amount) => sum + amount, 0);
  const gst = scaleHalfUp(subtotal, toThousandths(gstPercent), 100_000);
  return { subtotal, gst, total: subtotal + gst };
}

/** Each order is invoiced by itself, so several are totalled after each one's rounding. */
export function sumTotals(all: readonly Totals[]): Totals {
  const sum = (key: keyof Totals): number => all.reduce((total, each) => total + each[key], 0);
  return { subtotal: sum('subtotal'), gst: sum('gst'), total: sum('total') };
}

/** "$1,200.50" */
export function formatMoney(cents: number): string {
  const digits = String(cents).padStart(3, '0');
  return `$${digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',')}.${digits.slice(-2)}`;
}

/** "$30.00 / kg" */
export function formatUnitPrice(cents: number, unit: Unit): string {
  return `${formatMoney(cents)} / ${UNIT_WORDS[unit].short}`;
}
