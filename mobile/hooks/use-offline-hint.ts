import { useOnline } from './use-online';

/** Why nothing can be changed, while that is so. */
export function useOfflineHint(): string | undefined {
  return useOnline() ? undefined : "You're offline. Reconnect to make changes.";
}
