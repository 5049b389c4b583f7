import { dayOf } from '@tidecall/domain/calendar';
import { PAYMENT_WORDS } from '@tidecall/domain/invoice-states';
import type { Invoice } from '@tidecall/domain/schemas/invoices';
import { formatDate } from '@tidecall/domain/time-words';
import type { ReactNode } from 'react';
import { Fact } from '@/components/fact';
import { copy } from '@/services/clipboard';
import { OutcomeSlab } from './outcome-slab';

export function ReceiptSlab({ invoice }: { invoice: Invoice }): ReactNode {
  const { paidAt, paymentMethod, paymentRef } = invoice;
  if (!paidAt || !paymentMethod) return null;
  return (
    <OutcomeSlab
      tone="good"
      icon="checkmark-circle"
      title="Receipt"
      message={`Paid in full on ${formatDate(dayOf(Date.parse(paidAt)))}.`}
    >
      {paymentRef !== null && (
        <Fact
          icon={paymentMethod === 'card' ? 'card-outline' : 'cash-outline'}
          label={`${PAYMENT_WORDS[paymentMethod].name} reference`}
          value={paymentRef}
          mark="copy-outline"
          onPress={() => copy('Reference', paymentRef)}
        />
      )}
    </OutcomeSlab>
  );
}
