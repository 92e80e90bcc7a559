import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { CrashReportsAdapter } from '@/services/adapters';
import { redactError } from '@/services/native/redactError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

export function createCrashReportsAdapter(): CrashReportsAdapter {
  // This call installs Crashlytics's global error handler, which would send an error's message.
  const crashlytics = getCrashlytics();
  const recordRedactedError = (error: unknown) => recordError(crashlytics, redactError(error));

  // A debug build collects nothing, and keeps its errors whole for the developer.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
    // Crashlytics tracks only the rejections of a Promise polyfill that Hermes does not use.
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => recordRedactedError(reason),
    });
  }

  return {
    recordError: recordRedactedError,
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
  };
}
