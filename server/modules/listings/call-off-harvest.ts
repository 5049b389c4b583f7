import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Tx } from '../../database/transact';
import { moveRequest } from '../harvest/move-request';
import { findRequestOf } from '../harvest/queries';
import { notify } from '../notices/notify';
import { readQueue, saveLines } from '../orders/queue';
import { settleOrders } from '../orders/settle-orders';
import { harvestCalledOff, lineWithdrawn } from './news';

/** What a withdrawal does to the listing's orders and its request. */
export async function callOffHarvest(tx: Tx, listing: Listing): Promise<void> {
  const queue = await readQueue(tx, listing.id);
  await saveLines(tx, queue, { confirmedQty: 0, shortfall: 'withdrawn' });
  const statuses = await settleOrders(tx, queue);

  const request = await findRequestOf(tx, listing.id);
  if (request) {
    await moveRequest(tx, request, {
      status: 'failed',
      failure: 'withdrawn',
      awaiting: 'nothing',
      confirmedQty: null,
    });
  }

  await notify(tx, [
    ...queue.map((line) =>
      lineWithdrawn(listing, line, statuses.get(line.orderId) === 'cancelled'),
    ),
    harvestCalledOff(listing, request),
  ]);
}
