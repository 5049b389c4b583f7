import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { saveUser } from './queries';
import { hashToken } from './secrets';

/** The push token goes too, or the device would still show their notices to whoever holds it. */
export function signOut(context: Context, user: User, token: string): Promise<void> {
  return transact(context, async (tx) => {
    await saveUser(tx, user.id, { pushToken: null });
    await tx.db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
  });
}
