import { defaultCutoff } from '@tidecall/domain/calendar';
import {
  changeFault,
  cutoffOnMove,
  publishFault,
  termsFault,
  type ListingTerms,
} from '@tidecall/domain/listing-rules';
import { isClosed } from '@tidecall/domain/ordering';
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
    checkTerms(changeFault(listing, terms, tx.now) ?? termsFault(terms));
    const stillOpen = listing.status === 'draft' || !isClosed(listing, tx.now);
    if (terms.status === 'published' && stillOpen) {
      checkTerms(publishFault(terms, vetted, tx.now));
    }

    const columns = termColumns(terms);
    const publishedAt = terms.status === 'published' ? toInstant(tx.now) : null;
    await tx.db
      .updateTable('listings')
      .set(terms.status === listing.status ? columns : { ...columns, publishedAt })
      .where('id', '=', id)
      .execute();
    await touchWeeks(tx, [listing, columns]);
    if (columns.weekStart !== listing.weekStart) await checkWeekSize(tx, columns.weekStart);
    return getListing(tx, id);
  });
}
