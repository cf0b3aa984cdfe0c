import type { ServerFeature } from '../runtime/serverFeature';
import { computeStatistics } from './computeStatistics';

export const statisticsFeature: ServerFeature = {
  jobs: {
    computeStatistics: {
      schedule: 'every 24 hours',
      // A run that stops between its writes leaves lists that differ from the reports.
      retryCount: 3,
      runJob: computeStatistics,
    },
  },
};
