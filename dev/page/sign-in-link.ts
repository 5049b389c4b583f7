import { MINUTE } from '@tidecall/domain/calendar';
import { CODE_MINUTES } from '@tidecall/domain/sign-in-rules';
import pLimit from 'p-limit';
import * as z from 'zod';
import { recentMessages, signInLinkOf } from '../messages';

const refusalSchema = z.object({ message: z.string() });

// Or the second half of a double click would look in the mailbox before the first one's mail came.
const oneAtATime = pLimit(1);

/** Does what the person would: asks the API for a code, and takes the link from the mail. */
export function fetchSignInLink(apiUrl: string, email: string): Promise<string> {
  return oneAtATime(async () => {
    const response = await fetch(`${apiUrl}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ contact: email }),
    });
    // The server makes a person wait only while their last code is unused, so that one still works.
    const link = response.ok || response.status === 429 ? latestLink(email) : undefined;
    if (link) return link;
    if (response.ok) throw new Error(`The code for ${email} did not reach this mailbox.`);
    throw new Error(refusalSchema.parse(await response.json()).message);
  });
}

function latestLink(email: string): string | undefined {
  const validSince = Date.now() - CODE_MINUTES * MINUTE;
  return recentMessages()
    .filter(({ to, receivedAt }) => to === email && receivedAt > validSince)
    .map(signInLinkOf)
    .find((link) => link !== undefined);
}
