import type { CancelReason, Payment } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import type { AttemptRow } from '../../database/tables/invoices';
import { processorOf } from './ask-processor';
import { settleAttempt } from './settle-attempt';

// Like all that calls the processor, these run outside any transaction.

/** Asks the processor how an attempt stands, and settles it if it has ended. */
export async function checkAttempt(
  context: Context,
  attempt: AttemptRow,
  signal?: AbortSignal,
): Promise<Payment['outcome'] | 'unknown'> {
  const payment = await processorOf(context).lookUp(attempt.id, signal);
  if (payment && payment.outcome !== 'pending') await settleAttempt(context, attempt, payment);
  return payment?.outcome ?? 'unknown';
}

/** Tries to end an attempt, and says whether it has ended. It may turn out to have been paid. */
export async function callOffAttempt(
  context: Context,
  attempt: AttemptRow,
  reason: CancelReason,
): Promise<boolean> {
  await processorOf(context).cancel(attempt.id, reason);
  const outcome = await checkAttempt(context, attempt);
  // Should it reach the processor after all, no one is given the link of an attempt that has ended.
  if (outcome === 'unknown') await settleAttempt(context, attempt, { outcome: 'cancelled' });
  return outcome !== 'pending';
}
