import { Refusal } from '@tidecall/domain/refusal';
import type { Tx } from '../../database/transact';

/** Refuses to let the last operator go. */
export async function keepAnOperator({ db }: Tx, leavingUserId: string): Promise<void> {
  const operators = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'operator')
    .execute();
  if (operators.every(({ id }) => id === leavingUserId)) {
    throw new Refusal('conflict', 'The last operator cannot be removed. Appoint another first.');
  }
}
