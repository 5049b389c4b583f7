import type { Notice } from '@tidecall/domain/schemas/notices';
import type { FastifyBaseLogger } from 'fastify';
import { pino } from 'pino';
import type { Clock } from './adapters/clock';
import type { MailSender } from './adapters/mail';
import type { PaymentProcessor } from './adapters/payment-processor';
import type { SmsSender } from './adapters/sms';
import type { Database } from './database/tables';
import type { Settings } from './settings';

/** Everything through which the server touches the outside world. */
export interface Parts {
  db: Database;
  clock: Clock;
  mail: MailSender;
  /** Without one, phone numbers cannot sign in. */
  sms: SmsSender | null;
  /** Without one, invoices are paid to the seller directly. */
  processor: PaymentProcessor | null;
  /** The folder of the built web app. Without one, only the API is served. */
  webRoot: string | null;
  /** Hears of each notice once it is committed, so that a push channel can announce it. */
  onNotice?: (notice: Notice, recipient: { id: string; pushToken: string | null }) => void;
}

/** The first argument of every use case. */
export interface Context extends Omit<Parts, 'webRoot'> {
  settings: Settings;
  log: FastifyBaseLogger;
}

export function createContext(settings: Settings, parts: Omit<Parts, 'webRoot'>): Context {
  return { ...parts, settings, log: pino({ level: settings.logLevel }) };
}
