import { Refusal } from '@tidecall/domain/refusal';

/** The user may have unvetted a sample harvester or paused a sample restaurant, and that stands. */
export async function unlessRefused<T>(what: string, action: Promise<T>): Promise<T | undefined> {
  try {
    return await action;
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    console.log(`  Left out ${what}: ${error.message}`);
    return undefined;
  }
}
