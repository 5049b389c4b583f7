import { addToCart, tab } from '../../browser/support/screens';
import type { ServedMarket } from '../../browser/support/served-market';
import { TEST_CARDS } from '../../support/processor';
import { choose, idIn, OF_A_LIST, OF_A_RECORD, press, type Subject } from '../subject';

const order =
  (status: string) =>
  async ({ buyer }: ServedMarket) =>
    `/order/${await idIn(buyer, '/orders', { status })}`;

const openInvoiceOf = ({ buyer }: ServedMarket) => idIn(buyer, '/invoices', { status: 'open' });

const payWith = (card?: string) => async (market: ServedMarket) => {
  const id = await openInvoiceOf(market);
  await market.buyer.post(`/invoices/${id}/pay`);
  if (card) await market.enterCard(card);
  return `/invoice/${id}`;
};

const SCREENS: Subject[] = [
  {
    name: 'availability',
    at: '/availability',
    states: OF_A_LIST,
    sheets: { filter: press('Filter and sort'), add: press(/^Add /) },
  },
  {
    name: 'no-match',
    at: '/availability',
    act: (page) => page.getByRole('searchbox').fill('lobster'),
  },
  {
    name: 'listing',
    at: async ({ buyer }) =>
      `/listing/${await idIn(buyer, '/listings', { species: 'Sablefish', status: 'published' })}`,
    states: OF_A_RECORD,
  },
  {
    name: 'cart',
    at: '/cart',
    async act(page) {
      await tab(page, 'Availability').click();
      for (const species of ['Dungeness crab', 'Sablefish']) {
        await page.getByRole('searchbox').fill(species);
        await addToCart(page, species, '4');
      }
      await tab(page, 'Cart').click();
    },
    states: ['empty', 'offline'],
    sheets: { clear: press('Clear') },
  },
  { name: 'orders', at: '/orders', states: OF_A_LIST },
  { name: 'past-orders', at: '/orders', act: choose('Past') },
  {
    name: 'order',
    at: order('submitted'),
    states: OF_A_RECORD,
    sheets: { cancel: press('Cancel order') },
  },
  { name: 'short-order', at: order('partially_confirmed') },
  { name: 'delivered-order', at: order('delivered') },
  {
    name: 'card',
    async at(market) {
      const { lines } = await market.buyer.get(`/invoices/${await openInvoiceOf(market)}`);
      return `/card/${lines[0].lotId}`;
    },
    states: OF_A_RECORD,
  },
  { name: 'invoices', at: '/invoices', states: OF_A_LIST },
  {
    name: 'invoice',
    at: async (market) => `/invoice/${await openInvoiceOf(market)}`,
    states: OF_A_RECORD,
  },
  { name: 'paying', at: payWith() },
  { name: 'declined', at: payWith(TEST_CARDS.declined) },
  { name: 'receipt', at: payWith(TEST_CARDS.accepted) },
  { name: 'inbox', at: '/inbox', states: OF_A_LIST },
  {
    name: 'settings',
    at: '/settings',
    sheets: {
      name: press(/Bea Cook/),
      'sign-out': press('Sign out'),
      delete: press('Delete account'),
    },
  },
  {
    name: 'restaurant',
    at: '/restaurant',
    states: OF_A_RECORD,
  },
];

export const BUYER = SCREENS.map((each): Subject => ({ ...each, who: 'buyer' }));
