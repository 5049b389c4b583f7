import { basename } from 'node:path/posix';
import type { CardCheckout, Invoice } from '@tidecall/domain/schemas/invoices';
import { assert } from 'vitest';
import { TEST_CARDS } from '../support/processor';
import type { DoomedMarket } from './open-doomed-market';
import { unless } from './patient-client';
import type { Sale } from './take-orders';

/** Taps Pay and puts the card into whatever page that gives. Says whether the page showed success. */
async function tryCard(market: DoomedMarket, sale: Sale, id: string, card: string) {
  const { processor, anyone, ledger } = market;
  const checkout = await unless(
    /already paid/,
    sale.buyer.post<CardCheckout>(`/invoices/${id}/pay`),
  );
  if (!checkout) return false;

  const payment = processor.find(basename(checkout.checkoutUrl));
  assert(payment, 'Pay gave a link that the processor never made');
  const before = payment.status;
  await processor.enterCard(payment, card);
  if (payment.status === before) return false;

  const charged = payment.status === 'succeeded';
  ledger.count(charged ? 'cards charged' : 'cards declined');
  if (charged) ledger.note('invoices', { id, status: 'paid', paymentRef: payment.payment_id });
  if (sale.purchase.heardBy === 'webhook') {
    const { body, headers } = processor.webhookOf(payment);
    await anyone.post('/payments/webhook', body, headers);
  }
  return charged;
}

/** The buyer pays again for as long as the invoice is not shown paid, which invites a second charge. */
export async function payInvoice(market: DoomedMarket, sale: Sale, { id }: Invoice): Promise<void> {
  const { byCheque, declinedFirst, heardBy } = sale.purchase;
  if (byCheque) {
    const cheque = market.operator.post(`/invoices/${id}/record-payment`, { method: 'cheque' });
    await unless(/already paid/, cheque);
    market.ledger.count('cheques');
    return market.ledger.note('invoices', { id, status: 'paid', paymentMethod: 'cheque' });
  }

  if (declinedFirst) await tryCard(market, sale, id, TEST_CARDS.declined);
  do {
    if ((await tryCard(market, sale, id, TEST_CARDS.accepted)) && heardBy === 'sweep') return;
  } while ((await sale.buyer.get<Invoice>(`/invoices/${id}`)).status !== 'paid');
}
