import { HOUR } from '@tidecall/domain/calendar';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import { SESSION_LIFE } from '@tidecall/domain/sign-in-rules';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { compiledLookup } from '../../database/compiled-lookup';
import { transact } from '../../database/transact';
import { hashToken } from './secrets';

const findSession = compiledLookup((db, tokenHash) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.lastUsedAt')
    .where('sessions.tokenHash', '=', tokenHash),
);

/** Read afresh on every call, so that a changed role or an ended session applies at once. */
export async function authenticate(context: Context, token: string): Promise<User> {
  const tokenHash = hashToken(token);
  const session = await findSession(context.db, tokenHash);
  const now = context.clock.now();
  const idle = session ? now - Date.parse(session.lastUsedAt) : Infinity;
  if (!session || idle >= SESSION_LIFE) throw new Refusal('signed_out', 'Please sign in again.');

  // At most hourly, or every read would wait for the disk.
  if (idle >= HOUR) {
    await transact(context, ({ db }) =>
      db
        .updateTable('sessions')
        .set({ lastUsedAt: toInstant(now) })
        .where('tokenHash', '=', tokenHash)
        .execute(),
    );
  }
  return session;
}
