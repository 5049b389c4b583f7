/** Serves the sample market until its parent goes, and sends it the address and a session for each role. */
import { SAMPLE_ROLES } from '../../../dev/page/sample-roles';
import { startProcessor } from '../../../dev/processor/start-processor';
import { stockMarket } from '../../../dev/sample/stock-market';
import { createHyperswitch } from '../../../server/adapters/hyperswitch';
import type { Mail } from '../../../server/adapters/mail';
import { createContext } from '../../../server/context';
import { createServer } from '../../../server/create-server';
import { openDatabase } from '../../../server/database/open-database';
import { closeDueListings } from '../../../server/modules/listings/close-due-listings';
import { createClient } from '../../support/client';
import { createOutlet, START, testSettings } from '../../support/parts';

const ahead = Date.parse(START) - Date.now();
const clock = { now: () => Date.now() + ahead };
const bank = Object.assign(await startProcessor(), { clock });
const settings = testSettings(bank.env);
const db = await openDatabase(settings.databaseUrl);
await stockMarket(db, settings, clock.now());

const mail = createOutlet<Mail>();
const processor = createHyperswitch(settings.payment);
const parts = { db, clock, mail, sms: null, processor, webRoot: null };
const app = await createServer(settings, parts);
await closeDueListings(createContext(settings, parts));
const anyone = createClient(app);
const tokens = {};
for (const { role, person } of SAMPLE_ROLES) {
  await anyone.post('/auth/code', { contact: person.email });
  const code = /\d{8}/.exec(mail.sent.at(-1).subject)[0];
  tokens[role] = (await anyone.post('/auth/sign-in', { contact: person.email, code })).token;
}

// While the parent has set `isReachable` to false, every connection is reset.
let isReachable = true;
app.server.on('connection', (socket) => {
  if (!isReachable) socket.destroy();
});
process.on('message', (message) => {
  isReachable = message.isReachable;
  if (!isReachable) app.server.closeAllConnections();
  process.send('acknowledged');
});

process.on('disconnect', () => process.exit());
process.send({ url: await app.listen({ host: '127.0.0.1', port: 0 }), tokens });
