import { addDays, daysBetween, type Day } from './calendar';
import { formatDay, formatLongDay, formatWeekday } from './time-words';
import type { Reading } from './typed-number';

/** The side of today that a day is expected on, which settles what "Friday" means. */
export type Tense = 'past' | 'future';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'];
const FILLERS = /^(st|nd|rd|th|of|the|on)$/;
const UNREADABLE = { problem: 'Type a date, like Jan 14.' };

const isNumber = (word: string): boolean => /^\d+$/.test(word);
const placeIn = (names: string[], word: string): number =>
  word.length < 3 ? -1 : names.findIndex((name) => name.startsWith(word));
const fallsOn = (day: Day, weekday: string): boolean =>
  weekday.startsWith(formatWeekday(day).toLowerCase());

/** The day, if the calendar has it. With no year, the one nearest to today. */
function realDays(today: Day, month: string, date: string, year?: string): Day[] {
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.replace(/^\d\d$/, '20$&')] : [thisYear, thisYear + 1, thisYear - 1];
  const distance = (day: Day): number => Math.abs(daysBetween(today, day));
  return years
    .map((each) => `${each}-${month.padStart(2, '0')}-${date.padStart(2, '0')}`)
    .filter((day) => /^20\d\d-\d\d-\d\d$/.test(day) && Date.parse(day) && addDays(day, 0) === day)
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, 1);
}

/** Every day that the words could mean, or nothing if they are not shaped like a date. */
function meanings(words: string[], today: Day): Day[] | undefined {
  const [name, ...otherNames] = words.filter((word) => !isNumber(word));
  const [a, b, c, extra] = words.filter(isNumber);
  if (!a || extra || otherNames.length > 0) return undefined;

  if (name) {
    const month = placeIn(MONTHS, name) + 1;
    if (month === 0 || c) return undefined;
    const [date, year] = a.length === 4 && b ? [b, a] : [a, b];
    return realDays(today, String(month), date, year);
  }
  if (!b) return undefined;
  if (a.length === 4) return c ? realDays(today, b, c, a) : undefined;
  // Canadians write month first, day first and year first.
  const yearFirst = a.length === 2 && c?.length === 2 ? realDays(today, b, c, a) : [];
  return [...new Set([...realDays(today, a, b, c), ...realDays(today, b, a, c), ...yearFirst])];
}

function daysCalled(weekday: string, today: Day, tense?: Tense): Day[] {
  return Array.from({ length: 13 }, (_, index) => addDays(today, index - 6))
    .filter((day) => fallsOn(day, weekday))
    .filter((day) => !tense || day === today || day < today === (tense === 'past'));
}

function theOnly(days: Day[], typed: string, today: Day): Reading<Day> {
  const [first, second] = days;
  if (!first) return { problem: `The calendar has no ${typed}.` };
  if (!second) return { value: first };
  const choices = days.map((day) => writeDay(day, today)).join(' or ');
  return { problem: `${typed} could mean ${choices}. Type the one you mean.` };
}

export function readDay(text: string, today: Day, tense?: Tense): Reading<Day> {
  const typed = text.trim();
  const spaced = typed.toLowerCase().replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1 $2 $3');
  const words = (spaced.match(/\d+|[^\d\s,./-]+/g) ?? []).filter((word) => !FILLERS.test(word));
  const near = placeIn(NEAR_DAYS, words.join(' '));
  if (near >= 0) return { value: addDays(today, near - 1) };

  const weekday = words.find((word) => placeIn(WEEKDAYS, word) >= 0);
  const rest = words.filter((word) => word !== weekday);
  if (weekday && rest.length === 0) return theOnly(daysCalled(weekday, today, tense), typed, today);

  const days = meanings(rest, today);
  if (!days) return UNREADABLE;
  const fitting = days.filter((day) => !weekday || fallsOn(day, weekday));
  if (days[0] && fitting.length === 0) {
    return {
      problem: `That date is ${formatLongDay(days[0])}. Check the weekday or leave it out.`,
    };
  }
  return theOnly(fitting, typed, today);
}

/** A day as a field shows it: "Thu, Jan 7", with its year when it is months away. */
export function writeDay(day: Day, today: Day): string {
  const near = Math.abs(daysBetween(today, day)) < 180;
  return near ? formatDay(day) : `${formatDay(day)}, ${day.slice(0, 4)}`;
}
