/** `npm test [-- step…]` */
import { findBrowser } from '../find-browser';
import { timed } from '../progress';
import { runSteps } from './run-steps';
import { STEPS, type Step } from './steps';

function chooseSteps(names: string[]): Step[] {
  const known = STEPS.map((step) => step.name);
  const unknown = names.filter((name) => !known.includes(name));
  if (unknown.length > 0) {
    console.error(`No step is named ${unknown.join(', ')}. Choose from: ${known.join(', ')}.`);
    process.exit(2);
  }
  if (names.length === 0) return STEPS;
  const named = STEPS.filter((step) => names.includes(step.name));
  return STEPS.filter((step) => named.some((other) => other === step || other.needs === step.name));
}

const steps = chooseSteps(process.argv.slice(2));
// Steps run quietly, and a browser that has to be installed should be seen to be.
if (steps.some((step) => step.name === 'browser')) findBrowser();

const startedAt = performance.now();
const outcomes = await runSteps(steps);
const broken = outcomes.filter((outcome) => outcome.failed > 0).map((outcome) => outcome.name);
const passed = outcomes.reduce((sum, outcome) => sum + outcome.passed, 0);
const failed = outcomes.reduce((sum, outcome) => sum + outcome.failed, 0);

const verdict = failed > 0 ? `Failed: ${broken.join(', ')}` : 'Every step passed';
console.log(`\n${timed(verdict, startedAt)}\n${passed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
