import { HOUR } from '@tidecall/domain/calendar';
import { SESSION_LIFE } from '@tidecall/domain/sign-in-rules';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';

/** Deletes dead sessions, and codes that no longer count against their contact's hour. */
export async function forgetExpired({ db, clock }: Context): Promise<void> {
  const ago = (span: number): string => toInstant(clock.now() - span);
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_LIFE)).execute();
  await db.deleteFrom('signInCodes').where('createdAt', '<=', ago(HOUR)).execute();
}
