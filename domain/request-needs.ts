import type { Day } from './calendar';
import { FAILURE_REASONS } from './request-states';
import type { HarvestRequest } from './schemas/harvest';

/** Why a request may need the operator, the most pressing first. */
export const NEEDS = ['no_contact', 'no_answer', 'silent', 'no_catch'] as const;
export type Need = (typeof NEEDS)[number];

export const NEED_REASONS: Record<Need, string> = {
  no_contact: FAILURE_REASONS.no_contact,
  no_answer: FAILURE_REASONS.no_answer,
  silent: 'The harvester has not answered yet.',
  no_catch: 'The harvest day has passed, and no catch is recorded.',
};

export function needOf(
  request: Pick<HarvestRequest, 'failure' | 'awaiting' | 'remindedAt' | 'harvestDay'>,
  today: Day,
): Need | undefined {
  const { failure, awaiting, remindedAt, harvestDay } = request;
  if (failure === 'withdrawn' || awaiting === 'nothing') return undefined;
  if (failure) return failure;
  if (awaiting === 'catch') return harvestDay < today ? 'no_catch' : undefined;
  return remindedAt !== null || harvestDay <= today ? 'silent' : undefined;
}
