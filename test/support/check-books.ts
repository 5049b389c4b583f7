import { addDays } from '@tidecall/domain/calendar';
import { sumQty } from '@tidecall/domain/quantity';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import type { Balance, Invoice } from '@tidecall/domain/schemas/invoices';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import { expect } from 'vitest';
import { groupBy } from '@tidecall/domain/group-by';
import type { Client } from './client';
import { itemsOf } from './market';

export type Books = Awaited<ReturnType<typeof readBooks>>;

async function readAll<Item>(operator: Client, path: string, cursor = ''): Promise<Item[]> {
  const { items, nextCursor } = await operator.get<Page<Item>>(`${path}?cursor=${cursor}`);
  return nextCursor ? [...items, ...(await readAll<Item>(operator, path, nextCursor))] : items;
}

/** A week of a small market and the next, as its operator sees them. */
export async function readBooks(operator: Client, week: string) {
  const listingsOf = (day: string) => itemsOf<Listing>(operator, `/listings?week=${day}`);
  return {
    listings: [...(await listingsOf(week)), ...(await listingsOf(addDays(week, 7)))],
    orders: await readAll<Order>(operator, '/orders'),
    requests: await readAll<HarvestRequest>(operator, '/harvest-requests'),
    lots: await readAll<Lot>(operator, '/lots'),
    invoices: await readAll<Invoice>(operator, '/invoices'),
    balance: await operator.get<Balance>('/invoices/balance'),
  };
}

function checkListing(books: Books, listing: Listing): void {
  const onListing = ({ listingId }: { listingId: string }) => listingId === listing.id;
  const standing = books.orders.filter(({ status }) => status !== 'cancelled');
  const lines = standing.flatMap((order) => order.lines).filter(onListing);
  // A line's id rises with when it was placed, whichever order it is on now.
  lines.sort((a, b) => a.id.localeCompare(b.id));
  const asked = sumQty(lines.map((line) => line.requestedQty));
  const filled = sumQty(lines.map((line) => line.confirmedQty ?? 0));
  const [request, ...extraRequests] = books.requests.filter(onListing);

  expect(listing.reservedQty, 'reserved').toBe(listing.status === 'withdrawn' ? 0 : asked);
  expect(listing.reservedQty, 'reserved').toBeLessThanOrEqual(listing.estQty);
  expect(extraRequests, 'extra requests').toEqual([]);
  if (listing.status === 'closed') expect(request?.totalQty ?? 0, 'requested').toBe(asked);
  expect(filled, 'filled').toBe(request?.confirmedQty ?? 0);
  expect(filled, 'filled').toBeLessThanOrEqual(request?.answeredQty ?? asked);
  expect(filled, 'filled').toBeLessThanOrEqual(books.lots.find(onListing)?.actualQty ?? asked);

  const { status, weekStart, deliveryDate } = listing;
  for (const order of standing.filter((each) => each.lines.some(onListing))) {
    if (status !== 'withdrawn') expect(order).toMatchObject({ weekStart, deliveryDate });
    if (status === 'closed') expect(order.status, 'after a cutoff').not.toBe('submitted');
  }

  let anEarlierIsShort = false;
  for (const { requestedQty, confirmedQty } of lines) {
    expect(confirmedQty ?? 0, 'a line').toBeLessThanOrEqual(anEarlierIsShort ? 0 : requestedQty);
    anEarlierIsShort ||= confirmedQty !== requestedQty;
  }
}

function checkOrder({ status, lines }: Order): void {
  if (status === 'submitted' || status === 'cancelled' || status === 'delivered') return;
  const short = lines.some((line) => (line.confirmedQty ?? Infinity) < line.requestedQty);
  const full = lines.every((line) => line.confirmedQty === line.requestedQty);
  expect([status === 'partially_confirmed', status === 'confirmed']).toEqual([short, full]);
}

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

function checkInvoice({ orders }: Books, invoice: Invoice): void {
  const amounts = invoice.lines.map(({ deliveredQty, unitPrice }) =>
    Math.round((Math.round(deliveredQty * 1000) * unitPrice) / 1000),
  );
  const subtotal = sum(amounts);
  const gst = Math.round((subtotal * invoice.gstPercent) / 100);
  expect(invoice, invoice.number).toMatchObject({ subtotal, gst, total: subtotal + gst });
  if (invoice.status === 'void') return;

  const order = orders.find(({ id }) => id === invoice.orderId);
  expect(order, invoice.number).toMatchObject({ status: 'delivered', invoiceId: invoice.id });
  expect(
    order?.lines.filter((line) => line.deliveredQty),
    invoice.number,
  ).toMatchObject(
    invoice.lines.map(({ lineId: id, deliveredQty, unitPrice }) => ({
      id,
      deliveredQty,
      unitPrice,
    })),
  );
}

function checkMoney({ orders, invoices, balance }: Books): void {
  const billed = new Set(invoices.map(({ orderId }) => orderId));
  const delivered = orders.filter(({ lines }) => lines.some((line) => line.deliveredQty));
  expect(new Set(delivered.map(({ id }) => id)), 'billed orders').toEqual(billed);

  const owed = invoices.filter(({ status }) => status !== 'paid' && status !== 'void');
  expect(balance.owed).toEqual({ count: owed.length, total: sum(owed.map(({ total }) => total)) });
}

/** Each series, such as "INV-2027", counts from 1 with no gap and no twin. */
function checkNumbers(numbers: string[]): void {
  for (const [series, all] of groupBy(numbers, (number) => number.replace(/\d+$/, ''))) {
    const counts = all.map((number) => Number(number.slice(series.length))).sort((a, b) => a - b);
    expect(counts, series).toEqual(counts.map((_, index) => index + 1));
  }
}

/** What must hold after any step of the business. */
export function checkBooks(books: Books): void {
  for (const listing of books.listings) checkListing(books, listing);
  books.orders.forEach(checkOrder);
  for (const invoice of books.invoices) checkInvoice(books, invoice);
  checkMoney(books);
  checkNumbers([
    ...books.orders.map(({ number }) => `Order ${number - 1000}`),
    ...books.lots.map(({ code }) => code),
    ...books.invoices.map(({ number }) => number),
  ]);
}
