import { defaultCutoff, endOfDay, type Day } from './calendar';
import { isClosed } from './ordering';
import { formatQty, suitsUnit } from './quantity';
import type { Listing } from './schemas/listings';

/** What an operator decides about a listing. */
export type ListingTerms = Omit<
  Listing,
  'id' | 'weekStart' | 'harvesterName' | 'deliveryDate' | 'reservedQty'
>;

export interface TermFault {
  field: keyof ListingTerms;
  message: string;
}

type Lock = readonly [field: keyof ListingTerms, effect: string];

const PRODUCT_LOCKS: Lock[] = [
  ['harvesterId', 'its harvester cannot change'],
  ['species', 'its species cannot change'],
  ['unit', 'its unit cannot change'],
  ['increment', 'its order step cannot change'],
];
const DAY_LOCK: Lock = ['harvestDay', 'its harvest day can only be postponed'];
const REOPENING_LOCKS: Lock[] = [
  ['status', 'it cannot reopen'],
  ['cutoffAt', 'it cannot reopen'],
];

function locksBecause(cause: string, locks: Lock[]): TermFault[] {
  return [...PRODUCT_LOCKS, ...locks].map(([field, effect]) => ({
    field,
    message: `This listing ${cause}, so ${effect}.`,
  }));
}

/** The fields that can no longer change, each with the reason. */
export function lockedTerms(listing: Listing, now: number): TermFault[] {
  if (listing.status === 'draft') return [];
  if (listing.status === 'withdrawn') {
    const day: Lock = ['harvestDay', 'its harvest day cannot change'];
    return locksBecause('was withdrawn', [day, ...REOPENING_LOCKS]);
  }
  if (isClosed(listing, now)) return locksBecause('has closed', [DAY_LOCK, ...REOPENING_LOCKS]);
  if (listing.reservedQty === 0) return [];
  return locksBecause('has orders', [DAY_LOCK, ['status', 'it cannot go back to being a draft']]);
}

/** What stops a stored listing from taking these terms, beyond what is wrong with the terms. */
export function changeFault(
  listing: Listing,
  terms: ListingTerms,
  now: number,
): TermFault | undefined {
  const locked = lockedTerms(listing, now).find(({ field }) => terms[field] !== listing[field]);
  if (locked || terms.estQty >= listing.reservedQty) return locked;
  const ordered = formatQty(listing.reservedQty, listing.unit);
  return { field: 'estQty', message: `The estimate cannot go below the ${ordered} ordered.` };
}

/** What is wrong with the terms of any listing, even a draft. */
export function termsFault(terms: ListingTerms): TermFault | undefined {
  if (!suitsUnit(terms.increment, terms.unit)) {
    return { field: 'increment', message: 'The order step must come to whole pieces.' };
  }
  if (!suitsUnit(terms.estQty, terms.unit)) {
    return { field: 'estQty', message: 'The estimate must come to whole pieces.' };
  }
  if (terms.increment > terms.estQty) {
    return { field: 'increment', message: 'The order step cannot be more than the estimate.' };
  }
  if (Date.parse(terms.cutoffAt) > endOfDay(terms.harvestDay)) {
    return { field: 'cutoffAt', message: 'The cutoff cannot be after the harvest day.' };
  }
  return undefined;
}

export function publishFault(
  terms: Pick<ListingTerms, 'cutoffAt'>,
  harvesterIsVetted: boolean,
  now: number,
): TermFault | undefined {
  if (!harvesterIsVetted) {
    return { field: 'harvesterId', message: 'Only a vetted harvester can be published.' };
  }
  if (Date.parse(terms.cutoffAt) <= now) {
    return { field: 'cutoffAt', message: 'This cutoff has passed. Set a later one to publish.' };
  }
  return undefined;
}

/** The first thing that stops these terms from being saved, on a new listing or a stored one. */
export function saveFault(
  terms: ListingTerms,
  { stored, vetted, now }: { stored?: Listing; vetted: boolean; now: number },
): TermFault | undefined {
  const fault = (stored && changeFault(stored, terms, now)) ?? termsFault(terms);
  const awaitsAggregation = stored?.status === 'published' && isClosed(stored, now);
  if (fault || terms.status !== 'published' || awaitsAggregation) return fault;
  return publishFault(terms, vetted, now);
}

/** A cutoff follows the harvest day until an operator sets another. */
export function cutoffOnMove(
  listing: Pick<Listing, 'cutoffAt' | 'harvestDay'>,
  harvestDay: Day,
): number {
  const cutoff = Date.parse(listing.cutoffAt);
  return cutoff === defaultCutoff(listing.harvestDay) ? defaultCutoff(harvestDay) : cutoff;
}
