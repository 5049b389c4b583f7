import { sumQty, toThousandths } from '@tidecall/domain/quantity';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { newId, toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';
import { readQueue } from '../orders/queue';
import { settleOrders } from '../orders/settle-orders';
import { getRequest } from './queries';
import { sendRequest } from './send-request';

/** Sums a listing that has just closed into one request, and forwards its orders. */
export async function requestHarvest(tx: Tx, listing: Listing): Promise<void> {
  const queue = await readQueue(tx, listing.id);
  if (queue.length === 0) return;

  const id = newId();
  await tx.db
    .insertInto('harvestRequests')
    .values({
      id,
      listingId: listing.id,
      harvesterId: listing.harvesterId,
      status: 'pending',
      awaiting: 'answer',
      totalQty: toThousandths(sumQty(queue.map((line) => line.requestedQty))),
      restaurantCount: new Set(queue.map((line) => line.restaurantId)).size,
      orderCount: queue.length,
      sentAt: toInstant(tx.now),
    })
    .execute();
  await settleOrders(tx, queue);
  await sendRequest(tx, await getRequest(tx, id));
}
