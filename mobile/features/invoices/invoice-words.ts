import { dayOf, daysBetween, type Day } from '@tidecall/domain/calendar';
import { isOverdue, needsSettling, PAYMENT_WORDS } from '@tidecall/domain/invoice-states';
import type { Correction, Invoice } from '@tidecall/domain/schemas/invoices';
import { formatDay } from '@tidecall/domain/time-words';
import { asSentence, countOf } from '@tidecall/domain/words';
import type { Tone } from '@/constants/theme';

const dayWords = (instant: string): string => formatDay(dayOf(Date.parse(instant)));

export function standingWords(invoice: Invoice, today: Day): { label: string; tone: Tone } {
  if (invoice.status === 'paid') return { label: 'Paid', tone: 'good' };
  if (invoice.status === 'void') return { label: 'Void', tone: 'quiet' };
  if (needsSettling(invoice)) return { label: 'On hold', tone: 'bad' };
  if (invoice.status === 'processing') return { label: 'Processing', tone: 'warning' };
  return isOverdue(invoice, today)
    ? { label: 'Overdue', tone: 'bad' }
    : { label: 'Open', tone: 'brand' };
}

/** "Due Sun, Jan 24 · in 14 days", or what ended the wait. */
export function dueWords(
  { dueDate, paidAt, paymentMethod, voidedAt }: Invoice,
  today: Day,
): string {
  if (paidAt && paymentMethod)
    return `Paid ${PAYMENT_WORDS[paymentMethod].phrase} · ${dayWords(paidAt)}`;
  if (voidedAt) return `Voided ${dayWords(voidedAt)}`;

  const days = daysBetween(today, dueDate);
  const distance =
    days < 0 ? `${countOf(-days, 'day')} late` : (['today', 'tomorrow'][days] ?? `in ${days} days`);
  return `Due ${formatDay(dueDate)} · ${distance}`;
}

const CORRECTIONS: Record<Correction['kind'], string> = {
  reversed: 'Payment reversed',
  settled: 'Wrong charge settled',
};

export function correctionWords(correction: Correction): { title: string; message: string } {
  const { kind, reason, createdAt, paidAt, paymentMethod, paymentRef } = correction;
  const title = `${CORRECTIONS[kind]} on ${dayWords(createdAt)}`;
  if (!paidAt || !paymentMethod) return { title, message: reason };
  const payment = [PAYMENT_WORDS[paymentMethod].name, paymentRef].filter(Boolean).join(' ');
  return { title, message: `${payment} of ${dayWords(paidAt)}: ${asSentence(reason)}` };
}
