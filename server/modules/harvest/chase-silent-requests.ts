import { silenceStep, TIME_TO_ANSWER } from '@tidecall/domain/request-states';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import type { Tx } from '../../database/transact';
import { transactEach } from '../../database/transact-each';
import { notify } from '../notices/notify';
import { readQueue } from '../orders/queue';
import { lineUnanswered } from './buyer-news';
import { moveRequest } from './move-request';
import { answerOverdue, harvesterSilent, requestFailed } from './news';
import { getRequest, selectRequests } from './queries';

async function remind(tx: Tx, request: HarvestRequest): Promise<void> {
  await tx.db
    .updateTable('harvestRequests')
    .set({ remindedAt: toInstant(tx.now) })
    .where('id', '=', request.id)
    .execute();
  await notify(tx, [answerOverdue(request), harvesterSilent(request)]);
}

/** Its lines stay unanswered, since an operator may yet answer for the harvester. */
async function fail(tx: Tx, request: HarvestRequest): Promise<void> {
  await moveRequest(tx, request, { status: 'failed', failure: 'no_answer' });
  const queue = await readQueue(tx, request.listingId);
  await notify(tx, [
    requestFailed(request, 'no_answer'),
    ...queue.map((line) => lineUnanswered(request, line)),
  ]);
}

export async function chaseSilentRequests(context: Context, stop?: AbortSignal): Promise<void> {
  const now = context.clock.now();
  const silent = await selectRequests(context.db)
    .where('harvestRequests.awaiting', '=', 'answer')
    .where('harvestRequests.failure', 'is distinct from', 'no_answer')
    .where('harvestRequests.sentAt', '<=', toInstant(now - TIME_TO_ANSWER))
    .execute();
  const due = silent.filter((request) => silenceStep(request, now));

  await transactEach(context, due, stop, async (tx, { id }) => {
    // An answer, or another server, may have come in since.
    const request = await getRequest(tx, id);
    const step = silenceStep(request, tx.now);
    if (step === 'remind') await remind(tx, request);
    if (step === 'fail') await fail(tx, request);
  });
}
