import type { User } from '@tidecall/domain/schemas/accounts';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForRestaurant, getRestaurant } from './queries';

export async function readRestaurant(
  context: Context,
  user: User,
  id: string,
): Promise<Restaurant> {
  if (!actsForRestaurant(user, id)) throw notFound('restaurant');
  return getRestaurant(context, id);
}
