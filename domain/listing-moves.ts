import { addDays, type Day } from './calendar';
import { cutoffOnMove } from './listing-rules';
import { isClosed } from './ordering';
import type { Listing } from './schemas/listings';
import { formatDay } from './time-words';

/** Why the listing cannot be postponed, if it cannot. `harvested`: it has a lot or a delivery. */
export function postponeBar(
  { status }: Pick<Listing, 'status'>,
  { harvested, vetted }: { harvested: boolean; vetted: boolean },
): string | undefined {
  if (status === 'draft') return 'This is still a draft, so edit its harvest day instead.';
  if (status === 'withdrawn') return 'A withdrawn listing cannot be postponed.';
  if (harvested) return 'A listing with a catch or a delivery cannot be postponed.';
  return vetted ? undefined : 'This harvester is no longer vetted, so cannot take a new day.';
}

export function withdrawBar(
  { status }: Pick<Listing, 'status'>,
  harvested: boolean,
): string | undefined {
  if (status === 'withdrawn') return 'This listing is already withdrawn.';
  return harvested ? 'A listing with a catch or a delivery cannot be withdrawn.' : undefined;
}

export function earliestPostponedDay({ harvestDay }: Pick<Listing, 'harvestDay'>, today: Day): Day {
  return harvestDay < today ? today : addDays(harvestDay, 1);
}

export function postponedDayProblem(
  listing: Pick<Listing, 'harvestDay'>,
  day: Day,
  today: Day,
): string | undefined {
  const earliest = earliestPostponedDay(listing, today);
  return day < earliest ? `Choose ${formatDay(earliest)} or a later day.` : undefined;
}

/** A cutoff that has passed stays where it is, since a closed listing never reopens. */
export function cutoffOnPostponing(listing: Listing, harvestDay: Day, now: number): number {
  return isClosed(listing, now) ? Date.parse(listing.cutoffAt) : cutoffOnMove(listing, harvestDay);
}
