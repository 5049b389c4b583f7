import { ProcessorError } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import { advanceAttempt } from './advance-attempt';

/** Settles the attempts whose webhook was lost, and cancels those whose link has expired. */
export async function sweepPayments(context: Context, stop?: AbortSignal): Promise<void> {
  if (!context.processor) return;
  const attempts = await context.db
    .selectFrom('paymentAttempts')
    .selectAll()
    .where('status', '=', 'processing')
    .execute();

  for (const attempt of attempts) {
    if (stop?.aborted) return;
    await advanceAttempt(context, attempt).catch((err: unknown) => {
      const level = err instanceof ProcessorError ? 'warn' : 'error';
      context.log[level]({ err, attemptId: attempt.id }, 'A card payment could not be checked');
    });
  }
}
