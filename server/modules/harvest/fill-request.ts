import { allocate } from '@tidecall/domain/allocation';
import { groupBy } from '@tidecall/domain/group-by';
import { toThousandths } from '@tidecall/domain/quantity';
import { outcomeOf } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';
import { notify } from '../notices/notify';
import { readQueue, saveLines } from '../orders/queue';
import { settleOrders } from '../orders/settle-orders';
import { lineFilled } from './buyer-news';
import { moveRequest } from './move-request';

/**
 * Shares out a request from its answer and its catch, and tells each buyer whose quantity
 * is new. It starts from nothing else, so a corrected figure ends as if it had been right at first.
 */
export async function fillRequest(
  tx: Tx,
  request: HarvestRequest,
  { answeredQty, caughtQty }: { answeredQty: number | null; caughtQty: number | null },
): Promise<void> {
  const outcome = outcomeOf(request.totalQty, answeredQty, caughtQty);
  await moveRequest(tx, request, {
    ...outcome,
    failure: null,
    confirmedQty: toThousandths(outcome.confirmedQty),
    answeredQty: answeredQty === null ? null : toThousandths(answeredQty),
    answeredAt: request.answeredAt ?? toInstant(tx.now),
  });

  const queue = await readQueue(tx, request.listingId);
  const shares = allocate(queue, answeredQty ?? request.totalQty, caughtQty);
  for (const alike of groupBy(shares, (s) => `${s.confirmedQty} ${s.shortfall}`).values()) {
    const { confirmedQty, shortfall } = alike[0];
    const lines = alike.map((share) => share.line);
    await saveLines(tx, lines, { confirmedQty: toThousandths(confirmedQty), shortfall });
  }

  const changed = shares.filter((share) => share.confirmedQty !== share.line.confirmedQty);
  const changedLines = changed.map((share) => share.line);
  const news = changed.map((share) => lineFilled(request, share));
  await settleOrders(tx, changedLines);
  await notify(tx, news);
}
