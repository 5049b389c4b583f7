import type { Harvester, NewHarvester } from '@tidecall/domain/schemas/harvesters';
import type { Context } from '../../context';
import { newId, toFlag } from '../../database/columns';
import { transact } from '../../database/transact';
import { getHarvester } from './queries';
import { setHarvesterEmail } from './set-harvester-email';

export function addHarvester(context: Context, harvester: NewHarvester): Promise<Harvester> {
  const { email = null, vetted, ...details } = harvester;
  return transact(context, async (tx) => {
    const row = await tx.db
      .insertInto('harvesters')
      .values({ ...details, id: newId(), vetted: toFlag(vetted) })
      .returningAll()
      .executeTakeFirstOrThrow();
    await setHarvesterEmail(tx, row, email);
    return getHarvester(tx, row.id);
  });
}
