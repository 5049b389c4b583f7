import type { User } from '@tidecall/domain/schemas/accounts';
import type { Listing } from '@tidecall/domain/schemas/listings';
import type { Context } from '../../context';
import { notFound } from '../../refuse';
import { findListings, getListing } from './queries';

/** A buyer can still read a listing that was withdrawn, so that a cart can say what became of it. */
export async function readListing(context: Context, user: User, id: string): Promise<Listing> {
  if (user.role === 'operator') return getListing(context, id);

  const [listing] = await findListings(context, (eb) =>
    eb('listings.id', '=', id).and('listings.publishedAt', 'is not', null),
  );
  if (!listing) throw notFound('listing');
  return listing;
}
