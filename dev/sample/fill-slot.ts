import { DAY, weekOf } from '@tidecall/domain/calendar';
import { urgencyOf } from '@tidecall/domain/countdown';
import { isClosed } from '@tidecall/domain/ordering';
import { listingSchema, newListingSchema, type Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../server/context';
import { toInstant } from '../../server/database/columns';
import { transact, type Tx } from '../../server/database/transact';
import { changeListing } from '../../server/modules/listings/change-listing';
import { findListings } from '../../server/modules/listings/queries';
import { publish } from './actions';
import { recall, remember } from './ledger';
import type { DatedOffer } from './schedule';
import type { Timeline } from './timeline';

/** A listing as the sample left it: all that an operator could change. */
const snapshotSchema = newListingSchema
  .omit({ status: true })
  .extend({ id: listingSchema.shape.id });

/**
 * Brings one slot of a week up to date, and returns its listing if it had to publish one. A listing
 * that someone has edited, withdrawn or ordered from is never changed.
 */
export function fillSlot({ now, at }: Timeline, offer: DatedOffer): Promise<Listing | undefined> {
  return transact(at(now - 2 * DAY), async (tx) => {
    const snapshot = await recall(tx, keyOf(offer));
    if (snapshot && !(await vacate(tx, snapshot, offer, now))) return undefined;
    return keep(tx, offer, await publish(tx, offer));
  });
}

/** Deals with the listing that holds the slot, and says whether a new one should follow it. */
async function vacate(tx: Tx, snapshot: string, offer: DatedOffer, now: number): Promise<boolean> {
  const listing = await findUntouched(tx, snapshot);
  if (!listing) return false;

  const closed = isClosed(listing, now);
  if (await wasOrdered(tx, listing)) {
    // The sample's own orders would otherwise leave a closed twin behind at every start.
    return closed && !(offer.orders && listing.species === offer.product.species);
  }
  if (closed) {
    // Nothing refers to it. Withdrawing it instead would pile twins up in the operator's list.
    await tx.db.deleteFrom('listings').where('id', '=', listing.id).execute();
    return true;
  }
  if (hasDrifted(listing, offer, now)) {
    const dates = { harvestDay: offer.harvestDay, cutoffAt: toInstant(offer.cutoff) };
    await keep(tx, offer, await changeListing(tx, listing.id, dates));
  }
  return false;
}

function keyOf({ harvestDay, slot }: DatedOffer): string {
  return `${weekOf(harvestDay)} ${slot}`;
}

function snapshotOf(listing: Listing): string {
  return JSON.stringify(snapshotSchema.parse(listing));
}

async function keep(context: Context, offer: DatedOffer, listing: Listing): Promise<Listing> {
  await remember(context, keyOf(offer), snapshotOf(listing));
  return listing;
}

async function findUntouched(context: Context, snapshot: string): Promise<Listing | undefined> {
  const { id } = snapshotSchema.parse(JSON.parse(snapshot));
  const found = await findListings(context, (eb) => eb('listings.id', '=', id));
  return found.find(
    (each) =>
      each.status !== 'withdrawn' && each.status !== 'draft' && snapshotOf(each) === snapshot,
  );
}

async function wasOrdered({ db }: Context, { id }: Listing): Promise<boolean> {
  const lines = db.selectFrom('orderLines').select('id').where('listingId', '=', id);
  return (await lines.limit(1).executeTakeFirst()) !== undefined;
}

function hasDrifted(listing: Listing, offer: DatedOffer, now: number): boolean {
  const cutoff = Date.parse(listing.cutoffAt);
  const halfSpent = cutoff - now < (offer.cutoff - now) / 2;
  return halfSpent || urgencyOf(cutoff, now) !== urgencyOf(offer.cutoff, now);
}
