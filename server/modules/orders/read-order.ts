import type { User } from '@tidecall/domain/schemas/accounts';
import type { Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForRestaurant } from '../restaurants/queries';
import { getOrder } from './queries';

export async function readOrder(context: Context, user: User, id: string): Promise<Order> {
  const order = await getOrder(context, id);
  if (!actsForRestaurant(user, order.restaurantId)) throw notFound('order');
  return order;
}
