import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { isFailure } from '@/services/http';
import { Choices, type ChoicesProps } from './choices';
import { Field, type FieldProps } from './field';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & FieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormChoices<Values extends FieldValues, Output, T extends string>({
  control,
  name,
  onChosen,
  ...props
}: Bound<Values, Output> &
  Pick<ChoicesProps<T>, 'label' | 'options' | 'nameOf'> & {
    onChosen?: (option: T) => void;
  }): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Choices
      {...props}
      ref={ref}
      chosen={value}
      onChoose={(option) => {
        onChange(option);
        onChosen?.(option);
      }}
      error={fieldState.error?.message}
    />
  );
}

/** Puts a refusal's message at the field that the server blames, if the form has that field. */
export function showAtField<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const isField = (name?: string): name is Path<Values> =>
    name !== undefined && name in form.getValues();
  if (isFailure(error) && isField(error.field)) {
    form.setError(error.field, { message: error.message }, { shouldFocus: true });
  }
}
