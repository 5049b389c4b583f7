import {
  addDays,
  dayOf,
  defaultCutoff,
  deliveryDayOf,
  weekOf,
  type Day,
} from '@tidecall/domain/calendar';
import { formatMoney } from '@tidecall/domain/money';
import type { TypedListing } from '@tidecall/domain/schemas/listing-form';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { readCutoff, writeCutoff } from '@tidecall/domain/typed-cutoff';
import { readDay, writeDay } from '@tidecall/domain/typed-day';
import { readPrice, readQuantity } from '@tidecall/domain/typed-number';

const BLANK = {
  harvesterId: '',
  species: '',
  category: undefined,
  form: '',
  harvestMethod: '',
  region: '',
  unit: 'kg',
  pricePerUnit: '',
  estQty: '',
  increment: '1',
  notes: '',
} as const;

export function typedListing(listing: Listing, today: Day): TypedListing {
  const { id, weekStart, harvesterName, deliveryDate, reservedQty, ...terms } = listing;
  return {
    ...terms,
    ...writeCutoff(Date.parse(terms.cutoffAt), today),
    harvestDay: writeDay(terms.harvestDay, today),
    pricePerUnit: formatMoney(terms.pricePerUnit),
    estQty: String(terms.estQty),
    increment: String(terms.increment),
    notes: terms.notes ?? '',
  };
}

/** Its harvest day is the first from `from` on whose usual cutoff is still ahead. */
export function freshListing(now: number, from?: Day, like?: Listing): TypedListing {
  const today = dayOf(now);
  let day = from && from > today ? from : today;
  while (defaultCutoff(day) <= now) day = addDays(day, 1);
  return {
    ...(like ? typedListing(like, today) : BLANK),
    ...writeCutoff(defaultCutoff(day), today),
    harvestDay: writeDay(day, today),
    status: 'draft',
  };
}

/** The listing that buyers would see, once its figures and dates can be read. */
export function previewOf(typed: TypedListing, today: Day, reservedQty = 0): Listing | undefined {
  const pricePerUnit = readPrice(typed.pricePerUnit, typed.unit).value;
  const estQty = readQuantity(typed.estQty, typed.unit).value;
  const increment = readQuantity(typed.increment, typed.unit).value;
  const harvestDay = readDay(typed.harvestDay, today, 'future').value;
  const cutoff = readCutoff(typed, today);
  if (!pricePerUnit || !estQty || !increment || !harvestDay || !cutoff) return undefined;
  return {
    ...typed,
    id: '',
    harvesterName: '',
    status: 'published',
    category: typed.category ?? 'other',
    pricePerUnit,
    estQty,
    increment,
    reservedQty,
    harvestDay,
    weekStart: weekOf(harvestDay),
    deliveryDate: deliveryDayOf(harvestDay),
    cutoffAt: new Date(cutoff).toISOString(),
  };
}
