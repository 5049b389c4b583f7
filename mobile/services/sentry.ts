import { captureException, init, type ErrorEvent } from '@sentry/react-native';
import type { User } from '@tidecall/domain/schemas/accounts';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export { captureException };

/** Names what may leave. The page's address, for one, can hold a sign-in code. */
function bareReport(event: ErrorEvent, user: User | null): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment } = event;
  const { exception, sdk, debug_meta } = event;
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment },
    ...{ exception, sdk, debug_meta },
    tags: { os: Platform.OS, role: user?.role, id: user?.id },
  };
}

export function startSentry(dsn: string, currentUser: () => User | null): void {
  init({
    dsn,
    release: `tidecall@${Constants.expoConfig?.version}`,
    // The native side describes the device, keeps reports for later, and bypasses `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: (event) => bareReport(event, currentUser()),
  });
}
