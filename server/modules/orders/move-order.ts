import { isAnswered, isUpcoming, ORDER_MOVES } from '@tidecall/domain/order-states';
import type { Order, OrderLine, OrderStatus } from '@tidecall/domain/schemas/orders';
import { toFlag, toInstant, type Instant } from '../../database/columns';
import type { OrderRow } from '../../database/tables/orders';
import type { Tx } from '../../database/transact';

type Timeline = Pick<
  Order,
  'status' | 'forwardedAt' | 'confirmedAt' | 'deliveredAt' | 'cancelledAt'
>;

/** The columns that follow from an order's status. Each step keeps the time that it first came. */
export function stateColumns(
  order: Timeline,
  lines: readonly Pick<OrderLine, 'requestedQty' | 'confirmedQty'>[],
  status: OrderStatus,
  now: number,
): Timeline & Pick<OrderRow, 'upcoming'> {
  if (status !== order.status && !ORDER_MOVES[order.status].includes(status)) {
    throw new Error(`An order cannot go from ${order.status} to ${status}.`);
  }
  const stamp = (reached: boolean, earlier: Instant | null): Instant | null =>
    reached ? (earlier ?? toInstant(now)) : null;
  const forwarded = status !== 'submitted' && status !== 'cancelled';
  return {
    status,
    upcoming: toFlag(isUpcoming({ status, lines })),
    forwardedAt: stamp(forwarded, order.forwardedAt),
    confirmedAt: stamp(forwarded && isAnswered(lines), order.confirmedAt),
    deliveredAt: stamp(status === 'delivered', order.deliveredAt),
    cancelledAt: stamp(status === 'cancelled', order.cancelledAt),
  };
}

/** For a move that a person makes. Moves that follow from the lines are `settleOrders`'s. */
export async function moveOrder({ db, now }: Tx, order: Order, status: OrderStatus): Promise<void> {
  const columns = stateColumns(order, order.lines, status, now);
  await db.updateTable('orders').set(columns).where('id', '=', order.id).execute();
}
