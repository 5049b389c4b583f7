import { dayOf } from '@tidecall/domain/calendar';
import { NEED_REASONS } from '@tidecall/domain/request-needs';
import { OVERVIEW_CAP, type Aggregation } from '@tidecall/domain/schemas/aggregation';
import type { Context } from '../../context';
import { isOpen } from '../harvest/list-requests';
import { findRequestsOf } from '../harvest/queries';
import { findRecipients } from '../notices/audience';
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

async function findReachable(context: Context, harvesterIds: string[]): Promise<Set<string>> {
  const reachable = new Set<string>();
  for (const harvesterId of new Set(harvesterIds)) {
    const { contacts } = await findRecipients(context, { harvesterId });
    if (contacts.length > 0) reachable.add(harvesterId);
  }
  return reachable;
}

export async function readAggregation(context: Context): Promise<Aggregation> {
  const needs = await findNeeds(context);
  const shown = needs.slice(0, OVERVIEW_CAP);
  const listingIds = shown.map(({ listingId }) => listingId);
  const requests = await findRequestsOf(context, listingIds);
  const harvesterIds = [...requests.values()].map(({ harvesterId }) => harvesterId);
  const inReach = await findReachable(context, harvesterIds);
  return {
    nextCutoff: await readNextCutoff(context),
    counts: await countRequests(context),
    needCount: needs.length,
    needs: shown.flatMap(({ listingId, need }) => {
      const request = requests.get(listingId);
      if (!request) return [];
      const reachable = inReach.has(request.harvesterId);
      return [{ need, reason: NEED_REASONS[need], request, reachable }];
    }),
  };
}
