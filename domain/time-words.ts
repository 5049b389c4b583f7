import { format } from 'date-fns/format';
import {
  addDays,
  asDate,
  dayOf,
  daysBetween,
  HOUR,
  MINUTE,
  startOfDay,
  type Day,
} from './calendar';

function spell(day: Day, pattern: string): string {
  return format(asDate(day), pattern);
}

/** "Sat" */
export function formatWeekday(day: Day): string {
  return spell(day, 'EEE');
}

/** "Sat, Jan 9" */
export function formatDay(day: Day): string {
  return spell(day, 'EEE, MMM d');
}

/** "Saturday, January 9, 2027" */
export function formatLongDay(day: Day): string {
  return spell(day, 'EEEE, MMMM d, yyyy');
}

/** "January 9, 2027" */
export function formatDate(day: Day): string {
  return spell(day, 'MMMM d, yyyy');
}

/** "Today", "Tomorrow", "Yesterday" or "Sat, Jan 9" */
export function formatNearDay(day: Day, today: Day): string {
  return ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ?? formatDay(day);
}

/** "Jan 4–10", or "Mar 29–Apr 4" across two months */
export function formatWeek(weekStart: Day): string {
  const sunday = addDays(weekStart, 6);
  const sameMonth = sunday.slice(0, 7) === weekStart.slice(0, 7);
  return `${spell(weekStart, 'MMM d')}–${spell(sunday, sameMonth ? 'd' : 'MMM d')}`;
}

/** "6:40 am" */
export function formatTime(instant: number): string {
  const sinceMidnight = instant - startOfDay(dayOf(instant));
  const hour = Math.floor(sinceMidnight / HOUR);
  const minute = String(Math.floor((sinceMidnight % HOUR) / MINUTE)).padStart(2, '0');
  return `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "6:40 am", or "6:40 am on Sat, Jan 9" when that is not today */
export function formatMoment(instant: number, today: Day): string {
  const day = dayOf(instant);
  return day === today ? formatTime(instant) : `${formatTime(instant)} on ${formatDay(day)}`;
}

/** A cutoff as it is told. "Thu 12:00 am" makes people think that they have all of Thursday. */
export function lastMoment(cutoff: number): number {
  return cutoff === startOfDay(dayOf(cutoff)) ? cutoff - MINUTE : cutoff;
}

/** "Wed 11:59 pm", or "Wed, Jan 13, 11:59 pm" when the weekday alone could mean another week. */
export function formatCutoff(cutoff: number, today: Day): string {
  const moment = lastMoment(cutoff);
  const day = dayOf(moment);
  const ahead = daysBetween(today, day);
  return ahead >= 0 && ahead < 7
    ? `${formatWeekday(day)} ${formatTime(moment)}`
    : `${formatDay(day)}, ${formatTime(moment)}`;
}
