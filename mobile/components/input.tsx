import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { FONT, RADIUS, TARGET, TYPE } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/use-theme';
import { SheetAwareInput } from './sheet-frame';

export type InputProps = ComponentProps<typeof SheetAwareInput>;

/** The bare text of a field. Its well shows the focus. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { muted } = usePalette();
  return (
    <SheetAwareInput placeholderTextColor={muted} {...props} style={[useStyles().input, style]} />
  );
}

export function InputWell({
  focused,
  invalid,
  style,
  ...props
}: ViewProps & { focused: boolean; invalid?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.well, focused && styles.focused, invalid && styles.invalid, style]}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    fontFamily: FONT.medium,
    fontSize: TYPE.large.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.well,
    backgroundColor: palette.well,
    outlineColor: palette.brand,
  },
  focused: {
    borderColor: palette.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineOffset: -2,
  },
  invalid: { borderColor: palette.bad, outlineColor: palette.bad },
}));
