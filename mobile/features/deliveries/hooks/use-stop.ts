import type { Stop, StopKey } from '@tidecall/domain/schemas/deliveries';
import type { Query } from '@/components/loaded';
import { useToday } from '@/hooks/use-clock';
import { usePolling, useRefetchOnReturn } from '@/hooks/use-fresh';
import { orCopy } from '@/store/paging';
import { useListedStops, useStopQuery } from '../deliveries-api';

export function useStop(key: StopKey): Query<Stop> {
  const query = useStopQuery(key, usePolling());
  useRefetchOnReturn(query.refetch);
  const isIt = ({ day, restaurant }: Stop): boolean =>
    day === key.day && restaurant.id === key.restaurantId;
  // A late stop is listed in today's round as well as in its own.
  return [useListedStops(key.day), useListedStops(useToday())].reduce<Query<Stop>>(
    (best, round) => orCopy(best, round.currentData?.items.find(isIt), round.fulfilledTimeStamp),
    query,
  );
}
