import { defaultCutoff } from '@tidecall/domain/calendar';
import { cutoffOnMove, saveFault, type ListingTerms } from '@tidecall/domain/listing-rules';
import type { Listing, ListingChange } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { getHarvester } from '../harvesters/queries';
import { getListing } from './queries';
import { checkTerms, checkWeekSize, termColumns } from './terms';
import { touchWeeks } from './touch-weeks';

/** A null cutoff asks for the default again. */
function changedTerms(listing: Listing, change: ListingChange): ListingTerms {
  const { id, weekStart, harvesterName, deliveryDate, reservedQty, ...terms } = listing;
  const { harvestDay = listing.harvestDay, cutoffAt = cutoffOnMove(listing, harvestDay) } = change;
  return { ...terms, ...change, cutoffAt: toInstant(cutoffAt ?? defaultCutoff(harvestDay)) };
}

export function changeListing(
  context: Context,
  id: string,
  change: ListingChange,
): Promise<Listing> {
  return transact(context, async (tx) => {
    const listing = await getListing(tx, id);
    const terms = changedTerms(listing, change);
    const { vetted } = await getHarvester(tx, terms.harvesterId);
    checkTerms(saveFault(terms, { stored: listing, vetted, now: tx.now }));

    const columns = termColumns(terms);
    const publishedAt = terms.status === 'published' ? toInstant(tx.now) : null;
    const replanned = terms.harvestDay !== listing.harvestDay;
    await tx.db
      .updateTable('listings')
      .set({
        ...columns,
        ...(terms.status !== listing.status && { publishedAt }),
        ...(replanned && { postponedFrom: null, plannedCutoffAt: null }),
      })
      .where('id', '=', id)
      .execute();
    await touchWeeks(tx, [listing, columns]);
    if (columns.weekStart !== listing.weekStart) await checkWeekSize(tx, columns.weekStart);
    return getListing(tx, id);
  });
}
