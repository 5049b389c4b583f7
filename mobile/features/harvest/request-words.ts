import { formatQty, subtractQty } from '@tidecall/domain/quantity';
import { outcomeOf } from '@tidecall/domain/request-states';
import type { Role } from '@tidecall/domain/schemas/accounts';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import type { Tone } from '@/constants/theme';

const FAILURES = { withdrawn: 'Withdrawn', no_answer: 'Lapsed', no_contact: 'Not sent' };

export function requestTag(request: HarvestRequest, role: Role): { label: string; tone: Tone } {
  if (request.failure) return { label: FAILURES[request.failure], tone: 'bad' };
  if (request.status === 'pending') {
    return { label: role === 'operator' ? 'Waiting' : 'Needs your answer', tone: 'warning' };
  }
  if (request.status === 'shorted') return { label: 'Shorted', tone: 'warning' };
  return { label: request.lotId ? 'Caught' : 'Confirmed', tone: 'good' };
}

/** What the restaurants are counting on now. */
export function promisedQty(request: HarvestRequest): number {
  return request.confirmedQty ?? request.totalQty;
}

export interface Consequence {
  message: string;
  tone: Tone;
}

/** What it would do to the restaurants if the request came to this quantity. */
export function consequenceOf(request: HarvestRequest, qty: number): Consequence | undefined {
  const change = subtractQty(qty, promisedQty(request));
  if (change === 0) return undefined;
  const amount = formatQty(Math.abs(change), request.unit);
  const before = request.confirmedQty === null ? 'ordered' : 'confirmed';
  const told = `We will tell the ${request.restaurantCount === 1 ? 'restaurant' : 'restaurants'}.`;
  if (change > 0) return { tone: 'brand', message: `${amount} more than was ${before}. ${told}` };
  const short = qty === 0 ? 'No order will be filled.' : `${amount} less than was ${before}.`;
  return { tone: 'warning', message: `${short} ${told}` };
}

export function catchConsequence(request: HarvestRequest, qty: number): Consequence | undefined {
  const { confirmedQty } = outcomeOf(request.totalQty, request.answeredQty, qty);
  const consequence = consequenceOf(request, confirmedQty);
  if (consequence || qty <= confirmedQty) return consequence;
  const stays = `Orders stay at ${formatQty(confirmedQty, request.unit)}.`;
  const couldRise = confirmedQty < request.totalQty && !request.lotId;
  return {
    tone: 'brand',
    message: couldRise ? `${stays} To fill more, change the answer first.` : stays,
  };
}
