import { dayOf, type Day } from '@tidecall/domain/calendar';
import type { User } from '@tidecall/domain/schemas/accounts';
import { idField } from '@tidecall/domain/schemas/fields';
import {
  harvestRequestSchema,
  type HarvestRequest,
  type RequestQuery,
} from '@tidecall/domain/schemas/harvest';
import type { Page } from '@tidecall/domain/schemas/pages';
import { z } from 'zod';
import type { Context } from '../../context';
import { newestFirst, readPage, type Keyset } from '../../database/read-page';
import type { Filter } from '../../database/tables';
import { selectRequests, toRequest } from './queries';

const WORK_FIRST: Keyset = {
  direction: 'asc',
  keys: {
    // Its values sort by urgency as they are: answer, catch, nothing.
    'harvestRequests.awaiting': harvestRequestSchema.shape.awaiting,
    'listings.harvestDay': z.iso.date(),
    'harvestRequests.id': idField,
  },
};

/** A union of two index ranges, where an `or` across the tables would read the whole history. */
export function isOpen(today: Day): Filter<'harvestRequests'> {
  return (eb) => {
    const unfinished = eb
      .selectFrom('harvestRequests as unfinished')
      .select('unfinished.listingId')
      .where('unfinished.awaiting', 'in', ['answer', 'catch']);
    const current = eb
      .selectFrom('listings as coming')
      .select('coming.id as listingId')
      .where('coming.harvestDay', '>=', today);
    return eb('harvestRequests.listingId', 'in', unfinished.unionAll(current));
  };
}

export async function listRequests(
  { db, clock }: Context,
  user: User,
  query: RequestQuery,
): Promise<Page<HarvestRequest>> {
  let requests = selectRequests(db);
  if (user.role !== 'operator') {
    requests = requests.where('harvestRequests.harvesterId', '=', user.harvesterId);
  }

  const page =
    query.view === 'open'
      ? await readPage(requests.where(isOpen(dayOf(clock.now()))), WORK_FIRST, query)
      : await readPage(requests, newestFirst('harvestRequests', 'sentAt'), query);
  return { ...page, items: page.items.map(toRequest) };
}
