import { expect } from 'vitest';
import type { ReceivedMail } from '../../dev/mailbox';
import { UNPAID, type Payment } from '../../dev/processor/payment';
import type { Database } from '../../server/database/tables';
import type { Books } from '../support/check-books';
import { KINDS, type Ledger } from './ledger';

/** The books hold all that anyone was told, and no record that no one was told of. */
export function checkNothingLostOrDoubled(books: Books, { told }: Ledger): void {
  for (const { kind, facts } of told) {
    const record = books[kind].find(({ id }) => id === facts.id);
    expect(record, `acknowledged, in ${kind}`).toMatchObject(facts);
  }
  const known = new Set(told.map(({ facts }) => facts.id));
  for (const kind of KINDS) {
    expect(
      books[kind].filter(({ id }) => !known.has(id)),
      `doubled ${kind}`,
    ).toEqual([]);
  }
}

export function checkCharges({ invoices }: Books, payments: Payment[]): void {
  const charged = payments
    .filter(({ status }) => status === 'succeeded')
    .map(({ payment_id, amount }) => `${payment_id} ${amount}`);
  const booked = invoices
    .filter(({ paymentMethod }) => paymentMethod === 'card')
    .map(({ paymentRef, total }) => `${paymentRef} ${total}`);
  expect(charged.sort(), 'one charge for each invoice paid by card').toEqual(booked.sort());
  expect(
    payments.filter(({ status }) => status === UNPAID),
    'card pages left open',
  ).toEqual([]);
}

/** Each event that must be told once, as its record's id and the start of its title. */
function eventsOf({ orders, requests, invoices }: Books): [string, string][] {
  return [
    ...orders.map(({ id, number }): [string, string] => [id, `Order ${number} placed`]),
    ...requests.map(({ id }): [string, string] => [id, 'Harvest request']),
    ...invoices.flatMap(({ id, number, status }): [string, string][] => [
      [id, `Invoice ${number}`],
      [id, status === 'void' ? `Invoice ${number} is void` : `Receipt for ${number}`],
    ]),
  ];
}

/** Gives how many mails came twice, as one may when its server dies before it can note the sending. */
export async function checkMail(books: Books, db: Database, received: ReceivedMail[]) {
  const notices = await db
    .selectFrom('notices')
    .innerJoin('users', 'users.id', 'notices.userId')
    .select(['contact', 'title', 'message', 'recordId'])
    .execute();
  for (const [id, event] of eventsOf(books)) {
    const of = notices.filter(
      ({ recordId, title }) => recordId === id && title.split(':')[0] === event,
    );
    expect(of, `notices of "${event}"`).toHaveLength(1);
  }

  const due = notices.flatMap(({ contact, title, message, recordId }) => {
    const invoice = books.invoices.find(({ id }) => id === recordId);
    const accounts = invoice && !title.startsWith('Card declined') ? [invoice.buyer.email] : [];
    return [contact, ...accounts].map((to) => [to, title, message].join(' | '));
  });
  const arrived = received.map(({ to, text }) => [to, ...text.split('\n\n', 2)].join(' | '));
  expect([...new Set(arrived)].sort(), 'a mail for each notice, and no other').toEqual(due.sort());
  return arrived.length - due.length;
}
