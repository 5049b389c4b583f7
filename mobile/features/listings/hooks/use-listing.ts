import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Query } from '@/components/loaded';
import { availabilityApi, useListingQuery } from '@/features/availability/availability-api';
import { usePolling } from '@/hooks/use-fresh';
import { useStored } from '@/store/hooks';
import { asOnePage, orListed } from '@/store/paging';

const { select: selectWeek, useQueryState: useCachedWeek } = availabilityApi.endpoints.week;

/** A listing from a week that has been seen opens at once, and offline too. */
export function useListing(id: string): Query<Listing> {
  const itsWeek = useStored((state) =>
    availabilityApi.util
      .selectCachedArgsForQuery(state, 'week')
      .find((week) => selectWeek(week)(state).data?.items.some((each) => each.id === id)),
  );
  const week = useCachedWeek(itsWeek ?? skipToken);
  return orListed(useListingQuery(id, usePolling()), id, [asOnePage(week)]);
}
