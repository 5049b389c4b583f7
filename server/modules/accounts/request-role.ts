import type { RoleRequest, User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { notify } from '../notices/notify';
import { roleRequested } from './news';
import { getUser, saveUser } from './queries';

/** Anyone may buy, so asking for that only sets the name and withdraws any other request. */
export function requestRole(context: Context, caller: User, request: RoleRequest): Promise<User> {
  return transact(context, async (tx) => {
    const user = await getUser(tx, caller.id);
    const { role, displayName } = request;
    const requestedRole = role === 'buyer' || role === user.role ? null : role;
    if (requestedRole && requestedRole !== user.requestedRole) {
      await notify(tx, [roleRequested(user, request)]);
    }
    return saveUser(tx, user.id, { displayName, requestedRole, declinedRole: null });
  });
}
