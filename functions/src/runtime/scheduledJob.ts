import {
  onSchedule,
  type ScheduleFunction,
} from 'firebase-functions/scheduler';
import { createServerContext, type ServerContext } from './context';
import type { ServerDependencies } from './serverDependencies';

export const BACKGROUND_TIMEOUT_SECONDS = 540;

export interface ScheduledJob {
  schedule: string;
  /** Must be safe to run twice, because the scheduler delivers at least once. */
  runJob(context: ServerContext): Promise<void>;
}

export function createJobFunction(
  dependencies: ServerDependencies,
  { schedule, runJob }: ScheduledJob,
): ScheduleFunction {
  return onSchedule(
    { schedule, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS },
    () => runJob(createServerContext(dependencies)),
  );
}
