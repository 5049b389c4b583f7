import { dayOf } from '@tidecall/domain/calendar';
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
  return isUnfilled(order) ? { label: 'Not filled', tone: 'bad' } : STATUS_WORDS[order.status];
}

export const SHORTFALL_WORDS: Record<NonNullable<OrderLine['shortfall']>, string> = {
  withdrawn: "This listing was withdrawn. You won't be charged for it.",
  short_answer: 'The harvester has less than was ordered. Earlier orders are filled first.',
  short_catch: 'The catch was smaller than expected. Earlier orders are filled first.',
};

/** What a line comes to, by the best that is known of its quantity. */
export function expectedAmount(line: OrderLine): number {
  return lineAmount(line.deliveredQty ?? line.confirmedQty ?? line.requestedQty, line.unitPrice);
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
  return [
    placed,
    step('Sent to boat', order.forwardedAt),
    step('Confirmed', order.confirmedAt),
    step('Delivered', order.deliveredAt, formatWeekday(order.deliveryDate)),
  ];
}
