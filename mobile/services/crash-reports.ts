import type { User } from '@tidecall/domain/schemas/accounts';

let send: ((error: unknown) => void) | undefined;
/** A crash from before Sentry had loaded. */
let waiting: unknown;

export function reportCrash(error: unknown): void {
  if (send) send(error);
  else waiting = error;
}

/** Sentry is a third the size of the app, so a browser fetches it only for a market that uses it. */
export async function startCrashReports(
  dsn: string,
  currentUser: () => User | null,
): Promise<void> {
  const sentry = await import('./sentry').catch(() => undefined);
  if (!sentry || send) return;
  sentry.startSentry(dsn, currentUser);
  send = sentry.captureException;
  if (waiting) send(waiting);
}
