import { compressFolder, type Compression } from './compress';
import { runExpo, type AppSettings } from './expo';
import { writeServiceWorker } from './service-worker';
import { splitEntryBundle } from './split-bundle';

/** Builds the web app into `outputDirectory`, replacing its contents. */
export async function exportWeb(
  outputDirectory: string,
  settings: AppSettings,
  compression: Compression,
): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], settings);
  await splitEntryBundle(outputDirectory);
  await writeServiceWorker(outputDirectory);
  await compressFolder(outputDirectory, compression);
}
