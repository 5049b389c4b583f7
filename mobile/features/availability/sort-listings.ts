import { isOrderable, supplyOf, type Supply } from '@tidecall/domain/ordering';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { diffById } from '@/services/diff-by-id';
import type { Sort } from './filters';
import { keyOfSpecies } from './match-listings';

const RANKS: Record<Supply, number> = { plenty: 0, low: 0, sold_out: 1, closed: 2 };

const MEASURES: Record<Sort, (listing: Listing) => number> = {
  closing: (listing) => Date.parse(listing.cutoffAt),
  price: (listing) => listing.pricePerUnit,
  name: () => 0,
};

/** What cannot be ordered comes last, whatever the sort. Ties go by name. */
export function sortListings(listings: readonly Listing[], sort: Sort, now: number): Listing[] {
  return listings
    .map((listing) => ({
      listing,
      rank: RANKS[supplyOf(listing, now)],
      measure: MEASURES[sort](listing),
      name: keyOfSpecies(listing.species),
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        a.measure - b.measure ||
        Number(a.name > b.name) - Number(a.name < b.name),
    )
    .map(({ listing }) => listing);
}

export interface SteadyOrder {
  listings: readonly Listing[];
  /** How many are new since the order settled. */
  arrived: number;
}

/**
 * Brings fresh listings into the order already on screen, so that no card moves under a thumb when
 * it closes or sells out. New ones wait behind the last that can be ordered.
 */
export function keepPlaces(
  shown: readonly Listing[],
  fresh: readonly Listing[],
  now: number,
): SteadyOrder {
  const { retained, added } = diffById(shown, fresh);
  const insertIndex =
    retained.map((listing) => isOrderable(supplyOf(listing, now))).lastIndexOf(true) + 1;
  return {
    listings: [...retained.slice(0, insertIndex), ...added, ...retained.slice(insertIndex)],
    arrived: added.length,
  };
}
