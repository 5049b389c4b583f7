import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';
import type { AppSettings } from '../../scripts/expo';
import { fromRoot } from '../../scripts/paths';

const INPUTS = [
  'mobile/**',
  'domain/**',
  'dev/push/**',
  'scripts/{expo,export-web,split-bundle,service-worker,compress}.ts',
  'package-lock.json',
];
const NOT_INPUTS = [
  '**/node_modules/**',
  '**/*.test.{ts,tsx}',
  'mobile/{dist,ios,android}/**',
  'mobile/expo-env.d.ts',
];

/** A name that changes whenever the web build would. */
export function fingerprint(settings: AppSettings): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of globSync(INPUTS, { cwd: fromRoot(), ignore: NOT_INPUTS }).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex').slice(0, 16);
}
