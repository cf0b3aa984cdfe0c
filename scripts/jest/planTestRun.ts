import type { EmulatorName } from '../../dev/emulators/emulatorConfig';

/** Starting and warming up an emulator suite costs as much CPU time as several screen test files. */
const APP_FILE_COUNT_PER_SUITE = 8;

export interface TestSelection {
  /** The selected files that import `setUpTestApp`. */
  appFileCount: number;
  /** The selected files that import `setUpTestServer`. */
  serverFileCount: number;
  maxWorkerCount: number;
}

interface TestRunPlan {
  workerCount: number;
  suiteCount: number;
  emulatorNames: EmulatorName[];
}

export function planTestRun({
  appFileCount,
  serverFileCount,
  maxWorkerCount,
}: TestSelection): TestRunPlan {
  if (appFileCount > 0) {
    // Functions and client sign-in serve one project per suite, so workers cannot share a suite.
    const workerCount = Math.min(
      maxWorkerCount,
      Math.ceil(appFileCount / APP_FILE_COUNT_PER_SUITE),
    );
    return {
      workerCount,
      suiteCount: workerCount,
      emulatorNames: ['auth', 'firestore', 'functions'],
    };
  }
  if (serverFileCount > 0) {
    return {
      workerCount: maxWorkerCount,
      suiteCount: 1,
      emulatorNames: ['auth', 'firestore'],
    };
  }
  return { workerCount: maxWorkerCount, suiteCount: 0, emulatorNames: [] };
}
