import type { ServedMarket } from '../../browser/support/served-market';
import { choose, idIn, OF_A_LIST, OF_A_RECORD, press, type Subject } from '../subject';

/** The address, with `:id` filled in from the first record of the list that has these values. */
const record =
  (address: string, list: string, values?: object) =>
  async ({ operator }: ServedMarket) =>
    address.replace(':id', await idIn(operator, list, values));

const ORDERED = { species: 'Sablefish', status: 'published' };
const NEXT_WEEK = '/listings?week=2027-01-11';

const SCREENS: Subject[] = [
  { name: 'listings', at: '/listings', states: OF_A_LIST, sheets: { week: press(/This week/) } },
  { name: 'drafts', at: NEXT_WEEK, sheets: { publish: press(/^Publish/) } },
  {
    name: 'listing',
    at: record('/listings/:id', '/listings', ORDERED),
    states: OF_A_RECORD,
    sheets: {
      postpone: press('Postpone for weather'),
      close: press('Close early'),
      withdraw: press('Withdraw'),
    },
  },
  {
    name: 'draft',
    at: record('/listings/:id', NEXT_WEEK, { status: 'draft' }),
    sheets: { delete: press('Delete draft') },
  },
  {
    name: 'new-listing',
    at: '/listings',
    act: press('New listing'),
    sheets: {
      harvester: press(/^Harvester, /),
      species: press(/^Species, /),
      async leave(page) {
        await page.getByRole('textbox', { name: 'Form' }).fill('Live');
        await press('Back')(page);
      },
    },
  },
  {
    name: 'edit-listing',
    at: record('/listings/:id/edit', '/listings', ORDERED),
    states: OF_A_RECORD,
  },
  {
    name: 'aggregation',
    at: '/aggregation',
    states: OF_A_LIST,
    sheets: { next: press(/^Next cutoff/) },
  },
  { name: 'request', at: record('/request/:id', '/harvest-requests', { status: 'failed' }) },
  { name: 'deliveries', at: '/deliveries', states: OF_A_LIST },
  {
    name: 'stop',
    at: async ({ buyer }) => `/stop/${buyer.user.restaurantId}`,
    states: OF_A_RECORD,
    sheets: {
      async over(page) {
        await page.getByLabel('Quantity of Sablefish').fill('6');
        await press('Complete delivery')(page);
      },
    },
  },
  { name: 'invoices', at: '/invoices', states: OF_A_LIST, sheets: { whose: press(/^Showing/) } },
  {
    name: 'invoice',
    at: record('/invoice/:id', '/invoices', { status: 'open' }),
    sheets: { record: press('Record payment'), void: press('Void invoice') },
  },
  { name: 'more', at: '/more', states: ['offline'] },
  { name: 'harvesters', at: '/harvesters', states: OF_A_RECORD },
  { name: 'new-harvester', at: '/harvesters/new' },
  {
    name: 'harvester',
    at: async ({ harvester }) => `/harvesters/${harvester.user.harvesterId}`,
    states: OF_A_RECORD,
    sheets: { unvet: (page) => page.getByRole('switch').click() },
  },
  {
    name: 'people',
    at: '/people',
    states: OF_A_LIST,
    sheets: { grant: press('Grant'), decline: press('Decline') },
  },
  {
    name: 'crew',
    at: '/people',
    act: choose('Harvesters'),
    sheets: { remove: press(/^Remove role/) },
  },
  { name: 'grant', at: record('/people/:id/harvester', '/people?view=requests') },
  { name: 'restaurants', at: '/restaurants', states: OF_A_RECORD },
  {
    name: 'restaurant',
    at: async ({ buyer }) => `/restaurants/${buyer.user.restaurantId}`,
    states: OF_A_RECORD,
    sheets: { pause: (page) => page.getByRole('switch').click() },
  },
  { name: 'all-sent', at: '/unsent' },
  {
    name: 'unsent',
    async at(market) {
      market.mail.refuses = () => true;
      await market.operator.post(`/restaurants/${market.buyer.user.restaurantId}/pause`);
      await market.sweep();
      return '/unsent';
    },
    states: OF_A_RECORD,
    sheets: { discard: press('Discard') },
  },
  { name: 'inbox', at: '/inbox' },
  { name: 'settings', at: '/account' },
];

export const OPERATOR = SCREENS.map((each): Subject => ({ ...each, who: 'operator' }));
