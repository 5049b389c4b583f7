import { useState, type ComponentProps, type ReactNode } from 'react';
import { announce } from '@/services/announce';
import { ConfirmSheet } from './confirm-sheet';
import { FieldNote } from './field-note';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'busy' | 'onConfirm'> {
  change: () => PromiseLike<{ error?: { message?: string } }>;
  /** The toast for when it has gone through. */
  done: string;
  onDone?: () => void;
}

/** Asks, makes the change, and closes. It stays open to show a refusal. */
export function ChangeSheet({ change, done, onDone, children, ...sheet }: Props): ReactNode {
  const [{ busy, failure }, setAttempt] = useState<{ busy?: boolean; failure?: string }>({});

  const confirm = async (): Promise<void> => {
    setAttempt({ busy: true });
    const { error } = await announce(change(), done);
    if (error) return setAttempt({ failure: error.message });
    sheet.onClose();
    onDone?.();
  };

  return (
    <ConfirmSheet {...sheet} busy={busy} onConfirm={confirm}>
      {children}
      <FieldNote error={failure} />
    </ConfirmSheet>
  );
}
