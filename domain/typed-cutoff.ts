import { DAY, dayOf, endOfDay, MINUTE, startOfDay, type Day } from './calendar';
import { formatTime, lastMoment } from './time-words';
import { readDay, writeDay } from './typed-day';
import { readTime } from './typed-time';

export interface TypedCutoff {
  /** The date. It bears the API's name, so that a fault in the cutoff shows there. */
  cutoffAt: string;
  cutoffTime: string;
}

export function writeCutoff(cutoff: number, today: Day): TypedCutoff {
  const moment = lastMoment(cutoff);
  return { cutoffAt: writeDay(dayOf(moment), today), cutoffTime: formatTime(moment) };
}

/** "11:59 pm" means the midnight after it, since that is how such a cutoff is told. */
export function cutoffOn(day: Day, time: number): number {
  return time === DAY - MINUTE ? endOfDay(day) : startOfDay(day) + time;
}

export function readCutoff(typed: TypedCutoff, today: Day): number | undefined {
  const day = readDay(typed.cutoffAt, today, 'future').value;
  const time = readTime(typed.cutoffTime).value;
  return day === undefined || time === undefined ? undefined : cutoffOn(day, time);
}
