import type { NewLot } from '@tidecall/domain/schemas/harvest';
import type { NewHarvester } from '@tidecall/domain/schemas/harvesters';
import type { Listing, NewListing } from '@tidecall/domain/schemas/listings';
import type { Checkout } from '@tidecall/domain/schemas/orders';
import type { NewRestaurant } from '@tidecall/domain/schemas/restaurants';

export const RESTAURANT: NewRestaurant = {
  name: 'Example Kitchen',
  address: '100 Example Street',
  postalCode: 'V6B 1A1',
  area: 'vancouver',
  deliveryWindow: 'morning',
  billingEmail: 'accounts@example.com',
};

export const HARVESTER: NewHarvester = {
  publicName: 'Grey Heron Fishing',
  vessel: 'Grey Heron',
  licenceRef: 'K-0417',
  vetted: true,
};

/** Harvested on the Saturday of the clock's first week. It closes as Thursday begins. */
export const LISTING: Omit<NewListing, 'harvesterId'> = {
  species: 'Sablefish',
  category: 'finfish',
  form: 'Headed and gutted',
  unit: 'kg',
  increment: 0.5,
  pricePerUnit: 3000,
  estQty: 100,
  harvestMethod: 'Longline',
  region: 'Barkley Sound',
  harvestDay: '2027-01-09',
  status: 'published',
};

export const CRAB: Partial<NewListing> = {
  species: 'Dungeness crab',
  category: 'crustacean',
  harvestMethod: 'Trap',
  unit: 'lb',
  increment: 2,
  pricePerUnit: 1750,
};

export const CATCH: Pick<NewLot, 'area' | 'method' | 'vessel'> = {
  area: 'Barkley Sound, Area 23',
  method: 'Longline',
  vessel: 'Grey Heron',
};

export type CartLine = [listing: Listing, qty: number];

export function cartOf(...lines: CartLine[]): Checkout {
  return {
    lines: lines.map(([listing, requestedQty]) => ({
      listingId: listing.id,
      requestedQty,
      unitPrice: listing.pricePerUnit,
    })),
  };
}
