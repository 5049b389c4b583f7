import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import type { Instant, Thousandths } from '../columns';

export interface RequestRow extends Pick<
  HarvestRequest,
  'id' | 'listingId' | 'harvesterId' | 'status' | 'awaiting' | 'failure'
> {
  totalQty: Thousandths;
  confirmedQty: Thousandths | null;
  answeredQty: Thousandths | null;
  /** Counted at the cutoff, after which no order joins or leaves. */
  restaurantCount: number;
  orderCount: number;
  sentAt: Instant;
  remindedAt: Instant | null;
  answeredAt: Instant | null;
}

interface LotRow extends Pick<
  Lot,
  'id' | 'code' | 'listingId' | 'harvesterId' | 'area' | 'method' | 'vessel'
> {
  actualQty: Thousandths;
  harvestedAt: Instant;
  createdAt: Instant;
}

export interface HarvestTables {
  harvestRequests: RequestRow;
  lots: LotRow;
}
