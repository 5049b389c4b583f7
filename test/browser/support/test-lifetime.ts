/**
 * What the builders in test/support take from Vitest. The tsconfig.json here resolves their import
 * to this file under Playwright, so that API tests and browser tests share one set of builders.
 */
export { ok as assert } from 'node:assert';

// A worker runs one test at a time.
const cleanUps: (() => unknown)[] = [];

export function onTestFinished(cleanUp: () => unknown): void {
  cleanUps.push(cleanUp);
}

export async function finishTest(): Promise<void> {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
}
