import { toast } from '@/services/toast';
import { useChangeInvoiceMutation, type InvoiceChange } from '../invoices-api';

const DONE: Record<InvoiceChange['verb'], string> = {
  void: 'Invoice voided.',
  'record-payment': 'Payment recorded.',
  'reverse-payment': 'Payment reversed.',
  settle: 'Charge settled.',
  'cancel-payment': 'Payment cancelled. Nothing was charged.',
};

interface Changing {
  /** Says whether the change got through. */
  send: (change: InvoiceChange) => Promise<boolean>;
  busy: boolean;
  failure?: string;
}

export function useInvoiceChange(id: string): Changing {
  const [changeInvoice, { isLoading, error }] = useChangeInvoiceMutation();
  const send = async (change: InvoiceChange): Promise<boolean> => {
    const { data: invoice } = await changeInvoice({ ...change, id });
    if (!invoice) return false;
    const tooLate = change.verb === 'cancel-payment' && invoice.status !== 'open';
    if (tooLate) toast.info('The card had already been charged.');
    else toast.success(DONE[change.verb]);
    return true;
  };
  return { send, busy: isLoading, failure: error?.message };
}
