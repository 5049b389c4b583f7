import { useState } from 'react';
import {
  useFormState,
  type FieldValues,
  type FormState,
  type UseFormReturn,
} from 'react-hook-form';
import { showAtField } from '@/components/form';
import { useOfflineHint } from './use-offline-hint';

/** Options for a form whose `values` may be refreshed from the server while someone types. */
export const KEEP_TYPING = {
  mode: 'onTouched',
  resetOptions: { keepDirtyValues: true, keepDirty: true, keepErrors: true, keepIsSubmitted: true },
} as const;

export type Save<Output> = (output: Output) => Promise<{ error?: unknown }>;

interface Saving {
  submit: () => void;
  busy: boolean;
  dirty: boolean;
  saved: boolean;
  /** Why it cannot be saved just now. */
  offline?: string;
  /** For the action bar, since the field at fault may be out of sight. */
  error?: string;
}

// It takes the whole state, since the form changes `errors` in place, unseen by React Compiler.
function isMarked<Values extends FieldValues>({ isSubmitted, errors }: FormState<Values>): boolean {
  return isSubmitted && Object.keys(errors).length > 0;
}

/** Sends a form once, however often it is submitted, and puts a refusal at its field. */
export function useSaving<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: Save<Output>,
): Saving {
  const state = useFormState({ control: form.control });
  const [saved, setSaved] = useState(false);
  const offline = useOfflineHint();
  const busy = state.isSubmitting || saved;

  const send = form.handleSubmit(async (output) => {
    const { error } = await save(output);
    showAtField(form, error);
    setSaved(!error);
  });

  return {
    submit: () => void (!busy && send()),
    busy,
    dirty: state.isDirty,
    saved,
    offline,
    error: isMarked(state) ? 'Fix the marked fields to save.' : undefined,
  };
}
