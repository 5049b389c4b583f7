/** `npm run dev` */
import { exitWith } from '../scripts/progress';
import { loadEnvFile, readDevSettings } from './dev-settings';
import { startMarket } from './start-market';
import { stopRequested } from './stop-requested';

async function main(): Promise<void> {
  loadEnvFile();
  const market = await startMarket(readDevSettings(process.env));
  await stopRequested();
  await market.close();
}

await main().catch(exitWith);
