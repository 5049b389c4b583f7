import { answerBar, answerProblem } from '@tidecall/domain/harvest-rules';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Answer, HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkField, checkState, notFound } from '../../refuse';
import { actsForHarvester } from '../harvesters/queries';
import { fillRequest } from './fill-request';
import { getRequest } from './queries';

export function answerRequest(
  context: Context,
  user: User,
  id: string,
  { confirmedQty }: Answer,
): Promise<HarvestRequest> {
  return transact(context, async (tx) => {
    const request = await getRequest(tx, id);
    if (!actsForHarvester(user, request.harvesterId)) throw notFound('request');
    checkState(answerBar(request, user.role));
    checkField('confirmedQty', answerProblem(request, confirmedQty));

    await fillRequest(tx, request, { answeredQty: confirmedQty, caughtQty: null });
    return getRequest(tx, id);
  });
}
