import { addDays } from '@tidecall/domain/calendar';
import { sumQty } from '@tidecall/domain/quantity';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { expect } from 'vitest';
import type { Client } from './client';
import { itemsOf } from './market';

export type Books = Awaited<ReturnType<typeof readBooks>>;

/** A week of a small market and the next, as its operator sees them. */
export async function readBooks(operator: Client, week: string) {
  const listingsOf = (day: string) => itemsOf<Listing>(operator, `/listings?week=${day}`);
  return {
    listings: [...(await listingsOf(week)), ...(await listingsOf(addDays(week, 7)))],
    orders: await itemsOf<Order>(operator, '/orders?limit=200'),
    requests: await itemsOf<HarvestRequest>(operator, '/harvest-requests'),
    lots: await itemsOf<Lot>(operator, '/lots'),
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
  if (status === 'submitted' || status === 'cancelled') return;
  const short = lines.some((line) => (line.confirmedQty ?? Infinity) < line.requestedQty);
  const full = lines.every((line) => line.confirmedQty === line.requestedQty);
  expect([status === 'partially_confirmed', status === 'confirmed']).toEqual([short, full]);
}

/** What must hold after any step of the business. */
export function checkBooks(books: Books): void {
  for (const listing of books.listings) checkListing(books, listing);
  books.orders.forEach(checkOrder);
}
