import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';

/** The contact's account, made as a buyer's if it is new. In a transaction, it stays locked. */
export function ensureUser({ db, clock }: Context, contact: string): Promise<User> {
  return (
    db
      .insertInto('users')
      .values({ id: newId(), contact, role: 'buyer', createdAt: toInstant(clock.now()) })
      // Changes nothing, but makes the statement return the existing row.
      .onConflict((conflict) => conflict.column('contact').doUpdateSet({ contact }))
      .returningAll()
      .executeTakeFirstOrThrow()
  );
}
