import { dayOf, type Day } from '@tidecall/domain/calendar';
import { useSyncExternalStore } from 'react';
import { serverNow, watchClock } from '@/services/clock';

/** Reads something off the server's time, and redraws only when that reading changes. */
export function useClock<T extends string | number | boolean | null>(read: (now: number) => T): T {
  return useSyncExternalStore(watchClock, () => read(serverNow()));
}

export function useToday(): Day {
  return useClock(dayOf);
}

/**
 * The latest of these cutoffs that has passed. As far as they go it is as good as the time itself,
 * and it changes only when one passes.
 */
export function useLastCutoff(records: readonly { cutoffAt: string }[]): number {
  const cutoffs = records.map((record) => Date.parse(record.cutoffAt));
  return useClock((now) => cutoffs.reduce((last, at) => (at <= now && at > last ? at : last), 0));
}
