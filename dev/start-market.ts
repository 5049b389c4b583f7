import { formatContact } from '@tidecall/domain/contact';
import { withProgress } from '../scripts/progress';
import { openDatabase } from '../server/database/open-database';
import { serve } from '../server/serve';
import type { DevSettings } from './dev-settings';
import { startMailbox } from './mailbox';
import { onMessage, recordMessage, signInCodeOf, type Message } from './messages';
import { createDevPage } from './page/create-dev-page';
import { startProcessor } from './processor/start-processor';
import { createPushRelay } from './push/push-relay';
import { stockMarket } from './sample/stock-market';
import { DATABASE_FILE, serverSettings } from './server-settings';
import { prepareWebApp } from './web/prepare-web-app';

export interface DevMarket {
  appUrl: string;
  close: () => Promise<void>;
}

const WHERE_DATA_IS = {
  file: `Data is kept in ${DATABASE_FILE}.`,
  memory: 'Data is in memory, and goes when the server stops.',
  real: 'Data is in the database that DATABASE_URL names.',
};

/** Starts the real server and the web app, with the stand-ins and the dev page around them. */
export async function startMarket(dev: DevSettings, lanAddress?: string): Promise<DevMarket> {
  const mailbox = await startMailbox((mail) => recordMessage({ channel: 'Mail', ...mail }));
  const processor = dev.payments === 'local' ? await startProcessor(lanAddress) : undefined;
  const settings = serverSettings(process.env, dev, {
    mailboxUrl: mailbox.url,
    processor,
    lanAddress,
  });
  const apiUrl = `http://127.0.0.1:${dev.port}/api`;
  if (processor) processor.webhookUrl = `${apiUrl}/payments/webhook`;
  const webRoot = await prepareWebApp();

  const page = await createDevPage({
    appUrl: settings.publicUrl,
    apiUrl,
    dev,
  });
  // Before the data is opened: a second `npm run dev` should stop here, having changed nothing.
  const pageUrl = await page.listen({ host: '127.0.0.1', port: dev.pagePort }).catch((cause) => {
    const advice = 'Stop what is using it, or set PORT to another.';
    throw new Error(`The dev page cannot listen on port ${dev.pagePort}. ${advice}`, { cause });
  });

  const db = await openDatabase(settings.databaseUrl);
  if (dev.sample) {
    await withProgress('Stocking the sample market', () => stockMarket(db, settings, Date.now()));
  }
  const push = createPushRelay();
  const server = await serve(settings, { db, webRoot, onNotice: push.onNotice });
  push.attach(server.http);

  onMessage(printCode);
  console.log(`
  Tidecall is running.

  App       ${settings.publicUrl}
  Dev page  ${pageUrl}  (sample sign-ins, mail and SMS)

  ${WHERE_DATA_IS[dev.database]} Press Ctrl+C to stop.
`);

  return {
    appUrl: settings.publicUrl,
    async close() {
      push.hangUp();
      await Promise.all([page.close(), server.close()]);
      await Promise.all([mailbox.close(), processor?.close()]);
    },
  };
}

function printCode(message: Message): void {
  const code = signInCodeOf(message);
  if (code) console.log(`Sign-in code for ${formatContact(message.to)}: ${code}`);
}
