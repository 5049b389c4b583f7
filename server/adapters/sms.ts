import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

export interface Sms {
  /** In E.164 form, such as +16045550123. */
  to: string;
  text: string;
}

export interface SmsSender {
  send(sms: Sms): Promise<void>;
}

function isSmsSender(value: unknown): value is SmsSender {
  return value instanceof Object && 'send' in value && typeof value.send === 'function';
}

const TIMEOUT_MS = 10_000;

/** A module that never answers would otherwise keep its place in the outbox for good. */
function withTimeout(sender: SmsSender): SmsSender {
  async function giveUp(): Promise<never> {
    await sleep(TIMEOUT_MS, undefined, { ref: false });
    throw new Error('The SMS sender did not answer.');
  }
  return { send: (sms) => Promise.race([sender.send(sms), giveUp()]) };
}

export async function loadSmsSender(path: string): Promise<SmsSender> {
  const loaded: { default?: unknown } = await import(pathToFileURL(resolve(path)).href).catch(
    (cause: unknown) => {
      throw new Error(`SMS_MODULE could not be loaded: ${String(cause)}`, { cause });
    },
  );
  if (isSmsSender(loaded.default)) return withTimeout(loaded.default);
  throw new Error('SMS_MODULE must have a default export with a send({ to, text }) method.');
}
