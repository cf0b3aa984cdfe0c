import { onCall } from 'firebase-functions/https';
import * as z from 'zod';
import { jobs } from '../../functions/src/features';
import type { HttpsCallableFunction } from '../../functions/src/runtime/callableFunctions';
import { createServerContext } from '../../functions/src/runtime/context';
import { fakeServerDependencies } from './fakeServerDependencies';

/** Runs a scheduled job with its clock started at `startTime`. The emulator has no scheduler. */
export function runJobAt(jobName: string, startTime: Date): Promise<void> {
  const offsetMs = startTime.getTime() - Date.now();
  const context = createServerContext({
    ...fakeServerDependencies,
    getCurrentTime: () => new Date(Date.now() + offsetMs),
  });
  return jobs[jobName].runJob({ ...context, now: startTime });
}

/** The toolbar's callable. It runs every job `offsetMs` from now, and returns the failures. */
export function createRunAllJobsFunction(): HttpsCallableFunction {
  return onCall(async ({ data }) => {
    const { offsetMs } = z.object({ offsetMs: z.number() }).parse(data);
    const failures: string[] = [];
    for (const jobName of Object.keys(jobs)) {
      await runJobAt(jobName, new Date(Date.now() + offsetMs)).catch(error =>
        failures.push(`${jobName}: ${error}`),
      );
    }
    return failures;
  });
}
