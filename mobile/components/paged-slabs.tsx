import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useNextPage, type PagedQuery } from '@/hooks/use-next-page';
import { useStableOrder } from '@/hooks/use-stable-order';
import { useWidthOf } from '@/hooks/use-width';
import { itemsOf } from '@/store/paging';
import { Button } from './button';
import { FieldNote } from './field-note';
import { Column } from './layout';
import { List } from './list';
import { Loaded } from './loaded';
import { Scene, SceneSlab } from './scene';
import { RowsSkeleton } from './skeleton';
import { Slab } from './slab';

interface Props<T> {
  query: PagedQuery<T>;
  /** Finishes "We couldn't load …". */
  what: string;
  empty: ComponentProps<typeof Scene>;
  /** Slabs that scroll with the list, above and below it, even when it is empty. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Keeps to one column on a desktop, for a list that is read from top to bottom. */
  single?: boolean;
  /** What a pull does, when there is more to ask for than the list. */
  onRefresh?: () => unknown;
  /** One slab. It is recycled for other items, so keep state such as an open sheet in the screen. */
  children: (item: T) => ReactNode;
}

/** The next page comes by itself as the end nears. This is for when it could not. */
function MoreSlab({ query }: { query: PagedQuery<unknown> }): ReactNode {
  return (
    <Slab>
      <FieldNote error={query.error?.message} />
      <Button
        kind="secondary"
        label="Show more"
        busy={query.isFetching}
        onPress={() => query.fetchNextPage()}
      />
    </Slab>
  );
}

/** A screen's body, for a list that grows without end. Give each view of a list its own `key`. */
export function PagedSlabs<T extends { id: string }>({
  query,
  what,
  empty,
  header,
  footer,
  single,
  onRefresh,
  children,
}: Props<T>): ReactNode {
  const columns = useWidthOf('desktop') && !single ? 2 : 1;
  const paddingBottom = useBottomInset();
  const isFocused = useIsFocused();
  const [refreshCount, setRefreshCount] = useState(0);
  const items = useStableOrder(itemsOf(query.currentData), `${isFocused}:${refreshCount}`);
  const refetch = onRefresh ?? query.refetch;
  const refreshList = async (): Promise<void> => {
    await refetch();
    setRefreshCount((count) => count + 1);
  };
  const reachEnd = useNextPage(query);

  return (
    <Loaded query={query} what={what} skeleton={<RowsSkeleton slabs={[2, 2, 2]} />}>
      {() =>
        items.length === 0 && !header && !footer ? (
          <SceneSlab {...empty} onRefresh={refreshList} />
        ) : (
          <View style={styles.frame}>
            <View style={styles.gutters}>
              <List
                key={columns}
                testID="paged-slabs"
                data={items}
                numColumns={columns}
                renderItem={({ item }) => <View style={styles.cell}>{children(item)}</View>}
                onEndReached={reachEnd}
                onEndReachedThreshold={1}
                onRefresh={refreshList}
                contentContainerStyle={{ paddingBottom }}
                ListHeaderComponent={
                  header ? (
                    <Column gap="s" style={styles.cell}>
                      {header}
                    </Column>
                  ) : null
                }
                ListEmptyComponent={
                  <View style={styles.cell}>
                    <Slab>
                      <Scene {...empty} />
                    </Slab>
                  </View>
                }
                ListFooterComponent={
                  query.hasNextPage || footer ? (
                    <Column gap="s" style={styles.cell}>
                      {query.hasNextPage && <MoreSlab query={query} />}
                      {footer}
                    </Column>
                  ) : null
                }
              />
            </View>
          </View>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  gutters: { flex: 1, marginHorizontal: -SPACE.xs },
  cell: { flexGrow: 1, paddingHorizontal: SPACE.xs, paddingBottom: SPACE.s },
});
