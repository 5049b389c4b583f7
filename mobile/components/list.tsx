import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ListCell } from './list-cell';
import { PullToRefresh } from './pull-to-refresh';

export type ListRef<T> = FlashListRef<T>;

interface Props<T> extends Omit<FlashListProps<T>, 'onRefresh'> {
  ref?: Ref<ListRef<T>>;
  onRefresh: () => unknown;
}

// It would otherwise chase a row to wherever a new sort puts it, and hide a new first one.
const STAY_PUT = { disabled: true };

/** Draws only the rows in view, and reuses each for other records as it scrolls. */
export function List<T extends { id: string }>({
  onRefresh,
  renderItem,
  ...props
}: Props<T>): ReactNode {
  return (
    <FlashList
      keyExtractor={({ id }) => id}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      // FlashList keeps the rows of a deferred render that React put aside, and so can run past the data.
      renderItem={(row) => (row.item && renderItem?.(row)) ?? null}
      {...props}
    />
  );
}
