import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Tx } from '../../database/transact';
import { notify, type News } from '../notices/notify';

/** News for a restaurant's books: it also goes to the billing address, with the invoice attached. */
export async function tellAccounts(tx: Tx, invoice: Invoice, news: News): Promise<void> {
  const { billingEmail } = await tx.db
    .selectFrom('restaurants')
    .select('billingEmail')
    .where('id', '=', invoice.restaurantId)
    .executeTakeFirstOrThrow();
  await notify(tx, [{ ...news, invoice, copyTo: billingEmail }]);
}
