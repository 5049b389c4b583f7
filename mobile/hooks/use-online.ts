import { useSyncExternalStore } from 'react';
import { isOnline, watchConnection } from '@/services/connection';

/** False without a network, and also when the network is up but the server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(watchConnection, isOnline);
}
