import type { User } from '@tidecall/domain/schemas/accounts';
import type { Lot } from '@tidecall/domain/schemas/harvest';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { actsForHarvester } from '../harvesters/queries';
import { getLot } from './queries';

async function isBuyerOf({ db }: Context, user: User, lot: Lot): Promise<boolean> {
  const line = await db
    .selectFrom('orderLines')
    .select('orderLines.id')
    .where('listingId', '=', lot.listingId)
    .where('lotId', '=', lot.id)
    .where(
      // A subquery, since a join might start from all the orders that the restaurant ever placed.
      (eb) => eb.selectFrom('orders').select('restaurantId').whereRef('orders.id', '=', 'orderId'),
      '=',
      user.restaurantId,
    )
    .limit(1)
    .executeTakeFirst();
  return user.role === 'buyer' && line !== undefined;
}

export async function readLot(context: Context, user: User, id: string): Promise<Lot> {
  const lot = await getLot(context, id);
  if (actsForHarvester(user, lot.harvesterId) || (await isBuyerOf(context, user, lot))) return lot;
  throw notFound('lot');
}
