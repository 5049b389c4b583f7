import { sessionStarted } from '@/features/session/session-slice';
import { restoreClock } from '@/services/clock';
import { currentToken, restoreToken } from '@/services/token';
import { sessionEnded } from './session-events';
import { rehydrated, store } from './store';

/** Reads back everything that the device has kept. */
export async function restore(): Promise<void> {
  await Promise.all([rehydrated, restoreToken(), restoreClock()]);
  if (currentToken()) store.dispatch(sessionStarted());
  else if (store.getState().session.user) store.dispatch(sessionEnded('expired'));
}
