import { weekOf, type Day } from '@tidecall/domain/calendar';
import { publishFault } from '@tidecall/domain/listing-rules';
import type { WeekPublication } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { batches } from '../../database/batches';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { findHarvesters } from '../harvesters/queries';
import { findListings } from './queries';
import { touchWeeks } from './touch-weeks';

/** Publishes the drafts of the day's week that can be, and says what holds up each of the rest. */
export function publishDrafts(context: Context, day: Day): Promise<WeekPublication> {
  return transact(context, async (tx) => {
    const harvesters = await findHarvesters(tx);
    const vetted = new Set(harvesters.filter((each) => each.vetted).map(({ id }) => id));
    const drafts = await findListings(tx, (eb) =>
      eb('listings.weekStart', '=', weekOf(day)).and('listings.status', '=', 'draft'),
    );

    const ready: string[] = [];
    const held: WeekPublication['held'] = [];
    for (const listing of drafts) {
      const fault = publishFault(listing, vetted.has(listing.harvesterId), tx.now);
      if (fault) held.push({ listing, ...fault });
      else ready.push(listing.id);
    }

    for (const ids of batches(ready)) {
      await tx.db
        .updateTable('listings')
        .set({ status: 'published', publishedAt: toInstant(tx.now) })
        .where('id', 'in', ids)
        .execute();
    }
    await touchWeeks(tx, drafts);
    return { publishedCount: ready.length, held };
  });
}
