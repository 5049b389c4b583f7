import { createSmtpSender } from '../../server/adapters/smtp';
import { createContext, type Context } from '../../server/context';
import type { Database } from '../../server/database/tables';
import type { Settings } from '../../server/settings';

export interface Timeline {
  /** When the market is starting. */
  now: number;
  /** A context for the server's use cases, with its clock stopped at any instant, past ones too. */
  at: (instant: number) => Context;
}

export function createTimeline(db: Database, settings: Settings, now: number): Timeline {
  const context = createContext(settings, {
    db,
    clock: { now: () => now },
    mail: createSmtpSender(settings.smtpUrl, settings.mailFrom),
    sms: null,
    processor: null,
  });
  return { now, at: (instant) => ({ ...context, clock: { now: () => instant } }) };
}
