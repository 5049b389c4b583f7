import type { ListingOrders } from '@tidecall/domain/schemas/desk';
import type { Context } from '../../context';
import { findRequestOf } from '../harvest/queries';
import { getHarvester } from '../harvesters/queries';
import { findRecipients } from '../notices/audience';
import { readListingLines } from '../orders/listing-lines';
import { getListing, getPlan } from './queries';
import { isHarvested } from './withdraw-listing';

export async function readListingOrders(context: Context, id: string): Promise<ListingOrders> {
  const { harvesterId } = await getListing(context, id);
  const items = await readListingLines(context, id);
  return {
    items,
    restaurantCount: new Set(items.map((line) => line.restaurantId)).size,
    harvested: await isHarvested(context, id),
    postponedFrom: (await getPlan(context, id)).postponedFrom,
    request: (await findRequestOf(context, id)) ?? null,
    harvester: await getHarvester(context, harvesterId),
    harvesterReachable: (await findRecipients(context, { harvesterId })).contacts.length > 0,
  };
}
