import type { Server } from 'node:http';
import { systemClock } from './adapters/clock';
import { createHyperswitch } from './adapters/hyperswitch';
import { loadSmsSender } from './adapters/sms';
import { createSmtpSender } from './adapters/smtp';
import { createContext, type Context, type Parts } from './context';
import { createServer } from './create-server';
import { openDatabase } from './database/open-database';
import { drain } from './http/drain';
import { startSweeps } from './jobs/sweeps';
import type { Settings } from './settings';

export interface RunningServer {
  /** Where it listens. */
  url: string;
  http: Server;
  context: Context;
  /** Finishes the requests and sweeps under way, then closes the database. */
  close(): Promise<void>;
}

/** Listens and runs the sweeps, with the real parts wherever the caller gives none. */
export async function serve(
  settings: Settings,
  given: Partial<Parts> = {},
): Promise<RunningServer> {
  const { smsModule } = settings;
  const parts: Parts = {
    clock: systemClock,
    mail: createSmtpSender(settings.smtpUrl, settings.mailFrom),
    sms: smsModule && given.sms === undefined ? await loadSmsSender(smsModule) : null,
    processor: settings.payment && createHyperswitch(settings.payment),
    webRoot: null,
    ...given,
    db: given.db ?? (await openDatabase(settings.databaseUrl)),
  };

  const app = await createServer(settings, parts);
  const url = await app.listen({ host: settings.host, port: settings.port }).catch((cause) => {
    throw new Error(`HOST and PORT cannot be listened on: ${String(cause)}`, { cause });
  });
  const context = createContext(settings, parts);
  const stopSweeps = startSweeps(context);

  return {
    url,
    http: app.server,
    context,
    async close() {
      await Promise.all([drain(app), stopSweeps()]);
      await parts.db.destroy();
    },
  };
}
