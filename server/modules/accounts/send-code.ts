import { Refusal } from '@tidecall/domain/refusal';
import type { CodeRequest } from '@tidecall/domain/schemas/accounts';
import { CODE_TRIES, resendBar } from '@tidecall/domain/sign-in-rules';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { canReach, sendLetter } from '../notices/send-letter';
import { codeLetter } from './news';
import { hashCode, newCode } from './secrets';

interface StoredCode {
  id: string;
  replacedId: string | undefined;
}

async function storeCode({ db, now }: Tx, contact: string, code: string): Promise<StoredCode> {
  const unused = await db
    .selectFrom('signInCodes')
    .select(['id', 'createdAt', 'replaced'])
    .where('contact', '=', contact)
    .execute();
  const bar = resendBar(
    unused.map((row) => ({ sentAt: Date.parse(row.createdAt), replaced: row.replaced === 1 })),
    now,
  );
  if (bar) throw new Refusal('too_often', bar);

  const last = unused.find((row) => !row.replaced);
  if (last) {
    await db.updateTable('signInCodes').set({ replaced: 1 }).where('id', '=', last.id).execute();
  }

  const id = newId();
  const codeHash = hashCode(id, code);
  await db
    .insertInto('signInCodes')
    .values({
      id,
      contact,
      codeHash,
      triesLeft: CODE_TRIES,
      replaced: 0,
      createdAt: toInstant(now),
    })
    .execute();
  return { id, replacedId: last?.id };
}

/** A code that never left must not make the person wait, nor cancel the one that they have. */
async function takeBackCode({ db }: Tx, { id, replacedId }: StoredCode): Promise<void> {
  const unsent = await db
    .deleteFrom('signInCodes')
    .where('id', '=', id)
    .returning('replaced')
    .executeTakeFirst();
  if (replacedId && unsent?.replaced === 0) {
    await db.updateTable('signInCodes').set({ replaced: 0 }).where('id', '=', replacedId).execute();
  }
}

/** Never looks at the accounts, so its answer cannot show whether one exists. */
export async function sendCode(context: Context, { contact }: CodeRequest): Promise<void> {
  if (!canReach(context, contact)) {
    throw new Refusal('invalid', 'Sign in with an e-mail address.', { field: 'contact' });
  }
  const code = newCode();
  const stored = await transact(context, (tx) => storeCode(tx, contact, code));

  // Not by the outbox, which would store the code in the clear.
  try {
    await sendLetter(context, contact, codeLetter(contact, code));
  } catch (error) {
    const reason = String(error).replaceAll(code, '[code]');
    context.log.error({ reason }, 'A sign-in code was not sent');
    await transact(context, (tx) => takeBackCode(tx, stored));
    throw new Refusal('unavailable', "We couldn't send your code. Please try again in a moment.");
  }
}
