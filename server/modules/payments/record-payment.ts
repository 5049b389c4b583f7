import { directPaymentBar } from '@tidecall/domain/invoice-states';
import type { DirectPayment, Invoice } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { markPaid } from '../invoices/mark-paid';
import { getInvoice } from '../invoices/queries';

/** A cheque or e-transfer for the whole invoice. */
export function recordPayment(
  context: Context,
  id: string,
  { method, reference = null }: DirectPayment,
): Promise<Invoice> {
  return transact(context, async (tx) => {
    const invoice = await getInvoice(tx, id);
    checkState(directPaymentBar(invoice));
    return markPaid(tx, invoice, method, reference);
  });
}
