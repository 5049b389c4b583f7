import { DAY } from '@tidecall/domain/calendar';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../server/context';
import { appointFirstOperator } from '../../server/modules/accounts/appoint-first-operator';
import { changeProfile } from '../../server/modules/accounts/change-profile';
import { ensureUser } from '../../server/modules/accounts/ensure-user';
import { saveUser } from '../../server/modules/accounts/queries';
import { addHarvester } from '../../server/modules/harvesters/add-harvester';
import { addRestaurant } from '../../server/modules/restaurants/add-restaurant';
import { BUYERS, HARVESTERS, OPERATOR, type SamplePerson } from './data/people';
import { once } from './ledger';
import type { Timeline } from './timeline';

/** Everyone joined long enough ago for any history to follow. */
export async function gatherPeople({ now, at }: Timeline): Promise<void> {
  const context = at(now - 90 * DAY);

  // First, so that an OPERATOR_EMAIL of the user's own is appointed as well as the sample's.
  await appointFirstOperator(context);
  await once(context, OPERATOR.email, async (tx) =>
    saveUser(tx, (await join(tx, OPERATOR)).id, { role: 'operator' }),
  );
  for (const harvester of Object.values(HARVESTERS)) {
    await once(context, harvester.email, async (tx) => {
      await join(tx, harvester);
      return addHarvester(tx, { ...harvester.business, email: harvester.email, vetted: true });
    });
  }
  for (const buyer of Object.values(BUYERS)) {
    await once(context, buyer.email, async (tx) =>
      addRestaurant(tx, await join(tx, buyer), buyer.restaurant),
    );
  }
}

async function join(context: Context, { email, name }: SamplePerson): Promise<User> {
  return changeProfile(context, await ensureUser(context, email), { displayName: name });
}
