import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, TARGET } from '@/constants/theme';
import { defineStyles } from '@/hooks/use-theme';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { SheetFrame } from './sheet-frame';
import { Heading } from './text';

interface Props {
  title: string;
  /** Stands beside the title, in place of the close button. */
  action?: ReactNode;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Open for as long as it is mounted. On phones its content is drawn outside the navigator, so it
 * cannot use navigation hooks.
 */
export function Sheet({ title, action, footer, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(SPACE.l, useSafeAreaInsets().bottom);
  return (
    <SheetFrame
      label={title}
      onClose={onClose}
      footer={<Row style={[styles.footer, { paddingBottom }]}>{footer}</Row>}
    >
      <Row style={styles.title}>
        <Column fill>
          <Heading variant="heading">{title}</Heading>
        </Column>
        {action ?? (
          <IconButton
            label={`Close ${title}`}
            icon="close"
            colour="muted"
            onPress={onClose}
            style={styles.close}
          />
        )}
      </Row>
      <Column gap="l" style={styles.content}>
        {children}
      </Column>
    </SheetFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  title: { minHeight: TARGET, paddingHorizontal: SPACE.l },
  close: { marginRight: -SPACE.s },
  content: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  footer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, backgroundColor: palette.slab },
}));
