import type { Page } from '@tidecall/domain/schemas/pages';
import type { Query } from '@/components/loaded';
import type { Call } from '@/services/http';

/** Where a page starts. The first has none. */
export type Cursor = string | null;

export interface Pages<T> {
  pages: Page<T>[];
}

const PAGE_SIZE = 20;
const FIRST_PAGE: Cursor = null;

/** The `infiniteQueryOptions` of every list that grows without end. */
export const BY_CURSOR = {
  initialPageParam: FIRST_PAGE,
  getNextPageParam: ({ nextCursor }: Page<unknown>): Cursor => nextCursor,
};

export function pageCall(url: string, cursor: Cursor, params?: object): Call {
  return { url, params: { ...params, cursor, limit: PAGE_SIZE } };
}

export function itemsOf<T>(list?: Pages<T>): T[] {
  return list?.pages.flatMap(({ items }) => items) ?? [];
}

type Answered<T> = Pick<Query<T>, 'currentData' | 'fulfilledTimeStamp'>;

/** A list that comes whole, for `orListed`. */
export function asOnePage<T>(list: Answered<{ items: T[] }>): Answered<Pages<T>> {
  const { currentData, fulfilledTimeStamp } = list;
  const pages = [{ items: currentData?.items ?? [], nextCursor: null }];
  return { currentData: { pages }, fulfilledTimeStamp };
}

/**
 * A record's query, answered from a list wherever that has the newer copy. So a record that was
 * only ever seen in a list opens at once, and offline too.
 */
export function orListed<T extends { id: string }>(
  query: Query<T>,
  id: string,
  lists: Answered<Pages<T>>[],
): Query<T> {
  return lists.reduce<Query<T>>((best, { currentData, fulfilledTimeStamp }) => {
    const listed = itemsOf(currentData).find((item) => item.id === id);
    return orCopy(best, listed, fulfilledTimeStamp);
  }, query);
}

/** A record's query, answered by a copy that came at this time if that is the newer. */
export function orCopy<T>(query: Query<T>, copy?: T, fulfilledTimeStamp = 0): Query<T> {
  const newer = !query.currentData || fulfilledTimeStamp > (query.fulfilledTimeStamp ?? 0);
  return copy && newer ? { ...query, currentData: copy, fulfilledTimeStamp } : query;
}
