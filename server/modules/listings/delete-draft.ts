import { Refusal } from '@tidecall/domain/refusal';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { getListing } from './queries';
import { touchWeeks } from './touch-weeks';

export function deleteDraft(context: Context, id: string): Promise<void> {
  return transact(context, async (tx) => {
    const listing = await getListing(tx, id);
    if (listing.status !== 'draft') throw new Refusal('conflict', 'Only a draft can be deleted.');

    // A listing can go back to being a draft once its orders are cancelled, and they still name it.
    const line = await tx.db
      .selectFrom('orderLines')
      .select('id')
      .where('listingId', '=', id)
      .limit(1)
      .executeTakeFirst();
    if (line) {
      throw new Refusal('conflict', 'This draft is on a cancelled order, so withdraw it instead.');
    }

    await tx.db.deleteFrom('listings').where('id', '=', id).execute();
    await touchWeeks(tx, [listing]);
  });
}
