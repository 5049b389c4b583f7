import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { Button } from './button';
import { FieldNote } from './field-note';
import { Column } from './layout';
import { PickSheet, type PickSheetProps } from './pick-sheet';
import { Touch } from './touch';
import { ValueWell } from './value-well';

interface Props extends Omit<PickSheetProps, 'footer' | 'onClose'> {
  ref?: Ref<Pick<View, 'focus'>>;
  /** The name of what is picked. */
  shown: string;
  hint?: string;
  error?: string;
  /** The way to make an option that is missing. */
  adding?: { label: string; onPress: () => void };
}

/** A field that is filled from a sheet of options. */
export function PickField({ ref, shown, hint, error, adding, onPick, ...sheet }: Props): ReactNode {
  const opener = useRef<View>(null);
  const [state, setState] = useState<'open' | 'closed'>();
  const close = (): void => setState('closed');
  useImperativeHandle(ref, () => ({ focus: () => opener.current?.focus() }));
  // A dialog whose search box took the focus does not know where to give it back.
  useEffect(() => {
    if (state === 'closed') opener.current?.focus();
  }, [state]);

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
