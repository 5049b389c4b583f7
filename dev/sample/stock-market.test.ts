import { addDays, DAY, dayOf, HOUR, MINUTE, startOfDay, weekOf } from '@tidecall/domain/calendar';
import { urgencyOf } from '@tidecall/domain/countdown';
import { isUnfilled } from '@tidecall/domain/order-states';
import { isClosed, isOrderable, supplyOf } from '@tidecall/domain/ordering';
import type { Listing } from '@tidecall/domain/schemas/listings';
import { newRestaurantSchema } from '@tidecall/domain/schemas/restaurants';
import { CATEGORIES, findSpecies } from '@tidecall/domain/species';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openDatabase } from '../../server/database/open-database';
import type { Database } from '../../server/database/tables';
import { readAggregation } from '../../server/modules/aggregation/read-aggregation';
import { readDesk } from '../../server/modules/desk/read-desk';
import { listRequests } from '../../server/modules/harvest/list-requests';
import { changeHarvester } from '../../server/modules/harvesters/change-harvester';
import { changeListing } from '../../server/modules/listings/change-listing';
import { closeDueListings } from '../../server/modules/listings/close-due-listings';
import { publishDrafts } from '../../server/modules/listings/publish-drafts';
import { getListing } from '../../server/modules/listings/queries';
import { readWeek } from '../../server/modules/listings/read-week';
import { withdrawListing } from '../../server/modules/listings/withdraw-listing';
import { listOrders } from '../../server/modules/orders/list-orders';
import { readDevSettings } from '../dev-settings';
import { serverSettings } from '../server-settings';
import { order, publish, userOf } from './actions';
import { PRODUCTS } from './data/desk-work';
import { BUYERS, HARVESTERS } from './data/people';
import { scheduleOffers } from './schedule';
import { stockMarket } from './stock-market';
import { createTimeline } from './timeline';

const MONDAY = startOfDay('2027-01-04');
const TUESDAY = MONDAY + DAY + 9 * HOUR;
// The outbox is never swept here, so nothing connects to this address.
const settings = serverSettings({}, readDevSettings({}), { mailboxUrl: 'smtp://127.0.0.1' });

let db: Database;
beforeEach(async () => {
  db = await openDatabase('sqlite::memory:');
});
afterEach(() => db.destroy());

const at = (instant: number) => createTimeline(db, settings, instant).at(instant);
const nameOf = ({ species, form }: Listing) => `${species}, ${form}`;
const isDeskWork = ({ species }: Listing) =>
  Object.values(PRODUCTS).some((product) => product.species === species);

async function start(now: number) {
  await stockMarket(db, settings, now);
  await closeDueListings(at(now));
  const monday = weekOf(dayOf(now));
  // Those that have been caught are the van's, and no longer offers.
  const lots = await db.selectFrom('lots').select('listingId').execute();
  const first = (await readWeek(at(now), 'operator', monday)).items.filter(
    ({ id }) => !lots.some(({ listingId }) => listingId === id),
  );
  const second = (await readWeek(at(now), 'operator', addDays(monday, 7))).items;
  return {
    thisWeek: first.filter((listing) => !isDeskWork(listing)),
    nextWeek: second.filter((listing) => !isDeskWork(listing)),
    deskWork: [...first, ...second].filter(isDeskWork),
  };
}

function only(listings: Listing[], species: string): Listing {
  const [listing, ...twins] = listings.filter((each) => each.species === species);
  if (!listing || twins.length > 0) throw new Error(`Expected exactly one ${species}.`);
  return listing;
}

async function expectAliveAfterStart(now: number) {
  const { thisWeek, nextWeek } = await start(now);
  const open = thisWeek.filter((listing) => !isClosed(listing, now));
  const supplies = thisWeek.map((listing) => supplyOf(listing, now));
  const urgencies = [...thisWeek, ...nextWeek].map((each) =>
    urgencyOf(Date.parse(each.cutoffAt), now),
  );

  expect(supplies.filter(isOrderable).length).toBeGreaterThanOrEqual(12);
  expect(thisWeek.length).toBeLessThanOrEqual(22);
  expect(nextWeek).toHaveLength(12);
  expect(new Set(thisWeek.map(nameOf)).size).toBe(thisWeek.length);
  expect(new Set(open.map((listing) => listing.category))).toEqual(new Set(CATEGORIES));
  expect(new Set(supplies)).toEqual(new Set(['plenty', 'low', 'sold_out', 'closed']));
  expect(new Set(urgencies)).toEqual(new Set(['days', 'hours', 'minutes', 'closed']));
}

test.each([
  ['at the first instant of Monday', MONDAY],
  ['on Tuesday morning', TUESDAY],
  ['on Saturday afternoon', MONDAY + 5 * DAY + 15 * HOUR + 17 * MINUTE],
  ['on Sunday at 11 pm', MONDAY + 7 * DAY - HOUR],
  ['in the last minute of Sunday', MONDAY + 7 * DAY - MINUTE],
])('a first start %s shows every category, supply and countdown', (_, now) =>
  expectAliveAfterStart(now),
);

