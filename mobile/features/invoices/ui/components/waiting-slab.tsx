import type { Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { FieldNote } from '@/components/field-note';
import { useOnline } from '@/hooks/use-online';
import { useInvoiceChange } from '../../hooks/use-invoice-change';
import { OutcomeSlab } from './outcome-slab';

export function WaitingSlab({
  invoice,
  byOperator,
}: {
  invoice: Invoice;
  byOperator: boolean;
}): ReactNode {
  const online = useOnline();
  const { send, busy, failure } = useInvoiceChange(invoice.id);
  return (
    <OutcomeSlab
      tone="brand"
      icon={online ? undefined : 'time-outline'}
      title="Waiting for the payment"
      message={
        byOperator
          ? 'The restaurant has begun paying by card. To void this invoice or record another payment, cancel that first.'
          : 'Your receipt shows here once the bank confirms. If you have not entered a card, resume the payment or cancel it.'
      }
    >
      <FieldNote error={failure} />
      <Button
        kind="caution"
        label="Cancel payment"
        disabled={!online}
        busy={busy}
        onPress={() => send({ verb: 'cancel-payment' })}
      />
    </OutcomeSlab>
  );
}
