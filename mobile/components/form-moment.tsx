import type { Tense } from '@tidecall/domain/typed-day';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateField, TimeField } from './date-time-fields';
import { Row } from './layout';
import type { TypedFieldProps } from './picker-field';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  date: Path<Values>;
  time: Path<Values>;
  /** "Cutoff" gives "Cutoff date" and "Cutoff time". */
  label?: string;
  tense?: Tense;
}

/** A change to one half can put the other right, so each checks both. */
function useHalf<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
  name: Path<Values>,
  other: Path<Values>,
): Omit<TypedFieldProps, 'label'> {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: [other] } });
  return {
    ref,
    value: value ?? '',
    onChangeText: onChange,
    onBlur,
    error: fieldState.error?.message,
  };
}

/** A form's date and time, side by side where they fit. */
export function FormMoment<Values extends FieldValues, Output>({
  control,
  date,
  time,
  label,
  tense,
}: Props<Values, Output>): ReactNode {
  const dateProps = useHalf(control, date, time);
  const timeProps = useHalf(control, time, date);
  return (
    <Row wrap gap="m" style={styles.row}>
      <View style={styles.date}>
        <DateField {...dateProps} label={label ? `${label} date` : 'Date'} tense={tense} />
      </View>
      <View style={styles.time}>
        <TimeField {...timeProps} label={label ? `${label} time` : 'Time'} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 172 },
  time: { flexGrow: 1, flexBasis: 144 },
});
