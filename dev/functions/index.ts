import { createFunctions } from '../../functions/src/createFunctions';
import { initialiseRuntime } from '../../functions/src/runtime/initialiseRuntime';
import { createBenchmarkFunctions } from './createBenchmarkFunctions';
import { fakeServerDependencies } from './fakeServerDependencies';
import { readSamplePhoto } from './readSamplePhoto';
import { createRunAllJobsFunction } from './runJobs';

initialiseRuntime([]);

export default {
  ...createFunctions({
    ...fakeServerDependencies,
    mediaStorage: {
      ...fakeServerDependencies.mediaStorage,
      readPhoto: readSamplePhoto,
    },
  }),
  ...createBenchmarkFunctions(),
  runAllJobs: createRunAllJobsFunction(),
};
