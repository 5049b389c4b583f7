// Everyone here is made up: the people, boats, licences, restaurants and addresses.
import type { NewHarvester } from '@tidecall/domain/schemas/harvesters';
import type { NewRestaurant } from '@tidecall/domain/schemas/restaurants';

export interface SamplePerson {
  name: string;
  email: string;
}

export interface SampleHarvester extends SamplePerson {
  business: Pick<NewHarvester, 'publicName' | 'vessel' | 'licenceRef' | 'phone'>;
}

export interface SampleBuyer extends SamplePerson {
  restaurant: NewRestaurant;
}

export const SELLER = {
  SELLER_NAME: 'Tidecall Sample Market',
  SELLER_ADDRESS: '1 Example Wharf, Vancouver, BC V6H 3S3',
  SELLER_PHONE: '604-555-0100',
  SELLER_GST_NUMBER: '000000000 RT0001',
};

export const OPERATOR: SamplePerson = { name: 'Olive Marsh', email: 'operator@example.com' };

export const HARVESTERS = {
  greyHeron: {
    name: 'Hal Rivers',
    email: 'harvester@example.com',
    business: {
      publicName: 'Grey Heron Fishing',
      vessel: 'FV Second Wind',
      licenceRef: 'SAMPLE-101',
      phone: '+16045550111',
    },
  },
  tallTale: {
    name: 'Marina Gale',
    email: 'tall.tale@example.com',
    business: {
      publicName: 'Tall Tale Trollers',
      vessel: 'FV Likely Story',
      licenceRef: 'SAMPLE-102',
    },
  },
  paperBoat: {
    name: 'Pearl Sands',
    email: 'paper.boat@example.com',
    business: {
      publicName: 'Paper Boat Shellfish',
      vessel: 'Paper Boat beach and rafts',
      licenceRef: 'SAMPLE-103',
    },
  },
  sideways: {
    name: 'Sandy Potts',
    email: 'sideways@example.com',
    business: {
      publicName: 'Sideways Trap Co.',
      vessel: 'FV Pinch of Salt',
      licenceRef: 'SAMPLE-104',
    },
  },
  sleepyOtter: {
    name: 'Kai Fathom',
    email: 'sleepy.otter@example.com',
    business: {
      publicName: 'Sleepy Otter Divers',
      vessel: 'MV Deep Breath',
      licenceRef: 'SAMPLE-105',
    },
  },
} satisfies Record<string, SampleHarvester>;

export const BUYERS = {
  tinLantern: {
    name: 'Bea Cook',
    email: 'buyer@example.com',
    restaurant: {
      name: 'The Tin Lantern',
      address: '12 Example Stroll',
      postalCode: 'V8E 1A1',
      area: 'whistler',
      deliveryWindow: 'morning',
      deliveryNotes: 'Kitchen door is off the lane. Ring twice.',
      billingEmail: 'tin.lantern.accounts@example.com',
      phone: '+16045550121',
    },
  },
  umbrella: {
    name: 'Basil Okada',
    email: 'borrowed.umbrella@example.com',
    restaurant: {
      name: 'Borrowed Umbrella Oyster Bar',
      address: '340 Sample Street',
      postalCode: 'V6B 1A1',
      area: 'vancouver',
      deliveryWindow: 'midday',
      billingEmail: 'borrowed.umbrella@example.com',
      phone: '+16045550122',
    },
  },
  ninthTeacup: {
    name: 'Ginger Lam',
    email: 'ninth.teacup@example.com',
    restaurant: {
      name: 'Ninth Teacup',
      address: '88 Imaginary Avenue',
      postalCode: 'V5T 1A1',
      area: 'vancouver',
      deliveryWindow: 'afternoon',
      deliveryNotes: 'Use the loading bay. Live product goes straight to the walk-in.',
      billingEmail: 'ninth.teacup@example.com',
      phone: '+16045550123',
    },
  },
  nullePart: {
    name: 'Rémi Laurier',
    email: 'nulle.part@example.com',
    restaurant: {
      name: 'Bistro Nulle Part',
      address: '2150 Fable Road',
      postalCode: 'V6K 1A1',
      area: 'vancouver',
      deliveryWindow: 'morning',
      billingEmail: 'nulle.part@example.com',
      phone: '+16045550124',
    },
  },
} satisfies Record<string, SampleBuyer>;
