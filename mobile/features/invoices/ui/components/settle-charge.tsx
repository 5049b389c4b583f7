import { zodResolver } from '@hookform/resolvers/zod';
import { settlementSchema, type Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormChoices, FormField } from '@/components/form';
import { ChangeButton } from './change-button';

const OUTCOMES = {
  paid: 'Paid: the difference is made good',
  open: 'Open: the charge is refunded',
};

export function SettleCharge({ invoice }: { invoice: Invoice }): ReactNode {
  const form = useForm({ resolver: zodResolver(settlementSchema) });
  return (
    <ChangeButton
      invoiceId={invoice.id}
      label="Settle charge"
      question="How was it put right?"
      message={`This moves no money, so do that at the processor first. ${invoice.buyer.name} will be told, and can see your reason.`}
      form={form}
      changeOf={(data) => ({ verb: 'settle', data })}
    >
      <FormChoices
        control={form.control}
        name="outcome"
        label="The invoice is now"
        options={settlementSchema.shape.outcome.options}
        nameOf={(outcome) => OUTCOMES[outcome]}
      />
      <FormField multiline control={form.control} name="reason" label="Reason" />
    </ChangeButton>
  );
}
