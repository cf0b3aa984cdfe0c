import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import type { ServerDependencies } from './serverDependencies';

export const BACKGROUND_TIMEOUT_SECONDS = 540;

/** `runJob` must be safe to run twice, because the scheduler delivers at least once. */
export function createScheduledJob(
  dependencies: ServerDependencies,
  schedule: string,
  runJob: (context: ServerContext) => Promise<void>,
): ScheduleFunction {
  return onSchedule(
    { schedule, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
    () => runJob(createServerContext(dependencies)),
  );
}
