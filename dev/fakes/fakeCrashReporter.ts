import type { CrashReporter } from '../../src/platform/device';

export interface FakeCrashReporter extends CrashReporter {
  errors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const errors: unknown[] = [];
  return {
    errors,
    captureException(error) {
      errors.push(error);
    },
  };
}
