import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { VANCOUVER_ZONE } from '@tidecall/domain/calendar';
import type { ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useFocusHandle, type FocusHandleRef } from '@/hooks/use-focus-handle';
import { usePalette } from '@/hooks/use-theme';
import { FieldNote } from './field-note';
import { Icon, type IconName } from './icon';
import { InputWell } from './input';
import { Column } from './layout';
import { Text } from './text';
import { Touch } from './touch';

export interface TypedFieldProps {
  ref?: FocusHandleRef;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onBlur?: () => void;
  /** Enter, where the value is typed. */
  onSubmitEditing?: () => void;
  hint?: string;
  error?: string;
}

export interface PickerFieldProps extends TypedFieldProps {
  mode: 'date' | 'time';
  icon: IconName;
  /** Where the picker stands: what the text means if it is `readable`, or else a place to start. */
  instant: number;
  readable: boolean;
  earliest?: number;
  latest?: number;
  write: (instant: number) => string;
}

export function PickerField({ ref, ...props }: PickerFieldProps): ReactNode {
  const { label, value, hint, error, mode, icon, instant, earliest, latest } = props;
  const { brand } = usePalette();
  const viewRef = useFocusHandle(ref);

  const choose = (chosen: number): void => {
    props.onChangeText(props.write(chosen));
    props.onBlur?.();
  };
  const picker = {
    mode,
    value: new Date(instant),
    timeZoneName: VANCOUVER_ZONE,
    minimumDate: earliest === undefined ? undefined : new Date(earliest),
    maximumDate: latest === undefined ? undefined : new Date(latest),
    onChange: ({ type }: DateTimePickerEvent, date?: Date): void => {
      if (type === 'set' && date) choose(date.getTime());
    },
  };
  // Android's picker is a dialog. That of iOS lies in the field, once there is a value to show.
  const inline = Platform.OS === 'ios' && props.readable;
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else choose(instant);
  };

  const well = (
    <InputWell focused={false} invalid={Boolean(error)} style={styles.well}>
      <Column fill style={styles.words}>
        <Text variant="caption" colour="muted">
          {label}
        </Text>
        {inline ? (
          <DateTimePicker
            {...picker}
            display="compact"
            accentColor={brand}
            accessibilityLabel={label}
          />
        ) : (
          <Text variant="large">{value || 'Choose'}</Text>
        )}
      </Column>
      {!inline && <Icon name={icon} />}
    </InputWell>
  );

  return (
    <Column ref={viewRef} gap="xs" collapsable={false}>
      {inline ? (
        well
      ) : (
        <Touch aria-label={`${label}, ${value || 'not chosen'}`} onPress={open}>
          {well}
        </Touch>
      )}
      <FieldNote error={error && !value ? `Choose a ${mode}.` : error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  well: { minHeight: 56, paddingHorizontal: SPACE.m, paddingVertical: 7 },
  words: { alignItems: 'flex-start' },
});
