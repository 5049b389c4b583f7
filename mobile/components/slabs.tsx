import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useWidthOf } from '@/hooks/use-width';
import { Column } from './layout';
import { PullToRefresh } from './pull-to-refresh';

interface Props {
  children: ReactNode;
  /** Slabs that follow on a phone, and stand beside the rest on a desktop. */
  aside?: ReactNode;
  onRefresh?: () => unknown;
}

/** A screen's scrolling body. */
export function Slabs({ children, aside, onRefresh }: Props): ReactNode {
  const wide = useWidthOf('desktop');
  const paddingBottom = SPACE.s + useBottomInset();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[styles.content, wide && styles.sideBySide, { paddingBottom }]}
    >
      <Column gap="s" fill={wide}>
        {children}
      </Column>
      {aside && (
        <Column gap="s" style={wide && styles.aside}>
          {aside}
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.s },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  aside: { width: 400 },
});
