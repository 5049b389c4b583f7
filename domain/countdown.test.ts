import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, SECOND } from './calendar';
import { formatCountdown, urgencyOf } from './countdown';

test.each([
  [DAY + 5 * HOUR + 59 * MINUTE, 'Closes in 1d 5h', 'days'],
  [DAY, 'Closes in 1d 0h', 'days'],
  [DAY - SECOND, 'Closes in 23h 59m', 'hours'],
  [5 * HOUR + 42 * MINUTE, 'Closes in 5h 42m', 'hours'],
  [HOUR, 'Closes in 1h 0m', 'hours'],
  [42 * MINUTE + 10 * SECOND, 'Closes in 42m 10s', 'minutes'],
  [1, 'Closes in 0m 1s', 'minutes'],
  [0, 'Closed', 'closed'],
  [-DAY, 'Closed', 'closed'],
])('with %i ms to go the countdown reads "%s"', (left, words, urgency) => {
  expect(formatCountdown(left, 0)).toBe(words);
  expect(urgencyOf(left, 0)).toBe(urgency);
});
