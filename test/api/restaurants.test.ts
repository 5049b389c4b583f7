import { expect, test } from 'vitest';
import { inboxOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';
import { RESTAURANT } from '../support/samples';

const OUTSIDE = "We don't deliver to this area yet.";

test('a restaurant in Whistler is set up with its postal code in any spelling', async () => {
  const { addBuyer, operator } = await openMarket();
  const { restaurant, user } = await addBuyer({ area: 'whistler', postalCode: ' v0n1b4 ' });
  expect(restaurant).toMatchObject({ postalCode: 'V0N 1B4', ownerUserId: user.id, phone: null });
  expect(user.restaurantId).toBe(restaurant.id);
  expect((await inboxOf(operator))[0]).toMatchObject({ path: `/restaurants/${restaurant.id}` });
});

test('only Vancouver and Whistler are served', async () => {
  const chef = await (await openMarket()).signIn('new@example.com');
  const setUp = (place: object) => chef.post('/restaurants', { ...RESTAURANT, ...place });
  await expectRefused(setUp({ postalCode: 'V5H 2N2' }), 400, OUTSIDE);
  await expectRefused(setUp({ area: 'squamish' }), 400, OUTSIDE);
  await expectRefused(setUp({ postalCode: 'V8E 0A1' }), 400, /is in Whistler/);
});

test('a change cannot move a restaurant out of its area', async () => {
  const { buyer } = await openMarket();
  const path = `/restaurants/${buyer.restaurant.id}`;
  await expectRefused(buyer.patch(path, { postalCode: 'V5H 2N2' }), 400, OUTSIDE);
  await expectRefused(buyer.patch(path, { area: 'whistler' }), 400, /is in Vancouver/);

  const move = { area: 'whistler', postalCode: 'V8E 0A1' };
  await buyer.patch(path, move);
  expect(await buyer.get(path)).toEqual({ ...buyer.restaurant, ...move });
});

test('a buyer has one restaurant', async () => {
  const { buyer } = await openMarket();
  await expectRefused(buyer.post('/restaurants', RESTAURANT), 409);
});

test('a restaurant is seen only by its buyer and by operators', async () => {
  const { buyer, addBuyer, operator } = await openMarket();
  const rival = await addBuyer();
  const path = `/restaurants/${buyer.restaurant.id}`;
  await expectRefused(rival.get(path), 404);
  await expectRefused(rival.patch(path, { name: 'Mine' }), 404);
  expect(await operator.get(path)).toEqual(buyer.restaurant);
});
