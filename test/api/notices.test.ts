import type { Notice, Unread } from '@tidecall/domain/schemas/notices';
import type { Page } from '@tidecall/domain/schemas/pages';
import { expect, test, vi } from 'vitest';
import { createSmtpSender } from '../../server/adapters/smtp';
import { runSweeps } from '../../server/jobs/sweeps';
import { startMailServer } from '../support/mail-server';
import { inboxOf, itemsOf, openMarket } from '../support/market';
import { expectRefused } from '../support/refused';

test('notices come newest first, and each says which record it opens', async () => {
  const { buyer, publish, order } = await openMarket();
  const listing = await publish();
  const [first, second] = [await order(buyer, [listing, 1]), await order(buyer, [listing, 1])];

  const page = await buyer.get<Page<Notice>>('/notifications?limit=1');
  expect(page.items).toMatchObject([
    {
      message: expect.stringContaining('cancel it until Wed 11:59 pm'),
      record: { type: 'order', id: second.id },
      path: `/order/${second.id}`,
      invoiceId: null,
      readAt: null,
    },
  ]);
  const rest = await itemsOf(buyer, `/notifications?cursor=${page.nextCursor}`);
  expect(rest).toMatchObject([{ orderId: first.id }]);
});

test('a badge clears by record, by notice or all at once, and only for its owner', async () => {
  const { buyer, harvester, operator, publish, order } = await openMarket();
  const listing = await publish();
  const { id } = await order(buyer, [listing, 1]);
  await operator.post(`/orders/${id}/cancel`);
  await order(buyer, [listing, 1]);
  await order(buyer, [listing, 1]);
  const mark = async (what: object) =>
    (await buyer.post<Unread>('/notifications/read', what)).count;

  const { count, records, latestId } = await buyer.get<Unread>('/notifications/unread');
  expect([count, records.length]).toEqual([4, 3]);
  await harvester.post('/notifications/read', { id: latestId });
  await expectRefused(mark({}), 400);

  expect(await mark({ record: { type: 'order', id } })).toBe(2);
  expect(await mark({ id: latestId })).toBe(1);
  expect(await mark({ all: true })).toBe(0);
  expect(await buyer.get('/notifications/unread')).toEqual({ count: 0, latestId, records: [] });
  expect(await operator.get('/notifications/unread')).toMatchObject({ count: 1 });
});

test('a push channel hears of each notice, and its failure undoes nothing', async () => {
  const onNotice = vi.fn();
  const options = { parts: { onNotice }, env: { LOG_LEVEL: 'silent' } };
  const { buyer, publish, order } = await openMarket(options);
  await buyer.patch('/me', { pushToken: 'tablet' });
  onNotice.mockClear().mockImplementation(() => {
    throw new Error('The channel is down.');
  });

  await order(buyer, [await publish(), 1]);
  const [notice] = await inboxOf(buyer);
  expect(onNotice.mock.calls).toEqual([[notice, { id: buyer.user.id, pushToken: 'tablet' }]]);
});

test("over SMTP, people's words arrive whole, and stay text in the HTML and the headers", async () => {
  const { addBuyer, context, sweep } = await openMarket();
  const smtp = await startMailServer();
  await sweep();
  await addBuyer({ name: '海港 Phở Việt <b>&\r\nBcc: x@example.com', address: 'Sḵwx̱wú7mesh Way' });
  await runSweeps({ ...context, mail: createSmtpSender(smtp.url, context.settings.mailFrom) });

  expect(smtp.received).toMatchObject([
    {
      to: 'operator@example.com',
      subject: 'New restaurant: 海港 Phở Việt <b>& Bcc: x@example.com',
      text: expect.stringContaining('Sḵwx̱wú7mesh Way'),
      html: expect.stringContaining('海港 Phở Việt &lt;b&gt;&amp;'),
    },
  ]);
  expect(smtp.received[0]?.html).not.toContain('<b>');
});
