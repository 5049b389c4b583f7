import { countProblem, DELIVERY_STARTED, harvestTimeProblem } from '@tidecall/domain/harvest-rules';
import { toThousandths } from '@tidecall/domain/quantity';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Lot, LotChange } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { checkField, notFound } from '../../refuse';
import { getRequest } from '../harvest/queries';
import { actsForHarvester } from '../harvesters/queries';
import { getLot } from './queries';
import { shareCatch } from './share-catch';

/** The code never changes, even with the month of harvest: it is already written on the totes. */
export function correctLot(
  context: Context,
  user: User,
  id: string,
  change: LotChange,
): Promise<Lot> {
  return transact(context, async (tx) => {
    const before = await getLot(tx, id);
    const request = await getRequest(tx, before.requestId);
    if (!actsForHarvester(user, request.harvesterId)) throw notFound('lot');

    const { actualQty, harvestedAt } = { ...before, ...change };
    const reweighed = actualQty !== before.actualQty;
    if (reweighed && request.deliveryStarted) {
      throw new Refusal('conflict', DELIVERY_STARTED, { field: 'actualQty' });
    }
    checkField('actualQty', countProblem(actualQty, request.unit));
    checkField('harvestedAt', harvestTimeProblem(Date.parse(harvestedAt), tx.now));

    await tx.db
      .updateTable('lots')
      .set({ ...change, actualQty: toThousandths(actualQty), harvestedAt: toInstant(harvestedAt) })
      .where('id', '=', id)
      .execute();
    const lot = await getLot(tx, id);
    if (reweighed) await shareCatch(tx, request, lot);
    return lot;
  });
}
