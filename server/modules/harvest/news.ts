import { formatQty } from '@tidecall/domain/quantity';
import { FAILURE_REASONS } from '@tidecall/domain/request-states';
import type { HarvestRequest, RequestFailure } from '@tidecall/domain/schemas/harvest';
import { formatDay } from '@tidecall/domain/time-words';
import { countOf } from '@tidecall/domain/words';
import type { News } from '../notices/notify';

/** "12 kg of Sablefish for Sat, Jan 9" */
function describe({ totalQty, unit, species, harvestDay }: HarvestRequest): string {
  return `${formatQty(totalQty, unit)} of ${species} for ${formatDay(harvestDay)}`;
}

function toHarvester(request: HarvestRequest): Omit<News, 'subject' | 'message'> {
  return {
    to: { harvesterId: request.harvesterId },
    record: { type: 'request', id: request.id },
    figure: formatQty(request.totalQty, request.unit),
    facts: [
      { label: 'Species', value: request.species },
      { label: 'Form', value: request.form },
      { label: 'Harvest day', value: formatDay(request.harvestDay) },
      { label: 'Ordered by', value: countOf(request.restaurantCount, 'restaurant') },
    ],
  };
}

export function harvestRequested(request: HarvestRequest): News {
  return {
    ...toHarvester(request),
    subject: `Harvest request: ${describe(request)}`,
    message: `Orders come to ${describe(request)}. Please confirm, or say how much you can bring.`,
  };
}

export function answerOverdue(request: HarvestRequest): News {
  return {
    ...toHarvester(request),
    subject: `Reminder: ${describe(request)}`,
    message: `We still need your answer on ${describe(request)}.`,
  };
}

export function harvesterSilent(request: HarvestRequest): News {
  return {
    to: 'operators',
    record: { type: 'request', id: request.id },
    subject: `No answer yet from ${request.harvesterName}`,
    message: `${request.harvesterName} has not answered on ${describe(request)}, and has been reminded.`,
  };
}

export function requestFailed(request: HarvestRequest, failure: RequestFailure): News {
  return {
    to: 'operators',
    record: { type: 'request', id: request.id },
    subject: `Request failed: ${describe(request)}`,
    message: `The request to ${request.harvesterName}, ${describe(request)}, has failed. ${FAILURE_REASONS[failure]}`,
  };
}
