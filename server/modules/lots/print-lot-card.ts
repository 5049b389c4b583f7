import type { User } from '@tidecall/domain/schemas/accounts';
import type { RestaurantFilter } from '@tidecall/domain/schemas/invoices';
import { printCard, type Pdf } from '../../adapters/pdf/print';
import type { Context } from '../../context';
import { readRestaurant } from '../restaurants/read-restaurant';
import { readLot } from './read-lot';

/** A buyer's card bears their restaurant's name. An operator may print one for any restaurant. */
export async function printLotCard(
  context: Context,
  user: User,
  id: string,
  filter: RestaurantFilter,
): Promise<Pdf> {
  const lot = await readLot(context, user, id);
  const restaurantId = user.role === 'buyer' ? user.restaurantId : filter.restaurantId;
  const restaurant = restaurantId ? await readRestaurant(context, user, restaurantId) : undefined;
  return printCard(lot, restaurant?.name);
}
