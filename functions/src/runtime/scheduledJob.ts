import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import type { ServerDependencies } from './serverDependencies';

export const BACKGROUND_TIMEOUT_SECONDS = 540;

export interface ScheduledJob {
  schedule: string;
  /** How often Cloud Scheduler repeats a failed run. */
  retryCount?: number;
  /** Must be safe to run twice, because the scheduler delivers at least once. */
  runJob(context: ServerContext): Promise<void>;
}

export function createJobFunction(
  dependencies: ServerDependencies,
  { runJob, ...options }: ScheduledJob,
): ScheduleFunction {
  return onSchedule(
    { ...options, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
    () => runJob(createServerContext(dependencies)),
  );
}
