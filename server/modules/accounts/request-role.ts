import type { RoleRequest, User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { countRows } from '../../database/count-rows';
import { transact, type Tx } from '../../database/transact';
import { notify } from '../notices/notify';
import { roleRequested } from './news';
import { getUser, saveUser } from './queries';

const MOST_UNREAD = 3;

/** Anyone can sign in, so switching a request back and forth must not flood the operators' mail. */
async function hasBeenHeard({ db }: Tx, userId: string): Promise<boolean> {
  const swamped = db
    .selectFrom('notices')
    .select('userId')
    .where('recordId', '=', userId)
    .where('readAt', 'is', null)
    .groupBy('userId')
    .having((eb) => eb.fn.countAll(), '>=', MOST_UNREAD);
  return (await countRows(db, swamped)) > 0;
}

/** Anyone may buy, so asking for that only sets the name and withdraws any other request. */
export function requestRole(context: Context, caller: User, request: RoleRequest): Promise<User> {
  return transact(context, async (tx) => {
    const user = await getUser(tx, caller.id);
    const { role, displayName } = request;
    const requestedRole = role === 'buyer' || role === user.role ? null : role;
    const isNew = requestedRole && requestedRole !== user.requestedRole;
    if (isNew && !(await hasBeenHeard(tx, user.id))) {
      await notify(tx, [roleRequested(user, request)]);
    }
    return saveUser(tx, user.id, { displayName, requestedRole, declinedRole: null });
  });
}
