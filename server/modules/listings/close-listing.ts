import { Refusal } from '@tidecall/domain/refusal';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { requestHarvest } from '../harvest/request-harvest';
import { getListing } from './queries';
import { touchWeeks } from './touch-weeks';

/** Ends ordering on a published listing, and combines its orders into one request. */
export async function aggregate(tx: Tx, listing: Listing): Promise<void> {
  const cutoffAt = toInstant(Math.min(Date.parse(listing.cutoffAt), tx.now));
  await tx.db
    .updateTable('listings')
    .set(({ fn }) => ({
      status: 'closed',
      cutoffAt,
      plannedCutoffAt: fn.coalesce('plannedCutoffAt', 'cutoffAt'),
      aggregatedAt: toInstant(tx.now),
    }))
    .where('id', '=', listing.id)
    .execute();
  await requestHarvest(tx, listing);
  await touchWeeks(tx, [listing]);
}

/** Brings the cutoff forward to now. One that the sweep has just closed is no mistake. */
export function closeListing(context: Context, id: string): Promise<Listing> {
  return transact(context, async (tx) => {
    const listing = await getListing(tx, id);
    if (listing.status === 'closed') return listing;
    if (listing.status !== 'published') {
      throw new Refusal('conflict', 'Only a published listing can be closed.');
    }
    await aggregate(tx, listing);
    return getListing(tx, id);
  });
}
