import type { Aggregation, CutoffEntry } from '@tidecall/domain/schemas/aggregation';
import type { Harvester } from '@tidecall/domain/schemas/harvesters';
import type { Page } from '@tidecall/domain/schemas/pages';
import { expect, test } from 'vitest';
import { inboxOf, openMarket } from '../support/market';
import { OPERATOR_EMAIL } from '../support/parts';
import { expectRefused } from '../support/refused';
import { HARVESTER, LISTING } from '../support/samples';
import { startServer } from '../support/server';

/** A listing with an order, from a harvester who has no contact. */
async function openUnreachable() {
  const market = await openMarket();
  const { id: harvesterId } = await market.operator.post<Harvester>('/harvesters', HARVESTER);
  const stranded = await market.publish({ harvesterId, species: 'Red sea urchin' });
  await market.order(market.buyer, [stranded, 2]);
  return {
    ...market,
    stranded,
    overview: () => market.operator.get<Aggregation>('/aggregation'),
    resend: ({ id }: { id: string }) => market.operator.post(`/harvest-requests/${id}/resend`),
  };
}

test('the next cutoff holds the listings that close first, those with orders on top', async () => {
  const { operator, buyer, publish, order } = await openMarket();
  expect(await operator.get('/aggregation')).toMatchObject({ nextCutoff: null, needs: [] });
  const [quiet, wanted] = [await publish(), await publish()];
  await publish({ harvestDay: '2027-01-10' });
  await publish({ harvestDay: '2027-01-08', status: 'draft' });
  await order(buyer, [wanted, 2]);

  expect((await operator.get<Aggregation>('/aggregation')).nextCutoff).toEqual({
    cutoffAt: quiet.cutoffAt,
    listingCount: 2,
    orderedCount: 1,
    listings: [{ ...wanted, reservedQty: 2 }, quiet],
  });
});

test('failures need the operator first, then silence, then a missing catch', async () => {
  const market = await openUnreachable();
  const { operator, publish, reach, overview } = market;
  const [answered, silent, withdrawn] = [await publish(), await publish(), await publish()];
  await market.order(market.buyer, [answered, 1], [silent, 1], [withdrawn, 1]);
  await market.answer(await market.cutOff(answered), 1);
  await operator.post(`/listings/${withdrawn.id}/withdraw`);
  expect(await overview()).toMatchObject({
    counts: { sent: 3, waiting: 1, answered: 1, failed: 1 },
    needs: [
      { reason: expect.stringContaining('no e-mail'), request: { species: 'Red sea urchin' } },
    ],
  });

  const needs = async () => (await overview()).needs.map(({ need }) => need);
  await reach('2027-01-07T19:00:00Z');
  expect(await needs()).toEqual(['no_contact', 'silent']);
  await reach('2027-01-10T07:00:00Z');
  expect(await needs()).toEqual(['no_answer', 'no_answer', 'no_catch']);
  await market.recordCatch(silent, { actualQty: 1 }, operator);
  expect(await operator.get('/desk')).toMatchObject({ needCount: 2 });
});

test('buyers are told once when the harvest day ends on a request that reached no one', async () => {
  const { buyer, stranded, cutOff, reach } = await openUnreachable();
  await cutOff(stranded);
  await reach('2027-01-10T06:59:59Z');
  expect(await inboxOf(buyer)).toHaveLength(1);
  await reach('2027-01-10T07:00:00Z');
  await reach('2027-01-11T07:00:00Z');
  expect(await inboxOf(buyer)).toMatchObject([
    { title: 'Order 1001: Red sea urchin is not confirmed' },
    { title: 'Order 1001 placed' },
  ]);
});

