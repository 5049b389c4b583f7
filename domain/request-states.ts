import { dayOf, endOfDay, HOUR } from './calendar';
import type { HarvestRequest, RequestFailure, RequestStatus } from './schemas/harvest';

/** Where a request may go from each state. */
export const REQUEST_MOVES: Record<RequestStatus, readonly RequestStatus[]> = {
  pending: ['confirmed', 'shorted', 'failed'],
  confirmed: ['shorted', 'failed'],
  shorted: ['confirmed', 'failed'],
  failed: ['pending', 'confirmed', 'shorted'],
};

export const FAILURE_REASONS: Record<RequestFailure, string> = {
  no_contact: 'This harvester has no e-mail address or other contact that we can reach.',
  no_answer: 'The harvester did not answer by the end of the harvest day.',
  withdrawn: 'The listing was withdrawn.',
};

/** How long a harvester has before a reminder, and at least has before the request fails. */
export const TIME_TO_ANSWER = 12 * HOUR;

export function answerDeadline(request: Pick<HarvestRequest, 'harvestDay' | 'sentAt'>): number {
  return Math.max(endOfDay(request.harvestDay), Date.parse(request.sentAt) + TIME_TO_ANSWER);
}

/** What is now due for a request that has had no answer, if anything. */
export function silenceStep(
  request: Pick<HarvestRequest, 'status' | 'failure' | 'harvestDay' | 'sentAt' | 'remindedAt'>,
  now: number,
): 'remind' | 'fail' | undefined {
  // One that reached no one lapses too, or its buyers would wait for the van without a word.
  const awaited = request.status === 'pending' || request.failure === 'no_contact';
  if (awaited && now >= answerDeadline(request)) return 'fail';
  if (request.status !== 'pending') return undefined;
  const overdue = now >= Date.parse(request.sentAt) + TIME_TO_ANSWER;
  return overdue && request.remindedAt === null ? 'remind' : undefined;
}

/** What a request comes to. A catch can lower the answer, and never raises it. */
export function outcomeOf(
  totalQty: number,
  answeredQty: number | null,
  caughtQty: number | null,
): Pick<HarvestRequest, 'status' | 'awaiting'> & { confirmedQty: number } {
  const confirmedQty = Math.min(answeredQty ?? totalQty, caughtQty ?? totalQty);
  return {
    confirmedQty,
    status: confirmedQty < totalQty ? 'shorted' : 'confirmed',
    awaiting: caughtQty === null && confirmedQty > 0 ? 'catch' : 'nothing',
  };
}

/** "LT-2701": the month of harvest, in which lots are counted. */
export function lotSeries(harvestedAt: number): string {
  const day = dayOf(harvestedAt);
  return `LT-${day.slice(2, 4)}${day.slice(5, 7)}`;
}
