import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { Button } from './button';
import { List, type ListRef } from './list';
import { Scene } from './scene';
import { TallSlab } from './slab';

interface Props<T> {
  /** What the search and the filters leave. */
  matches: readonly T[];
  /** Names the search and the filters. The list goes back to its top when this changes. */
  view: string;
  columns?: number;
  header?: ReactElement;
  onShowAll: () => void;
  onRefresh: () => unknown;
  /** One row. It is recycled for other items, so it should keep no state. */
  children: (item: T) => ReactNode;
}

/** A screen's body, for a list that comes whole and is searched on the device. */
export function RowList<T extends { id: string }>({
  matches,
  view,
  columns = 1,
  header,
  onShowAll,
  onRefresh,
  children,
}: Props<T>): ReactNode {
  const list = useRef<ListRef<T>>(null);
  const paddingBottom = SPACE.s + useBottomInset();
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);

  return (
    <TallSlab>
      <List
        key={columns}
        ref={list}
        data={matches}
        numColumns={columns}
        renderItem={({ item }) => <View style={styles.cell}>{children(item)}</View>}
        onRefresh={onRefresh}
        contentContainerStyle={{ paddingTop: SPACE.s, paddingBottom }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Scene picture="net" title="Nothing matches" message="Try another word, or see them all.">
            <Button label="Show all" onPress={onShowAll} />
          </Scene>
        }
      />
    </TallSlab>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
});
