import type { Day } from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Instant, Thousandths } from '../columns';

export interface ListingRow extends Omit<Listing, 'harvesterName' | 'deliveryDate'> {
  increment: Thousandths;
  estQty: Thousandths;
  reservedQty: Thousandths;
  /** Null while only operators have seen it, as when a draft is withdrawn. */
  publishedAt: Instant | null;
}

export interface ListingTables {
  listings: ListingRow;
  /** `version` changes with anything that the week's list shows. */
  weeks: { weekStart: Day; version: string };
}
