import { isEmail } from '@tidecall/domain/contact';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Grant, Person } from '@tidecall/domain/schemas/people';
import type { Context } from '../../context';
import { transact, type Tx } from '../../database/transact';
import { checkState } from '../../refuse';
import { getUser, NO_REQUEST, saveUser } from '../accounts/queries';
import { addHarvester } from '../harvesters/add-harvester';
import { getHarvester } from '../harvesters/queries';
import { holderOf } from '../harvesters/set-harvester-email';
import { notify } from '../notices/notify';
import { roleGranted } from './news';
import { getPerson } from './queries';

/** Puts the person's contact on a harvester that has no account yet. */
async function linkHarvester(tx: Tx, id: string, { contact }: User): Promise<void> {
  const { userId, publicName, phone } = await getHarvester(tx, id);
  if (userId) {
    const message = `Someone already signs in for ${publicName}. Take their role away first.`;
    throw new Refusal('conflict', message, { field: 'harvesterId' });
  }
  await tx.db
    .updateTable('harvesters')
    .set(isEmail(contact) ? { email: contact } : { phone: phone ?? contact })
    .where('id', '=', id)
    .execute();
}

function isGranted(user: User, { role, harvesterId }: Grant): boolean {
  return user.role === role && (!harvesterId || harvesterId === user.harvesterId);
}

/** Granting twice changes nothing, so a double tap adds one harvester. */
export function grantRole(context: Context, id: string, grant: Grant): Promise<Person> {
  return transact(context, async (tx) => {
    const user = await getUser(tx, id);
    if (isGranted(user, grant)) return getPerson(tx, id);
    if (user.requestedRole !== grant.role) {
      throw new Refusal('conflict', 'This person is no longer asking for that role.');
    }
    const holder = await holderOf(tx, user);
    checkState(holder && `That address belongs to ${holder}. Ask them to sign in with another.`);

    const added = grant.harvester && (await addHarvester(tx, grant.harvester));
    const harvesterId = added?.id ?? grant.harvesterId ?? null;
    if (harvesterId) await linkHarvester(tx, harvesterId, user);
    await saveUser(tx, id, { ...NO_REQUEST, role: grant.role, harvesterId });
    await notify(tx, [roleGranted(id, grant.role)]);
    return getPerson(tx, id);
  });
}
