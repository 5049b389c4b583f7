import type { Listing } from '@tidecall/domain/schemas/listings';
import { expect, test } from 'vitest';
import { transact } from '../../server/database/transact';
import { addListing } from '../../server/modules/listings/add-listing';
import { openMarket } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';
import { LISTING } from '../support/samples';

async function open() {
  const market = await openMarket();
  const change = ({ id }: Listing, terms: object) =>
    market.operator.patch<Listing>(`/listings/${id}`, terms);
  return { ...market, change };
}

test('the default cutoff is 48 hours before the harvest day begins in Vancouver', async () => {
  const { publish } = await open();
  expect(await publish({ harvestDay: '2027-01-14' })).toMatchObject({
    cutoffAt: '2027-01-12T07:00:00.000Z',
    weekStart: '2027-01-11',
    deliveryDate: '2027-01-15',
    harvesterName: 'Grey Heron Fishing',
    reservedQty: 0,
    notes: null,
  });
});

test('a cutoff is any future instant up to the end of the harvest day', async () => {
  const { publish } = await open();
  await publish({ cutoffAt: '2027-01-10T00:00:00-07:00' });
  await expectRefused(publish({ cutoffAt: '2027-01-10T07:00:01Z' }), 400, /after the harvest day/);
  await expectRefused(publish({ cutoffAt: START }), 400, /has passed/);
});

test('a cutoff follows the harvest day until it is set', async () => {
  const { publish, change } = await open();
  const listing = await publish();
  const cutoffAfter = async (terms: object) => (await change(listing, terms)).cutoffAt;
  expect(await cutoffAfter({ harvestDay: '2027-01-14' })).toBe('2027-01-12T07:00:00.000Z');
  const chosen = await cutoffAfter({ cutoffAt: '2027-01-13T19:00:00Z' });
  expect(await cutoffAfter({ harvestDay: '2027-01-15' })).toBe(chosen);
  expect(await cutoffAfter({ cutoffAt: null })).toBe('2027-01-13T07:00:00.000Z');
});

test('a draft may have any harvester, but publishing needs a vetted one', async () => {
  const { publish, change, addHarvester } = await open();
  const { id: harvesterId } = await addHarvester({ vetted: false });
  const draft = await publish({ harvesterId, status: 'draft' });
  await expectRefused(publish({ harvesterId }), 400, /vetted/);
  await expectRefused(change(draft, { status: 'published' }), 400, /vetted/);
  await expectRefused(change(await publish(), { harvesterId }), 400, /vetted/);
});

test('pieces are whole', async () => {
  const { publish, change } = await open();
  await expectRefused(publish({ unit: 'piece', increment: 0.5 }), 400, /whole pieces/);
  await expectRefused(publish({ unit: 'piece', increment: 1, estQty: 9.5 }), 400, /whole pieces/);
  await expectRefused(change(await publish(), { unit: 'piece' }), 400, /whole pieces/);
  await publish({ unit: 'dozen', increment: 0.5 });
});

test('orders lock what they were placed on, and hold up the estimate', async () => {
  const { publish, change, order, buyer, addHarvester } = await open();
  const listing = await publish();
  await order(buyer, [listing, 8]);
  const locked = {
    harvesterId: (await addHarvester()).id,
    species: 'Halibut',
    unit: 'lb',
    increment: 1,
    harvestDay: '2027-01-10',
    status: 'draft',
    estQty: 7.5,
  };
  for (const [field, value] of Object.entries(locked)) {
    await expect(change(listing, { [field]: value })).rejects.toMatchObject({ status: 400, field });
  }
  expect(await change(listing, { ...LISTING, estQty: 8 })).toMatchObject({ reservedQty: 8 });
});

test('a cancelled order locks nothing, and keeps saying what it was for', async () => {
  const { publish, change, order, orderNow, buyer } = await open();
  const listing = await publish();
  const placed = await order(buyer, [listing, 2]);
  await buyer.post(`/orders/${placed.id}/cancel`);
  await change(listing, { species: 'Halibut', unit: 'lb' });
  expect((await orderNow(placed)).lines).toMatchObject([{ species: 'Sablefish', unit: 'kg' }]);
});

test('a new price applies to new orders only', async () => {
  const { publish, change, order, orderNow, buyer } = await open();
  const listing = await publish();
  const early = await order(buyer, [listing, 1]);
  const late = await order(buyer, [await change(listing, { pricePerUnit: 3500 }), 1]);
  expect((await orderNow(early)).lines).toMatchObject([{ unitPrice: 3000 }]);
  expect(late.lines).toMatchObject([{ unitPrice: 3500 }]);
});

test('a listing never reopens once closed, withdrawn or past its cutoff', async () => {
  const { publish, change, operator, clock } = await open();
  const [closed, withdrawn, lapsed] = [await publish(), await publish(), await publish()];
  await operator.post(`/listings/${closed.id}/close`);
  await operator.post(`/listings/${withdrawn.id}/withdraw`);
  clock.set(lapsed.cutoffAt);

  for (const listing of [closed, withdrawn, lapsed]) {
    const reopen = { status: 'published', cutoffAt: '2027-01-09T07:00:00Z' };
    await expectRefused(change(listing, reopen), 400, /cannot reopen/);
    await expectRefused(change(listing, { status: 'draft' }), 400, /cannot reopen/);
    expect(await change(listing, { notes: 'Iced' })).toMatchObject({ notes: 'Iced' });
  }
});

test('a buyer never sees a draft, even after it is withdrawn', async () => {
  const { publish, operator, buyer } = await open();
  const [draft, published] = [await publish({ status: 'draft' }), await publish()];
  await expectRefused(buyer.get(`/listings/${draft.id}`), 404);
  for (const { id } of [draft, published]) await operator.post(`/listings/${id}/withdraw`);
  await expectRefused(buyer.get(`/listings/${draft.id}`), 404);
  expect(await buyer.get(`/listings/${published.id}`)).toMatchObject({ status: 'withdrawn' });
});

test('a week holds at most 2,000 listings', async () => {
  const { context, harvester, publish, change } = await open();
  await transact(context, async (tx) => {
    for (let count = 0; count < 2000; count++) {
      await addListing(tx, { ...LISTING, harvesterId: harvester.id });
    }
  });
  await expectRefused(publish(), 409, /2,000 listings/);
  const nextWeek = await publish({ harvestDay: '2027-01-14' });
  await expectRefused(change(nextWeek, { harvestDay: '2027-01-09' }), 409, /2,000 listings/);
});

test('a listing that no one could order from is refused', async () => {
  const { publish } = await openMarket();
  await expectRefused(publish({ increment: 5, estQty: 4 }), 400, /more than the estimate/);
});
