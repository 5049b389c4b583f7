import { setupListeners } from '@reduxjs/toolkit/query/react';
import { tick } from '@/services/clock';
import { isOnline, watchConnection } from '@/services/connection';
import { watchNetwork } from '@/services/network';
import { watchAwake } from '@/services/wake';
import { persistor, store } from './store';

/** Catches up when the app wakes or the server comes back, and saves when the app leaves. */
export function followDevice(): () => void {
  return setupListeners(store.dispatch, (dispatch, events) => {
    const stops = [
      watchConnection(() => dispatch(isOnline() ? events.onOnline() : events.onOffline())),
      watchNetwork(),
      watchAwake((awake) => {
        dispatch(awake ? events.onFocus() : events.onFocusLost());
        if (awake) tick();
        else void persistor.flush();
      }),
    ];
    return () => stops.forEach((stop) => stop());
  });
}
