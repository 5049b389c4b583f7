import type { User } from '@tidecall/domain/schemas/accounts';
import type { Order, OrderQuery } from '@tidecall/domain/schemas/orders';
import type { Page } from '@tidecall/domain/schemas/pages';
import { z } from 'zod';
import type { Context } from '../../context';
import { toFlag } from '../../database/columns';
import { readPage, type Keyset } from '../../database/read-page';
import { selectOrders, withLines } from './queries';

const BY_NUMBER = { 'orders.number': z.int32() };
const BY_DELIVERY = { 'orders.deliveryDate': z.iso.date(), ...BY_NUMBER };

const KEYSETS = {
  all: { keys: BY_NUMBER, direction: 'desc' },
  upcoming: { keys: BY_DELIVERY, direction: 'asc' },
  past: { keys: BY_DELIVERY, direction: 'desc' },
} satisfies Record<string, Keyset>;

export async function listOrders(
  context: Context,
  user: User,
  query: OrderQuery,
): Promise<Page<Order>> {
  const { view, restaurantId } = query;
  const upcoming = view && toFlag(view === 'upcoming');
  let orders = selectOrders(context.db, (eb) => eb.and({ upcoming, restaurantId }));
  if (user.role !== 'operator') orders = orders.where('restaurantId', '=', user.restaurantId);

  const page = await readPage(orders, KEYSETS[view ?? 'all'], query);
  return { ...page, items: await withLines(context, page.items) };
}
