import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { ScrollIntoViewContext } from '@/hooks/use-focus-handle';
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
  const scrollViewRef = useRef<ScrollView>(null);
  // The type of `innerViewRef` does not allow the null that every ref starts with.
  const contentRef = useRef<View>(null) as RefObject<View>;

  const scrollIntoView = (view: View): void =>
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: top - SPACE.l }),
    );

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={scrollViewRef}
        innerViewRef={contentRef}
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
    </ScrollIntoViewContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.s },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  aside: { width: 400 },
});
