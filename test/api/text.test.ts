import type { Restaurant } from '@tidecall/domain/schemas/restaurants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSmtpSender } from '../../server/adapters/smtp';
import { openWithInvoice } from '../support/card-payment';
import { openInvoice } from '../support/deliveries';
import { startMailServer } from '../support/mail-server';
import { openMarket } from '../support/market';
import { expectRefused } from '../support/refused';

test('pasted text is stored as it looked, whatever unseen marks came with it', async () => {
  const { addBuyer } = await openMarket();
  const { restaurant } = await addBuyer({
    name: '\ufeffBlue\vWa\u00adter \u202eCafé\0 👩‍🍳\ud83e',
    postalCode: '\u200eV6B 1A1',
    billingEmail: 'accounts@example.com\u200b',
    phone: '\u202d(604) 555-0123\u202c',
    deliveryNotes: 'Back door\r\nRing twice\u2028Ask for نیک\u200cنام',
  });
  expect(restaurant).toMatchObject({
    name: 'Blue Water Café 👩‍🍳',
    postalCode: 'V6B 1A1',
    billingEmail: 'accounts@example.com',
    phone: '+16045550123',
    deliveryNotes: 'Back door\nRing twice\nAsk for نیک\u200cنام',
  });
});

test('text that shows nothing counts as left out', async () => {
  const { buyer, operator, path } = await openWithInvoice();
  const change = (fields: Partial<Restaurant>) =>
    buyer.patch(`/restaurants/${buyer.restaurant.id}`, fields);
  for (const blank of ['\u200b', '\u200d \u200d', '\u3164', '\0', '\ud800']) {
    await expectRefused(change({ name: blank }), 400, "Enter the restaurant's name.");
    await expectRefused(operator.post(`${path}/void`, { reason: blank }), 400, /Give the reason/);
    expect(await change({ deliveryNotes: blank, phone: blank })).toEqual(buyer.restaurant);
  }
});

test("the processor's reason is made plain too, so no word of its can hold up an invoice", async () => {
  const { pay, poll, lastPayment } = await openWithInvoice();
  await pay();
  Object.assign(lastPayment(), { status: 'failed', error_message: 'Do not\r\nhonour\0\0' });
  expect(await poll()).toMatchObject({ status: 'open', lastAttempt: { reason: 'Do not honour' } });
});

test("a name that looks like a mail header's encoding is not decoded", async () => {
  const { addBuyer, mail, sweep } = await openMarket();
  const name = '=?utf-8?Q?Alder=0D=0ARoom?=';
  await sweep();
  await addBuyer({ name });
  const smtp = await startMailServer();
  mail.send = createSmtpSender(smtp.url, 'orders@example.com').send;
  await sweep();
  expect(smtp.received[0]?.subject?.replace('\u2060', '')).toBe(`New restaurant: ${name}`);
});

const SYNTAX = ['<img src=x>', '"', '\\', ')', '%s', '$&', '\r\n.\r\n', '\0', '\ud800', '\u0301'];
const anyText = fc
  .string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(...SYNTAX)),
    minLength: 6,
  })
  .map((text) => `${text}!`);

test('any text, in every field, gets from the listing to both PDFs and all the mail', async () => {
  const market = await openMarket();
  const { buyer, operator, harvester, mail } = market;
  const numRuns = Number(process.env.PROPERTY_RUNS ?? 4);

  for (const text of fc.sample(anyText, { seed: 2027, numRuns, unbiased: true })) {
    const each = (...fields: string[]) => Object.fromEntries(fields.map((field) => [field, text]));
    await buyer.patch(`/restaurants/${buyer.restaurant.id}`, each('name', 'address'));
    await operator.patch(`/harvesters/${harvester.id}`, each('publicName'));
    const terms = each('species', 'form', 'harvestMethod', 'region', 'notes');
    const { id, number, lines } = await openInvoice(market, [{ ...terms, qty: 1 }]);
    await operator.patch(`/lots/${lines[0]?.lotId}`, each('area', 'method', 'vessel'));
    await operator.post(`/invoices/${id}/void`, each('reason'));

    for (const [path, name] of [
      [`/invoices/${id}/pdf`, number],
      [`/lots/${lines[0]?.lotId}/pdf`, lines[0]?.lotCode],
    ] as const) {
      const { headers } = await buyer.send('GET', path);
      expect(headers['content-disposition'], text).toBe(`inline; filename="${name}.pdf"`);
    }
    await market.sweep();
    expect(await market.db.selectFrom('outbox').select('lastError').execute(), text).toEqual([]);
  }

  expect(mail.sent.some(({ text }) => text.includes('<img'))).toBe(true);
  for (const { subject, html } of mail.sent) {
    expect(subject).not.toMatch(/[\r\n]/);
    expect(html).not.toContain('<img');
  }
});