test('a failed request goes out again, once, when its harvester can be reached', async () => {
  const { operator, stranded, mail, cutOff, reach, sweep, resend, answer } =
    await openUnreachable();
  const request = await cutOff(stranded);
  const sentAt = '2027-01-08T16:00:00.000Z';
  await reach(sentAt);
  await expectRefused(resend(request), 409, /still cannot reach/);
  expect(await operator.get(`/harvest-requests/${request.id}`)).toEqual(request);

  await operator.patch(`/harvesters/${stranded.harvesterId}`, { email: 'diver@example.com' });
  await resend(request);
  expect(await resend(request)).toMatchObject({ status: 'pending', failureReason: null, sentAt });
  await sweep();
  expect(mail.to('diver@example.com')).toMatchObject([
    { subject: 'Harvest request: 2 kg of Red sea urchin for Sat, Jan 9' },
  ]);

  await answer(request, 2, operator);
  await expectRefused(resend(request), 409, /Only a failed/);
  await operator.post(`/listings/${stranded.id}/withdraw`);
  await expectRefused(resend(request), 409, /withdrawn/);
});

test('past cutoffs come latest first, with their requests and the listings that had no orders', async () => {
  const { operator, stranded, publish, reach } = await openUnreachable();
  const unwanted = await publish({ harvestDay: '2027-01-10' });
  await operator.post(`/listings/${(await publish()).id}/withdraw`);
  await publish({ harvestDay: '2027-01-16' });
  await reach(unwanted.cutoffAt);
  await operator.post(`/listings/${stranded.id}/withdraw`);

  const path = '/aggregation/cutoffs?limit=1';
  const latest = await operator.get<Page<CutoffEntry>>(path);
  expect(latest.items).toEqual([{ listing: { ...unwanted, status: 'closed' }, request: null }]);
  expect(await operator.get(`${path}&cursor=${latest.nextCursor}`)).toMatchObject({
    items: [{ listing: { id: stranded.id }, request: { failure: 'withdrawn' } }],
    nextCursor: null,
  });
});

test("a new market's desk leads from the first harvester to the first listing", async () => {
  const { signIn } = await startServer();
  const operator = await signIn(OPERATOR_EMAIL);
  const desk = () => operator.get('/desk');
  expect(await desk()).toEqual({
    firstStep: 'add_harvester',
    needCount: 0,
    roleRequestCount: 0,
    stuckLetterCount: 0,
  });
  const { id } = await operator.post<Harvester>('/harvesters', { ...HARVESTER, vetted: false });
  await operator.post('/listings', { ...LISTING, harvesterId: id, status: 'draft' });
  expect(await desk()).toMatchObject({ firstStep: 'vet_harvester' });
  await operator.patch(`/harvesters/${id}`, { vetted: true });
  expect(await desk()).toMatchObject({ firstStep: 'publish_listing' });

  await operator.post(`/weeks/${LISTING.harvestDay}/publish`);
  const mara = await signIn('mara@example.com');
  await mara.post('/auth/role-request', { role: 'harvester', displayName: 'Mara' });
  expect(await desk()).toMatchObject({ firstStep: null, roleRequestCount: 1 });
});

test("the desk's calls are an operator's alone, and answer 404 for a missing record", async () => {
  const { operator, buyer, harvester } = await openMarket();
  const calls = [
    ['GET', '/desk /aggregation /aggregation/cutoffs /people /restaurants'],
    ['GET', '/listings/none/orders /harvesters/none /harvesters/none/unvetting'],
    ['POST', '/weeks/2027-01-04/copy-last /weeks/2027-01-04/publish /listings/none/postpone'],
    ['POST', '/people/none/grant /people/none/decline /harvest-requests/none/resend'],
    ['POST', '/restaurants/none/pause /restaurants/none/resume'],
    ['DELETE', '/listings/none /people/none/role'],
  ] as const;
  const body = { role: 'operator', harvestDay: '2027-01-10' };

  for (const [method, paths] of calls) {
    for (const path of paths.split(' ')) {
      const answers = await Promise.all(
        [buyer, harvester, operator].map((person) => person.send(method, path, { body })),
      );
      const statuses = answers.map(({ statusCode }) => statusCode);
      expect(statuses, path).toEqual([403, 403, path.includes('none') ? 404 : 200]);
    }
  }
});
