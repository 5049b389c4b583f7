import { zodResolver } from '@hookform/resolvers/zod';
import { PAYMENT_WORDS } from '@tidecall/domain/invoice-states';
import { formatMoney } from '@tidecall/domain/money';
import { directPaymentSchema, type Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormChoices, FormField } from '@/components/form';
import { ChangeButton } from './change-button';

export function RecordPayment({ invoice }: { invoice: Invoice }): ReactNode {
  const form = useForm({ resolver: zodResolver(directPaymentSchema) });
  return (
    <ChangeButton
      invoiceId={invoice.id}
      label="Record payment"
      question={`Received ${formatMoney(invoice.total)}?`}
      message={`${invoice.number} will be paid in full, and ${invoice.buyer.name} will get a receipt.`}
      form={form}
      changeOf={(data) => ({ verb: 'record-payment', data })}
    >
      <FormChoices
        control={form.control}
        name="method"
        label="Paid by"
        options={directPaymentSchema.shape.method.options}
        nameOf={(method) => PAYMENT_WORDS[method].name}
      />
      <FormField
        control={form.control}
        name="reference"
        label="Reference (optional)"
        hint="The number of the cheque or the transfer."
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </ChangeButton>
  );
}
