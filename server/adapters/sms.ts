import { resolve } from 'node:path';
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

export async function loadSmsSender(path: string): Promise<SmsSender> {
  const loaded: { default?: unknown } = await import(pathToFileURL(resolve(path)).href).catch(
    (cause: unknown) => {
      throw new Error(`SMS_MODULE could not be loaded: ${String(cause)}`, { cause });
    },
  );
  if (isSmsSender(loaded.default)) return loaded.default;
  throw new Error('SMS_MODULE must have a default export with a send({ to, text }) method.');
}
