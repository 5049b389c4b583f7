import { cardBar, needsSettling, WITH_THE_BANK } from '@tidecall/domain/invoice-states';
import { Refusal } from '@tidecall/domain/refusal';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { checkState } from '../../refuse';
import { getInvoice } from '../invoices/queries';
import { readInvoice } from '../invoices/read-invoice';
import { needingProcessor } from './ask-processor';
import { callOffAttempt } from './check-attempt';
import { getLastAttempt } from './queries';

/** Backs out of a card payment. The invoice comes back open, or paid if the card was quicker. */
export async function cancelPayment(context: Context, user: User, id: string): Promise<Invoice> {
  const invoice = await readInvoice(context, user, id);
  if (needsSettling(invoice)) checkState(cardBar(invoice));
  if (invoice.status !== 'processing') return invoice;

  const attempt = await getLastAttempt(context, id);
  const ended = await needingProcessor(context, () =>
    callOffAttempt(context, attempt, 'requested_by_customer'),
  );
  if (!ended) throw new Refusal('conflict', WITH_THE_BANK);
  return getInvoice(context, id);
}
