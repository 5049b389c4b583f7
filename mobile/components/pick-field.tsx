import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useFocusHandle, type FocusHandleRef } from '@/hooks/use-focus-handle';
import { Button } from './button';
import { FieldNote } from './field-note';
import { Column } from './layout';
import { PickSheet, type PickSheetProps } from './pick-sheet';
import { Touch } from './touch';
import { ValueWell } from './value-well';

interface Props extends Omit<PickSheetProps, 'footer' | 'onClose'> {
  ref?: FocusHandleRef;
  /** The name of what is picked. */
  shown: string;
  hint?: string;
  error?: string;
  /** The way to make an option that is missing. */
  adding?: { label: string; onPress: () => void };
}

/** A field that is filled from a sheet of options. */
export function PickField({ ref, shown, hint, error, adding, onPick, ...sheet }: Props): ReactNode {
  const opener = useFocusHandle(ref);
  const [state, setState] = useState<'open' | 'closed'>();
  const close = (): void => setState('closed');
  // A dialog whose search box took the focus does not know where to give it back.
  useEffect(() => {
    if (state === 'closed') opener.current?.focus();
  }, [state, opener]);

  return (
    <Column gap="xs">
      <Touch
        ref={opener}
        aria-label={`${sheet.label}, ${shown || 'not chosen'}`}
        onPress={() => setState('open')}
        style={styles.opener}
      >
        <ValueWell label={sheet.label} value={shown} icon="chevron-down" invalid={Boolean(error)} />
      </Touch>
      <FieldNote error={error} hint={hint} />
      {state === 'open' && (
        <PickSheet
          {...sheet}
          footer={
            adding && (
              <Button
                fill
                kind="secondary"
                icon="add"
                label={adding.label}
                onPress={() => {
                  close();
                  adding.onPress();
                }}
              />
            )
          }
          onPick={(value) => {
            close();
            onPick(value);
          }}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ opener: { borderRadius: RADIUS.control } });
