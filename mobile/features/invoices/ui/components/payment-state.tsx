import { needsSettling } from '@tidecall/domain/invoice-states';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { asSentence } from '@tidecall/domain/words';
import type { ReactNode } from 'react';
import { correctionWords } from '../../invoice-words';
import { OutcomeSlab } from './outcome-slab';
import { ReceiptSlab } from './receipt-slab';
import { VoidSlab } from './void-slab';
import { WaitingSlab } from './waiting-slab';

interface Props {
  invoice: Invoice;
  byOperator: boolean;
}

/** Nothing, for an invoice that is simply open. */
export function PaymentState(props: Props): ReactNode {
  const { invoice, byOperator } = props;
  const { status, lastAttempt } = invoice;
  const reason = asSentence(lastAttempt?.reason ?? '');

  if (status === 'paid') return <ReceiptSlab invoice={invoice} />;
  if (status === 'void') return <VoidSlab {...props} />;
  if (needsSettling(invoice)) {
    const next = byOperator
      ? 'Put the money right at the processor, then settle it here.'
      : `${invoice.seller.name} has been told. Please don't pay again meanwhile.`;
    return (
      <OutcomeSlab
        tone="bad"
        icon="alert-circle-outline"
        title="Wrong amount charged"
        message={`${reason} ${next}`}
      />
    );
  }
  if (status === 'processing') return <WaitingSlab {...props} />;
  if (lastAttempt?.status !== 'failed') {
    const correction = invoice.corrections.at(-1);
    return (
      correction && (
        <OutcomeSlab
          tone="warning"
          icon="arrow-undo-outline"
          title="Open again"
          message={correctionWords(correction).message}
        />
      )
    );
  }
  return (
    <OutcomeSlab
      tone="bad"
      icon="card-outline"
      title="Card declined"
      message={`${reason} Nothing was charged.`}
    />
  );
}
