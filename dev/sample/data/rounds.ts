// Made up for the sample market.
import type { DirectPayment } from '@tidecall/domain/schemas/invoices';
import { BUYERS, type SampleBuyer } from './people';

const { ninthTeacup, nullePart, tinLantern, umbrella } = BUYERS;

export interface SampleStop {
  buyer: SampleBuyer;
  /** Quantities, by the slot of this week's offer that gives the product. */
  cart: Record<string, number>;
  paidBy?: DirectPayment;
}

/** Oldest first. An invoice that is unpaid after 14 days is overdue. */
export const PAST_ROUNDS: { daysAgo: number; stops: SampleStop[] }[] = [
  {
    daysAgo: 27,
    stops: [
      { buyer: tinLantern, cart: { salmon: 9, mussel: 20 }, paidBy: { method: 'e_transfer' } },
      {
        buyer: umbrella,
        cart: { oyster: 40, scallop: 8 },
        paidBy: { method: 'cheque', reference: '000214' },
      },
    ],
  },
  {
    daysAgo: 18,
    stops: [
      { buyer: tinLantern, cart: { flatfish: 6, prawn: 5 } },
      { buyer: ninthTeacup, cart: { geoduck: 4, prawn: 10 }, paidBy: { method: 'e_transfer' } },
    ],
  },
  {
    daysAgo: 7,
    stops: [
      { buyer: tinLantern, cart: { sablefish: 4, crab: 6, oyster: 10 } },
      { buyer: nullePart, cart: { cod: 5, mussel: 30 } },
    ],
  },
];

export const TODAYS_STOPS: SampleStop[] = [
  { buyer: nullePart, cart: { sablefish: 3 } },
  { buyer: umbrella, cart: { crab: 12 } },
  { buyer: tinLantern, cart: { sablefish: 4, crab: 8 } },
];
