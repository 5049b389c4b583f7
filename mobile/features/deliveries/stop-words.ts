import { overWarning } from '@tidecall/domain/delivery-rules';
import { formatQty } from '@tidecall/domain/quantity';
import type { Stop } from '@tidecall/domain/schemas/deliveries';
import type { OrderLine } from '@tidecall/domain/schemas/orders';
import { AREA_NAMES, WINDOW_WORDS } from '@tidecall/domain/service-area';
import { formatDay } from '@tidecall/domain/time-words';
import type { Tone } from '@/constants/theme';

interface TagWords {
  label: string;
  tone: Tone;
}

export function stopWords({ state, late, invoices }: Stop): TagWords {
  if (state === 'done') {
    return invoices.length > 0
      ? { label: 'Delivered', tone: 'good' }
      : { label: 'No invoice', tone: 'quiet' };
  }
  if (state === 'waiting') return { label: 'Unconfirmed', tone: 'warning' };
  return late ? { label: 'Late', tone: 'bad' } : { label: 'Ready', tone: 'brand' };
}

/** The part of the round that a stop is in: "Whistler · Morning". */
export function legName({ late, day, restaurant }: Stop): string {
  const when = late ? `Due ${formatDay(day)}` : WINDOW_WORDS[restaurant.deliveryWindow].name;
  return `${AREA_NAMES[restaurant.area]} · ${when}`;
}

export function lineWords(line: OrderLine): TagWords {
  const { confirmedQty, deliveredQty } = line;
  if (line.shortfall === 'withdrawn') return { label: 'Withdrawn', tone: 'quiet' };
  if (confirmedQty === null) return { label: 'Unconfirmed', tone: 'warning' };
  if (!confirmedQty && !deliveredQty) return { label: 'Not filled', tone: 'quiet' };
  if (deliveredQty === null) return { label: 'Confirmed', tone: 'brand' };
  if (deliveredQty < confirmedQty)
    return { label: 'Shorted', tone: deliveredQty ? 'warning' : 'bad' };
  return overWarning(line, deliveredQty)
    ? { label: 'Over', tone: 'warning' }
    : { label: 'In full', tone: 'good' };
}

export function lineDetails({
  confirmedQty,
  requestedQty,
  unit,
  lotCode,
  harvesterName,
}: OrderLine): string[] {
  const promised =
    confirmedQty === null
      ? `${formatQty(requestedQty, unit)} ordered`
      : `${formatQty(confirmedQty, unit)} confirmed`;
  return [promised, lotCode ?? harvesterName];
}
