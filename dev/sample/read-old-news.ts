import { DAY } from '@tidecall/domain/calendar';
import { toInstant } from '../../server/database/columns';
import { transact } from '../../server/database/transact';
import { userOf } from './actions';
import { BUYERS, HARVESTERS, OPERATOR } from './data/people';
import { recall, remember } from './ledger';
import type { Timeline } from './timeline';

const KEY = 'old news read';

/** At the first start only the last day's news is unread, as it would be for people who were there. */
export async function readOldNews({ now, at }: Timeline): Promise<void> {
  const context = at(now);
  if (await recall(context, KEY)) return;
  const samplePeople = [OPERATOR, ...Object.values(BUYERS), ...Object.values(HARVESTERS)];
  const users = await Promise.all(samplePeople.map((person) => userOf(context, person)));
  const ids = users.map(({ id }) => id);
  await transact(context, ({ db }) =>
    db
      .updateTable('notices')
      .set({ readAt: toInstant(now) })
      .where('userId', 'in', ids)
      .where('createdAt', '<', toInstant(now - DAY))
      .execute(),
  );
  await remember(context, KEY, toInstant(now));
}
