import { SECOND } from '@tidecall/domain/calendar';
import type { User } from '@tidecall/domain/schemas/accounts';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { ProcessorError } from '../../adapters/payment-processor';
import type { Context } from '../../context';
import { getInvoice } from '../invoices/queries';
import { readInvoice } from '../invoices/read-invoice';
import { checkAttempt } from './check-attempt';
import { getLastAttempt } from './queries';

const PATIENCE = 2 * SECOND;

/** Reads an invoice, first asking after its card payment. A silent processor does not fail the read. */
export async function followInvoice(context: Context, user: User, id: string): Promise<Invoice> {
  const invoice = await readInvoice(context, user, id);
  if (invoice.lastAttempt?.status !== 'processing' || !context.processor) return invoice;

  try {
    await checkAttempt(context, await getLastAttempt(context, id), AbortSignal.timeout(PATIENCE));
  } catch (error) {
    if (!(error instanceof ProcessorError)) throw error;
  }
  return getInvoice(context, id);
}
