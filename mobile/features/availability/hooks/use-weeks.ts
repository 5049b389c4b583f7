import { addDays, weekOf, type Day } from '@tidecall/domain/calendar';
import type { Listing, Week } from '@tidecall/domain/schemas/listings';
import { useCallback } from 'react';
import type { Query } from '@/components/loaded';
import { useToday } from '@/hooks/use-clock';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { useWeekQuery } from '../availability-api';

export interface WeekOnOffer {
  start: Day;
  query: Query<Week>;
}

interface Weeks {
  thisWeek: WeekOnOffer;
  nextWeek: WeekOnOffer;
  /** The listings of both, as far as they are known. */
  listings: Listing[];
  refetch: () => Promise<unknown>;
}

/** The two weeks that a buyer can order from, kept fresh while the screen shows. */
export function useWeeks(): Weeks {
  const monday = weekOf(useToday());
  const nextMonday = addDays(monday, 7);
  const polling = usePolling();
  const first = useWeekQuery(monday, polling);
  const second = useWeekQuery(nextMonday, polling);

  const { refetch: refetchFirst, currentData: firstWeek } = first;
  const { refetch: refetchSecond, currentData: secondWeek } = second;
  const refetch = useCallback(
    () => Promise.all([refetchFirst(), refetchSecond()]),
    [refetchFirst, refetchSecond],
  );
  useRefetchOnReturn(refetch);

  return {
    thisWeek: { start: monday, query: first },
    nextWeek: { start: nextMonday, query: second },
    listings: [...(firstWeek?.items ?? []), ...(secondWeek?.items ?? [])],
    refetch,
  };
}
