import type { User } from '@tidecall/domain/schemas/accounts';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForRestaurant, toRestaurant } from './queries';

export async function readRestaurant({ db }: Context, user: User, id: string): Promise<Restaurant> {
  const row = await db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || !actsForRestaurant(user, id)) throw notFound('restaurant');
  return toRestaurant(row);
}
