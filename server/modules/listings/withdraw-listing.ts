import { dayOf, type Day } from '@tidecall/domain/calendar';
import { Refusal } from '@tidecall/domain/refusal';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import type { Filter } from '../../database/tables';
import { transact, type Tx } from '../../database/transact';
import { callOffHarvest } from './call-off-harvest';
import { findListings, getListing } from './queries';
import { touchWeeks } from './touch-weeks';

/** Nothing has come out of the water for it: it has no lot and no delivery. */
export const isUnharvested: Filter<'listings'> = (eb) => {
  const lot = eb
    .selectFrom('lots')
    .select('lots.id')
    .whereRef('lots.listingId', '=', 'listings.id');
  const delivery = eb
    .selectFrom('orderLines')
    .select('orderLines.id')
    .whereRef('orderLines.listingId', '=', 'listings.id')
    .where('orderLines.deliveredQty', 'is not', null);
  return eb.not(eb.or([eb.exists(lot), eb.exists(delivery)]));
};

export async function isHarvested(context: Context, id: string): Promise<boolean> {
  const unharvested = await findListings(context, (eb) =>
    eb('listings.id', '=', id).and(isUnharvested(eb)),
  );
  return unharvested.length === 0;
}

/** The listings that a harvester stands to lose by being unvetted, if still unharvested. */
export function isFutureListingOf(harvesterId: string, today: Day): Filter<'listings'> {
  return (eb) =>
    eb('listings.harvesterId', '=', harvesterId)
      .and('listings.harvestDay', '>=', today)
      .and('listings.status', 'in', ['published', 'closed']);
}

/** Withdraws those of the chosen listings that can be, and says how many that was. */
async function withdraw(tx: Tx, chosen: Filter<'listings'>): Promise<number> {
  const listings = await findListings(tx, (eb) => eb.and([chosen(eb), isUnharvested(eb)]));
  for (const listing of listings) {
    await tx.db
      .updateTable('listings')
      .set({ status: 'withdrawn', reservedQty: 0 })
      .where('id', '=', listing.id)
      .execute();
    if (listing.status !== 'draft') await callOffHarvest(tx, listing);
  }
  await touchWeeks(tx, listings);
  return listings.length;
}

export function withdrawListing(context: Context, id: string): Promise<Listing> {
  return transact(context, async (tx) => {
    const listing = await getListing(tx, id);
    if (listing.status === 'withdrawn') {
      throw new Refusal('conflict', 'This listing is already withdrawn.');
    }
    if ((await withdraw(tx, (eb) => eb('listings.id', '=', id))) === 0) {
      throw new Refusal('conflict', 'A listing with a catch or a delivery cannot be withdrawn.');
    }
    return getListing(tx, id);
  });
}

export async function withdrawFutureListings(tx: Tx, harvesterId: string): Promise<void> {
  await withdraw(tx, isFutureListingOf(harvesterId, dayOf(tx.now)));
}
