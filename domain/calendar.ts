import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysToDate } from 'date-fns/addDays';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A day in Vancouver, as `2027-01-14`. Days compare and sort as text. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// British Columbia has kept UTC−7 all year since March 2026. The zone data in Node 20 and in older
// phones still falls back to UTC−8 in winter, so nothing may ask the platform for Vancouver's time.
const VANCOUVER_OFFSET = -7 * HOUR;

/** A date whose fields read as a clock in Vancouver does, for date-fns to work on. */
export function wallClock(instant: number): Date {
  return new UTCDateMini(instant + VANCOUVER_OFFSET);
}

function dayOnWall(date: Date): Day {
  return date.toISOString().slice(0, 10);
}

export function dayOf(instant: number): Day {
  return dayOnWall(wallClock(instant));
}

export function startOfDay(day: Day): number {
  return Date.parse(day) - VANCOUVER_OFFSET;
}

/** The midnight that ends the day. */
export function endOfDay(day: Day): number {
  return startOfDay(day) + DAY;
}

export function addDays(day: Day, days: number): Day {
  return dayOnWall(addDaysToDate(wallClock(startOfDay(day)), days));
}

export function daysBetween(from: Day, to: Day): number {
  return (startOfDay(to) - startOfDay(from)) / DAY;
}

/** The Monday of the day's week. */
export function weekOf(day: Day): Day {
  return dayOnWall(startOfISOWeek(wallClock(startOfDay(day))));
}

export function defaultCutoff(harvestDay: Day): number {
  return startOfDay(harvestDay) - 48 * HOUR;
}

/** There is no warehouse, so a catch always travels the next day. */
export function deliveryDayOf(harvestDay: Day): Day {
  return addDays(harvestDay, 1);
}
