import type { Session, User } from '@tidecall/domain/schemas/accounts';
import { onTestFinished } from 'vitest';
import { createHyperswitch } from '../../server/adapters/hyperswitch';
import type { Mail } from '../../server/adapters/mail';
import type { Sms } from '../../server/adapters/sms';
import { createContext, type Parts } from '../../server/context';
import { createServer } from '../../server/create-server';
import { openDatabase } from '../../server/database/open-database';
import { runSweeps } from '../../server/jobs/sweeps';
import { createClient, type Client } from './client';
import { freshDatabase, ON_POSTGRES } from './database';
import { createOutlet, createTestClock, testSettings } from './parts';

export interface ServerOptions {
  env?: Record<string, string>;
  parts?: Partial<Parts>;
  withSms?: boolean;
}

export type Person = Client & { user: User; token: string };

/** The real server on a database of its own, of the engine under test. It is closed when the test ends. */
export async function startServer(options: ServerOptions = {}) {
  const database = ON_POSTGRES && !options.env?.DATABASE_URL && (await freshDatabase());
  const settings = testSettings({ ...options.env, ...database });
  const db = await openDatabase(settings.databaseUrl);
  const [clock, mail, sms] = [createTestClock(), createOutlet<Mail>(), createOutlet<Sms>()];
  const parts: Parts = {
    db,
    clock,
    mail,
    sms: options.withSms ? sms : null,
    processor: settings.payment && createHyperswitch(settings.payment),
    webRoot: null,
    ...options.parts,
  };
  onTestFinished(() => db.destroy());
  const app = await createServer(settings, parts);
  onTestFinished(() => app.close());

  const context = createContext(settings, parts);
  const anyone = createClient(app);

  async function askForCode(contact: string): Promise<string> {
    await anyone.post('/auth/code', { contact });
    const text = contact.includes('@') ? mail.sent.at(-1)?.subject : sms.sent.at(-1)?.text;
    return /\d{8}/.exec(text ?? '')?.[0] ?? '';
  }

  async function signIn(contact: string): Promise<Person> {
    const code = await askForCode(contact);
    const session = await anyone.post<Session>('/auth/sign-in', { contact, code });
    return { ...createClient(app, session.token), ...session };
  }

  const sweep = () => runSweeps(context);
  return { app, context, db, clock, mail, sms, anyone, askForCode, signIn, sweep };
}
