import { Refusal } from '@tidecall/domain/refusal';
import { ProcessorError, type PaymentProcessor } from '../../adapters/payment-processor';
import type { Context } from '../../context';

export function processorOf({ processor, settings }: Context): PaymentProcessor {
  if (processor) return processor;
  throw new Refusal(
    'conflict',
    `We don't take cards. Please pay ${settings.seller.name} directly.`,
  );
}

export function processorAway(): Refusal {
  return new Refusal('unavailable', "We can't reach the card processor. Try again in a minute.");
}

/** For a call that cannot be answered without the processor: its silence becomes a 503. */
export async function needingProcessor<Result>(
  { log }: Context,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work();
  } catch (err) {
    if (!(err instanceof ProcessorError)) throw err;
    log.warn({ err }, 'The card processor failed');
    throw processorAway();
  }
}
