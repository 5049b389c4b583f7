import { MINUTE } from '@tidecall/domain/calendar';
import { Refusal } from '@tidecall/domain/refusal';
import type { Session, SignIn } from '@tidecall/domain/schemas/accounts';
import { CODE_MINUTES } from '@tidecall/domain/sign-in-rules';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { ensureUser } from './ensure-user';
import { hashCode, hashToken, newToken } from './secrets';

const WRONG = "That code isn't right. Check it and try again.";
const SPENT = 'That code no longer works. Ask for a new one.';

async function startSession(tx: Tx, contact: string): Promise<Session> {
  const user = await ensureUser(tx, contact);
  const token = newToken();
  await tx.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, lastUsedAt: toInstant(tx.now) })
    .execute();
  return { token, user };
}

export async function signIn(context: Context, { contact, code }: SignIn): Promise<Session> {
  // A problem is returned, since throwing it here would roll back the try that it has used up.
  const outcome = await transact(context, async (tx): Promise<Session | string> => {
    const tried = await tx.db
      .updateTable('signInCodes')
      .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
      .where('contact', '=', contact)
      .where('replaced', '=', 0)
      .where('triesLeft', '>', 0)
      .where('createdAt', '>', toInstant(tx.now - CODE_MINUTES * MINUTE))
      .returning(['id', 'codeHash', 'triesLeft'])
      .executeTakeFirst();
    if (!tried) return SPENT;
    if (tried.codeHash !== hashCode(tried.id, code)) return tried.triesLeft > 0 ? WRONG : SPENT;

    await tx.db.deleteFrom('signInCodes').where('id', '=', tried.id).execute();
    return startSession(tx, contact);
  });

  if (typeof outcome === 'string') throw new Refusal('invalid', outcome, { field: 'code' });
  return outcome;
}
