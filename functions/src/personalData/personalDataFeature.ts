import {
  countExpiredRecordsContract,
  exportPersonalDataContract,
} from '../../../domain/personalData/contracts';
import { applyRetention } from '../retention/applyRetention';
import { countExpiredRecords } from '../retention/countExpiredRecords';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { exportPersonalData } from './exportPersonalData';

export const personalDataFeature: ServerFeature = {
  callables: [
    defineCallable(exportPersonalDataContract, exportPersonalData),
    defineCallable(countExpiredRecordsContract, countExpiredRecords),
  ],
  jobs: {
    applyRetention: { schedule: 'every 24 hours', runJob: applyRetention },
  },
};
