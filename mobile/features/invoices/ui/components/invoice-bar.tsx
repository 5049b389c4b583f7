import { invoiceFileName } from '@tidecall/domain/documents';
import { cardBar, directPaymentBar, needsSettling } from '@tidecall/domain/invoice-states';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { ActionBar } from '@/components/action-bar';
import { Button } from '@/components/button';
import { PdfButton } from '@/features/documents/ui/components/pdf-button';
import { useOnline } from '@/hooks/use-online';
import { recordUrl } from '@/store/api';
import { useCardPayment } from '../../hooks/use-card-payment';
import { RecordPayment } from './record-payment';
import { SettleCharge } from './settle-charge';

interface Props {
  invoice: Invoice;
  byOperator: boolean;
  takesCards: boolean;
}

export function InvoiceBar({ invoice, byOperator, takesCards }: Props): ReactNode {
  const online = useOnline();
  const { pay, busy, failure } = useCardPayment(invoice.id);
  const payable = !byOperator && takesCards && !cardBar(invoice);
  const offline = `You're offline. Reconnect to ${payable ? 'pay or download' : 'go on'}.`;
  return (
    <ActionBar hint={online ? undefined : offline} error={online && payable ? failure : undefined}>
      <PdfButton
        act="save"
        url={recordUrl('/invoices', invoice.id, 'pdf')}
        name={invoiceFileName(invoice)}
      />
      {payable && (
        <Button
          fill
          label={invoice.status === 'processing' ? 'Resume payment' : 'Pay by card'}
          disabled={!online}
          busy={busy}
          onPress={pay}
        />
      )}
      {byOperator && !directPaymentBar(invoice) && <RecordPayment invoice={invoice} />}
      {byOperator && needsSettling(invoice) && <SettleCharge invoice={invoice} />}
    </ActionBar>
  );
}
