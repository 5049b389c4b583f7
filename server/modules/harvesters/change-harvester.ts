import type { Harvester, HarvesterChange } from '@tidecall/domain/schemas/harvesters';
import type { Context } from '../../context';
import { toFlag } from '../../database/columns';
import { transact, type Tx } from '../../database/transact';
import { touchWeeks } from '../listings/touch-weeks';
import { withdrawFutureListings } from '../listings/withdraw-listing';
import { getHarvester } from './queries';
import { setHarvesterEmail } from './set-harvester-email';

/** Every listing shows its harvester's name. */
async function touchWeeksOf(tx: Tx, harvesterId: string): Promise<void> {
  const weeks = await tx.db
    .selectFrom('listings')
    .select('weekStart')
    .distinct()
    .where('harvesterId', '=', harvesterId)
    .execute();
  await touchWeeks(tx, weeks);
}

export function changeHarvester(
  context: Context,
  id: string,
  change: HarvesterChange,
): Promise<Harvester> {
  return transact(context, async (tx) => {
    const { userId, ...before } = await getHarvester(tx, id);
    const { email = before.email, vetted = before.vetted, ...details } = change;
    const row = { ...before, ...details, vetted: toFlag(vetted) };

    await tx.db.updateTable('harvesters').set(row).where('id', '=', id).execute();
    await setHarvesterEmail(tx, row, email);
    if (before.vetted && !vetted) await withdrawFutureListings(tx, id);
    if (row.publicName !== before.publicName) await touchWeeksOf(tx, id);
    return getHarvester(tx, id);
  });
}
