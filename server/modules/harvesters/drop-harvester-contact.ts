import { isEmail } from '@tidecall/domain/contact';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Tx } from '../../database/transact';

/** For a person who no longer acts for their harvester, so that its requests stop going to them. */
export async function dropHarvesterContact(
  { db }: Tx,
  { harvesterId, contact }: Pick<User, 'harvesterId' | 'contact'>,
): Promise<void> {
  const column = isEmail(contact) ? 'email' : 'phone';
  await db
    .updateTable('harvesters')
    .set(column, null)
    .where('id', '=', harvesterId)
    .where(column, '=', contact)
    .execute();
}
