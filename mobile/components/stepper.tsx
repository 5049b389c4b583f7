import { LIMITS } from '@tidecall/domain/limits';
import { formatQty, stepQty } from '@tidecall/domain/quantity';
import { readQuantity } from '@tidecall/domain/typed-number';
import type { Unit } from '@tidecall/domain/units';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { FONT, TYPE } from '@/constants/theme';
import { tapFeedback } from '@/services/haptics';
import { IconButton } from './button';
import { Input, InputWell } from './input';

interface Props extends Pick<ViewProps, 'style'> {
  /** What is being counted, such as "Sablefish". */
  label: string;
  unit: Unit;
  step: number;
  /** The least that the minus button goes to: one step, unless told otherwise. */
  least?: number;
  /** As typed. Read it with `readQuantity`. */
  text: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  invalid?: boolean;
  large?: boolean;
}

export function Stepper({
  label,
  unit,
  step,
  least,
  text,
  onChangeText,
  onSubmit,
  invalid,
  large,
  style,
}: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  const qty = readQuantity(text, unit).value;
  const floor = least ?? step;

  const move = (direction: 1 | -1): void => {
    tapFeedback();
    const next = Math.max(floor, stepQty(qty ?? 0, step, direction));
    onChangeText(formatQty(Math.min(next, LIMITS.quantity), unit));
  };
  const settle = (): void => {
    setFocused(false);
    if (qty !== undefined) onChangeText(formatQty(qty, unit));
  };

  return (
    <InputWell focused={focused} invalid={invalid} style={style}>
      <IconButton
        label={`Less ${label}`}
        icon="remove"
        disabled={qty !== undefined && qty <= floor}
        onPress={() => move(-1)}
        style={large && styles.largeButton}
      />
      <Input
        aria-label={`Quantity of ${label}`}
        aria-invalid={invalid}
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={settle}
        onSubmitEditing={onSubmit}
        style={[styles.input, large && styles.largeInput]}
      />
      <IconButton
        label={`More ${label}`}
        icon="add"
        onPress={() => move(1)}
        style={large && styles.largeButton}
      />
    </InputWell>
  );
}

const styles = StyleSheet.create({
  input: { textAlign: 'center', fontFamily: FONT.semibold },
  largeInput: { fontSize: TYPE.title.fontSize },
  largeButton: { minWidth: 72, minHeight: 62 },
});
