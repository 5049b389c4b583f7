import { REQUEST_MOVES } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { RequestRow } from '../../database/tables/harvest';
import type { Tx } from '../../database/transact';

/** The one way that a request's status is written. */
export async function moveRequest(
  { db }: Tx,
  { id, status }: HarvestRequest,
  change: Partial<RequestRow> & Pick<RequestRow, 'status' | 'failure'>,
): Promise<void> {
  if (change.status !== status && !REQUEST_MOVES[status].includes(change.status)) {
    throw new Error(`A request cannot go from ${status} to ${change.status}.`);
  }
  await db.updateTable('harvestRequests').set(change).where('id', '=', id).execute();
}
