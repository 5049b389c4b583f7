import { useEffect, useState } from 'react';
import type { Query } from '@/components/loaded';
import type { Pages } from '@/store/paging';

/** The part of an infinite query's result that a list reads. */
export interface PagedQuery<T> extends Query<Pages<T>> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Gives what to call as a list's end nears. A page asked for during a poll would be dropped, so the
 * wish is kept until the query is free and working.
 */
export function useNextPage(query: PagedQuery<unknown>): () => void {
  const { currentData, hasNextPage, isFetching, error, fetchNextPage } = query;
  const loaded = currentData?.pages.length ?? 0;
  const [wanted, setWanted] = useState(0);
  const due = wanted > loaded && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (due) fetchNextPage();
  }, [due, fetchNextPage]);
  return () => setWanted(loaded + 1);
}
