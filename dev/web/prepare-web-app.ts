import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, renameSync, rmSync, statSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import type { AppSettings } from '../../scripts/expo';
import { exportWeb } from '../../scripts/export-web';
import { fromRoot } from '../../scripts/paths';
import { withProgress } from '../../scripts/progress';
import { devAppSettings } from './app-settings';
import { fingerprint } from './fingerprint';

// Never dist/: these builds may hold stand-ins, which must not reach a release.
const BUILDS = fromRoot('.cache/web');
// A server that is running goes on serving the build that it started with.
const BUILDS_KEPT = 10;

/** The folder of a web build of the current sources, which is built only if there is none yet. */
export async function prepareWebApp(): Promise<string> {
  const settings = devAppSettings();
  const folder = join(BUILDS, fingerprint(settings));
  if (existsSync(folder)) {
    utimesSync(folder, new Date(), new Date());
  } else {
    await withProgress('Building the web app', () => build(folder, settings));
    removeOldBuilds();
  }
  return folder;
}

/** Builds aside and then renames, so that a build that was cut short never passes for a whole one. */
async function build(folder: string, settings: AppSettings): Promise<void> {
  const draft = join(BUILDS, `draft-${randomUUID()}`);
  try {
    await exportWeb(draft, settings, 'quick');
    if (!existsSync(folder)) renameSync(draft, folder);
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}

function removeOldBuilds(): void {
  const newestFirst = readdirSync(BUILDS)
    .map((name) => join(BUILDS, name))
    .sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
  for (const folder of newestFirst.slice(BUILDS_KEPT)) {
    rmSync(folder, { recursive: true, force: true });
  }
}
