import type { Order, OrderLine, OrderStatus } from './schemas/orders';

/** Where an order may go from each state. */
export const ORDER_MOVES: Record<OrderStatus, readonly OrderStatus[]> = {
  // An order that has lost a line to a withdrawal is short from the moment that it is forwarded.
  submitted: ['forwarded', 'partially_confirmed', 'cancelled'],
  forwarded: ['partially_confirmed', 'confirmed'],
  // Back to forwarded when its only short line is postponed to an order of its own.
  partially_confirmed: ['forwarded', 'confirmed', 'delivered'],
  confirmed: ['partially_confirmed', 'delivered'],
  // Back, when the wrong stop was completed.
  delivered: ['partially_confirmed', 'confirmed'],
  cancelled: [],
};

type Fill = Pick<OrderLine, 'requestedQty' | 'confirmedQty'>;

interface Progress {
  status: OrderStatus;
  lines: readonly Fill[];
}

export function isAnswered(lines: readonly Fill[]): boolean {
  return lines.every((line) => line.confirmedQty !== null);
}

function hasNothingLeft(lines: readonly Fill[]): boolean {
  return lines.every((line) => line.confirmedQty === 0);
}

/** The status that an order's lines give it. `cutOff`: one of their listings has been aggregated. */
export function statusFromLines({ status, lines }: Progress, cutOff: boolean): OrderStatus {
  if (status === 'cancelled' || status === 'delivered') return status;
  if (status === 'submitted' && !cutOff) return hasNothingLeft(lines) ? 'cancelled' : status;
  if (lines.some((line) => (line.confirmedQty ?? line.requestedQty) < line.requestedQty)) {
    return 'partially_confirmed';
  }
  return isAnswered(lines) ? 'confirmed' : 'forwarded';
}

/** Forwarded, but with nothing left to deliver. It reads "Not filled". */
export function isUnfilled({ status, lines }: Progress): boolean {
  return status === 'partially_confirmed' && hasNothingLeft(lines);
}

export function isUpcoming(order: Progress): boolean {
  return order.status !== 'cancelled' && order.status !== 'delivered' && !isUnfilled(order);
}

/** Why the order cannot be cancelled, if it cannot. The clock decides, even before aggregation. */
export function cancelBar(
  order: Pick<Order, 'status' | 'cutoffAt'>,
  now: number,
): string | undefined {
  if (order.status === 'cancelled') return 'This order is already cancelled.';
  if (ORDER_MOVES[order.status].includes('cancelled') && now < Date.parse(order.cutoffAt)) {
    return undefined;
  }
  return 'The cutoff has passed, so this order can no longer be cancelled.';
}
