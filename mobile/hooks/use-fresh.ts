import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

export const POLLING = { pollingInterval: 15_000, skipPollingIfUnfocused: true };
const RESTING = { ...POLLING, pollingInterval: 0 };

/** Query options that poll while this screen is the one showing. */
export function usePolling(): typeof POLLING {
  return useIsFocused() ? POLLING : RESTING;
}

/** Asks again each time that the person comes back to this screen. */
export function useRefetchOnReturn(refetch: () => unknown): void {
  const focused = useIsFocused();
  const away = useRef(false);
  useEffect(() => {
    if (focused && away.current) refetch();
    away.current = !focused;
  }, [focused, refetch]);
}
