import { groupBy } from '@tidecall/domain/group-by';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import type { Tx } from '../../database/transact';
import { fillRequest } from '../harvest/fill-request';
import { readQueue, saveLines } from '../orders/queue';

/** Fills the request from the lot, and links the lot to just those lines that get some of it. */
export async function shareCatch(tx: Tx, request: HarvestRequest, lot: Lot): Promise<void> {
  await fillRequest(tx, request, { answeredQty: request.answeredQty, caughtQty: lot.actualQty });

  const byLot = groupBy(await readQueue(tx, lot.listingId), (line) =>
    (line.deliveredQty ?? line.confirmedQty ?? 0) > 0 ? lot.id : null,
  );
  for (const [lotId, lines] of byLot) await saveLines(tx, lines, { lotId });
}
