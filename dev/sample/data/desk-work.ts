// Made up for the sample market. The species and waters are real; the people and prices are not.
import type { NewHarvester } from '@tidecall/domain/schemas/harvesters';
import type { Offer } from './offer';
import type { SamplePerson } from './people';

export const APPLICANT: SamplePerson = { name: 'Wren Tiller', email: 'wren.tiller@example.com' };

/** Vetted, but with no way to be sent a request. */
export const OUT_OF_TOUCH: NewHarvester = {
  publicName: 'Far Cove Clam Diggers',
  vessel: 'Far Cove beach',
  licenceRef: 'SAMPLE-106',
  vetted: true,
};

export const UNVETTED: NewHarvester = {
  publicName: 'Greenhorn Gillnetting',
  vessel: 'FV First Try',
  licenceRef: 'SAMPLE-107',
  email: 'greenhorn@example.com',
  phone: '+16045550117',
  vetted: false,
};

export const PRODUCTS = {
  clams: {
    species: 'Littleneck clam',
    category: 'shellfish',
    form: 'Live, purged',
    unit: 'lb',
    increment: 1,
    pricePerUnit: 725,
    estQty: 80,
    harvestMethod: 'Hand raked',
    region: 'Desolation Sound',
  },
  sole: {
    species: 'Dover sole',
    category: 'finfish',
    form: 'Whole, gutted',
    unit: 'kg',
    increment: 0.5,
    pricePerUnit: 1250,
    estQty: 45,
    harvestMethod: 'Hook and line',
    region: 'Hecate Strait',
  },
  chum: {
    species: 'Chum salmon',
    category: 'finfish',
    form: 'Dressed, head on',
    unit: 'kg',
    increment: 1,
    pricePerUnit: 1400,
    estQty: 120,
    harvestMethod: 'Gillnet',
    region: 'Johnstone Strait',
  },
} satisfies Record<string, Offer['product']>;
