import { hash } from 'node:crypto';
import { Refusal } from '@tidecall/domain/refusal';
import type { Checkout, Order } from '@tidecall/domain/schemas/orders';
import type { Context } from '../../context';
import type { OrderRow } from '../../database/tables/orders';
import { findOrders } from './queries';

/** The same lines in another order are the same cart. */
export function hashCart(cart: Checkout['lines']): string {
  const lines = cart.map((line) => [line.listingId, line.requestedQty, line.unitPrice].join(' '));
  return hash('sha256', JSON.stringify(lines.sort()), 'base64url');
}

/** The orders that this checkout has already made, if it is a double tap or a retry. */
export async function findRepeat(
  context: Context,
  {
    restaurantId,
    checkoutKey,
    cartHash,
  }: Pick<OrderRow, 'restaurantId' | 'checkoutKey' | 'cartHash'>,
): Promise<Order[] | undefined> {
  if (checkoutKey === null) return undefined;
  const first = await context.db
    .selectFrom('orders')
    .select('cartHash')
    .where((eb) => eb.and({ restaurantId, checkoutKey }))
    .executeTakeFirst();
  if (!first) return undefined;

  const orders = await findOrders(context, (eb) => eb.and({ restaurantId, checkoutKey }));
  if (first.cartHash === cartHash) return orders;

  const standing = orders.filter(({ status }) => status !== 'cancelled');
  throw new Refusal(
    'conflict',
    'Your earlier try went through, with a different cart. Your changes since are not ordered.',
    {
      orderIds: standing.map(({ id }) => id),
      lines: standing.flatMap(({ number, lines }) =>
        lines.map(({ listingId }) => ({ listingId, message: `This is on order ${number}.` })),
      ),
    },
  );
}
