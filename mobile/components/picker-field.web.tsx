import { dayOf, startOfDay } from '@tidecall/domain/calendar';
import type { ChangeEvent, CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '@/constants/theme';
import { Field } from './field';
import { Icon } from './icon';
import type { PickerFieldProps } from './picker-field';

const OVER_THE_ICON: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** A field to type in, tidied when it is left. Its icon opens the browser's own picker. */
export function PickerField({
  mode,
  icon,
  instant,
  readable,
  earliest,
  latest,
  write,
  onBlur,
  ...field
}: PickerFieldProps): ReactNode {
  const day = dayOf(instant);
  const clock = new Date(instant - startOfDay(day)).toISOString().slice(11, 16);

  const settle = (): void => {
    if (readable && write(instant) !== field.value) field.onChangeText(write(instant));
    onBlur?.();
  };
  const pick = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    if (!target.value) return;
    field.onChangeText(
      write(mode === 'date' ? startOfDay(target.value) : startOfDay(day) + target.valueAsNumber),
    );
    onBlur?.();
  };

  return (
    <Field
      {...field}
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      onBlur={settle}
      trailing={
        <View style={styles.opener}>
          <Icon name={icon} />
          <input
            aria-hidden
            tabIndex={-1}
            type={mode}
            value={mode === 'date' ? day : clock}
            min={earliest && dayOf(earliest)}
            max={latest && dayOf(latest)}
            onClick={({ currentTarget }) => currentTarget.showPicker()}
            onChange={pick}
            style={OVER_THE_ICON}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  opener: { width: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
