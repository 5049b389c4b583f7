import { onTestFinished } from 'vitest';
import { startProcessor } from '../../dev/processor/start-processor';
import { freshDatabase } from '../support/database';
import { openMarket } from '../support/market';
import { startDoomedServer } from './doomed-server';
import { createLedger } from './ledger';
import { startMailLine } from './mail-line';
import { createPatientClient } from './patient-client';
import { RESTAURANTS, TRIPS } from './plan';

export type DoomedMarket = Awaited<ReturnType<typeof openDoomedMarket>>;

/** Signs the people in and drafts the listings, then leaves the database to the doomed server alone. */
async function stock(env: { DATABASE_URL: string }) {
  const { db, operator, harvester, addBuyer, publish } = await openMarket({ env });
  const buyers = [];
  for (let count = 1; count <= RESTAURANTS; count++) {
    buyers.push(
      await addBuyer({ name: `Kitchen ${count}`, billingEmail: `accounts${count}@example.com` }),
    );
  }
  const draft = (species: string, pricePerUnit: number) =>
    publish({ status: 'draft', estQty: 14, species, pricePerUnit });
  const trips = await Promise.all(
    TRIPS.map(async (plan, index) => ({
      ...plan,
      listings: [
        await draft(`Sablefish ${index}`, 3050),
        await draft(`Lingcod ${index}`, 1399),
      ] as const,
    })),
  );
  await db.destroy();
  return { operator, harvester, buyers, trips };
}

export async function openDoomedMarket() {
  const database = await freshDatabase();
  const { operator, harvester, buyers, trips } = await stock(database);
  const [mail, processor] = [await startMailLine(), await startProcessor()];
  onTestFinished(processor.close);
  const server = await startDoomedServer(database, mail, processor);
  const ledger = createLedger(server);
  const clientOf = ({ token }: { token: string }) => createPatientClient(server, ledger, token);

  return {
    database,
    server,
    mail,
    processor,
    ledger,
    trips,
    operatorToken: operator.token,
    anyone: createPatientClient(server, ledger),
    operator: clientOf(operator),
    harvester: clientOf(harvester),
    buyers: buyers.map(clientOf),
  };
}
