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

const LOCKED_BY_ORDERS = [
  ['harvesterId', 'its harvester cannot change'],
  ['species', 'its species cannot change'],
  ['unit', 'its unit cannot change'],
  ['increment', 'its order step cannot change'],
  ['harvestDay', 'its harvest day can only be postponed'],
  ['status', 'it cannot go back to being a draft'],
] as const;

/** The fields that can no longer change, each with the reason. */
export function lockedTerms(listing: Listing, now: number): TermFault[] {
  if (listing.status !== 'draft' && isClosed(listing, now)) {
    const ended = listing.status === 'withdrawn' ? 'was withdrawn' : 'has closed';
    const fields = [...LOCKED_BY_ORDERS.map(([field]) => field), 'cutoffAt' as const];
    return fields.map((field) => ({ field, message: `This listing ${ended}, and cannot reopen.` }));
  }
  if (listing.reservedQty === 0) return [];
  return LOCKED_BY_ORDERS.map(([field, effect]) => ({
    field,
    message: `This listing has orders, so ${effect}.`,
  }));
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

/** A cutoff follows the harvest day until an operator sets another. */
export function cutoffOnMove(
  listing: Pick<Listing, 'cutoffAt' | 'harvestDay'>,
  harvestDay: Day,
): number {
  const cutoff = Date.parse(listing.cutoffAt);
  return cutoff === defaultCutoff(listing.harvestDay) ? defaultCutoff(harvestDay) : cutoff;
}
