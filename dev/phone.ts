/** `npm run dev:phone [-- options for expo start]` */
import { networkInterfaces } from 'node:os';
import { execa } from 'execa';
import { expoOptions } from '../scripts/expo';
import { exitWith } from '../scripts/progress';
import { loadEnvFile, readDevSettings } from './dev-settings';
import { startMarket } from './start-market';
import { stopRequested } from './stop-requested';
import { devAppSettings } from './web/app-settings';

const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vmnet|vmware|virtualbox|utun|tun|wg)/i;

function findLanAddress(): string {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new Error("No network was found. Join the phone's Wi-Fi, or set DEV_LAN_ADDRESS.");
}

async function main(): Promise<void> {
  loadEnvFile();
  const dev = readDevSettings(process.env);
  const lanAddress = dev.lanAddress ?? findLanAddress();
  const market = await startMarket(dev, lanAddress);

  const { cwd, env } = expoOptions({ ...devAppSettings(), TIDECALL_API_URL: market.appUrl });
  const expo = execa('expo', ['start', ...process.argv.slice(2)], {
    cwd,
    env: { ...env, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  void stopRequested().then((signal) => expo.kill(signal));
  process.exitCode = (await expo).exitCode;
  await market.close();
}

await main().catch(exitWith);
