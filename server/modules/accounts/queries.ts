import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import type { Tx } from '../../database/transact';
import { notFound } from '../../refuse';

/** For a person who has found their place, and so waits for no answer. */
export const NO_REQUEST = { requestedRole: null, declinedRole: null };

/** The user as they are now, which may differ from when their call was let in. */
export function getUser({ db }: Context, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('account'));
}

export function saveUser({ db }: Tx, id: string, change: Partial<User>): Promise<User> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('account'));
}
