import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';
import { transact } from '../../database/transact';

/** The contact's account, made as a buyer's if it is new. */
export function ensureUser(context: Context, contact: string): Promise<User> {
  return transact(context, ({ db, now }) =>
    db
      .insertInto('users')
      .values({ id: newId(), contact, role: 'buyer', createdAt: toInstant(now) })
      // Changes nothing, but makes the statement return the existing row.
      .onConflict((conflict) => conflict.column('contact').doUpdateSet({ contact }))
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
