import { dayOf } from '@tidecall/domain/calendar';
import { NEED_REASONS } from '@tidecall/domain/request-needs';
import { OVERVIEW_CAP, type Aggregation } from '@tidecall/domain/schemas/aggregation';
import type { Context } from '../../context';
import { isOpen } from '../harvest/list-requests';
import { findRequestsOf } from '../harvest/queries';
import { findNeeds } from './find-needs';
import { readNextCutoff } from './read-next-cutoff';

async function countRequests({ db, clock }: Context): Promise<Aggregation['counts']> {
  const requests = await db
    .selectFrom('harvestRequests')
    .select('status')
    .where(isOpen(dayOf(clock.now())))
    .where('failure', 'is distinct from', 'withdrawn')
    .execute();
  const waiting = requests.filter(({ status }) => status === 'pending').length;
  const failed = requests.filter(({ status }) => status === 'failed').length;
  return { sent: requests.length, waiting, failed, answered: requests.length - waiting - failed };
}

export async function readAggregation(context: Context): Promise<Aggregation> {
  const needs = await findNeeds(context);
  const shown = needs.slice(0, OVERVIEW_CAP);
  const listingIds = shown.map(({ listingId }) => listingId);
  const requests = await findRequestsOf(context, listingIds);
  return {
    nextCutoff: await readNextCutoff(context),
    counts: await countRequests(context),
    needCount: needs.length,
    needs: shown.flatMap(({ listingId, need }) => {
      const request = requests.get(listingId);
      return request ? [{ need, reason: NEED_REASONS[need], request }] : [];
    }),
  };
}
