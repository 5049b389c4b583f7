import type { ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Dialogs are drawn beside the app's root, so whatever must cover them is too. */
export function TopLayer({ children }: { children: ReactNode }): ReactNode {
  return createPortal(
    <div
      aria-live="polite"
      style={{ position: 'fixed', inset: '0 0 auto', zIndex: 10_000, pointerEvents: 'none' }}
    >
      {children}
    </div>,
    document.body,
  );
}
