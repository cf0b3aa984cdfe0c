import {
  deleteDistrictContract,
  importDistrictsContract,
  saveDistrictContract,
} from '../../../domain/districts/contracts';
import { districtBackfillSchema } from '../../../domain/districts/districtBackfill';
import { defineCallable } from '../runtime/callable';
import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import {
  backfillDistrictIds,
  finaliseDistrictBackfills,
} from './backfillDistrictIds';
import {
  deleteDistrict,
  importDistricts,
  saveDistrict,
} from './manageDistricts';

export const districtFeature: ServerFeature = {
  callables: [
    defineCallable(saveDistrictContract, saveDistrict),
    defineCallable(deleteDistrictContract, deleteDistrict),
    defineCallable(importDistrictsContract, importDistricts),
  ],
  triggers: {
    backfillDistrictIds: defineTaskTrigger(
      'districtBackfills',
      districtBackfillSchema,
      backfillDistrictIds,
      { isRetainedAfterCompletion: true },
    ),
  },
  jobs: {
    finaliseDistrictBackfills: {
      schedule: 'every 15 minutes',
      runJob: finaliseDistrictBackfills,
    },
  },
};
