import { useState, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { usePalette } from '@/hooks/use-theme';
import { RefreshControl } from './refresh-control';

/** A list's `refreshControl`. It spins for a pull only, never for a poll. */
export function PullToRefresh({
  onRefresh,
  ...props
}: ViewProps & { onRefresh: () => unknown }): ReactNode {
  const palette = usePalette();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = async (): Promise<void> => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  return (
    <RefreshControl
      {...props}
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={palette.brand}
      colors={[palette.brand]}
      progressBackgroundColor={palette.raised}
    />
  );
}
