import { statusFromLines } from '@tidecall/domain/order-states';
import type { ListingLine } from '@tidecall/domain/schemas/desk';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { newId } from '../../database/columns';
import type { Tx } from '../../database/transact';
import { nextOrderNumber } from './insert-order';
import { stateColumns } from './move-order';
import { saveLines } from './queue';

/**
 * Moves a line to its listing's new delivery day, and gives the order that it is on now. Its
 * order must be settled afterwards if the line has left it.
 */
export async function rescheduleLine(
  tx: Tx,
  line: ListingLine,
  listing: Listing,
): Promise<Pick<Order, 'id' | 'number'>> {
  const day = { weekStart: listing.weekStart, deliveryDate: listing.deliveryDate };
  if (!line.sharesOrder) {
    await tx.db.updateTable('orders').set(day).where('id', '=', line.orderId).execute();
    return { id: line.orderId, number: line.orderNumber };
  }

  const shared = await tx.db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', line.orderId)
    .executeTakeFirstOrThrow();
  const lines = [line];
  const status = statusFromLines({ status: 'submitted', lines }, listing.status === 'closed');
  const state = stateColumns({ ...shared, status }, lines, status, tx.now);
  const own = { id: newId(), number: await nextOrderNumber(tx) };

  // It keeps the checkout's time and key, so a repeat of that checkout still finds every line.
  await tx.db
    .insertInto('orders')
    .values({ ...shared, ...day, ...state, ...own })
    .execute();
  await saveLines(tx, lines, { orderId: own.id });
  return own;
}
