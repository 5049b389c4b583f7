import { resolve } from 'node:path';
import type { AppSettings } from '../../scripts/expo';
import { fromRoot } from '../../scripts/paths';

/** The app's build settings in development and in the browser tests. */
export function devAppSettings(): AppSettings {
  const pushModule = process.env.TIDECALL_PUSH_MODULE;
  return {
    TIDECALL_PUSH_MODULE: pushModule ? resolve(pushModule) : fromRoot('dev/push/local-channel.ts'),
  };
}
