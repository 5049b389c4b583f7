import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE, TYPE } from '@/constants/theme';
import { FieldNote } from './field-note';
import { Input, InputWell, type InputProps } from './input';
import { Column } from './layout';
import { Text } from './text';

export interface FieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string;
  /** Stands at the end of the well. */
  trailing?: ReactNode;
}

/** A text field whose label rests inside it, and floats up once there is something to label. */
export function Field({
  label,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...props
}: FieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const floating = focused || Boolean(props.value);
  const paddingTop = 7 + TYPE.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <Column gap="xs">
      <InputWell focused={focused} invalid={Boolean(error)}>
        <Text
          aria-hidden
          numberOfLines={1}
          variant={floating ? 'caption' : 'large'}
          colour="muted"
          style={[styles.label, floating && styles.floating]}
        >
          {label}
        </Text>
        <Input
          {...props}
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { paddingTop }, props.multiline && styles.multiline]}
        />
        {trailing}
      </InputWell>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', top: 16, left: SPACE.m, right: SPACE.m, pointerEvents: 'none' },
  floating: { top: 7 },
  input: { minHeight: 54, paddingHorizontal: SPACE.m, paddingBottom: 7 },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
});
