import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { dropHarvesterContact } from '../harvesters/drop-harvester-contact';
import { closeRestaurant } from '../restaurants/close-restaurant';
import { keepAnOperator } from './keep-an-operator';
import { getUser } from './queries';

/** Sessions and notices go with the account. Orders, lots and invoices stay, as business records. */
export function deleteAccount(context: Context, caller: User): Promise<void> {
  return transact(context, async (tx) => {
    const { db } = tx;
    const { id, contact } = caller;
    await dropHarvesterContact(tx, caller);
    await keepAnOperator(tx, id);
    const { restaurantId } = await getUser(tx, id);
    if (restaurantId) await closeRestaurant(tx, restaurantId);

    // An address that a restaurant is billed at must still get that restaurant's invoices.
    const billed = db
      .selectFrom('restaurants')
      .select('billingEmail')
      .where('closedAt', 'is', null);
    await db
      .deleteFrom('outbox')
      .where('recipient', '=', contact)
      .where('recipient', 'not in', billed)
      .execute();
    // The operators' notices of a role request hold the person's name and contact.
    await db.deleteFrom('notices').where('recordId', '=', id).execute();
    await db.deleteFrom('users').where('id', '=', id).execute();
  });
}
