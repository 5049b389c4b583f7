import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { NewRestaurant, Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { newId, toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { getUser, NO_REQUEST, saveUser } from '../accounts/queries';
import { notify } from '../notices/notify';
import { restaurantJoined } from './news';
import { getRestaurant } from './queries';

export function addRestaurant(
  context: Context,
  buyer: User,
  details: NewRestaurant,
): Promise<Restaurant> {
  return transact(context, async (tx) => {
    const owner = await getUser(tx, buyer.id);
    if (owner.role !== 'buyer') throw new Refusal('forbidden', 'Only a buyer has a restaurant.');
    if (owner.restaurantId) throw new Refusal('conflict', 'You have already set up a restaurant.');

    const row = await tx.db
      .insertInto('restaurants')
      .values({
        ...details,
        id: newId(),
        ownerUserId: owner.id,
        orderingPaused: 0,
        createdAt: toInstant(tx.now),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    await saveUser(tx, owner.id, { ...NO_REQUEST, restaurantId: row.id });

    const restaurant = await getRestaurant(tx, row.id);
    await notify(tx, [restaurantJoined(restaurant)]);
    return restaurant;
  });
}
