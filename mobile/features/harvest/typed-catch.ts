import { dayOf, type Day } from '@tidecall/domain/calendar';
import { formatQty } from '@tidecall/domain/quantity';
import type { TypedCatch } from '@tidecall/domain/schemas/catch-form';
import type { HarvestRequest, Lot } from '@tidecall/domain/schemas/harvest';
import { formatTime } from '@tidecall/domain/time-words';
import { writeDay } from '@tidecall/domain/typed-day';
import { promisedQty } from './request-words';

/** A record made after the harvest day starts on that day, with no guess at the time. */
export function expectedCatch(request: HarvestRequest, now: number): TypedCatch {
  const today = dayOf(now);
  const late = request.harvestDay < today;
  return {
    ...request.catchDefaults,
    actualQty: formatQty(promisedQty(request), request.unit),
    harvestedOn: writeDay(late ? request.harvestDay : today, today),
    harvestedAt: late ? '' : formatTime(now),
  };
}

export function recordedCatch({ area, method, vessel, ...lot }: Lot, today: Day): TypedCatch {
  const instant = Date.parse(lot.harvestedAt);
  return {
    area,
    method,
    vessel,
    actualQty: formatQty(lot.actualQty, lot.unit),
    harvestedOn: writeDay(dayOf(instant), today),
    harvestedAt: formatTime(instant),
  };
}
