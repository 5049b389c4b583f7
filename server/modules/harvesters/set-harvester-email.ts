import type { User } from '@tidecall/domain/schemas/accounts';
import type { HarvesterRow } from '../../database/tables/accounts';
import type { Tx } from '../../database/transact';
import { checkField } from '../../refuse';
import { demote } from '../accounts/demote';
import { ensureUser } from '../accounts/ensure-user';
import { NO_REQUEST, saveUser } from '../accounts/queries';
import { getHarvester } from './queries';

/** Whose the address already is, if it is not free. */
export async function holderOf({ db }: Tx, user: User): Promise<string | undefined> {
  if (user.role === 'operator') return 'an operator';
  if (user.harvesterId) return 'another harvester';
  const billed = await db
    .selectFrom('restaurants')
    .select('id')
    .where('billingEmail', '=', user.contact)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  return user.restaurantId || billed ? 'a restaurant' : undefined;
}

/** Moves the harvester role from the old address, if any, to the new one, if any. */
export async function setHarvesterEmail(
  tx: Tx,
  harvester: HarvesterRow,
  email: string | null,
): Promise<void> {
  if (email === harvester.email) return;
  const { userId } = await getHarvester(tx, harvester.id);
  if (userId) await demote(tx, userId);

  if (email) {
    const user = await ensureUser(tx, email);
    const holder = await holderOf(tx, user);
    checkField('email', holder && `That address belongs to ${holder}.`);
    await saveUser(tx, user.id, {
      ...NO_REQUEST,
      role: 'harvester',
      harvesterId: harvester.id,
      displayName: user.displayName ?? harvester.publicName,
    });
  }
  await tx.db.updateTable('harvesters').set({ email }).where('id', '=', harvester.id).execute();
}
