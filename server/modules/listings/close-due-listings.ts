import { isClosed } from '@tidecall/domain/ordering';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transactEach } from '../../database/transact-each';
import { aggregate } from './close-listing';
import { getListing } from './queries';

/** Aggregates every listing whose cutoff has passed, however long ago. */
export async function closeDueListings(context: Context, stop?: AbortSignal): Promise<void> {
  const due = await context.db
    .selectFrom('listings')
    .select('id')
    .where('status', '=', 'published')
    .where('cutoffAt', '<=', toInstant(context.clock.now()))
    .orderBy('cutoffAt')
    .execute();

  await transactEach(context, due, stop, async (tx, { id }) => {
    // Another server, or an operator, may have got to it since.
    const listing = await getListing(tx, id);
    if (listing.status === 'published' && isClosed(listing, tx.now)) await aggregate(tx, listing);
  });
}
