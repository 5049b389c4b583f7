import { join } from 'node:path';
import { runExpo } from '../expo';
import { fromRoot } from '../paths';
import { runTool } from '../run-tool';

/** Paths that are this step's alone, and are deleted after the run. */
interface Scratch {
  folder: string;
  /** Where a test runner leaves its JSON report, to be counted. */
  report: string;
}

export interface Step {
  name: string;
  /** An earlier step whose result this one uses. */
  needs?: string;
  run: (scratch: Scratch) => Promise<void>;
}

/** In the order that they start: the slowest first, so that no core idles at the end. */
export const STEPS: Step[] = [
  { name: 'web', run: () => runTool('tsx', ['dev/web/build.ts']) },
  { name: 'phones', run: exportForPhones },
  { name: 'jest', run: runJest },
  { name: 'vitest', run: runVitest },
  { name: 'types', run: checkTypes },
  { name: 'lint', run: lint },
  { name: 'format', run: checkFormat },
  { name: 'unused', run: () => runTool('knip', ['--no-progress']) },
  { name: 'server', run: buildServer },
  { name: 'browser', needs: 'web', run: runPlaywright },
];

function exportForPhones({ folder }: Scratch): Promise<void> {
  // Hermes ships no compiler for Arm on Linux or Windows.
  const bytecode = process.arch === 'x64' ? [] : ['--no-bytecode'];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  return runExpo(['export', ...platforms, ...bytecode, '--output-dir', folder], {
    TIDECALL_API_URL: 'https://tidecall.example',
  });
}

function runJest({ report }: Scratch): Promise<void> {
  const cache = `--cacheDirectory=${fromRoot('.cache/jest')}`;
  return runTool('jest', ['--ci', cache, '--json', `--outputFile=${report}`], {
    cwd: fromRoot('mobile'),
  });
}

function runVitest({ report }: Scratch): Promise<void> {
  const reporters = ['--reporter=dot', '--reporter=json'];
  return runTool('vitest', ['run', ...reporters, `--outputFile.json=${report}`]);
}

async function checkTypes(): Promise<void> {
  await runTool('tsc', ['--project', 'tsconfig.json']);
  // Writes the types of the app's routes.
  await runExpo(['customize', 'tsconfig.json']);
  await runTool('tsc', ['--project', 'mobile/tsconfig.json']);
}

function lint(): Promise<void> {
  const cache = ['--cache', '--cache-location=.cache/eslint/', '--cache-strategy=content'];
  return runTool('eslint', [...cache, '--max-warnings=0', '.']);
}

function checkFormat(): Promise<void> {
  return runTool('prettier', ['--check', '--cache', '--cache-location=.cache/prettier.json', '.']);
}

async function buildServer({ folder }: Scratch): Promise<void> {
  await runTool('tsup', ['--out-dir', folder]);
  // Plain Node is stricter about imports than tsx, which runs the server everywhere else.
  await runTool('node', [join(folder, 'cli.js'), '--help']);
}

function runPlaywright({ report }: Scratch): Promise<void> {
  return runTool('playwright', ['test', '--forbid-only', '--reporter=dot,json'], {
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report },
  });
}
