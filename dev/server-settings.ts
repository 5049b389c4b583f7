import { fromRoot } from '../scripts/paths';
import { readSettings, type Settings } from '../server/settings';
import type { DevSettings } from './dev-settings';
import type { Processor } from './processor/start-processor';
import { OPERATOR, SELLER } from './sample/data/people';

export const DATABASE_FILE = 'data/dev.db';

interface Surroundings {
  mailboxUrl: string;
  /** The card processor's stand-in, if it is running. */
  processor?: Processor;
  /** Given when a phone has to reach the server. Otherwise it listens on loopback alone. */
  lanAddress?: string;
}

/**
 * The server's settings in development. A stand-in wins over the environment until its DEV_ setting
 * says `real`, so that a .env written for production sends no mail and changes no data.
 */
export function serverSettings(
  env: NodeJS.ProcessEnv,
  dev: DevSettings,
  { mailboxUrl, processor, lanAddress }: Surroundings,
): Settings {
  return readSettings({
    ...env,
    ...(!env.SELLER_NAME && SELLER),
    MAIL_FROM: env.MAIL_FROM || 'Tidecall <market@example.com>',
    OPERATOR_EMAIL: env.OPERATOR_EMAIL || OPERATOR.email,
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: String(dev.port),
    PUBLIC_URL: `http://${lanAddress ?? '127.0.0.1'}:${dev.port}`,
    ...(dev.database === 'file' && { DATABASE_URL: `sqlite:${fromRoot(DATABASE_FILE)}` }),
    ...(dev.database === 'memory' && { DATABASE_URL: 'sqlite::memory:' }),
    ...(dev.mail === 'local' && { SMTP_URL: mailboxUrl }),
    ...(dev.sms === 'local' && { SMS_MODULE: fromRoot('dev/sms.ts') }),
    ...processor?.env,
  });
}
