import { compressFolder, type Compression } from './compress';
import { runExpo, type AppSettings } from './expo';

/** Builds the web app into a folder, in place of whatever was there. */
export async function exportWeb(
  folder: string,
  settings: AppSettings,
  compression: Compression,
): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder], settings);
  await compressFolder(folder, compression);
}
