const REMINDER_MS = 15_000;

const running = new Map<string, number>();
let reminder: NodeJS.Timeout | undefined;

/** Says when a piece of work starts and ends, and now and then that it is still going. */
export async function withProgress<T>(label: string, work: () => Promise<T>): Promise<T> {
  const startedAt = performance.now();
  running.set(label, startedAt);
  say(`… ${label}`);
  try {
    const result = await work();
    say(`✓ ${timed(label, startedAt)}`);
    return result;
  } catch (error) {
    say(`✗ ${timed(label, startedAt)}`);
    throw error;
  } finally {
    running.delete(label);
  }
}

export function timed(label: string, startedAt: number): string {
  return `${label} (${Math.round((performance.now() - startedAt) / 1000)} s)`;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Ends a command with what went wrong, and no stack trace of the script that noticed. */
export function exitWith(error: unknown): never {
  console.error(`\n${messageOf(error)}`);
  process.exit(1);
}

function say(line: string): void {
  console.log(line);
  clearTimeout(reminder);
  reminder = setTimeout(remind, REMINDER_MS).unref();
}

function remind(): void {
  if (running.size === 0) return;
  const labels = [...running].map(([label, startedAt]) => timed(label, startedAt));
  say(`  still going: ${labels.join(', ')}`);
}
