import { createScheduledJob } from '../runtime/createScheduledJob';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { computeDepartmentStatistics } from './computeDepartmentStatistics';

export function createStatisticsFunctions(dependencies: ServerDependencies) {
  return {
    computeDepartmentStatistics: createScheduledJob(
      dependencies,
      'every 24 hours',
      computeDepartmentStatistics,
    ),
  };
}
