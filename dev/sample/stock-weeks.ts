import { MINUTE } from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { order } from './actions';
import type { SampleBuyer } from './data/people';
import { fillSlot } from './fill-slot';
import { scheduleOffers } from './schedule';
import type { Timeline } from './timeline';
import { unlessRefused } from './unless-refused';

interface Wanted {
  buyer: SampleBuyer;
  listing: Listing;
  qty: number;
}

/** This week's and next week's listings, and the orders that run some of them low. */
export async function stockWeeks(timeline: Timeline): Promise<void> {
  const wanted: Wanted[] = [];
  for (const offer of scheduleOffers(timeline.now)) {
    const { product, orders = [] } = offer;
    const listing = await unlessRefused(product.species, fillSlot(timeline, offer));
    if (listing) wanted.push(...orders.map(([buyer, qty]) => ({ buyer, listing, qty })));
  }
  await checkOut(timeline, wanted);
}

/** One checkout for each restaurant, in turn, all before the first of the cutoffs. */
async function checkOut({ now, at }: Timeline, wanted: Wanted[]): Promise<void> {
  const deadline = Math.min(now, ...wanted.map(({ listing }) => Date.parse(listing.cutoffAt)));
  const buyers = [...new Set(wanted.map(({ buyer }) => buyer))];
  for (const [turn, buyer] of buyers.entries()) {
    const context = at(deadline - (buyers.length - turn) * 37 * MINUTE);
    const cart = wanted.filter((line) => line.buyer === buyer);
    await unlessRefused(`an order from ${buyer.restaurant.name}`, order(context, buyer, cart));
  }
}
