import { SHORTFALL_REASONS, type Share } from '@tidecall/domain/allocation';
import { formatQty } from '@tidecall/domain/quantity';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatDay } from '@tidecall/domain/time-words';
import type { News } from '../notices/notify';
import { toBuyerOf } from '../orders/news';
import type { QueuedLine } from '../orders/queue';

export function lineFilled({ species, unit }: HarvestRequest, share: Share<QueuedLine>): News {
  const { line, confirmedQty, shortfall } = share;
  const confirmed = formatQty(confirmedQty, unit);
  const ordered = formatQty(line.requestedQty, unit);
  const day = formatDay(line.deliveryDate);
  const state = line.confirmedQty === null ? 'confirmed' : 'now confirmed';
  return {
    ...toBuyerOf(line),
    subject: `Order ${line.orderNumber}: ${species} ${shortfall ? 'is short' : 'confirmed'}`,
    message: shortfall
      ? `${species}: ${confirmed} ${state} for ${day}, of the ${ordered} you ordered. ${SHORTFALL_REASONS[shortfall]}`
      : `${species}: ${confirmed} ${state} for ${day}, in full.`,
    facts: [
      { label: 'Ordered', value: ordered },
      { label: 'Confirmed', value: confirmed },
      { label: 'Delivery', value: day },
    ],
  };
}

export function lineUnanswered({ species, unit }: HarvestRequest, line: QueuedLine): News {
  const ordered = `${formatQty(line.requestedQty, unit)} of ${species}`;
  return {
    ...toBuyerOf(line),
    subject: `Order ${line.orderNumber}: ${species} is not confirmed`,
    message: `The harvester has not answered, so your ${ordered} for ${formatDay(line.deliveryDate)} may not come. We will tell you as soon as we know.`,
  };
}
