import type { User } from '@tidecall/domain/schemas/accounts';
import type { Context } from '../../context';
import { canReach } from './send-letter';

export type Audience =
  'operators' | { userId: string } | { restaurantId: string } | { harvesterId: string };

export interface Recipients {
  /** Whose inboxes get the notice. */
  users: Pick<User, 'id' | 'pushToken'>[];
  /** Where its letter goes. */
  contacts: string[];
}

function userFilter(audience: Audience): Partial<User> {
  if (audience === 'operators') return { role: 'operator' };
  return 'userId' in audience ? { id: audience.userId } : audience;
}

export async function findRecipients(context: Context, audience: Audience): Promise<Recipients> {
  const filter = userFilter(audience);
  const users = await context.db
    .selectFrom('users')
    .select(['id', 'contact', 'pushToken'])
    .where((eb) => eb.and(filter))
    .execute();
  const contacts = users.map((user) => user.contact).filter((to) => canReach(context, to));
  if (contacts.length > 0 || !filter.harvesterId) return { users, contacts };

  // A harvester with no account can still be texted, and phone their answer in.
  const { phone } = await context.db
    .selectFrom('harvesters')
    .select('phone')
    .where('id', '=', filter.harvesterId)
    .executeTakeFirstOrThrow();
  return { users, contacts: phone && canReach(context, phone) ? [phone] : [] };
}
