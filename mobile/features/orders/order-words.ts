import { dayOf } from '@tidecall/domain/calendar';
import { deliveryState, isEmptyHanded } from '@tidecall/domain/delivery-rules';
import { lineAmount } from '@tidecall/domain/money';
import { isUnfilled } from '@tidecall/domain/order-states';
import type { Order, OrderLine, OrderStatus } from '@tidecall/domain/schemas/orders';
import { formatWeekday } from '@tidecall/domain/time-words';
import type { Step } from '@/components/timeline';
import type { Tone } from '@/constants/theme';

interface StatusWords {
  label: string;
  tone: Tone;
}

const STATUS_WORDS: Record<OrderStatus, StatusWords> = {
  submitted: { label: 'Placed', tone: 'brand' },
  forwarded: { label: 'Sent to the boat', tone: 'brand' },
  partially_confirmed: { label: 'Partly confirmed', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'good' },
  delivered: { label: 'Delivered', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'quiet' },
};

export function statusWords(order: Order): StatusWords {
  if (isEmptyHanded(order)) return { label: 'Not delivered', tone: 'bad' };
  return isUnfilled(order) ? { label: 'Not filled', tone: 'bad' } : STATUS_WORDS[order.status];
}

export function isCharged(order: Order): boolean {
  return (
    order.status !== 'cancelled' && !isUnfilled(order) && deliveryState(order) !== 'uninvoiced'
  );
}

/** The best that is known of a line's quantity. */
export function expectedQty(line: OrderLine): number {
  return line.deliveredQty ?? line.confirmedQty ?? line.requestedQty;
}

export function expectedAmount(line: OrderLine): number {
  return lineAmount(expectedQty(line), line.unitPrice);
}

export function stepsOf(order: Order): Step[] {
  const weekday = (instant: string): string => formatWeekday(dayOf(Date.parse(instant)));
  const step = (name: string, at: string | null, expected = ''): Step => ({
    name,
    when: at ? weekday(at) : expected,
    reached: at !== null,
  });
  const placed = step('Placed', order.createdAt);
  if (order.status === 'cancelled') return [placed, step('Cancelled', order.cancelledAt)];
  const sent = step('Sent to boat', order.forwardedAt);
  if (isUnfilled(order)) return [placed, sent, step('Not filled', order.confirmedAt)];
  if (isEmptyHanded(order)) return [placed, sent, step('Not delivered', order.deliveredAt)];
  return [
    placed,
    sent,
    step('Confirmed', order.confirmedAt),
    step('Delivered', order.deliveredAt, formatWeekday(order.deliveryDate)),
  ];
}
