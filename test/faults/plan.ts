import fc from 'fast-check';

export const KILLS = 30;
export const RESTAURANTS = 8;
export const SEED = Number(process.env.FAULT_SEED ?? 2027);

const oneIn = (count: number) => fc.nat(count - 1).map((draw) => draw === 0);
const halves = (min: number, max: number) =>
  fc.integer({ min: min * 2, max: max * 2 }).map((count) => count / 2);

function draw<Value>(values: fc.Arbitrary<Value>, numRuns: number): Value[] {
  return fc.sample(values, { seed: SEED, numRuns, unbiased: true });
}

/** A life is counted in answers, so that a slow machine does as much work as a fast one. */
export const LIVES = draw(
  fc.record({
    answers: fc.integer({ min: 8, max: 45 }),
    /** Milliseconds from the last of them to the kill. */
    grace: fc.integer({ min: 1, max: 8 }),
    // These two begin halfway through the life, and last until halfway through the next.
    mailDown: oneIn(3),
    processor: fc.constantFrom(null, null, null, null, 'down' as const, 'mute' as const),
  }),
  KILLS,
);

const purchase = fc.record({
  buyer: fc.nat(RESTAURANTS - 1),
  listings: fc.subarray([0, 1], { minLength: 1 }),
  qty: halves(1, 6),
  cancels: oneIn(5),
  /** How far over the confirmed quantity it is weighed. */
  over: fc.constantFrom(0, 0.035),
  voided: oneIn(8),
  byCheque: oneIn(8),
  declinedFirst: oneIn(4),
  /** How the server comes to hear of the charge. */
  heardBy: fc.constantFrom('webhook', 'poll', 'sweep'),
});

/** More than the lives leave time for. Each has two listings of 14 kg, which sometimes sell out. */
export const TRIPS = draw(
  fc.record({
    purchases: fc.array(purchase, { minLength: 5, maxLength: 5 }),
    answerShortBy: fc.constantFrom(0, 0, 0.5),
    catchShortBy: fc.constantFrom(0, 0, 1),
  }),
  50,
);

type Trip = (typeof TRIPS)[number];
export type Purchase = Trip['purchases'][number];
