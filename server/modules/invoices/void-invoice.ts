import { voidBar } from '@tidecall/domain/invoice-states';
import type { Invoice, Reason } from '@tidecall/domain/schemas/invoices';
import type { Context } from '../../context';
import { toInstant } from '../../database/columns';
import { transact } from '../../database/transact';
import { checkState } from '../../refuse';
import { moveInvoice } from './move-invoice';
import { invoiceVoided } from './news';
import { getInvoice } from './queries';
import { tellAccounts } from './tell-accounts';

/** Its order stays delivered: the delivery may be entered again, or the sale written off. */
export function voidInvoice(context: Context, id: string, { reason }: Reason): Promise<Invoice> {
  return transact(context, async (tx) => {
    const invoice = await getInvoice(tx, id);
    checkState(voidBar(invoice));
    const marks = { voidedAt: toInstant(tx.now), voidReason: reason };
    const voided = await moveInvoice(tx, invoice, 'void', marks);
    await tellAccounts(tx, voided, invoiceVoided(voided, reason));
    return voided;
  });
}
