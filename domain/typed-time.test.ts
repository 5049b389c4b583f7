import { expect, test } from 'vitest';
import { DAY, MINUTE, startOfDay } from './calendar';
import { formatTime } from './time-words';
import { readTime } from './typed-time';

const onClock = (time = NaN) => formatTime(startOfDay('2027-01-07') + time);

test.each([
  ['6:40 am', ['6:40am', ' 6:40 A.M. ', '640a', '6.40 am', '6 40 am', '06:40', '0640', '6h40']],
  ['6:40 pm', ['6:40 PM', '640pm', '18:40', '1840', '18 h 40', '1840 hrs', '18:40:00', '18:40 pm']],
  ['6:00 pm', ['6p', '6 pm', '18', '18h']],
  ['12:00 pm', ['noon', '12pm']],
  ['12:15 am', ['12:15 am', '0:15', '0015']],
])('%s can be typed in each usual way', (time, spellings) => {
  for (const text of spellings) expect(onClock(readTime(text).value), text).toBe(time);
});

test.each([
  ['6:40', '6:40 could mean 6:40 am or 6:40 pm. Type the one you mean.'],
  ['12', '12 could mean 12:00 am or 12:00 pm. Type the one you mean.'],
  ['midnight', 'Midnight could start the day or end it. Type 12:00 am or 11:59 pm.'],
])('"%s" is never guessed at', (text, problem) => {
  expect(readTime(text)).toEqual({ problem });
});

test.each(['', 'dawn', '25:00', '6:60 am', '6:4', '18:40 am'])('"%s" is not a time', (text) => {
  expect(readTime(text).problem).toBe('Type a time, like 6:40 am or 18:40.');
});

test('every minute that a field shows reads back as that minute', () => {
  for (let time = 0; time < DAY; time += MINUTE) expect(readTime(onClock(time)).value).toBe(time);
});
