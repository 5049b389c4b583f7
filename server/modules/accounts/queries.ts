import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import type { Tx } from '../../database/transact';
import { notFound } from '../../refuse';

/** The user as they are now, which may differ from when their call was let in. */
export function lockUser({ db }: Tx, id: string): Promise<User> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('account'));
}

export function saveUser({ db }: Context, id: string, change: Partial<User>): Promise<User> {
  return db
    .updateTable('users')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('account'));
}
