import { useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { FieldNote } from '@/components/field-note';
import { useOnline } from '@/hooks/use-online';
import { useInvoiceChange } from '../../hooks/use-invoice-change';
import type { InvoiceChange } from '../../invoices-api';

interface Props<Values extends FieldValues, Output> {
  invoiceId: string;
  label: string;
  question: string;
  /** What will happen, and who is told. */
  message: string;
  /** Takes something away, where the others are the screen's main action. */
  grave?: boolean;
  /** It outlives the sheet, so closing that loses nothing typed. */
  form: UseFormReturn<Values, unknown, Output>;
  changeOf: (data: Output) => InvoiceChange;
  /** The form's fields. */
  children: ReactNode;
}

/** A button that asks an operator for a change's details, and then makes it. */
export function ChangeButton<Values extends FieldValues, Output>({
  invoiceId,
  label,
  question,
  message,
  grave,
  form,
  changeOf,
  children,
}: Props<Values, Output>): ReactNode {
  const online = useOnline();
  const { send, busy, failure } = useInvoiceChange(invoiceId);
  const [asking, setAsking] = useState(false);
  const submit = form.handleSubmit(async (data) => {
    if (await send(changeOf(data))) setAsking(false);
  });

  return (
    <>
      <Button
        fill={!grave}
        kind={grave ? 'caution' : 'primary'}
        label={label}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={question}
          message={message}
          keepLabel="Not now"
          confirmLabel={label}
          kind={grave ? 'danger' : 'primary'}
          busy={busy}
          onConfirm={submit}
          onClose={() => setAsking(false)}
        >
          {children}
          <FieldNote error={failure} />
        </ConfirmSheet>
      )}
    </>
  );
}
