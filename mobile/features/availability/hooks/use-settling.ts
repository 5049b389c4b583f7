import { useCallback, useEffect, useReducer } from 'react';
import { watchAwake } from '@/services/wake';

export interface Settling {
  /** Goes up at each moment when the list may be sorted afresh. */
  settled: number;
  settle: () => void;
  refresh: () => Promise<void>;
}

/** The moments at which a person expects a fresh list: on opening, on waking, and after a pull. */
export function useSettling(refetch: () => Promise<unknown>): Settling {
  const [settled, settle] = useReducer((count: number) => count + 1, 0);
  const refresh = useCallback(() => refetch().then(settle), [refetch]);

  // A fetch is already under way at both moments, and this joins it.
  useEffect(() => {
    void refresh();
    return watchAwake((awake) => {
      if (!awake) return;
      settle();
      void refresh();
    });
  }, [refresh]);

  return { settled, settle, refresh };
}
