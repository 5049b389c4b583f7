import { formatQty } from '@tidecall/domain/quantity';
import type { Listing, ListingStatus } from '@tidecall/domain/schemas/listings';
import type { Tone } from '@/constants/theme';

export const STATUS_TAGS: Record<ListingStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'quiet' },
  published: { label: 'Published', tone: 'good' },
  closed: { label: 'Closed', tone: 'brand' },
  withdrawn: { label: 'Withdrawn', tone: 'bad' },
};

export function holdsOrders({ status }: Listing): boolean {
  return status === 'published' || status === 'closed';
}

/** "32 of 60 kg ordered", or "60 kg estimated" for one that no one can have ordered. */
export function orderedWords(listing: Listing): string {
  const estimate = formatQty(listing.estQty, listing.unit);
  return holdsOrders(listing)
    ? `${listing.reservedQty} of ${estimate} ordered`
    : `${estimate} estimated`;
}
