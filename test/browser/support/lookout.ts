import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Notes whatever a window does that no test should let pass. */
export interface Lookout {
  watch: (context: BrowserContext) => void;
  /** Chromium logs every refused call as an error. This declares one, by its path under /api. */
  allowRefusal: (status: number, path: string | RegExp) => void;
  /** Calls that cannot connect are no fault once the test has stopped the server. */
  allowOutage: () => void;
  /** Declares an error that the test causes on purpose, by some of its text. */
  allowError: (text: string) => void;
  faults: () => string[];
}

type Excuse = (message: ConsoleMessage) => boolean;

export function createLookout(): Lookout {
  const faults: string[] = [];
  const errors: ConsoleMessage[] = [];
  const caused: string[] = [];
  // Only `context.setOffline` can cause this on loopback.
  const excuses: Excuse[] = [(message) => message.text().includes('ERR_INTERNET_DISCONNECTED')];

  return {
    watch(context) {
      context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(message);
      });
      context.on('request', (request) => {
        if (isOutside(request.url())) faults.push(`Outside request: ${request.url()}`);
      });
    },
    allowRefusal(status, path) {
      excuses.push(
        (message) => message.text().includes(`status of ${status}`) && isCallTo(message, path),
      );
    },
    allowOutage() {
      excuses.push((message) => message.text().startsWith('Failed to load resource: net::'));
    },
    allowError: (text) => void caused.push(text),
    faults: () =>
      [
        ...faults,
        ...errors
          .filter((message) => !excuses.some((excuse) => excuse(message)))
          .map((message) => `Console error: ${message.text()} (${message.location().url})`),
      ].filter((fault) => !caused.some((text) => fault.includes(text))),
  };
}

function isOutside(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  return protocol.startsWith('http') && hostname !== '127.0.0.1';
}

function isCallTo(message: ConsoleMessage, path: string | RegExp): boolean {
  const called = new URL(message.location().url).pathname.replace(/^\/api/, '');
  return typeof path === 'string' ? called === path : path.test(called);
}
