import type { User } from '@tidecall/domain/schemas/accounts';
import type { ReadMark, Unread } from '@tidecall/domain/schemas/notices';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { summariseUnread } from './summarise-unread';

export async function markRead(context: Context, user: User, mark: ReadMark): Promise<Unread> {
  await transact(context, ({ db, now }) => {
    let update = db
      .updateTable('notices')
      .set({ readAt: toInstant(now) })
      .where('userId', '=', user.id)
      .where('readAt', 'is', null);
    if ('id' in mark) update = update.where('id', '=', mark.id);
    if ('record' in mark) {
      update = update
        .where('recordType', '=', mark.record.type)
        .where('recordId', '=', mark.record.id);
    }
    return update.execute();
  });
  return summariseUnread(context, user);
}
