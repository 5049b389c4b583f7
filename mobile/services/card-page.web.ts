import type { CardCheckout, CardPayment } from '@tidecall/domain/schemas/invoices';

export const RETURN_TO: CardPayment['returnTo'] = 'web';

export async function openCardPage({ checkoutUrl }: CardCheckout): Promise<void> {
  window.location.assign(checkoutUrl);
}
