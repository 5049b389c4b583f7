import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import {
  addDays,
  dayOf,
  daysBetween,
  defaultCutoff,
  deliveryDayOf,
  endOfDay,
  startOfDay,
  weekOf,
} from './calendar';
import { formatCutoff, formatMoment, formatNearDay, formatWeek } from './time-words';

const at = Date.parse;

test.each(['UTC', 'Asia/Tokyo', 'America/St_Johns', 'America/Vancouver'])(
  'the default cutoff is 48 hours before the harvest day begins in Vancouver, on a machine in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(defaultCutoff('2027-01-14')).toBe(at('2027-01-12T07:00:00Z'));
    expect(formatCutoff(defaultCutoff('2027-01-14'), '2027-01-11')).toBe('Mon 11:59 pm');
    vi.unstubAllEnvs();
  },
);

test('Vancouver keeps UTC−7 in winter', () => {
  expect(dayOf(at('2027-01-12T07:30:00Z'))).toBe('2027-01-12');
  expect(dayOf(at('2027-01-12T06:59:59Z'))).toBe('2027-01-11');
});

test('delivery is the day after harvest', () => {
  expect(deliveryDayOf('2027-12-31')).toBe('2028-01-01');
});

test('every instant lies in its own day, and in a week that starts on a Monday', () => {
  const instants = fc.integer({ min: at('2026-03-09'), max: at('2099-01-01') });
  fc.assert(
    fc.property(instants, (instant) => {
      const day = dayOf(instant);
      expect(instant).toBeGreaterThanOrEqual(startOfDay(day));
      expect(instant).toBeLessThan(endOfDay(day));
      const monday = weekOf(day);
      expect(new Date(monday).getUTCDay()).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(monday, day));
      expect(addDays(monday, daysBetween(monday, day))).toBe(day);
    }),
    { seed: 1 },
  );
});

test('a cutoff names its date once its weekday could mean another week', () => {
  expect(formatCutoff(at('2027-01-14T07:00:00Z'), '2027-01-07')).toBe('Wed 11:59 pm');
  expect(formatCutoff(at('2027-01-14T07:00:00Z'), '2027-01-06')).toBe('Wed, Jan 13, 11:59 pm');
  expect(formatCutoff(at('2027-01-14T19:00:00Z'), '2027-01-14')).toBe('Thu 12:00 pm');
});

test('days and weeks read as a kitchen says them', () => {
  expect(formatWeek('2027-01-04')).toBe('Jan 4–10');
  expect(formatWeek('2027-03-29')).toBe('Mar 29–Apr 4');
  expect(formatNearDay('2027-01-08', '2027-01-07')).toBe('Tomorrow');
  expect(formatNearDay('2027-01-09', '2027-01-07')).toBe('Sat, Jan 9');
  expect(formatMoment(at('2027-01-07T13:40:00Z'), '2027-01-07')).toBe('6:40 am');
  expect(formatMoment(at('2027-01-07T13:40:00Z'), '2027-01-08')).toBe('6:40 am on Thu, Jan 7');
});
