import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Colour } from '@/constants/theme';
import { FieldNote } from './field-note';
import { Icon, type IconName } from './icon';
import { InputWell } from './input';
import { Column } from './layout';
import { Text } from './text';

interface Props {
  label: string;
  value: string;
}

/** Looks like a field, for a value that is not typed in place. */
export function ValueWell({
  label,
  value,
  icon,
  colour,
  invalid,
}: Props & { icon: IconName; colour?: Colour; invalid?: boolean }): ReactNode {
  return (
    <InputWell focused={false} invalid={invalid} style={styles.well}>
      <Column fill>
        <Text variant={value ? 'caption' : 'large'} colour="muted">
          {label}
        </Text>
        {value !== '' && (
          <Text variant="large" colour={colour}>
            {value}
          </Text>
        )}
      </Column>
      <Icon name={icon} colour={colour} />
    </InputWell>
  );
}

/** Stands in for a field that can no longer change. */
export function LockedField({ label, value, reason }: Props & { reason: string }): ReactNode {
  return (
    <Column accessible gap="xs">
      <ValueWell label={label} value={value} icon="lock-closed-outline" colour="muted" />
      <FieldNote hint={reason} />
    </Column>
  );
}

const styles = StyleSheet.create({
  well: { minHeight: 56, gap: SPACE.s, paddingHorizontal: SPACE.m, paddingVertical: 7 },
});
