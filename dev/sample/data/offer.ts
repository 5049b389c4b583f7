import type { NewListing } from '@tidecall/domain/schemas/listings';
import type { SampleBuyer, SampleHarvester } from './people';

/** A listing without its dates, which depend on when the market starts. */
export interface Offer {
  /**
   * Its place in a week. An offer for next week shares a slot with one for this week and keeps it
   * when the week turns over, so that no week holds both lists.
   */
  slot: string;
  harvester: SampleHarvester;
  product: Omit<NewListing, 'harvesterId' | 'harvestDay' | 'cutoffAt' | 'status'>;
  orders?: [buyer: SampleBuyer, qty: number][];
}

export interface ThisWeekOffer extends Offer {
  /** From the start of the market to its cutoff. Below zero, it has closed already. */
  closesIn: number;
}

export interface NextWeekOffer extends Offer {
  /** Its harvest day: 0 is Monday. */
  weekday: number;
}
