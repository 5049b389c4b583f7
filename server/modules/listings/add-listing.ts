import { defaultCutoff } from '@tidecall/domain/calendar';
import { saveFault } from '@tidecall/domain/listing-rules';
import type { Listing, NewListing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { getHarvester } from '../harvesters/queries';
import { getListing } from './queries';
import { checkTerms, checkWeekSize, termColumns } from './terms';
import { touchWeeks } from './touch-weeks';

export function addListing(context: Context, listing: NewListing): Promise<Listing> {
  const cutoffAt = toInstant(listing.cutoffAt ?? defaultCutoff(listing.harvestDay));
  const terms = { ...listing, cutoffAt, notes: listing.notes ?? null };

  return transact(context, async (tx) => {
    const { vetted } = await getHarvester(tx, terms.harvesterId);
    const publishedAt = terms.status === 'published' ? toInstant(tx.now) : null;
    checkTerms(saveFault(terms, { vetted, now: tx.now }));

    const row = { ...termColumns(terms), id: newId(), reservedQty: 0, publishedAt };
    await tx.db.insertInto('listings').values(row).execute();
    await touchWeeks(tx, [row]);
    await checkWeekSize(tx, row.weekStart);
    return getListing(tx, row.id);
  });
}
