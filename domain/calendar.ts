import { addDays as addDaysToDate } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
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
/** The same offset by name, for native pickers. The zone database inverts its sign. */
export const VANCOUVER_ZONE = 'Etc/GMT+7';

/** The day on this machine's own calendar, for date-fns to work on. Noon exists in every zone. */
export function asDate(day: Day): Date {
  return new Date(`${day}T12:00:00`);
}

export function asDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function dayOf(instant: number): Day {
  return new Date(instant + VANCOUVER_OFFSET).toISOString().slice(0, 10);
}

export function startOfDay(day: Day): number {
  return Date.parse(day) - VANCOUVER_OFFSET;
}

/** The midnight that ends the day. */
export function endOfDay(day: Day): number {
  return startOfDay(day) + DAY;
}

export function addDays(day: Day, days: number): Day {
  return asDay(addDaysToDate(asDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return (startOfDay(to) - startOfDay(from)) / DAY;
}

/** The Monday of the day's week. */
export function weekOf(day: Day): Day {
  return asDay(startOfISOWeek(asDate(day)));
}

export function defaultCutoff(harvestDay: Day): number {
  return startOfDay(harvestDay) - 48 * HOUR;
}

/** There is no warehouse, so a catch always travels the next day. */
export function deliveryDayOf(harvestDay: Day): Day {
  return addDays(harvestDay, 1);
}
