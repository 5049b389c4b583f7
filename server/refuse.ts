import { Refusal } from '@tidecall/domain/refusal';

/** Someone else's record gets this same answer, so that no one learns that it exists. */
export function notFound(record: string): Refusal {
  return new Refusal('not_found', `We couldn't find that ${record}.`);
}

/** Refuses when a rule has found a problem with one field of the input. */
export function checkField(field: string, problem: string | undefined): void {
  if (problem) throw new Refusal('invalid', problem, { field });
}

/** Refuses when a rule says that the record is in no state for this. */
export function checkState(problem: string | undefined): void {
  if (problem) throw new Refusal('conflict', problem);
}
