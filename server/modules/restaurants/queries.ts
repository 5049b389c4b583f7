import type { User } from '@tidecall/domain/schemas/accounts';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { RestaurantRow } from '../../database/tables/accounts';
import type { Tx } from '../../database/transact';
import { notFound } from '../../refuse';

export function toRestaurant({ createdAt, closedAt, ...row }: RestaurantRow): Restaurant {
  return { ...row, orderingPaused: row.orderingPaused === 1 };
}

/** Whether the user may see the restaurant and its records. */
export function actsForRestaurant(user: User, restaurantId: string): boolean {
  return user.role === 'operator' || (user.role === 'buyer' && user.restaurantId === restaurantId);
}

export function lockRestaurant({ db }: Tx, id: string): Promise<RestaurantRow> {
  return db
    .selectFrom('restaurants')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound('restaurant'));
}
