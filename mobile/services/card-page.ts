import { invoiceAppLink } from '@tidecall/domain/notice-path';
import type { CardCheckout, CardPayment } from '@tidecall/domain/schemas/invoices';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: CardPayment['returnTo'] = 'app';

/** Shows the processor's page over the app, until it leads back or is closed. */
export async function openCardPage({ checkoutUrl, invoice }: CardCheckout): Promise<void> {
  // Unless the session is private, iOS first asks whether the app may "sign in".
  await openAuthSessionAsync(checkoutUrl, invoiceAppLink(invoice.id), {
    preferEphemeralSession: true,
  });
}
