import {
  addDays,
  DAY,
  dayOf,
  defaultCutoff,
  endOfDay,
  HOUR,
  MINUTE,
  weekOf,
  type Day,
} from '@tidecall/domain/calendar';
import { NEXT_WEEK } from './data/next-week';
import type { NextWeekOffer, Offer, ThisWeekOffer } from './data/offer';
import { THIS_WEEK } from './data/this-week';

export interface DatedOffer extends Offer {
  harvestDay: Day;
  cutoff: number;
}

/** Both weeks' offers, dated so that every kind of countdown shows at `now`. */
export function scheduleOffers(now: number): DatedOffer[] {
  return [
    ...THIS_WEEK.map((offer) => dateThisWeek(offer, now)),
    ...NEXT_WEEK.map((offer) => dateNextWeek(offer, now)),
  ];
}

/** Late in the week the dates crowd onto Sunday, whose end is the latest cutoff allowed. */
function dateThisWeek(offer: ThisWeekOffer, now: number): DatedOffer {
  const sunday = addDays(weekOf(dayOf(now)), 6);
  const cutoff = Math.min(roundCutoff(now, offer.closesIn), endOfDay(sunday));
  const dayAfter = dayOf(cutoff + DAY - MINUTE);
  return { ...offer, cutoff, harvestDay: dayAfter < sunday ? dayAfter : sunday };
}

/** By the weekend, the first harvests of next week would have closed under the default cutoff. */
function dateNextWeek(offer: NextWeekOffer, now: number): DatedOffer {
  const harvestDay = addDays(weekOf(dayOf(now)), 7 + offer.weekday);
  const cutoff = Math.max(defaultCutoff(harvestDay), roundCutoff(now, 8 * HOUR));
  return { ...offer, cutoff, harvestDay };
}

/** A time that an operator would pick: midnight, the hour or five minutes, the nearer it is. */
function roundCutoff(now: number, closesIn: number): number {
  if (closesIn >= 2 * DAY) return endOfDay(dayOf(now + closesIn));
  const step = Math.abs(closesIn) < HOUR ? 5 * MINUTE : HOUR;
  return Math.ceil((now + closesIn) / step) * step;
}
