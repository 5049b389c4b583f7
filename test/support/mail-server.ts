import { onTestFinished } from 'vitest';
import { startMailbox, type ReceivedMail } from '../../dev/mailbox';

/** The development mailbox, keeping what it receives until the test ends. */
export async function startMailServer() {
  const received: ReceivedMail[] = [];
  const { url, close } = await startMailbox((mail) => received.push(mail));
  onTestFinished(close);
  return { url, received };
}
