import type { ProfileChange, User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { saveUser } from './queries';

export async function changeProfile(
  context: Context,
  user: User,
  change: ProfileChange,
): Promise<User> {
  if (Object.keys(change).length === 0) return user;

  return transact(context, async (tx) => {
    // A kitchen's shared tablet must stop getting the notices of whoever used it last.
    if (change.pushToken) {
      await tx.db
        .updateTable('users')
        .set({ pushToken: null })
        .where('pushToken', '=', change.pushToken)
        .execute();
    }
    return saveUser(tx, user.id, change);
  });
}
