import type { ServerFeature } from '../runtime/serverFeature';
import { computeDepartmentStatistics } from './computeDepartmentStatistics';

export const statisticsFeature: ServerFeature = {
  jobs: {
    computeDepartmentStatistics: {
      schedule: 'every 24 hours',
      runJob: computeDepartmentStatistics,
    },
  },
};
