import type { Person } from '@tidecall/domain/schemas/people';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { demote } from '../accounts/demote';
import { keepAnOperator } from '../accounts/keep-an-operator';
import { getUser } from '../accounts/queries';
import { dropHarvesterContact } from '../harvesters/drop-harvester-contact';
import { notify } from '../notices/notify';
import { roleRemoved } from './news';
import { getPerson } from './queries';

/** Leaves the person a buyer, as anyone may be. Their harvester keeps its listings and requests. */
export function removeRole(context: Context, id: string): Promise<Person> {
  return transact(context, async (tx) => {
    await dropHarvesterContact(tx, await getPerson(tx, id));
    await keepAnOperator(tx, id);
    const { role } = await getUser(tx, id);
    if (role !== 'buyer') {
      await demote(tx, id);
      await notify(tx, [roleRemoved(id, role)]);
    }
    return getPerson(tx, id);
  });
}
