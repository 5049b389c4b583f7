import { useEffect } from 'react';
import { selectUser } from '@/features/session/session-slice';
import { useOnline } from '@/hooks/use-online';
import { startCrashReports } from '@/services/crash-reports';
import { store } from '@/store/store';

/** The server names the address, so an operator turns reports on without building the app. */
export function useCrashReports(dsn: string | null | undefined): void {
  const online = useOnline();
  useEffect(() => {
    if (dsn && online) void startCrashReports(dsn, () => selectUser(store.getState()));
  }, [dsn, online]);
}
