import { existsSync, readFileSync } from 'node:fs';
import * as z from 'zod';

export interface Tally {
  passed: number;
  failed: number;
}

// Vitest writes Jest's format.
const jestReport = z
  .object({ numPassedTests: z.int(), numFailedTests: z.int() })
  .transform((report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }));

const playwrightReport = z
  .object({ stats: z.object({ expected: z.int(), unexpected: z.int() }) })
  .transform(({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }));

/** The counts in a test runner's JSON report. A step that runs no tests leaves none. */
export function readTally(report: string): Tally {
  if (!existsSync(report)) return { passed: 0, failed: 0 };
  return z.union([jestReport, playwrightReport]).parse(JSON.parse(readFileSync(report, 'utf8')));
}
