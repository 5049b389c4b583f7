import { Refusal } from '@tidecall/domain/refusal';
import { z } from 'zod';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';

export const healthSchema = z.object({ status: z.literal('ok'), now: z.iso.datetime() });
type Health = z.output<typeof healthSchema>;

export async function checkHealth({ db, clock, log }: Context): Promise<Health> {
  try {
    await db.selectFrom('users').select('id').limit(1).execute();
  } catch (err) {
    log.error({ err }, 'The database failed its health check');
    throw new Refusal('unavailable', 'The database is not answering.');
  }
  return { status: 'ok', now: toInstant(clock.now()) };
}
