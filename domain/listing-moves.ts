import { addDays, endOfDay, type Day } from './calendar';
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

export function nextHarvestDay({ harvestDay }: Pick<Listing, 'harvestDay'>, today: Day): Day {
  return harvestDay < today ? today : addDays(harvestDay, 1);
}

/** A postponement can be taken back, as far as the day that the restaurants first ordered for. */
export function postponedDayProblem(
  { harvestDay, postponedFrom }: { harvestDay: Day; postponedFrom: Day | null },
  day: Day,
  today: Day,
): string | undefined {
  const first = postponedFrom ?? addDays(harvestDay, 1);
  const earliest = first < today ? today : first;
  if (day < earliest) return `Choose ${formatDay(earliest)} or a later day.`;
  return day === harvestDay ? 'That is the day it has now. Choose another.' : undefined;
}

/** A cutoff that has passed stays where it is, since a closed listing never reopens. */
export function cutoffOnPostponing(listing: Listing, harvestDay: Day, now: number): number {
  if (isClosed(listing, now)) return Date.parse(listing.cutoffAt);
  return Math.max(now, Math.min(cutoffOnMove(listing, harvestDay), endOfDay(harvestDay)));
}
