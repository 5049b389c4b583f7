import { HOUR, MINUTE } from './calendar';
import type { Reading } from './typed-number';

const CLOCK = /^(\d{1,2}?)(?: ?[:.h ]? ?(\d\d)(?::00)?)? ?(?:([ap])\.? ?(?:m\.?)?|h|hrs?)?$/;
const UNREADABLE = { problem: 'Type a time, like 6:40 am or 18:40.' };
const MIDNIGHT = {
  problem: 'Midnight could start the day or end it. Type 12:00 am or 11:59 pm.',
};

/** A time of day, as the milliseconds to add to `startOfDay`. */
export function readTime(text: string): Reading<number> {
  const typed = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (/^(12 ?)?noon$/.test(typed)) return { value: 12 * HOUR };
  if (/^((12 ?)?midnight|24:?00)$/.test(typed)) return MIDNIGHT;

  const [, hours, minutes = '00', half] = CLOCK.exec(typed) ?? [];
  const hour = Number(hours);
  if (!hours || hour > 23 || Number(minutes) > 59) return UNREADABLE;
  const at = (whole: number): Reading<number> => ({
    value: whole * HOUR + Number(minutes) * MINUTE,
  });

  if (half === 'a') return hour > 12 ? UNREADABLE : at(hour % 12);
  if (half === 'p') return hour === 0 ? UNREADABLE : at((hour % 12) + 12);
  // A leading zero, or the h of "6h40", marks the 24-hour clock.
  if (hour > 12 || hours.startsWith('0') || typed.includes('h')) return at(hour);
  const clock = `${hour}:${minutes}`;
  return { problem: `${typed} could mean ${clock} am or ${clock} pm. Type the one you mean.` };
}
