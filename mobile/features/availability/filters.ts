import type { Day } from '@tidecall/domain/calendar';
import type { Category } from '@tidecall/domain/species';
import { formatDay } from '@tidecall/domain/time-words';

export const SORTS = ['closing', 'price', 'name'] as const;
export type Sort = (typeof SORTS)[number];
export const SORT_NAMES: Record<Sort, string> = {
  closing: 'Closing soonest',
  price: 'Price',
  name: 'Name',
};

export const NARROWINGS = ['open', 'favourites'] as const;
type Narrowing = (typeof NARROWINGS)[number];
export const NARROWING_NAMES: Record<Narrowing, string> = {
  open: 'Open to order',
  favourites: 'Favourites',
};

export interface Filters {
  search: string;
  category: Category | null;
  sort: Sort;
  days: Day[];
  methods: string[];
  regions: string[];
  only: Narrowing[];
}

/** The part that the sheet sets. */
export const SHEET_DEFAULTS: Omit<Filters, 'search' | 'category'> = {
  sort: 'closing',
  days: [],
  methods: [],
  regions: [],
  only: [],
};

export const NO_FILTERS: Filters = { search: '', category: null, ...SHEET_DEFAULTS };

export function toggled<T>(chosen: readonly T[], option: T): T[] {
  return chosen.includes(option) ? chosen.filter((each) => each !== option) : [...chosen, option];
}

export interface ActiveFilter {
  name: string;
  undo: Partial<Filters>;
}

/** Each choice made in the sheet, with the change that takes it off. */
export function activeFilters({ sort, days, methods, regions, only }: Filters): ActiveFilter[] {
  const { sort: usual } = SHEET_DEFAULTS;
  return [
    ...(sort === usual ? [] : [{ name: `By ${sort}`, undo: { sort: usual } }]),
    ...only.map((each) => ({ name: NARROWING_NAMES[each], undo: { only: toggled(only, each) } })),
    ...days.map((day) => ({ name: formatDay(day), undo: { days: toggled(days, day) } })),
    ...methods.map((name) => ({ name, undo: { methods: toggled(methods, name) } })),
    ...regions.map((name) => ({ name, undo: { regions: toggled(regions, name) } })),
  ];
}
