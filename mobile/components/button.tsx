import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL, RADIUS, SPACE, TARGET, type Colour } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { useWidthOf } from '@/hooks/use-width';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch, type TouchProps } from './touch';

const KINDS = {
  primary: { ink: 'onFill', ground: 'brandFill' },
  secondary: { ink: 'brand', ground: 'well' },
  caution: { ink: 'bad', ground: 'well' },
  danger: { ink: 'onFill', ground: 'urgent' },
  add: { ink: 'onAdd', ground: 'add' },
  well: { ink: 'text', ground: 'well' },
  bare: { ink: 'text', ground: 'clear' },
} as const satisfies Record<string, { ink: Colour; ground: Colour }>;

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
}

interface ButtonProps extends Props {
  icon?: IconName;
  /** Shows a spinner, and takes no second tap. */
  busy?: boolean;
  /** Shares a row's width with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  fill,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const roomy = useWidthOf('phone');
  const { ink, ground } = disabled ? ({ ink: 'muted', ground: 'line' } as const) : KINDS[kind];
  return (
    <Touch
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, { backgroundColor: palette[ground] }, fill && styles.fill, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <Text variant={roomy ? 'lead' : 'strong'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  icon,
  kind = 'bare',
  colour,
  style,
  ...props
}: Props & { icon: IconName; colour?: Colour }): ReactNode {
  const { ink, ground } = KINDS[kind];
  const backgroundColor = usePalette()[ground];
  return (
    <Touch
      {...props}
      aria-label={label}
      style={[styles.square, { backgroundColor }, props.disabled && styles.faded, style]}
    >
      <Icon name={icon} size={22} colour={colour ?? ink} />
    </Touch>
  );
}

export function TextButton({
  label,
  colour = 'brand',
  style,
  ...props
}: Omit<Props, 'kind'> & { colour?: Colour }): ReactNode {
  return (
    <Touch {...props} style={[styles.square, style]}>
      <Text variant="strong" colour={props.disabled ? 'muted' : colour}>
        {label}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  fill: { flex: 1, paddingHorizontal: SPACE.s },
  label: { flexShrink: 1, textAlign: 'center' },
  square: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  faded: { opacity: 0.35 },
});
