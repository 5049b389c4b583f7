import { formatMoney } from './money';
import { floorToStep, formatQty, isOnStep, subtractQty, toThousandths } from './quantity';
import type { Listing } from './schemas/listings';

/** The part of a listing that decides what can be ordered from it. */
export type Offer = Pick<
  Listing,
  'status' | 'cutoffAt' | 'unit' | 'increment' | 'estQty' | 'reservedQty' | 'pricePerUnit'
>;

export type Supply = 'plenty' | 'low' | 'sold_out' | 'closed';

export interface LineFault {
  kind: 'withdrawn' | 'closed' | 'step' | 'stock' | 'price';
  message: string;
}

export const ORDERING_CLOSED = 'Ordering for this item has closed.';
export const NO_LONGER_OFFERED = 'This item is no longer available.';
export const ORDERING_PAUSED = 'Ordering is paused for your restaurant. Please contact us.';

export function remainingQty(offer: Offer): number {
  return subtractQty(offer.estQty, offer.reservedQty);
}

/** The most that one more order can take. */
export function largestOrder(offer: Offer): number {
  return floorToStep(remainingQty(offer), offer.increment);
}

/** The clock decides, whether or not aggregation has closed the listing yet. */
export function isClosed(offer: Offer, now: number): boolean {
  return offer.status !== 'published' || now >= Date.parse(offer.cutoffAt);
}

/** Stock is low from a fifth of the estimate down. */
export function supplyOf(offer: Offer, now: number): Supply {
  if (isClosed(offer, now)) return 'closed';
  if (largestOrder(offer) <= 0) return 'sold_out';
  return toThousandths(remainingQty(offer)) * 5 <= toThousandths(offer.estQty) ? 'low' : 'plenty';
}

export function isOrderable(supply: Supply): boolean {
  return supply === 'plenty' || supply === 'low';
}

export function quantityFault(offer: Offer, qty: number): LineFault | undefined {
  if (!isOnStep(qty, offer.increment)) {
    const step = formatQty(offer.increment, offer.unit);
    return { kind: 'step', message: `Order in steps of ${step}.` };
  }
  const left = remainingQty(offer);
  return qty > left ? { kind: 'stock', message: `Only ${left} left.` } : undefined;
}

/** The first thing that stops a line from being ordered, if anything does. */
export function lineFault(
  offer: Offer,
  line: { requestedQty: number; unitPrice: number },
  now: number,
): LineFault | undefined {
  if (offer.status === 'withdrawn' || offer.status === 'draft') {
    return { kind: 'withdrawn', message: NO_LONGER_OFFERED };
  }
  if (isClosed(offer, now)) return { kind: 'closed', message: ORDERING_CLOSED };
  const fault = quantityFault(offer, line.requestedQty);
  if (fault || line.unitPrice === offer.pricePerUnit) return fault;
  const [was, is] = [line.unitPrice, offer.pricePerUnit].map(formatMoney);
  return { kind: 'price', message: `The price has changed from ${was} to ${is}.` };
}
