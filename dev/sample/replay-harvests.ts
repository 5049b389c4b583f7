import {
  addDays,
  dayOf,
  defaultCutoff,
  HOUR,
  MINUTE,
  startOfDay,
  weekOf,
  type Day,
} from '@tidecall/domain/calendar';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { toInstant } from '../../server/database/columns';
import { answerRequest } from '../../server/modules/harvest/answer-request';
import { findRequestOf } from '../../server/modules/harvest/queries';
import { closeListing } from '../../server/modules/listings/close-listing';
import { recordCatch } from '../../server/modules/lots/record-catch';
import { cancelOrder } from '../../server/modules/orders/cancel-order';
import { notFound } from '../../server/refuse';
import { deliver, order, publish, userOf } from './actions';
import { PAST_HARVESTS, TODAYS_HARVESTS, type Harvest } from './data/harvests';
import { recall, remember } from './ledger';
import type { Timeline } from './timeline';
import { unlessRefused } from './unless-refused';

/** Orders that have been to the boat: a few past harvests once, and two under way in each week. */
export async function replayHarvests(timeline: Timeline): Promise<void> {
  const today = dayOf(timeline.now);
  const monday = weekOf(today);
  const harvests = [
    ...PAST_HARVESTS.map((harvest) => ({
      harvest,
      key: harvest.slot,
      day: addDays(monday, -harvest.daysBefore),
    })),
    ...TODAYS_HARVESTS.map((harvest) => ({
      harvest,
      key: `${monday} ${harvest.slot}`,
      day: today,
    })),
  ];
  for (const { harvest, key, day } of harvests) {
    if (await recall(timeline.at(timeline.now), key)) continue;
    await unlessRefused(harvest.product.species, replay(timeline, harvest, key, day));
  }
}

async function replay(
  timeline: Timeline,
  harvest: Harvest,
  key: string,
  harvestDay: Day,
): Promise<void> {
  const { at } = timeline;
  const cutoff = defaultCutoff(harvestDay);
  const opening = at(cutoff - 60 * HOUR);
  const listing = await publish(opening, { ...harvest, harvestDay, cutoff });
  await remember(opening, key, listing.id);

  const orderIds: string[] = [];
  for (const [turn, [buyer, qty]] of harvest.orders.entries()) {
    const [placed] = await order(at(cutoff - 14 * HOUR + turn * 47 * MINUTE), buyer, [
      { listing, qty },
    ]);
    if (placed && buyer === harvest.cancelledBy) {
      await cancelOrder(at(cutoff - 8 * HOUR), await userOf(opening, buyer), placed.id);
    } else if (placed) orderIds.push(placed.id);
  }
  await closeListing(at(cutoff), listing.id);
  await goFishing(timeline, harvest, listing);
  if (harvest.caught === undefined) return;
  for (const id of orderIds) await deliver(at(startOfDay(listing.deliveryDate) + 10 * HOUR), id);
}

async function goFishing({ at }: Timeline, harvest: Harvest, listing: Listing): Promise<void> {
  const morning = at(Date.parse(listing.cutoffAt) + 7 * HOUR + 12 * MINUTE);
  const skipper = await userOf(morning, harvest.harvester);
  const request = await findRequestOf(morning, listing.id);
  if (!request) throw notFound('request');
  await answerRequest(morning, skipper, request.id, { confirmedQty: harvest.answer });
  if (harvest.caught === undefined) return;

  const hauled = startOfDay(listing.harvestDay) + 8 * HOUR + 40 * MINUTE;
  await recordCatch(at(hauled + 5 * HOUR), skipper, {
    ...request.catchDefaults,
    listingId: listing.id,
    actualQty: harvest.caught,
    harvestedAt: toInstant(hauled),
  });
}
