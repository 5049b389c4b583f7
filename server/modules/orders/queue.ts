import { fromThousandths } from '@tidecall/domain/quantity';
import type { Order, OrderLine } from '@tidecall/domain/schemas/orders';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import { batches } from '../../database/batches';
import { optionalQty } from '../../database/columns';
import type { Database, Tables } from '../../database/tables';
import type { OrderLineRow } from '../../database/tables/orders';
import type { Tx } from '../../database/transact';

/** An order line as its listing sees it. */
export type QueuedLine = Pick<
  OrderLine,
  'id' | 'orderId' | 'requestedQty' | 'confirmedQty' | 'deliveredQty' | 'shortfall' | 'lotId'
> &
  Pick<Order, 'restaurantId' | 'deliveryDate'> & { orderNumber: number };

/** A listing's lines on orders that are not cancelled, first placed first. */
export function selectQueue(
  db: Database,
  listingId: string,
): SelectQueryBuilder<Tables, 'orderLines' | 'orders', QueuedLine> {
  return db
    .selectFrom('orderLines')
    .innerJoin('orders', 'orders.id', 'orderLines.orderId')
    .select(['orderLines.id', 'orderId', 'shortfall', 'lotId'])
    .select(['requestedQty', 'confirmedQty', 'deliveredQty'])
    .select(['restaurantId', 'deliveryDate', 'orders.number as orderNumber'])
    .where('listingId', '=', listingId)
    .where('orders.status', '!=', 'cancelled')
    .orderBy('queuePlace');
}

/** A selected line's quantities are still thousandths. */
export function withQuantities<
  Row extends Pick<OrderLine, 'requestedQty' | 'confirmedQty' | 'deliveredQty'>,
>(row: Row): Row {
  return {
    ...row,
    requestedQty: fromThousandths(row.requestedQty),
    confirmedQty: optionalQty(row.confirmedQty),
    deliveredQty: optionalQty(row.deliveredQty),
  };
}

export async function readQueue({ db }: Context, listingId: string): Promise<QueuedLine[]> {
  return (await selectQueue(db, listingId).execute()).map(withQuantities);
}

/** Makes the same change to each line. Follow it with `settleOrders`. */
export async function saveLines(
  { db }: Tx,
  lines: readonly { id: string }[],
  change: Partial<OrderLineRow>,
): Promise<void> {
  for (const ids of batches(lines.map((line) => line.id))) {
    await db.updateTable('orderLines').set(change).where('id', 'in', ids).execute();
  }
}
