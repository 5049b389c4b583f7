import { Refusal } from '@tidecall/domain/refusal';
import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import type { Context } from '../../context';
import { toFlag } from '../../database/columns';
import { transact } from '../../database/transact';
import { notify } from '../notices/notify';
import { orderingSwitched } from './news';
import { getRestaurant, getRestaurantRow } from './queries';

/** Orders that are already placed stand. Pausing or resuming twice changes nothing. */
export function setOrderingPaused(
  context: Context,
  id: string,
  paused: boolean,
): Promise<Restaurant> {
  return transact(context, async (tx) => {
    const before = await getRestaurantRow(tx, id);
    if (before.closedAt) throw new Refusal('conflict', 'This restaurant has closed its account.');

    const orderingPaused = toFlag(paused);
    if (orderingPaused !== before.orderingPaused) {
      await tx.db.updateTable('restaurants').set({ orderingPaused }).where('id', '=', id).execute();
      await notify(tx, [orderingSwitched(before, paused)]);
    }
    return getRestaurant(tx, id);
  });
}
