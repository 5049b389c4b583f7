import { zodResolver } from '@hookform/resolvers/zod';
import { daysBetween, type Day } from '@tidecall/domain/calendar';
import {
  catchFormSchema,
  type CatchDetails,
  type TypedCatch,
} from '@tidecall/domain/schemas/catch-form';
import type { HarvestRequest } from '@tidecall/domain/schemas/harvest';
import { formatDay } from '@tidecall/domain/time-words';
import { readDay } from '@tidecall/domain/typed-day';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { ActionBar } from '@/components/action-bar';
import { Banner } from '@/components/banner';
import { FieldNote } from '@/components/field-note';
import { FormField, showAtField } from '@/components/form';
import { FormMoment } from '@/components/form-moment';
import { Slab } from '@/components/slab';
import { Slabs } from '@/components/slabs';
import { useToday } from '@/hooks/use-clock';
import { serverNow } from '@/services/clock';
import { CatchQuantitySlab } from './catch-quantity-slab';
import { DeckButton } from './deck-button';

interface Props {
  request: HarvestRequest;
  start: TypedCatch;
  saveLabel: string;
  /** Stands above the button, in place of the last failure. */
  hint?: string;
  onChange: (typed: TypedCatch) => void;
  onSave: (details: CatchDetails) => Promise<{ error?: { message?: string } }>;
}

function EarlyWarning({ typedDay, harvestDay }: { typedDay: string; harvestDay: Day }): ReactNode {
  const day = readDay(typedDay, useToday(), 'past').value;
  const early = day ? daysBetween(day, harvestDay) : 0;
  const message = `That is ${early} days before the harvest day, ${formatDay(harvestDay)}. Is it right?`;
  return early > 1 && <Banner icon="calendar-outline" message={message} />;
}

export function CatchForm({ request, start, saveLabel, hint, onChange, onSave }: Props): ReactNode {
  const form = useForm({
    mode: 'onTouched',
    resolver: zodResolver(catchFormSchema(request.unit, serverNow)),
    defaultValues: start,
  });
  const { control, subscribe } = form;
  const { isSubmitting, isSubmitted, errors } = useFormState({ control });
  const typedDay = useWatch({ control, name: 'harvestedOn' });
  const [failure, setFailure] = useState<string>();
  const marked = isSubmitted && Object.keys(errors).length > 0;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => type === 'change' && onChange(values),
      }),
    [subscribe, onChange],
  );

  const submit = form.handleSubmit(async (details) => {
    setFailure(undefined);
    const { error } = await onSave(details);
    showAtField(form, error);
    setFailure(error?.message);
  });

  const unexplained = hint ? undefined : failure;
  return (
    <>
      <Slabs>
        <CatchQuantitySlab request={request} control={control} />
        <Slab>
          <FormMoment control={control} date="harvestedOn" time="harvestedAt" tense="past" />
          <EarlyWarning typedDay={typedDay} harvestDay={request.harvestDay} />
          <FormField control={control} name="area" label="Area" autoCapitalize="words" />
          <FormField control={control} name="method" label="Method" />
          <FormField
            control={control}
            name="vessel"
            label="Vessel or site"
            autoCapitalize="words"
          />
          <FieldNote hint="These go on the card that diners see. Times are Vancouver's." />
        </Slab>
      </Slabs>
      <ActionBar hint={hint} error={marked ? 'Fix the marked fields to save.' : unexplained}>
        <DeckButton label={saveLabel} busy={isSubmitting} onPress={submit} />
      </ActionBar>
    </>
  );
}
