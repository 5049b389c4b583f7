import { DAY, HOUR, MINUTE, SECOND } from './calendar';

export type Urgency = 'days' | 'hours' | 'minutes' | 'closed';

const SPANS = {
  days: [DAY, 'd', HOUR, 'h'],
  hours: [HOUR, 'h', MINUTE, 'm'],
  minutes: [MINUTE, 'm', SECOND, 's'],
} as const;

// Rounded up, so that an open listing never reads "0m 0s".
function timeLeft(cutoff: number, now: number): number {
  return Math.ceil((cutoff - now) / SECOND) * SECOND;
}

export function urgencyOf(cutoff: number, now: number): Urgency {
  const left = timeLeft(cutoff, now);
  if (left <= 0) return 'closed';
  if (left < HOUR) return 'minutes';
  return left < DAY ? 'hours' : 'days';
}

/** "1d 5h", "5h 42m" or "42m 10s"; null from the cutoff on. */
export function formatTimeLeft(cutoff: number, now: number): string | null {
  const urgency = urgencyOf(cutoff, now);
  if (urgency === 'closed') return null;
  const left = timeLeft(cutoff, now);
  const [large, largeMark, small, smallMark] = SPANS[urgency];
  const whole = Math.floor(left / large);
  const rest = Math.floor((left % large) / small);
  return `${whole}${largeMark} ${rest}${smallMark}`;
}

export function formatCountdown(cutoff: number, now: number): string {
  const left = formatTimeLeft(cutoff, now);
  return left === null ? 'Closed' : `Closes in ${left}`;
}
