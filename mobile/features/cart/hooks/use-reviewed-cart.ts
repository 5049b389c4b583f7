import type { Listing } from '@tidecall/domain/schemas/listings';
import { useWeeks } from '@/features/availability/hooks/use-weeks';
import { useLastCutoff } from '@/hooks/use-clock';
import { useStored } from '@/store/hooks';
import { selectCartLines } from '../cart-slice';
import { reviewLine, type ReviewedLine } from '../review-cart';

interface ReviewedCart {
  lines: ReviewedLine[];
  updatedAt?: number;
  refetch: () => Promise<unknown>;
}

/** The cart beside the latest availability and the clock. */
export function useReviewedCart(): ReviewedCart {
  const { thisWeek, nextWeek, listings, refetch } = useWeeks();
  const knownWeeks = [thisWeek, nextWeek].map(({ query }) => query.currentData?.weekStart);

  // Buyers are not sent withdrawn listings, so one that has left its week has been withdrawn.
  const latest = (seen: Listing): Listing =>
    listings.find(({ id }) => id === seen.id) ??
    (knownWeeks.includes(seen.weekStart) ? { ...seen, status: 'withdrawn' } : seen);

  const pairs = useStored(selectCartLines).map((line) => ({ line, listing: latest(line.listing) }));
  const now = useLastCutoff(pairs.map(({ listing }) => listing));
  return {
    lines: pairs.map(({ line, listing }) => reviewLine(line, listing, now)),
    updatedAt: thisWeek.query.fulfilledTimeStamp,
    refetch,
  };
}