test.each([
  ['two hours', 2 * HOUR],
  ['19 hours', 19 * HOUR],
  ['six days', 6 * DAY],
  ['five weeks', 35 * DAY + 5 * HOUR],
])('restarts %s apart keep it alive, and make no twins', async (_, gap) => {
  for (let restart = 0; restart < 10; restart++) {
    const now = TUESDAY + restart * gap;
    // Every other time, the server had been left running.
    if (restart % 2 === 1) await closeDueListings(at(now));
    await expectAliveAfterStart(now);
  }
});

test.each([MONDAY, TUESDAY, MONDAY + 7 * DAY - HOUR])(
  'the sample buyer has an order in every state before delivery, and the harvester work of each kind',
  async (now) => {
    await start(now);
    const context = at(now);
    const page = { limit: 50 };
    const orders = await listOrders(context, await userOf(context, BUYERS.tinLantern), page);
    expect(orders.items.map(({ status }) => status)).toEqual(
      expect.arrayContaining([
        'submitted',
        'forwarded',
        'partially_confirmed',
        'confirmed',
        'cancelled',
      ]),
    );
    expect(orders.items.filter(isUnfilled)).toHaveLength(1);

    const requests = await listRequests(context, await userOf(context, HARVESTERS.greyHeron), page);
    expect(requests.items.map(({ awaiting, lotId }) => (lotId ? 'caught' : awaiting))).toEqual(
      expect.arrayContaining(['answer', 'catch', 'caught']),
    );
  },
);

test('the operator has a role request, a failed request and two drafts, however often it starts', async () => {
  await start(TUESDAY);
  const context = at(TUESDAY + HOUR);
  const { deskWork } = await start(TUESDAY + HOUR);
  expect(deskWork.map(({ status }) => status)).toEqual(['closed', 'draft', 'draft']);
  expect(await readDesk(context)).toMatchObject({ roleRequestCount: 1, firstStep: null });
  expect((await readAggregation(context)).needs[0]).toMatchObject({
    need: 'no_contact',
    reachable: false,
  });
  expect(await publishDrafts(context, '2027-01-11')).toMatchObject({
    publishedCount: 1,
    held: [{ field: 'harvesterId' }],
  });
});

test('a restart a few minutes later changes nothing', async () => {
  const first = await start(TUESDAY);
  expect(first.thisWeek).toHaveLength(20);
  expect(await start(TUESDAY + 5 * MINUTE)).toEqual(first);
});

test('what the user made, edited, withdrew or ordered from stays as they left it', async () => {
  const { thisWeek } = await start(TUESDAY);
  const context = at(TUESDAY);
  const halibut = only(thisWeek, 'Pacific halibut');
  await order(context, BUYERS.tinLantern, [{ listing: halibut, qty: 3 }]);
  const lookalikes = scheduleOffers(TUESDAY).filter((offer) => offer.slot === 'mussel');
  const theirs = [
    await getListing(context, halibut.id),
    await changeListing(context, only(thisWeek, 'Mediterranean mussel').id, { pricePerUnit: 600 }),
    await withdrawListing(context, only(thisWeek, 'Sablefish').id),
    ...(await Promise.all(lookalikes.map((offer) => publish(context, offer)))),
  ];

  const later = await start(TUESDAY + 40 * HOUR);
  expect([...later.thisWeek, ...later.nextWeek]).toEqual(expect.arrayContaining(theirs));
  expect(only(later.thisWeek, 'Sablefish').status).toBe('withdrawn');
});

test("a listing that closed with the user's order on it is kept, and a new one follows", async () => {
  const crab = only((await start(TUESDAY)).thisWeek, 'Dungeness crab');
  await order(at(TUESDAY), BUYERS.tinLantern, [{ listing: crab, qty: 4 }]);

  const { thisWeek } = await start(TUESDAY + 2 * HOUR);
  expect(thisWeek.filter((listing) => listing.species === crab.species)).toMatchObject([
    { id: crab.id, status: 'closed', reservedQty: 4 },
    { status: 'published', reservedQty: 0 },
  ]);
});

test('a harvester whom the user unvetted gets no new listings, and the start says so', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const { harvesterId } = only((await start(TUESDAY)).thisWeek, 'Sablefish');
  await changeHarvester(at(TUESDAY), harvesterId, { vetted: false });

  const { thisWeek } = await start(TUESDAY + 21 * DAY);
  expect(thisWeek).toHaveLength(15);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('Left out Sablefish'));
  log.mockRestore();
});

test('its species are in the catalogue, and its restaurants in the service area', () => {
  for (const { product } of scheduleOffers(TUESDAY)) {
    const { species: name, category } = product;
    expect(findSpecies(name)).toMatchObject({ name, category });
  }
  for (const { restaurant } of Object.values(BUYERS)) {
    expect(newRestaurantSchema.parse(restaurant)).toEqual(restaurant);
  }
});
