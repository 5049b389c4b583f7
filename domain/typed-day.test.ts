import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from './calendar';
import { readDay, writeDay } from './typed-day';

const THURSDAY = '2027-01-07';

test.each([
  'Jan 14',
  'jan14',
  ' 14 January ',
  'Jan. 14th, 2027',
  'the 14th of Jan',
  'Thurs, Jan 14',
  '14-Jan-27',
  '2027 Jan 14',
  '2027-01-14',
  '2027/1/14',
  '20270114',
  '1/14',
  '14/1',
  '14.01.2027',
  '1/14/27',
])('"%s" means what it looks like', (text) => {
  expect(readDay(text, THURSDAY)).toEqual({ value: '2027-01-14' });
});

test.each([
  ['Today', THURSDAY],
  ['yesterday', '2027-01-06'],
  ['tomorrow', '2027-01-08'],
  ['Dec 30', '2026-12-30'],
  ['2/2', '2027-02-02'],
  ['Sat 1/2', '2027-01-02'],
])('"%s" is read from today', (text, value) => {
  expect(readDay(text, THURSDAY)).toEqual({ value });
});

test('a weekday alone is the last one for a past event, and the next for a future one', () => {
  expect(readDay('fri', THURSDAY, 'past').value).toBe('2027-01-01');
  expect(readDay('Friday', THURSDAY, 'future').value).toBe('2027-01-08');
});

test.each([
  ['1/2', '1/2 could mean Sat, Jan 2 or Mon, Feb 1. Type the one you mean.'],
  ['27-01-14', '27-01-14 could mean Mon, Jan 27, 2014 or Thu, Jan 14. Type the one you mean.'],
  ['Friday', 'Friday could mean Fri, Jan 1 or Fri, Jan 8. Type the one you mean.'],
  ['Fri Jan 14', 'That date is Thursday, January 14, 2027. Check the weekday or leave it out.'],
  ['Feb 30', 'The calendar has no Feb 30.'],
  ['13/13', 'The calendar has no 13/13.'],
  ['14', 'Type a date, like Jan 14.'],
  ['soon', 'Type a date, like Jan 14.'],
  ['', 'Type a date, like Jan 14.'],
])('"%s" is never guessed at', (text, problem) => {
  expect(readDay(text, THURSDAY)).toEqual({ problem });
});

test('a day that a field shows reads back as that day', () => {
  const readsBack = fc.property(fc.integer({ min: -900, max: 900 }), (ahead) => {
    const day = addDays(THURSDAY, ahead);
    expect(readDay(writeDay(day, THURSDAY), THURSDAY)).toEqual({ value: day });
  });
  fc.assert(readsBack, { seed: 1 });
});
