import type { ServerFeature } from '../runtime/serverFeature';
import { computeStatistics } from './computeStatistics';

export const statisticsFeature: ServerFeature = {
  jobs: {
    computeStatistics: {
      schedule: 'every 24 hours',
      runJob: computeStatistics,
    },
  },
};
