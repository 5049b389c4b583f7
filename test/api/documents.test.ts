import { SPECIES } from '@tidecall/domain/species';
import { assert, expect, test } from 'vitest';
import { createSmtpSender } from '../../server/adapters/smtp';
import { caughtOrder, deliver, invoiceOf, openInvoice } from '../support/deliveries';
import { startMailServer } from '../support/mail-server';
import { openMarket } from '../support/market';
import { download, readPdf, scanPdf } from '../support/pdf';
import { openCardMarket } from '../support/processor';
import { expectRefused } from '../support/refused';

const [RESTAURANT, AREA] = ['海港 Phở Việt', 'Sḵwx̱wú7mesh'];

function expectToSay(text: string, ...phrases: string[]) {
  for (const phrase of phrases) expect(text).toContain(phrase);
}

test('the card says where, how, who, when and for whom, and its QR code is the lot code', async () => {
  const market = await openMarket();
  const { lines } = await caughtOrder(market);
  const card = await download(market.buyer, `/lots/${lines[0]?.lotId}/pdf`);
  const { text, size } = await readPdf(card);

  expectToSay(text, 'Example Kitchen', 'Sablefish', 'Anoplopoma fimbria', 'LT-2701-0001');
  expectToSay(text, 'Barkley Sound, Area 23', 'Longline', 'Grey Heron Fishing', 'January 4, 2027');
  expect(size).toEqual([5 * 72, 7 * 72]);
  expect(await scanPdf(card)).toBe('LT-2701-0001');
});

test('only a restaurant itself, or an operator, gets a card with its name', async () => {
  const market = await openMarket();
  const { lines, restaurantId } = await caughtOrder(market);
  const path = `/lots/${lines[0]?.lotId}/pdf`;
  const named = `${path}?restaurantId=${restaurantId}`;
  expect((await readPdf(await download(market.operator, named))).text).toContain('Example Kitchen');
  expect((await readPdf(await download(market.harvester, path))).text).not.toContain('Kitchen');
  await expectRefused(market.harvester.get(named), 404);
  await expectRefused((await market.addBuyer()).get(path), 404);
});

test('the longest names fit whole on one card', async () => {
  const market = await openMarket();
  const long = (word: string) => `${word} `.repeat(20).trim();
  const [name, species] = [long('Grill'), long('Smelt')];
  const details = { area: long('Sound'), method: long('Troll'), vessel: long('Heron') };
  const buyer = await market.addBuyer({ name });
  const path = `/lots/${(await caughtOrder(market, [{ qty: 1, species }], buyer)).lines[0]?.lotId}`;
  await market.operator.patch(path, details);

  const card = await download(buyer, `${path}/pdf`);
  const { text, pages } = await readPdf(card);
  expectToSay(text, name, species, ...Object.values(details));
  expect(pages).toHaveLength(1);
  expect(await scanPdf(card)).toBe('LT-2701-0001');
});

test('names in any of the fonts are whole in mail and in both PDFs, time after time', async () => {
  const market = await openMarket();
  const buyer = await market.addBuyer({ name: RESTAURANT, address: `1 ${AREA} Way` });
  const { id, lines } = await openInvoice(market, undefined, buyer);
  await market.operator.patch(`/lots/${lines[0]?.lotId}`, { area: AREA, vessel: '바다 うみ Море' });

  // The fonts stay open between documents, and must carry nothing over.
  for (let time = 0; time < 2; time++) {
    const card = await readPdf(await download(buyer, `/lots/${lines[0]?.lotId}/pdf`));
    expectToSay(card.text, RESTAURANT, AREA, '바다 うみ Море');
    const invoice = await readPdf(await download(buyer, `/invoices/${id}/pdf`));
    expectToSay(invoice.text, RESTAURANT, AREA);
  }
  await market.sweep();
  expect(market.mail.to('accounts@example.com')[0]?.html).toContain(RESTAURANT);
});

test('the invoice names both parties, and bills 6.2 kg to the cent', async () => {
  const market = await openCardMarket({ env: { SELLER_GST_NUMBER: '123456789 RT0001' } });
  const { id } = await invoiceOf(deliver(market, await caughtOrder(market, [{ qty: 6 }]), [6.2]));
  const { text, size } = await readPdf(await download(market.buyer, `/invoices/${id}/pdf`));

  expectToSay(text, 'INV-2027-0001', 'Example Seafood Ltd.', '123456789 RT0001', 'Example Kitchen');
  expectToSay(text, 'LT-2701-0001', '6.2 kg $30.00 / kg $186.00', 'Due date January 18, 2027');
  expectToSay(text, 'Subtotal $186.00', 'GST 5% $9.30', 'Total $195.30', 'Pay by card');
  expect(size).toEqual([8.5 * 72, 11 * 72]);
});

test('a long invoice repeats its headings, splits no line, and keeps a line with its totals', async () => {
  const market = await openMarket();
  // As many as fill the second page, so that the totals alone would spill over.
  const wanted = SPECIES.slice(0, 19).map(({ name, category }) => ({
    qty: 1,
    species: name,
    category,
  }));
  const invoice = await openInvoice(market, wanted);
  const { pages } = await readPdf(await download(market.buyer, `/invoices/${invoice.id}/pdf`));

  for (const [index, page] of pages.entries())
    expectToSay(page, 'DELIVERED', `Page ${index + 1} of 3`);
  for (const { species, form, harvesterName, lotCode } of invoice.lines) {
    const line = `${species} ${form} · ${harvesterName} Lot ${lotCode} 1 kg $30.00 / kg $30.00`;
    expect(pages.filter((page) => page.includes(line))).toHaveLength(1);
  }
  expectToSay(pages[2] ?? '', 'LT-2701-0019', 'Total $598.50');
});

test('the billing address is mailed each PDF as it stood, however late the mail goes', async () => {
  const market = await openMarket();
  const path = `/invoices/${(await openInvoice(market)).id}`;
  await market.operator.post(`${path}/record-payment`, { method: 'cheque', reference: '0042' });
  await market.operator.post(`${path}/reverse-payment`, { reason: 'Bounced' });
  await market.operator.post(`${path}/void`, { reason: 'Written off' });
  const smtp = await startMailServer();
  market.mail.send = createSmtpSender(smtp.url, 'orders@example.com').send;
  await market.sweep();

  const mails = smtp.received.filter(({ to }) => to === 'accounts@example.com');
  for (const [subject, filename, phrase] of [
    ['Invoice INV-2027-0001', 'INV-2027-0001.pdf', 'Please pay Example Seafood Ltd. directly'],
    ['Receipt for INV-2027-0001', 'INV-2027-0001-receipt.pdf', 'PAID IN FULL $126.00'],
    ['Invoice INV-2027-0001 is void', 'INV-2027-0001.pdf', 'Written off'],
  ]) {
    const attachment = mails.find((mail) => mail.subject === subject)?.attachments[0];
    assert(attachment, `${subject} has no attachment`);
    expect(attachment).toMatchObject({ filename, contentType: 'application/pdf' });
    expect((await readPdf(attachment.content)).text).toContain(phrase);
  }
});

test('a buyer who is their own billing address gets the invoice once', async () => {
  const market = await openMarket();
  const { user, restaurant } = market.buyer;
  await market.buyer.patch(`/restaurants/${restaurant.id}`, { billingEmail: user.contact });
  await openInvoice(market);
  await market.sweep();
  expect(market.mail.sent.filter((mail) => mail.attachments)).toMatchObject([{ to: user.contact }]);
});
