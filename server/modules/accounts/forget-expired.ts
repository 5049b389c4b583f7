import { HOUR } from '@tidecall/domain/calendar';
import { SESSION_LIFE } from '@tidecall/domain/sign-in-rules';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';

/** Deletes dead sessions with their push tokens, and codes that no longer count against their contact's hour. */
export function forgetExpired(context: Context): Promise<void> {
  return transact(context, async ({ db, now }) => {
    const ago = (span: number): string => toInstant(now - span);
    await db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_LIFE)).execute();
    await db
      .updateTable('users')
      .set({ pushToken: null })
      .where('pushToken', 'is not', null)
      .where('id', 'not in', db.selectFrom('sessions').select('userId'))
      .execute();
    await db.deleteFrom('signInCodes').where('createdAt', '<=', ago(HOUR)).execute();
  });
}
