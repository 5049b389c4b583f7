import { zodResolver } from '@hookform/resolvers/zod';
import { reversalBar, voidBar } from '@tidecall/domain/invoice-states';
import { reasonSchema, type Invoice } from '@tidecall/domain/schemas/invoices';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormField } from '@/components/form';
import { Slab } from '@/components/slab';
import { Heading, Text } from '@/components/text';
import { ChangeButton } from './change-button';

const UNDOINGS = [
  {
    verb: 'void',
    bar: voidBar,
    heading: 'Something wrong?',
    advice: 'An invoice is never edited. Void it, then enter the delivery again for a new one.',
    label: 'Void invoice',
    question: 'Void this invoice?',
    effect: 'Nothing will be owed on it, and this cannot be undone.',
  },
  {
    verb: 'reverse-payment',
    bar: reversalBar,
    heading: 'Not paid after all?',
    advice: 'Reverse a cheque that bounced, or a payment recorded on the wrong invoice.',
    label: 'Reverse payment',
    question: 'Reverse this payment?',
    effect: 'The invoice will be owed again, by the same due date.',
  },
] as const;

function Undoing({
  invoice,
  undoing,
}: {
  invoice: Invoice;
  undoing: (typeof UNDOINGS)[number];
}): ReactNode {
  const form = useForm({ resolver: zodResolver(reasonSchema) });
  return (
    <Slab>
      <Heading>{undoing.heading}</Heading>
      <Text colour="muted">{undoing.advice}</Text>
      <ChangeButton
        grave
        invoiceId={invoice.id}
        label={undoing.label}
        question={undoing.question}
        message={`${undoing.effect} ${invoice.buyer.name} will be told, with your reason.`}
        form={form}
        changeOf={(data) => ({ verb: undoing.verb, data })}
      >
        <FormField multiline control={form.control} name="reason" label="Reason" />
      </ChangeButton>
    </Slab>
  );
}

/** An operator's way to take back an invoice or its payment, whichever its state allows. */
export function UndoSlab({ invoice }: { invoice: Invoice }): ReactNode {
  const undoing = UNDOINGS.find(({ bar }) => !bar(invoice));
  return undoing && <Undoing key={undoing.verb} invoice={invoice} undoing={undoing} />;
}
