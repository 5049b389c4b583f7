import { createServer, type Server } from 'node:http';
import { listenOnLoopback } from '../../../dev/listen-on-loopback';
import { startMailbox, type ReceivedMail } from '../../../dev/mailbox';
import { createPushRelay } from '../../../dev/push/push-relay';
import { createSmtpSender } from '../../../server/adapters/smtp';
import type { Market } from '../../support/market';
import { openCardMarket, type CardMarket } from '../../support/processor';
import type { ServerOptions } from '../../support/server';
import { onTestFinished } from './test-lifetime';

/** Tuesday, 5 January 2027, 9 am in Vancouver. */
const TUESDAY_MORNING = '2027-01-05T16:00:00.000Z';

const TICK_MS = 20;

export interface ServedMarket extends CardMarket {
  url: string;
  http: Server;
  /** Each mail as it came out of a real SMTP server, oldest first. */
  mailbox: ReceivedMail[];
  /** Closes the port and its connections. The test's own API calls still work. */
  stop: () => Promise<void>;
  /** After `stop`, listens again on the same port. */
  restart: () => Promise<void>;
}

/** The API tests' market, with what a browser needs besides: a port, the web app and passing time. */
export async function serveMarket(options: ServerOptions): Promise<ServedMarket> {
  // The port comes first, since the server puts its own address in the links that it mails.
  const http = createServer();
  const port = await listenOnLoopback(http);
  const url = `http://127.0.0.1:${port}`;

  const push = createPushRelay();
  push.attach(http);

  const market = await openCardMarket({
    ...options,
    env: { PUBLIC_URL: url, ...options.env },
    parts: { webRoot: process.env.TEST_WEB_ROOT, onNotice: push.onNotice, ...options.parts },
  });
  http.on('request', market.app.routing);
  market.processor.webhookUrl = `${url}/api/payments/webhook`;
  runClock(market.clock);
  const mailbox = await relayBySmtp(market);

  function stop(): Promise<void> {
    push.hangUp();
    return new Promise((resolve) => http.close(() => resolve()).closeAllConnections());
  }
  async function restart(): Promise<void> {
    await listenOnLoopback(http, port);
  }
  onTestFinished(stop);
  return { ...market, url, http, mailbox, stop, restart };
}

/** The app counts down from the server's time, and would jump back at every poll if that stood. */
function runClock(clock: Market['clock']): void {
  clock.set(TUESDAY_MORNING);
  let lastTick = Date.now();
  const timer = setInterval(() => {
    const elapsed = Date.now() - lastTick;
    lastTick += elapsed;
    clock.advance(elapsed);
  }, TICK_MS);
  onTestFinished(() => clearInterval(timer));
}

async function relayBySmtp({ mail, context }: Market): Promise<ReceivedMail[]> {
  const received: ReceivedMail[] = [];
  const mailbox = await startMailbox((each) => received.push(each));
  onTestFinished(mailbox.close);

  const smtp = createSmtpSender(mailbox.url, context.settings.mailFrom);
  const record = mail.send;
  mail.send = (message) => record(message).then(() => smtp.send(message));
  return received;
}
