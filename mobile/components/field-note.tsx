import type { ReactNode } from 'react';
import { Text } from './text';

/** What stands under a control: its error if it has one, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="label" colour="bad">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="caption" colour="muted">
      {hint}
    </Text>
  ) : null;
}
