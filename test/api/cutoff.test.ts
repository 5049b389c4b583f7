import { DAY, HOUR } from '@tidecall/domain/calendar';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import { expect, test } from 'vitest';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { START } from '../support/parts';
import { expectRefused } from '../support/refused';
import { HARVESTER } from '../support/samples';

test('orders of 6, 5 and a cancelled 2 make one request for 11, mailed once', async () => {
  const market = await openMarket();
  const { buyer, harvester, order, sweep, clock, mail } = market;
  const listing = await market.publish();
  const first = await order(buyer, [listing, 6]);
  await order(await market.addBuyer(), [listing, 5]);
  await buyer.post(`/orders/${(await order(buyer, [listing, 2])).id}/cancel`);

  clock.set(listing.cutoffAt);
  await Promise.all([sweep(), sweep()]);
  await sweep();

  expect(await itemsOf(harvester, '/harvest-requests')).toMatchObject([
    { totalQty: 11, status: 'pending', restaurantCount: 2, failureReason: null },
  ]);
  expect(await market.orderNow(first)).toMatchObject({
    status: 'forwarded',
    forwardedAt: listing.cutoffAt,
  });
  const { id } = await market.requestOf(listing);
  expect(mail.to(harvester.user.contact).slice(1)).toMatchObject([
    {
      subject: 'Harvest request: 11 kg of Sablefish for Sat, Jan 9',
      text: expect.stringContaining(`/request/${id}`),
    },
  ]);
});

test('a listing with no orders closes without a request', async () => {
  const { publish, reach, listingNow, operator } = await openMarket();
  const listing = await publish();
  await reach(listing.cutoffAt);
  expect((await listingNow(listing)).status).toBe('closed');
  expect(await itemsOf(operator, '/harvest-requests')).toEqual([]);
});

test('a request counts lines on orders that an earlier cutoff has forwarded', async () => {
  const { buyer, publish, order, orderNow, cutOff } = await openMarket();
  const [early, late] = [await publish({ cutoffAt: '2027-01-05T07:00:00Z' }), await publish()];
  const placed = await order(buyer, [early, 1], [late, 4]);
  await cutOff(early);
  expect((await cutOff(late)).totalQty).toBe(4);
  expect((await orderNow(placed)).forwardedAt).toBe(early.cutoffAt);
});

test('closing early sets the cutoff to now and aggregates, once', async () => {
  const { buyer, operator, publish, order } = await openMarket();
  const listing = await publish();
  await order(buyer, [listing, 2]);
  for (let tap = 0; tap < 2; tap++) {
    const closed = await operator.post(`/listings/${listing.id}/close`);
    expect(closed).toMatchObject({ status: 'closed', cutoffAt: START });
  }
  expect(await itemsOf(operator, '/harvest-requests')).toMatchObject([{ totalQty: 2 }]);

  const draft = await publish({ status: 'draft' });
  await expectRefused(operator.post(`/listings/${draft.id}/close`), 409);
});

test("one listing's failure holds up no other, and is made good by a later sweep", async () => {
  const market = await openMarket({ env: { LOG_LEVEL: 'silent' } });
  const { db, buyer, publish, order, listingNow } = market;
  const [broken, sound] = [await publish(), await publish()];
  await order(buyer, [broken, 1], [sound, 1]);
  const setHarvestDay = (harvestDay: string) =>
    db.updateTable('listings').set({ harvestDay }).where('id', '=', broken.id).execute();

  await setHarvestDay('unreadable');
  await market.cutOff(sound);
  await setHarvestDay(broken.harvestDay);
  expect((await listingNow(broken)).status).toBe('published');
  await market.cutOff(broken);
});

test.each([
  { withSms: false, status: 'failed', texts: 0 },
  { withSms: true, status: 'pending', texts: 1 },
])('a request to a harvester with only a phone is $status when SMS is $withSms', async (row) => {
  const { operator, buyer, publish, order, cutOff, sms } = await openMarket(row);
  const phone = '604-555-0123';
  const { id } = await operator.post<Harvester>('/harvesters', { ...HARVESTER, phone });
  const listing = await publish({ harvesterId: id });
  await order(buyer, [listing, 2]);

  expect((await cutOff(listing)).status).toBe(row.status);
  expect(sms.to('+16045550123')).toHaveLength(row.texts);
  const failures = (await inboxOf(operator)).filter(({ message }) => /no e-mail/.test(message));
  expect(failures).toHaveLength(1 - row.texts);
});

async function openWithRequest() {
  const market = await openMarket();
  const listing = await market.publish();
  const placed = await market.order(market.buyer, [listing, 2]);
  async function after(span: number) {
    market.clock.advance(span);
    await market.sweep();
    return market.requestOf(listing);
  }
  return { ...market, listing, placed, after };
}

test('a silent harvester is reminded once, after 12 hours, and operators are told', async () => {
  const { listing, cutOff, after, harvester, operator } = await openWithRequest();
  await cutOff(listing);
  expect((await after(12 * HOUR - 1)).remindedAt).toBeNull();
  expect((await after(1)).remindedAt).not.toBeNull();
  await after(13 * HOUR);

  const titles = (await inboxOf(harvester)).map(({ title }) => title.split(':')[0]);
  expect(titles).toEqual(['Reminder', 'Harvest request']);
  expect((await inboxOf(operator))[0]?.title).toBe('No answer yet from Grey Heron Fishing');
});

test('a request unanswered when the harvest day ends fails, until an operator answers', async () => {
  const { listing, placed, cutOff, after, answer, buyer, operator } = await openWithRequest();
  const request = await cutOff(listing);
  expect((await after(3 * DAY - 1)).status).toBe('pending');
  expect(await after(1)).toMatchObject({
    status: 'failed',
    failureReason: 'The harvester did not answer by the end of the harvest day.',
  });
  expect((await inboxOf(operator))[0]?.title).toMatch(/Request failed/);
  expect((await inboxOf(buyer))[0]).toMatchObject({
    orderId: placed.id,
    title: 'Order 1001: Sablefish is not confirmed',
  });

  await expectRefused(answer(request, 2), 409, /lapsed/);
  const revived = await answer(request, 2, operator);
  expect(revived).toMatchObject({ status: 'confirmed', failureReason: null });
});

test('a cutoff missed for weeks is caught up, and its harvester still gets 12 hours', async () => {
  const { after } = await openWithRequest();
  expect(await after(21 * DAY)).toMatchObject({ status: 'pending', totalQty: 2 });
  expect((await after(12 * HOUR - 1)).status).toBe('pending');
  expect((await after(1)).status).toBe('failed');
});
