import { lineFault, NO_LONGER_OFFERED } from '@tidecall/domain/ordering';
import { toThousandths } from '@tidecall/domain/quantity';
import { Refusal } from '@tidecall/domain/refusal';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Checkout, OrderLine } from '@tidecall/domain/schemas/orders';
import type { Tx } from '../../database/transact';
import { findListings } from '../listings/queries';

export interface Reservation {
  listing: Listing;
  requestedQty: number;
}

async function addToReserved({ db }: Tx, listingId: string, qty: number): Promise<void> {
  await db
    .updateTable('listings')
    .set((eb) => ({ reservedQty: eb('reservedQty', '+', toThousandths(qty)) }))
    .where('id', '=', listingId)
    .execute();
}

/** Reserves the whole cart, or refuses it with every line's fault. */
export async function reserveStock(tx: Tx, cart: Checkout['lines']): Promise<Reservation[]> {
  const ids = cart.map((line) => line.listingId);
  const listings = await findListings(tx, (eb) => eb('listings.id', 'in', ids));

  const reservations: Reservation[] = [];
  const faults: { listingId: string; message: string }[] = [];
  for (const line of cart) {
    const listing = listings.find(({ id }) => id === line.listingId);
    const message = listing ? lineFault(listing, line, tx.now)?.message : NO_LONGER_OFFERED;
    if (message) faults.push({ listingId: line.listingId, message });
    if (listing) reservations.push({ listing, requestedQty: line.requestedQty });
  }
  if (faults[0]) throw new Refusal('conflict', faults[0].message, { lines: faults });

  for (const line of cart) await addToReserved(tx, line.listingId, line.requestedQty);
  return reservations;
}

/** A withdrawn listing has already let go of everything. */
export async function releaseStock(tx: Tx, lines: readonly OrderLine[]): Promise<void> {
  for (const line of lines) {
    if (line.shortfall !== 'withdrawn') await addToReserved(tx, line.listingId, -line.requestedQty);
  }
}
