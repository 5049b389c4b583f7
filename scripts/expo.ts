import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import manifest from '../package.json' with { type: 'json' };
import { fromRoot } from './paths';
import { runTool, type ToolOptions } from './run-tool';

/** What the app reads when it is built. */
export interface AppSettings {
  TIDECALL_API_URL?: string;
  TIDECALL_PUSH_MODULE?: string;
}

export function runExpo(args: string[], settings: AppSettings = {}): Promise<void> {
  return runTool('expo', args, expoOptions(settings));
}

/** How to run Expo's command line: offline, with these settings and none from the shell. */
export function expoOptions(settings: AppSettings): ToolOptions {
  const cache = cacheFolder(settings);
  return {
    cwd: fromRoot('mobile'),
    env: {
      TIDECALL_API_URL: settings.TIDECALL_API_URL,
      TIDECALL_PUSH_MODULE: settings.TIDECALL_PUSH_MODULE,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      TMPDIR: cache,
      TEMP: cache,
    },
  };
}

/**
 * Metro caches in the temporary folder, and its web output holds the app's config without being
 * keyed on it. A folder for each config keeps one build's API address out of another's.
 */
function cacheFolder(settings: AppSettings): string {
  const config = createHash('sha256')
    .update(readFileSync(fromRoot('mobile/app.config.ts')))
    .update(JSON.stringify([manifest.version, settings.TIDECALL_API_URL]))
    .digest('hex');
  const folder = fromRoot('.cache/metro', config.slice(0, 8));
  mkdirSync(folder, { recursive: true });
  return folder;
}
