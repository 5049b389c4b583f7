import { resendRequestBar } from '@tidecall/domain/harvest-rules';
import { Refusal } from '@tidecall/domain/refusal';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { checkState } from '../../refuse';
import { moveRequest } from './move-request';
import { getRequest } from './queries';
import { sendRequest } from './send-request';

/** Sends a failed request as if it were new, with its full time to answer. */
export async function reopenRequest(tx: Tx, request: HarvestRequest): Promise<void> {
  const sentAt = toInstant(tx.now);
  await moveRequest(tx, request, { status: 'pending', failure: null, sentAt, remindedAt: null });
  await sendRequest(tx, await getRequest(tx, request.id));
}

/** A request that is already out is left alone, so a double tap sends one mail. */
export function resendRequest(context: Context, id: string): Promise<HarvestRequest> {
  return transact(context, async (tx) => {
    const before = await getRequest(tx, id);
    if (before.status === 'pending') return before;
    checkState(resendRequestBar(before));

    await reopenRequest(tx, before);
    const request = await getRequest(tx, id);
    if (request.status === 'pending') return request;
    throw new Refusal(
      'conflict',
      `We still cannot reach ${request.harvesterName}. Give them an e-mail address, or answer for them.`,
    );
  });
}
