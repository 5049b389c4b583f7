import type { Desk } from '@tidecall/domain/schemas/desk';
import type { Context } from '../../context';
import { countRows } from '../../database/count-rows';
import { findNeeds } from '../aggregation/find-needs';
import { findHarvesters } from '../harvesters/queries';
import { isStuck } from '../notices/stuck-letters';
import { isAsking } from '../people/queries';

async function findFirstStep(context: Context): Promise<Desk['firstStep']> {
  const published = await context.db
    .selectFrom('listings')
    .select('id')
    .where('publishedAt', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (published) return null;

  const harvesters = await findHarvesters(context);
  if (harvesters.length === 0) return 'add_harvester';
  return harvesters.some(({ vetted }) => vetted) ? 'publish_listing' : 'vet_harvester';
}

export async function readDesk(context: Context): Promise<Desk> {
  const { db } = context;
  return {
    roleRequestCount: await countRows(db, db.selectFrom('users').select('id').where(isAsking)),
    needCount: (await findNeeds(context)).length,
    stuckLetterCount: await countRows(db, db.selectFrom('outbox').select('id').where(isStuck)),
    firstStep: await findFirstStep(context),
  };
}
