import type { ReactNode } from 'react';
import { RADIUS, SPACE, TARGET } from '@/constants/theme';
import { useFocusHandle, type FocusHandleRef } from '@/hooks/use-focus-handle';
import { defineStyles } from '@/hooks/use-theme';
import { FieldNote } from './field-note';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touch } from './touch';

export interface ChoicesProps<T extends string> {
  ref?: FocusHandleRef;
  label: string;
  options: readonly T[];
  nameOf?: (option: T) => string;
  /** One option makes them radio buttons; a list makes them checkboxes. */
  chosen: T | readonly T[] | undefined;
  onChoose: (option: T) => void;
  error?: string;
}

export function Choices<T extends string>({
  ref,
  label,
  options,
  nameOf,
  chosen,
  onChoose,
  error,
}: ChoicesProps<T>): ReactNode {
  const styles = useStyles();
  const viewRef = useFocusHandle(ref);
  const several = typeof chosen === 'object';
  return (
    <Column ref={viewRef} gap="s" collapsable={false} tabIndex={-1}>
      <Text variant="strong">{label}</Text>
      <Row wrap role={several ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map((option) => {
          const checked = several ? chosen.includes(option) : chosen === option;
          return (
            <Touch
              key={option}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={checked}
              onPress={() => onChoose(option)}
              style={[styles.choice, checked && styles.checked]}
            >
              {checked && <Icon name="checkmark" size={16} colour="brand" />}
              <Text
                variant={checked ? 'strong' : 'body'}
                colour={checked ? 'brand' : 'text'}
                style={styles.name}
              >
                {nameOf ? nameOf(option) : option}
              </Text>
            </Touch>
          );
        })}
      </Row>
      <FieldNote error={error} />
    </Column>
  );
}

const useStyles = defineStyles((palette) => ({
  choice: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: palette.line,
  },
  checked: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  name: { flexShrink: 1 },
}));
