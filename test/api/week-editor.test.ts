import type { Listing, WeekCopy } from '@tidecall/domain/schemas/listings';
import { expect, test } from 'vitest';
import { batches } from '../../server/database/batches';
import { itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';

async function open() {
  const market = await openMarket();
  const { operator } = market;
  return {
    ...market,
    copy: () => operator.post<WeekCopy>('/weeks/2027-01-13/copy-last'),
    nextWeek: () => itemsOf<Listing>(operator, '/listings?week=2027-01-11'),
  };
}

test('copying makes drafts seven days on, without orders, early closes or withdrawals', async () => {
  const { operator, buyer, publish, order, copy, nextWeek } = await open();
  const source = await publish({ notes: 'Iced at sea', cutoffAt: '2027-01-08T19:00:00Z' });
  await order(buyer, [source, 4]);
  await operator.post(`/listings/${source.id}/close`);
  await operator.post(`/listings/${(await publish()).id}/withdraw`);
  expect(await nextWeek()).toEqual([]);

  expect(await copy()).toEqual({ copiedCount: 1, alreadyThereCount: 0 });
  expect(await nextWeek()).toEqual([
    {
      ...source,
      id: expect.any(String),
      status: 'draft',
      weekStart: '2027-01-11',
      harvestDay: '2027-01-16',
      deliveryDate: '2027-01-17',
      cutoffAt: '2027-01-15T19:00:00.000Z',
    },
  ]);
});

test('copying makes no twin: at once, after an edit, or of a listing typed in by hand', async () => {
  const { operator, publish, copy, nextWeek } = await open();
  await publish();
  await Promise.all([copy(), copy()]);
  const [draft, ...twins] = await nextWeek();
  expect(twins).toEqual([]);

  await operator.patch(`/listings/${draft?.id}`, { form: 'Whole', harvestDay: '2027-01-15' });
  await publish({ species: 'Lingcod' });
  await publish({ species: 'lingcod', harvestDay: '2027-01-16' });
  expect(await copy()).toEqual({ copiedCount: 0, alreadyThereCount: 2 });
});

test('neither copying nor postponing takes a week past 2,000 listings', async () => {
  const { db, publish, copy, postpone, listingNow } = await open();
  await publish({ harvestDay: '2027-01-15' });
  const row = await db.selectFrom('listings').selectAll().executeTakeFirstOrThrow();
  const rest = Array.from({ length: 1999 }, (_, index) => ({ ...row, id: String(index) }));
  for (const batch of batches(rest)) await db.insertInto('listings').values(batch).execute();

  const listing = await publish();
  await expectRefused(copy(), 409, /2,000/);
  await expectRefused(postpone(listing, '2027-01-11'), 409, /2,000/);
  expect(await listingNow(listing)).toEqual(listing);
});

test('publishing drafts names each that cannot be, with its reason', async () => {
  const { operator, buyer, publish, addHarvester } = await open();
  const unvetted = await addHarvester({ vetted: false });
  const status = 'draft';
  const ready = await publish({ status });
  const late = await publish({ status, harvestDay: '2027-01-05' });
  const stranger = await publish({ status, harvesterId: unvetted.id });
  await publish({ status, harvestDay: '2027-01-16' });
  expect(await itemsOf(buyer, '/listings')).toEqual([]);

  expect(await operator.post('/weeks/2027-01-04/publish')).toEqual({
    publishedCount: 1,
    held: [
      { listing: late, field: 'cutoffAt', message: expect.stringContaining('has passed') },
      { listing: stranger, field: 'harvesterId', message: expect.stringContaining('vetted') },
    ],
  });
  expect(await itemsOf(buyer, '/listings')).toEqual([await buyer.get(`/listings/${ready.id}`)]);
});

test("a closed listing's locked fields each say why, and point to postponing", async () => {
  const { operator, publish } = await open();
  const path = `/listings/${(await publish()).id}`;
  await operator.post(`${path}/close`);
  await expectRefused(operator.patch(path, { species: 'Lingcod' }), 400, /closed, so its species/);
  await expectRefused(operator.patch(path, { harvestDay: '2027-01-10' }), 400, /be postponed/);
});

test('only a draft that no order names can be deleted', async () => {
  const { operator, buyer, publish, order } = await open();
  const [draft, ordered] = [await publish({ status: 'draft' }), await publish()];
  const remove = ({ id }: Listing) => operator.delete(`/listings/${id}`);
  await expectRefused(remove(ordered), 409, 'Only a draft can be deleted.');
  await buyer.post(`/orders/${(await order(buyer, [ordered, 1])).id}/cancel`);
  await operator.patch(`/listings/${ordered.id}`, { status: 'draft' });
  await expectRefused(remove(ordered), 409, /withdraw it instead/);

  expect(await itemsOf(operator, '/listings')).toHaveLength(2);
  await remove(draft);
  expect(await itemsOf(operator, '/listings')).toMatchObject([{ id: ordered.id }]);
});

test("a listing shows each restaurant's share in turn, its request and its harvester's phone", async () => {
  const market = await open();
  const { operator, buyer, harvester, publish, order } = market;
  const listing = await publish();
  await operator.patch(`/harvesters/${harvester.id}`, { phone: '604 555 0123' });
  await order(buyer, [listing, 6], [await publish(), 1]);
  await buyer.post(`/orders/${(await order(buyer, [listing, 9])).id}/cancel`);
  await order(await market.addBuyer({ name: '海港 Phở Việt' }), [listing, 5]);
  await order(buyer, [listing, 1]);
  await market.cutOff(listing);
  const path = `/listings/${listing.id}/orders`;
  expect(await operator.get(path)).toMatchObject({ harvested: false });
  await market.recordCatch(listing, { actualQty: 8 });

  expect(await operator.get(path)).toMatchObject({
    items: [
      { orderNumber: 1001, confirmedQty: 6, sharesOrder: true },
      { restaurantName: '海港 Phở Việt', requestedQty: 5, confirmedQty: 2, sharesOrder: false },
      { orderNumber: 1004, confirmedQty: 0 },
    ],
    restaurantCount: 2,
    harvested: true,
    request: { totalQty: 12 },
    harvester: { phone: '+16045550123' },
  });
});

test('the unvetting preview counts what unvetting then withdraws, and each restaurant once', async () => {
  const market = await open();
  const { operator, buyer, harvester, publish, order } = market;
  const [first, second, caught] = [await publish(), await publish(), await publish()];
  await publish({ status: 'draft' });
  await order(buyer, [first, 1], [second, 1]);
  await order(await market.addBuyer(), [caught, 1]);
  await market.cutOff(caught);
  await market.recordCatch(caught, { actualQty: 1 });

  const path = `/harvesters/${harvester.id}`;
  expect(await operator.get(`${path}/unvetting`)).toEqual({ listingCount: 2, restaurantCount: 1 });
  await operator.patch(path, { vetted: false });
  const week = await itemsOf<Listing>(operator, '/listings');
  expect(week.filter(({ status }) => status === 'withdrawn')).toHaveLength(2);
});
