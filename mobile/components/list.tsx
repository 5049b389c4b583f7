import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import type { LayoutChangeEvent, ViewProps } from 'react-native';
import { ListCell } from './list-cell';
import { PullToRefresh } from './pull-to-refresh';

export type ListRef<T> = FlashListRef<T>;

interface Props<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  ref?: Ref<ListRef<T>>;
  onRefresh: () => unknown;
}

// It would otherwise chase a row to wherever a new sort puts it, and hide a new first one.
const STAY_PUT = { disabled: true };

/** Layout events are asynchronous, and FlashList throws on one whose `index` is no longer in the data. */
function BoundsCheckedCell({ onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listContext = useFlashListContext();
  const handleLayout = (event: LayoutChangeEvent): void => {
    const isInBounds = listContext?.getRef()?.getLayout(props.index) !== undefined;
    if (isInBounds) onLayout?.(event);
  };
  return <ListCell {...props} onLayout={handleLayout} />;
}

/** Draws only the rows in view, and reuses each for other records as it scrolls. */
export function List<T extends { id: string }>({ onRefresh, ...props }: Props<T>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      CellRendererComponent={BoundsCheckedCell}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      {...props}
    />
  );
}
