import { formatQty } from '@tidecall/domain/quantity';
import type { ListingLine } from '@tidecall/domain/schemas/desk';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Order } from '@tidecall/domain/schemas/orders';
import { formatDay } from '@tidecall/domain/time-words';
import type { News } from '../notices/notify';
import { toBuyerOf } from '../orders/news';
import type { QueuedLine } from '../orders/queue';

export function lineWithdrawn(listing: Listing, line: QueuedLine, orderCancelled: boolean): News {
  const { species, unit, deliveryDate } = listing;
  const lost = `your ${formatQty(line.requestedQty, unit)} for ${formatDay(deliveryDate)}`;
  const outcome = orderCancelled
    ? `Order ${line.orderNumber} had nothing else on it, so it is cancelled.`
    : 'You will not be charged for it.';
  return {
    ...toBuyerOf(line),
    subject: `${species} withdrawn from order ${line.orderNumber}`,
    message: `${species} has been withdrawn, so ${lost} will not come. ${outcome}`,
  };
}

function toHarvesterOf(
  listing: Listing,
  request: HarvestRequest | undefined,
): Pick<News, 'to' | 'record'> {
  return {
    to: { harvesterId: listing.harvesterId },
    record: request ? { type: 'request', id: request.id } : null,
  };
}

export function harvestCalledOff(listing: Listing, request: HarvestRequest | undefined): News {
  const harvest = `${listing.species} for ${formatDay(listing.harvestDay)}`;
  return {
    ...toHarvesterOf(listing, request),
    subject: `Withdrawn: ${harvest}`,
    message: `The market has withdrawn your listing of ${harvest}. Please do not harvest for it.`,
  };
}

/** `order` is the one that the line is on now. */
export function linePostponed(
  before: Listing,
  { species, unit, deliveryDate }: Listing,
  line: ListingLine,
  order: Pick<Order, 'id' | 'number'>,
): News {
  const [was, day] = [formatDay(before.deliveryDate), formatDay(deliveryDate)];
  const how = deliveryDate > before.deliveryDate ? 'postponed' : 'brought forward';
  const moved = `The ${species} harvest is ${how}, so its delivery moves from ${was} to ${day}.`;
  const split = `It is now order ${order.number}, at the same price. The rest of order ${line.orderNumber} keeps its day.`;
  const confirmed = line.confirmedQty === null ? 'Not yet' : formatQty(line.confirmedQty, unit);
  return {
    ...toBuyerOf({ ...line, orderId: order.id }),
    subject: `Order ${line.orderNumber}: ${species} ${how} to ${day}`,
    message: line.sharesOrder ? `${moved} ${split}` : moved,
    facts: [
      { label: 'Ordered', value: formatQty(line.requestedQty, unit) },
      { label: 'Confirmed', value: confirmed },
      { label: 'Delivery', value: day },
    ],
  };
}

export function harvestPostponed(
  before: Listing,
  listing: Listing,
  request: HarvestRequest | undefined,
): News {
  const day = formatDay(listing.harvestDay);
  const how = listing.harvestDay > before.harvestDay ? 'Postponed' : 'Brought forward';
  return {
    ...toHarvesterOf(listing, request),
    subject: `${how}: ${listing.species} to ${day}`,
    message: `The market has moved your ${listing.species} harvest from ${formatDay(before.harvestDay)} to ${day}.`,
  };
}
