import type { User } from '@tidecall/domain/schemas/accounts';
import type { Restaurant, RestaurantChange } from '@tidecall/domain/schemas/restaurants';
import { areaProblem } from '@tidecall/domain/service-area';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkField, notFound } from '../../refuse';
import { actsForRestaurant, getRestaurant, getRestaurantRow } from './queries';

export function changeRestaurant(
  context: Context,
  user: User,
  id: string,
  change: RestaurantChange,
): Promise<Restaurant> {
  return transact(context, async (tx) => {
    if (!actsForRestaurant(user, id)) throw notFound('restaurant');
    const row = { ...(await getRestaurantRow(tx, id)), ...change };
    checkField('postalCode', areaProblem(row.postalCode, row.area));

    await tx.db.updateTable('restaurants').set(row).where('id', '=', id).execute();
    return getRestaurant(tx, id);
  });
}
