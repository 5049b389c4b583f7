import type { ReactNode } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  /** What will happen, and to whom. */
  message: string;
  confirmLabel: string;
  keepLabel: string;
  kind?: 'danger' | 'primary';
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  keepLabel,
  kind = 'danger',
  busy,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button fill kind="secondary" label={keepLabel} onPress={onClose} />
          <Button fill kind={kind} label={confirmLabel} busy={busy} onPress={onConfirm} />
        </>
      }
    >
      <Text colour="muted">{message}</Text>
      {children}
    </Sheet>
  );
}
