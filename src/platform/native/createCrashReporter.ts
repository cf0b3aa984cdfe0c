import { captureException, init } from '@sentry/react-native';
import type { CrashReporter, NetworkMonitor } from '../device';
import { redactCrashEvent } from './redactCrashEvent';

export function createCrashReporter(
  dsn: string | undefined,
  networkMonitor: NetworkMonitor,
): CrashReporter {
  if (!dsn) {
    return { captureException(): void {} };
  }

  let isOnline = true;
  networkMonitor.subscribe(nextIsOnline => {
    isOnline = nextIsOnline;
  });

  init({
    dsn,
    // The native SDKs bypass beforeSend and store events on disk while offline.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeSend: (event, hint) =>
      isOnline ? redactCrashEvent(event, hint.originalException) : null,
  });

  return {
    captureException(error): void {
      captureException(error);
    },
  };
}
