import { randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@tidecall/domain/contact';
import type { ReceivedMail } from './mailbox';

type Sent = { channel: 'Mail' | 'SMS'; to: string; text: string } & Partial<ReceivedMail>;

export type Message = Sent & { id: string; receivedAt: number };

const MESSAGES_KEPT = 200;
const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

// One log for the process, because the server loads the SMS stand-in by its path and hands it nothing.
const messages: Message[] = [];
const listeners = new Set<(message: Message) => void>();

export function recordMessage(sent: Sent): void {
  const message = { ...sent, id: randomUUID(), receivedAt: Date.now() };
  messages.unshift(message);
  messages.splice(MESSAGES_KEPT);
  for (const listener of listeners) listener(message);
}

/** Newest first. */
export function recentMessages(): readonly Message[] {
  return messages;
}

/** Returns the way to stop listening. */
export function onMessage(listener: (message: Message) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function signInCodeOf({ subject, text }: Message): string | undefined {
  const headline = subject ?? text;
  return /\bcode\b/i.test(headline) ? CODE.exec(headline)?.[0] : undefined;
}

export function signInLinkOf({ text }: Pick<Message, 'text'>): string | undefined {
  return /https?:\/\/\S+\/sign-in#\S+/.exec(text)?.[0];
}
