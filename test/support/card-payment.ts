import type { CardCheckout, Invoice } from '@tidecall/domain/schemas/invoices';
import { openInvoice } from './deliveries';
import { inboxOf, itemsOf } from './market';
import { openCardMarket } from './processor';

/** An open invoice for $126.00. No webhook arrives unless the test sends it. */
export async function openWithInvoice(env: Record<string, string> = {}) {
  const market = await openCardMarket({ env });
  const { buyer, anyone, processor, lastPayment } = market;
  const invoice = await openInvoice(market);
  const path = `/invoices/${invoice.id}`;

  return {
    ...market,
    invoice,
    path,
    pay: (body?: object) => buyer.post<CardCheckout>(`${path}/pay`, body),
    backOut: () => buyer.post<Invoice>(`${path}/cancel-payment`),
    poll: () => buyer.get<Invoice>(path),
    /** From the list, which unlike a poll does not ask the processor. */
    stored: async () => (await itemsOf<Invoice>(buyer, '/invoices'))[0],
    webhook: async (event = processor.webhookOf(lastPayment())) =>
      (await anyone.send('POST', '/payments/webhook', event)).statusCode,
    atProcessor: () => processor.payments.map(({ status }) => status),
    receipts: async () => (await inboxOf(buyer)).filter(({ title }) => title.startsWith('Receipt')),
  };
}
