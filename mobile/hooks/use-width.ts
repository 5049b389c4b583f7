import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { BREAKPOINT } from '@/constants/theme';

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window is at least as wide as that kind of device. */
export function useWidthOf(device: keyof typeof BREAKPOINT): boolean {
  return useSyncExternalStore(
    watchWindow,
    () => Dimensions.get('window').width >= BREAKPOINT[device],
  );
}
