// Made up for the sample market. The species and waters are real; the catches and prices are not.
import type { Offer } from './offer';
import { BUYERS, HARVESTERS, type SampleBuyer } from './people';

const { greyHeron, paperBoat, sideways } = HARVESTERS;
const { ninthTeacup, nullePart, tinLantern, umbrella } = BUYERS;

/** An offer that has closed, and what became of it. */
export interface Harvest extends Required<Offer> {
  cancelledBy?: SampleBuyer;
  answer: number;
  caught?: number;
}

const OFF_THE_REEFS = {
  category: 'finfish',
  unit: 'kg',
  increment: 0.5,
  estQty: 50,
  harvestMethod: 'Hook and line',
  region: 'Barkley Sound',
} as const;

/** Each is some days before the Monday of the week in which the market first starts. */
export const PAST_HARVESTS: (Harvest & { daysBefore: number })[] = [
  {
    slot: 'past sablefish',
    daysBefore: 5,
    harvester: greyHeron,
    product: {
      ...OFF_THE_REEFS,
      species: 'Sablefish',
      form: 'Headed and gutted',
      harvestMethod: 'Longline',
      pricePerUnit: 3000,
    },
    orders: [
      [nullePart, 14],
      [ninthTeacup, 8],
    ],
    answer: 22,
    caught: 23.5,
  },
  {
    slot: 'past razor clam',
    daysBefore: 3,
    harvester: paperBoat,
    product: {
      species: 'Razor clam',
      category: 'shellfish',
      form: 'Live, banded',
      unit: 'lb',
      increment: 1,
      pricePerUnit: 1500,
      estQty: 40,
      harvestMethod: 'Hand dug',
      region: 'Haida Gwaii',
    },
    orders: [[tinLantern, 6]],
    answer: 0,
  },
  {
    slot: 'past halibut',
    daysBefore: 2,
    harvester: greyHeron,
    product: {
      ...OFF_THE_REEFS,
      species: 'Pacific halibut',
      form: 'Dressed, head off',
      region: 'Hecate Strait',
      pricePerUnit: 3600,
    },
    orders: [
      [umbrella, 20],
      [tinLantern, 8],
      [nullePart, 12],
    ],
    cancelledBy: tinLantern,
    answer: 32,
    caught: 30,
  },
];

/** Answered, and out on the water on the day that the market starts. */
export const TODAYS_HARVESTS: Harvest[] = [
  {
    slot: 'yellowtail',
    harvester: greyHeron,
    product: {
      ...OFF_THE_REEFS,
      species: 'Yellowtail rockfish',
      form: 'Whole, bled',
      pricePerUnit: 1350,
    },
    orders: [
      [tinLantern, 8],
      [ninthTeacup, 12],
      [nullePart, 4],
    ],
    answer: 24,
  },
  {
    slot: 'sidestripe',
    harvester: sideways,
    product: {
      species: 'Sidestripe shrimp',
      category: 'crustacean',
      form: 'Fresh, head on',
      unit: 'lb',
      increment: 1,
      pricePerUnit: 1900,
      estQty: 40,
      harvestMethod: 'Trap',
      region: 'Howe Sound',
    },
    orders: [
      [umbrella, 12],
      [tinLantern, 10],
    ],
    answer: 18,
  },
];
