import { setTimeout as sleep } from 'node:timers/promises';
import type { DoomedServer } from './doomed-server';
import type { Ledger } from './ledger';

export type PatientClient = ReturnType<typeof createPatientClient>;

class Refused extends Error {}

/** Gives nothing in place of a refusal that the business can rightly make here. */
export async function unless<Body>(expected: RegExp, call: Promise<Body>) {
  return call.catch((error: unknown) => {
    if (error instanceof Refused && expected.test(error.message)) return undefined;
    throw error;
  });
}

/** A person who sends each call again, unchanged, until it has an answer other than a 503. */
export function createPatientClient(server: DoomedServer, ledger: Ledger, token = '') {
  async function sendOnce(path: string, init: RequestInit) {
    const life = await server.up();
    try {
      const answer = await fetch(`${life.url}/api${path}`, init);
      const text = await answer.text();
      // Few kills fall between a commit and its answer by chance, so each life's last is lost.
      return server.hear(life) ? undefined : { status: answer.status, text };
    } catch {
      ledger.count('calls cut off');
      if (init.method !== 'GET') ledger.killsMidWrite.add(life.number);
      return undefined;
    }
  }

  const call =
    (method: string) =>
    async <Body>(path: string, body?: object | string, headers = {}): Promise<Body> => {
      for (;;) {
        const answer = await sendOnce(path, {
          method,
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': 'application/json',
            ...headers,
          },
          body: typeof body === 'string' ? body : JSON.stringify(body),
        });
        if (answer?.status === 200) return JSON.parse(answer.text);
        if (answer && answer.status !== 503) throw new Refused(`${method} ${path}: ${answer.text}`);
        if (answer) ledger.count('processor outages met');
        await sleep(20);
      }
    };
  return { get: call('GET'), post: call('POST'), patch: call('PATCH') };
}
