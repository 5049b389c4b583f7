import { dayOf } from '@tidecall/domain/calendar';
import { needOf, NEEDS, type Need } from '@tidecall/domain/request-needs';
import type { Context } from '../../context';

/** The requests that need the operator, the most pressing first. It reads only unfinished ones. */
export async function findNeeds({
  db,
  clock,
}: Context): Promise<{ listingId: string; need: Need }[]> {
  const unfinished = await db
    .selectFrom('harvestRequests')
    .innerJoin('listings', 'listings.id', 'harvestRequests.listingId')
    .select(['listingId', 'failure', 'awaiting', 'remindedAt', 'harvestDay'])
    .where('awaiting', 'in', ['answer', 'catch'])
    .orderBy('awaiting')
    .orderBy('harvestDay')
    .orderBy('listingId')
    .execute();

  const today = dayOf(clock.now());
  return NEEDS.flatMap((need) =>
    unfinished
      .filter((request) => needOf(request, today) === need)
      .map(({ listingId }) => ({ listingId, need })),
  );
}
