import { Refusal } from '@tidecall/domain/refusal';
import type { Person } from '@tidecall/domain/schemas/people';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { getUser, saveUser } from '../accounts/queries';
import { notify } from '../notices/notify';
import { roleDeclined } from './news';
import { getPerson } from './queries';

/** Declining twice changes nothing. */
export function declineRole(context: Context, id: string): Promise<Person> {
  return transact(context, async (tx) => {
    const { requestedRole, declinedRole } = await getUser(tx, id);
    if (declinedRole) return getPerson(tx, id);
    if (!requestedRole)
      throw new Refusal('conflict', 'This person is no longer asking for a role.');

    await saveUser(tx, id, { requestedRole: null, declinedRole: requestedRole });
    await notify(tx, [roleDeclined(id, requestedRole)]);
    return getPerson(tx, id);
  });
}
