import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { fromRoot } from '../paths';
import { messageOf, withProgress } from '../progress';
import type { Step } from './steps';
import { readTally, type Tally } from './tally';

export interface Outcome extends Tally {
  name: string;
}

// Most steps start workers of their own, so they get more than a core each.
const AT_ONCE = Math.floor(availableParallelism() / 2) + 1;

/** Runs the steps side by side. One that fails stops only those that need it. */
export async function runSteps(steps: Step[]): Promise<Outcome[]> {
  mkdirSync(fromRoot('.cache'), { recursive: true });
  const scratch = mkdtempSync(fromRoot('.cache/test-'));
  const limit = pLimit(AT_ONCE);
  const outcomes = new Map<string | undefined, Promise<Outcome>>();

  async function runInTurn(step: Step): Promise<Outcome> {
    const needed = await outcomes.get(step.needs);
    if (!needed?.failed) return limit(() => runStep(step, scratch));
    console.log(`- ${step.name} cannot run without ${needed.name}`);
    return { name: step.name, passed: 0, failed: 0 };
  }

  try {
    for (const step of steps) outcomes.set(step.name, runInTurn(step));
    return await Promise.all(outcomes.values());
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

async function runStep({ name, run }: Step, scratch: string): Promise<Outcome> {
  const folder = join(scratch, name);
  const report = `${folder}.json`;
  try {
    await withProgress(name, () => run({ folder, report }));
    return { name, ...readTally(report) };
  } catch (error) {
    console.log(`\n${messageOf(error)}\n`);
    const { passed, failed } = readTally(report);
    // A step can break with no test failing, and a broken run must never end on "0 failed".
    return { name, passed, failed: Math.max(failed, 1) };
  }
}
