import type { User } from '@tidecall/domain/schemas/accounts';
import { UNREAD_CAP, type Unread } from '@tidecall/domain/schemas/notices';
import type { Context } from '../../context';
import { recordOf } from './queries';

/** What the badges and news marks need. Every open app polls this, so its cost is bounded. */
export async function summariseUnread({ db }: Context, user: User): Promise<Unread> {
  const newest = db
    .selectFrom('notices')
    .where('userId', '=', user.id)
    .orderBy('createdAt', 'desc');
  const latest = await newest.select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  const unread = await newest
    .select(['recordType', 'recordId'])
    .where('readAt', 'is', null)
    .limit(UNREAD_CAP)
    .execute();

  const records = new Map(unread.map((row) => [row.recordId, recordOf(row)]));
  return {
    count: unread.length,
    latestId: latest?.id ?? null,
    records: [...records.values()].filter((record) => record !== null),
  };
}
