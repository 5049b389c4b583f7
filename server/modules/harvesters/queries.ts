import type { User } from '@tidecall/domain/schemas/accounts';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { Context } from '../../context';
import { notFound } from '../../refuse';

/** Whether the user may see and answer the harvester's requests and lots. */
export function actsForHarvester(user: User, harvesterId: string): boolean {
  return (
    user.role === 'operator' || (user.role === 'harvester' && user.harvesterId === harvesterId)
  );
}

/** By name. There are few enough to send at once and search on the phone. */
export async function findHarvesters({ db }: Context, id?: string): Promise<Harvester[]> {
  const all = db
    .selectFrom('harvesters')
    .leftJoin('users', 'users.harvesterId', 'harvesters.id')
    .selectAll('harvesters')
    .select('users.id as userId')
    .orderBy((eb) => eb.fn('lower', ['harvesters.publicName']))
    .orderBy('harvesters.id');
  const rows = await (id === undefined ? all : all.where('harvesters.id', '=', id)).execute();
  return rows.map((row) => ({ ...row, vetted: row.vetted === 1 }));
}

export async function getHarvester(context: Context, id: string): Promise<Harvester> {
  const [harvester] = await findHarvesters(context, id);
  if (!harvester) throw notFound('harvester');
  return harvester;
}
