import type { Day } from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Instant, Thousandths } from '../columns';

export interface ListingRow extends Omit<Listing, 'harvesterName' | 'deliveryDate'> {
  increment: Thousandths;
  estQty: Thousandths;
  reservedQty: Thousandths;
  /** Null while only operators have seen it, as when a draft is withdrawn. */
  publishedAt: Instant | null;
  /** When it was closed, which a later withdrawal does not undo. */
  aggregatedAt: Instant | null;
  /** The cutoff that it had before it was closed or postponed, which is what a copy takes. */
  plannedCutoffAt: Instant | null;
  /** The same for the harvest day. */
  postponedFrom: Day | null;
  copiedFromId: string | null;
}

export interface ListingTables {
  listings: ListingRow;
  /** `version` changes with anything that the week's list shows. */
  weeks: { weekStart: Day; version: string };
  /** The listing or harvester that each `Idempotency-Key` has added. */
  repeatKeys: { key: string; recordId: string };
}
