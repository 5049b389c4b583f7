import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Tx } from '../../database/transact';
import { findRecipients } from '../notices/audience';
import { notify } from '../notices/notify';
import { moveRequest } from './move-request';
import { harvestRequested, requestFailed } from './news';

/** Tells the harvester of a pending request, or fails it if there is no way to. */
export async function sendRequest(tx: Tx, request: HarvestRequest): Promise<void> {
  const { contacts } = await findRecipients(tx, { harvesterId: request.harvesterId });
  if (contacts.length > 0) return notify(tx, [harvestRequested(request)]);

  await moveRequest(tx, request, { status: 'failed', failure: 'no_contact' });
  await notify(tx, [requestFailed(request, 'no_contact')]);
}
