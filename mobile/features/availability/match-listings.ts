import { weakMapMemoize } from '@reduxjs/toolkit';
import { isOrderable, supplyOf } from '@tidecall/domain/ordering';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { matcherFor, searchText, speciesSearchText } from '@tidecall/domain/search';
import { speciesKey } from '@tidecall/domain/species';
import type { Filters } from './filters';

// A week repeats the same few names, and every keystroke reads them all.
const textOf = weakMapMemoize(searchText);
const speciesTextOf = weakMapMemoize(speciesSearchText);
export const keyOfSpecies = weakMapMemoize(speciesKey);

export const searchableText = weakMapMemoize(
  ({ species, form, harvesterName, region }: Listing) =>
    speciesTextOf(species) + textOf(form) + textOf(harvesterName) + textOf(region),
);

function oneOf(chosen: readonly string[]): (value: string) => boolean {
  const texts = chosen.map((each) => textOf(each));
  return (value) => texts.length === 0 || texts.includes(textOf(value));
}

/** The listings that pass every filter but the category, whose chips count them. */
export function matchListings(
  listings: readonly Listing[],
  filters: Filters,
  favourites: readonly string[],
  now: number,
): Listing[] {
  const found = matcherFor(filters.search);
  const onDay = oneOf(filters.days);
  const byMethod = oneOf(filters.methods);
  const inRegion = oneOf(filters.regions);
  const openOnly = filters.only.includes('open');
  const favouritesOnly = filters.only.includes('favourites');
  return listings.filter(
    (listing) =>
      onDay(listing.harvestDay) &&
      byMethod(listing.harvestMethod) &&
      inRegion(listing.region) &&
      (!favouritesOnly || favourites.includes(keyOfSpecies(listing.species))) &&
      (!filters.search || found(searchableText(listing))) &&
      (!openOnly || isOrderable(supplyOf(listing, now))),
  );
}

/** The values to choose from, once each however they were typed. A chosen one is always offered. */
export function optionsAmong(values: readonly string[], chosen: readonly string[]): string[] {
  const byText = new Map([...values, ...chosen].map((value) => [textOf(value), value]));
  return [...byText].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, value]) => value);
}

export function inCategory(
  listings: readonly Listing[],
  category: Filters['category'],
): readonly Listing[] {
  return category ? listings.filter((listing) => listing.category === category) : listings;
}
