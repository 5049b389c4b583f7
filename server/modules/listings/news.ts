import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Listing } from '@tidecall/domain/schemas/listings';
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

export function harvestCalledOff(listing: Listing, request: HarvestRequest | undefined): News {
  const harvest = `${listing.species} for ${formatDay(listing.harvestDay)}`;
  return {
    to: { harvesterId: listing.harvesterId },
    record: request ? { type: 'request', id: request.id } : null,
    subject: `Withdrawn: ${harvest}`,
    message: `The market has withdrawn your listing of ${harvest}. Please do not harvest for it.`,
  };
}
