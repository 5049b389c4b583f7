import { dayOf, weekOf } from '@tidecall/domain/calendar';
import {
  cutoffOnPostponing,
  postponeBar,
  postponedDayProblem,
} from '@tidecall/domain/listing-moves';
import type { Listing, Postponement } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { checkField, checkState } from '../../refuse';
import { findRequestOf } from '../harvest/queries';
import { reopenRequest } from '../harvest/resend-request';
import { getHarvester } from '../harvesters/queries';
import { notify } from '../notices/notify';
import { readListingLines } from '../orders/listing-lines';
import { rescheduleLine } from '../orders/reschedule-line';
import { settleOrders } from '../orders/settle-orders';
import { harvestPostponed, linePostponed } from './news';
import { getListing, getPlan } from './queries';
import { checkWeekSize } from './terms';
import { touchWeeks } from './touch-weeks';
import { isHarvested } from './withdraw-listing';

async function moveHarvest(tx: Tx, before: Listing, listing: Listing): Promise<void> {
  const lines = await readListingLines(tx, listing.id);
  const request = await findRequestOf(tx, listing.id);

  const news = [harvestPostponed(before, listing, request)];
  for (const line of lines) {
    news.push(linePostponed(before, listing, line, await rescheduleLine(tx, line, listing)));
  }
  await settleOrders(tx, lines);
  await notify(tx, news);

  // It lapsed because its harvest day had ended, which is no longer so.
  if (request?.failure === 'no_answer') await reopenRequest(tx, request);
}

/** Postponing twice to the same day changes nothing. */
export function postponeListing(
  context: Context,
  id: string,
  { harvestDay }: Postponement,
): Promise<Listing> {
  return transact(context, async (tx) => {
    const before = await getListing(tx, id);
    const { vetted } = await getHarvester(tx, before.harvesterId);
    checkState(postponeBar(before, { harvested: await isHarvested(tx, id), vetted }));
    if (harvestDay === before.harvestDay) return before;
    const plan = await getPlan(tx, id);
    checkField(
      'harvestDay',
      postponedDayProblem({ ...before, ...plan }, harvestDay, dayOf(tx.now)),
    );

    const plannedDay = plan.postponedFrom ?? before.harvestDay;
    await tx.db
      .updateTable('listings')
      .set({
        harvestDay,
        weekStart: weekOf(harvestDay),
        cutoffAt: toInstant(cutoffOnPostponing(before, harvestDay, tx.now)),
        postponedFrom: harvestDay === plannedDay ? null : plannedDay,
        plannedCutoffAt: plan.plannedCutoffAt ?? before.cutoffAt,
      })
      .where('id', '=', id)
      .execute();
    const listing = await getListing(tx, id);
    await moveHarvest(tx, before, listing);
    await touchWeeks(tx, [before, listing]);
    await checkWeekSize(tx, listing.weekStart);
    return listing;
  });
}
