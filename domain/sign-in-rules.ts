import { DAY, HOUR, MINUTE, SECOND } from './calendar';
import { RESEND_SECONDS } from './contact';
import { countOf } from './words';

export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
export const UNUSED_CODES_AN_HOUR = 5;

/** From its last use. */
export const SESSION_LIFE = 30 * DAY;

interface UnusedCode {
  sentAt: number;
  /** A later code was sent, and perhaps used. */
  replaced: boolean;
}

/** Why a contact cannot be sent another code yet, if it cannot. */
export function resendBar(unused: readonly UnusedCode[], now: number): string | undefined {
  const times = unused.map((code) => code.sentAt).filter((sentAt) => now < sentAt + HOUR);
  if (times.length >= UNUSED_CODES_AN_HOUR) {
    const minutes = Math.ceil((Math.min(...times) + HOUR - now) / MINUTE);
    return `That is ${UNUSED_CODES_AN_HOUR} codes in an hour. Try again in ${countOf(minutes, 'minute')}.`;
  }
  const last = unused.find((code) => !code.replaced);
  const seconds = last ? Math.ceil(RESEND_SECONDS - (now - last.sentAt) / SECOND) : 0;
  return seconds > 0
    ? `A code is on its way. You can ask for another in ${countOf(seconds, 'second')}.`
    : undefined;
}
