import type { User } from '@tidecall/domain/schemas/accounts';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { findListings } from './queries';

/** A harvester's listings that have not become requests yet, for planning the trip. */
export function listOpenListings(context: Context, harvester: User): Promise<Listing[]> {
  return findListings(context, (eb) =>
    eb('listings.status', '=', 'published').and('listings.harvesterId', '=', harvester.harvesterId),
  );
}
