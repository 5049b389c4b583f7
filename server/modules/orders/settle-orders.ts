import { isDeepStrictEqual } from 'node:util';
import { groupBy } from '@tidecall/domain/group-by';
import { isUnfilled, statusFromLines } from '@tidecall/domain/order-states';
import type { OrderStatus } from '@tidecall/domain/schemas/orders';
import { batches } from '../../database/batches';
import type { Tx } from '../../database/transact';
import { stateColumns } from './move-order';

async function settleBatch({ db, now }: Tx, ids: string[]): Promise<[string, OrderStatus][]> {
  const orders = await db
    .selectFrom('orders')
    .select(['id', 'status', 'upcoming'])
    .select(['forwardedAt', 'confirmedAt', 'deliveredAt', 'cancelledAt'])
    .where('id', 'in', ids)
    .execute();
  const allLines = await db
    .selectFrom('orderLines')
    .innerJoin('listings', 'listings.id', 'orderLines.listingId')
    .select(['orderId', 'requestedQty', 'confirmedQty', 'listings.status as listingStatus'])
    .where('orderId', 'in', ids)
    .execute();
  const linesOf = groupBy(allLines, (line) => line.orderId);

  const moves = orders.map(({ id, ...before }) => {
    const lines = linesOf.get(id) ?? [];
    const cutOff = lines.some((line) => line.listingStatus === 'closed');
    const status = statusFromLines({ status: before.status, lines }, cutOff);
    // "Not filled" dates from the news that emptied the order, whatever was confirmed before.
    const emptied = before.upcoming && isUnfilled({ status, lines });
    const timeline = emptied ? { ...before, confirmedAt: null } : before;
    return { id, before, after: stateColumns(timeline, lines, status, now) };
  });

  // Most orders on a listing move alike, so a cutoff writes them in one statement.
  const changed = moves.filter(({ before, after }) => !isDeepStrictEqual(before, after));
  for (const alike of groupBy(changed, ({ after }) => JSON.stringify(after)).values()) {
    const alikeIds = alike.map(({ id }) => id);
    await db.updateTable('orders').set(alike[0].after).where('id', 'in', alikeIds).execute();
  }
  return moves.map(({ id, after }) => [id, after.status]);
}

/** Gives these lines' orders the status that their lines now call for, and returns it by order. */
export async function settleOrders(
  tx: Tx,
  lines: readonly { orderId: string }[],
): Promise<Map<string, OrderStatus>> {
  const statuses: [string, OrderStatus][] = [];
  for (const ids of batches(lines.map((line) => line.orderId))) {
    statuses.push(...(await settleBatch(tx, ids)));
  }
  return new Map(statuses);
}
