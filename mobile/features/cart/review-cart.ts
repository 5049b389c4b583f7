import type { Day } from '@tidecall/domain/calendar';
import { formatMoney, lineAmount } from '@tidecall/domain/money';
import { largestOrder, lineFault, type LineFault } from '@tidecall/domain/ordering';
import { floorToStep, formatQty } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { readQuantity } from '@tidecall/domain/typed-number';
import type { CartLine } from './cart-slice';

export interface ReviewedLine {
  line: CartLine;
  /** The listing as it stands now. */
  listing: Listing;
  qty: number;
  amount: number;
  fault?: LineFault;
}

export interface Delivery {
  day: Day;
  lines: ReviewedLine[];
}

/** Holds a line to the rules that the server will hold it to. */
export function reviewLine(line: CartLine, listing: Listing, now: number): ReviewedLine {
  const { value: qty = 0, problem } = readQuantity(line.quantity, listing.unit);
  const unitPrice = line.listing.pricePerUnit;
  const fault = lineFault(listing, { requestedQty: qty, unitPrice }, now);
  return {
    line,
    listing,
    qty,
    amount: lineAmount(qty, listing.pricePerUnit),
    fault: problem && fault?.kind === 'step' ? { kind: 'step', message: problem } : fault,
  };
}

/** The one tap that puts a faulty line right. With no `line`, that is to take it out. */
export function fixFor({ line, listing, qty, fault }: ReviewedLine): {
  label: string;
  line?: CartLine;
} {
  const { increment, unit, pricePerUnit } = listing;
  const nearestStep = Math.max(increment, floorToStep(qty + increment / 2, increment));
  const possible = Math.min(fault?.kind === 'step' ? nearestStep : qty, largestOrder(listing));
  if (fault?.kind === 'closed' || fault?.kind === 'withdrawn' || possible <= 0)
    return { label: 'Remove' };

  const quantity = formatQty(possible, unit);
  if (fault?.kind === 'price')
    return { label: `Accept ${formatMoney(pricePerUnit)}`, line: { listing, quantity } };
  return { label: `Change to ${quantity}`, line: { ...line, quantity } };
}

/** One order is one delivery day. */
export function splitByDelivery(lines: readonly ReviewedLine[]): Delivery[] {
  const days = [...new Set(lines.map(({ listing }) => listing.deliveryDate))].sort();
  return days.map((day) => ({
    day,
    lines: lines.filter(({ listing }) => listing.deliveryDate === day),
  }));
}
