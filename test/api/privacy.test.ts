import type { LightMyRequestResponse } from 'fastify';
import { expect, test } from 'vitest';
import { openMarket } from '../support/market';
import { readPdf } from '../support/pdf';
import { pathOf, type Call } from '../support/routes/call';
import { openRoutes, type Route } from '../support/routes/open-routes';
import { CALLERS, type Caller, type Records } from '../support/routes/records';

/** Each private word in the market, with who may see it. */
function secretsOf({ callers, draft, applicant, order, invoices }: Records): Map<string, Caller[]> {
  const secrets = new Map<string, Caller[]>();
  function keep(readers: Caller[], ...words: (string | null)[]) {
    for (const word of words) secrets.set(String(word), readers);
  }

  for (const owner of ['buyer', 'otherBuyer'] as const) {
    const { user, restaurant, displayName, pushToken } = callers[owner];
    const { id, name, address, postalCode, phone, billingEmail, deliveryNotes } = restaurant;
    keep([owner, 'operator'], id, name, address, postalCode, phone, billingEmail, deliveryNotes);
    keep([owner, 'operator'], user.id, user.contact, displayName);
    keep([owner], pushToken);
  }
  for (const owner of ['harvester', 'otherHarvester'] as const) {
    const { user, publicName, licenceRef, phone } = callers[owner];
    keep([owner, 'operator'], user.id, user.contact);
    keep([owner, 'operator', 'buyer', 'otherBuyer', 'newcomer'], publicName);
    keep(['operator'], licenceRef, phone);
  }
  const owed = invoices.open.total + invoices.mischarged.total + invoices.paying.total;
  keep(['buyer', 'operator'], order.id, invoices.open.number, `"total":${owed}`);
  keep(['operator'], draft.species, applicant.contact, callers.operator.user.contact);
  return secrets;
}

/** The call as it is, with no filter, and with the draft or a restaurant in place of each id. */
function waysToAsk({ call, fields }: Route, { draft, order }: Records): Call[] {
  const naming = (pattern: RegExp, id: string) =>
    fields.filter(({ name }) => pattern.test(name)).map(({ set }) => set(id));
  return [
    call,
    ...(Object.keys(call.querystring).length > 0 ? [{ ...call, querystring: {} }] : []),
    ...naming(/\.(id|listingId)$/, draft.id),
    ...naming(/\.restaurantId$/, order.restaurantId),
  ];
}

async function wordsOf({ headers, body, rawPayload }: LightMyRequestResponse): Promise<string> {
  const isPdf = headers['content-type'] === 'application/pdf';
  return JSON.stringify(headers) + (isPdf ? (await readPdf(rawPayload)).text : body);
}

test('no answer, PDF or mail shows a restaurant, draft, licence or contact to the wrong person', async () => {
  const { market, records, routes, attempt } = await openRoutes();
  const secrets = secretsOf(records);
  const neverSeen = new Set(secrets.keys());

  function read(caller: Caller, where: string, text: string) {
    const shown = [...secrets].filter(([word]) => text.includes(word));
    for (const [word] of shown) neverSeen.delete(word);
    const leaked = shown.filter(([, readers]) => !readers.includes(caller)).map(([word]) => word);
    expect.soft(leaked, `${where} shows ${caller} too much`).toEqual([]);
  }

  for (const call of routes.flatMap((route) => waysToAsk(route, records))) {
    for (const caller of CALLERS) {
      read(caller, `${call.method} ${pathOf(call)}`, await wordsOf(await attempt(caller, call)));
    }
  }
  expect([...neverSeen], 'A word that even its owner never sees proves nothing').toEqual([]);

  await market.sweep();
  for (const caller of ['buyer', 'otherBuyer', 'harvester', 'otherHarvester'] as const) {
    const mails = market.mail.to(records.callers[caller].user.contact);
    expect(mails.length, `${caller} has mail besides a code`).toBeGreaterThan(1);
    for (const { subject, text, html, attachments = [] } of mails) {
      read(caller, subject, text + html);
      for (const { content } of attachments) read(caller, subject, (await readPdf(content)).text);
    }
  }
});

test('a cancelled order still reads as it was placed when its listing is redrafted', async () => {
  const { buyer, operator, publish, order, addHarvester } = await openMarket();
  const listing = await publish();
  const path = `/orders/${(await order(buyer, [listing, 2])).id}`;
  const cancelled = await buyer.post(`${path}/cancel`);

  await operator.patch(`/listings/${listing.id}`, {
    status: 'draft',
    harvesterId: (await addHarvester({ publicName: 'Arbutus Oysters', vetted: false })).id,
    species: 'Pacific oyster',
    category: 'shellfish',
    form: 'Shucked',
    harvestDay: '2027-01-16',
  });
  expect(await buyer.get(path)).toEqual(cancelled);
});
