import type { CrashReporter } from '../platform/device';
import { isUnexpectedError } from './errors';
import { ParseError } from './parseError';

/** Returns a function that reports unexpected errors. A parse error recurs on every read, so each code is reported once. */
export function createErrorReporter(
  crashReporter: CrashReporter,
): (error: unknown) => void {
  const reportedCodes = new Set<string>();
  return error => {
    if (error instanceof ParseError) {
      if (reportedCodes.has(error.code)) {
        return;
      }
      reportedCodes.add(error.code);
    }
    if (isUnexpectedError(error)) {
      crashReporter.captureException(error);
    }
  };
}
