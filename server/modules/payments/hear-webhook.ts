import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '@tidecall/domain/refusal';
import type { Context } from '../../context';
import { needingProcessor } from './ask-processor';
import { checkAttempt } from './check-attempt';
import { findAttempt } from './queries';

/** A webhook only prompts a look-up, so one that is late, repeated or out of order misleads no one. */
export async function hearWebhook(
  context: Context,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const event = context.processor?.readWebhook(body, headers);
  if (!event) throw new Refusal('forbidden', "That signature is not the card processor's.");
  const attempt = event.paymentId && (await findAttempt(context, event.paymentId));
  if (attempt) await needingProcessor(context, () => checkAttempt(context, attempt));
}
