import { formatQty, suitsUnit } from './quantity';
import type { Role } from './schemas/accounts';
import type { HarvestRequest } from './schemas/harvest';
import { readQuantity, type Reading } from './typed-number';
import type { Unit } from './units';

// Each function says why something cannot be done, if it cannot.

export const DELIVERY_STARTED = 'Deliveries have begun, so the quantity can no longer be changed.';

export function catchBar(request: HarvestRequest, role: Role): string | undefined {
  if (request.failure === 'withdrawn') return 'This listing was withdrawn.';
  if (request.status === 'failed' && role !== 'operator') {
    return 'This request has lapsed. Call the market, and they can answer it for you.';
  }
  return request.lotCode ? `The catch is already recorded, as lot ${request.lotCode}.` : undefined;
}

export function answerBar(request: HarvestRequest, role: Role): string | undefined {
  return catchBar(request, role) ?? (request.deliveryStarted ? DELIVERY_STARTED : undefined);
}

export function resendRequestBar(request: HarvestRequest): string | undefined {
  if (request.status !== 'failed') return 'Only a failed request can be sent again.';
  return catchBar(request, 'operator');
}

export function countProblem(qty: number, unit: Unit): string | undefined {
  return suitsUnit(qty, unit) ? undefined : 'That does not come to whole pieces.';
}

/** A typed quantity that can be landed. */
export function readCount(text: string, unit: Unit): Reading<number> {
  const reading = readQuantity(text, unit);
  const problem = countProblem(reading.value ?? 0, unit);
  return problem ? { problem } : reading;
}

export function answerProblem(request: HarvestRequest, qty: number): string | undefined {
  if (qty <= request.totalQty) return countProblem(qty, request.unit);
  return `Confirm at most the ${formatQty(request.totalQty, request.unit)} asked for.`;
}

export function harvestTimeProblem(harvestedAt: number, now: number): string | undefined {
  return harvestedAt > now ? 'The harvest time cannot be in the future.' : undefined;
}
