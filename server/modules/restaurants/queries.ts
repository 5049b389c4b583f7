import type { User } from '@tidecall/domain/schemas/accounts';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import type { RestaurantRow } from '../../database/tables/accounts';
import { notFound } from '../../refuse';

/** By name. Two towns have few enough to send at once and search on the phone. */
export async function findRestaurants({ db }: Context, ids?: string[]): Promise<Restaurant[]> {
  const rows = await db
    .selectFrom('restaurants')
    .leftJoin('users', 'users.id', 'restaurants.ownerUserId')
    .selectAll('restaurants')
    .select(['users.displayName as ownerName', 'users.contact as ownerContact'])
    .where((eb) => eb.and(ids ? [eb('restaurants.id', 'in', ids)] : []))
    .orderBy((eb) => eb.fn('lower', ['restaurants.name']))
    .orderBy('restaurants.id')
    .execute();
  return rows.map(({ closedAt, ...row }) => ({ ...row, orderingPaused: row.orderingPaused === 1 }));
}

export async function getRestaurant(context: Context, id: string): Promise<Restaurant> {
  const [restaurant] = await findRestaurants(context, [id]);
  if (!restaurant) throw notFound('restaurant');
  return restaurant;
}

/** Whether the user may see the restaurant and its records. */
export function actsForRestaurant(user: User, restaurantId: string): boolean {
  return user.role === 'operator' || (user.role === 'buyer' && user.restaurantId === restaurantId);
}

export function getRestaurantRow({ db }: Context, id: string): Promise<RestaurantRow> {
  return db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('restaurant'));
}
