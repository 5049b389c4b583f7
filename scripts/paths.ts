import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** An absolute path inside the checkout, whatever the working folder. */
export function fromRoot(...segments: string[]): string {
  return join(ROOT, ...segments);
}
