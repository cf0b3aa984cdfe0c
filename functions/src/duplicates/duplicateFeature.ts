import {
  linkDuplicateComplaintsContract,
  unlinkDuplicateComplaintContract,
} from '../../../domain/duplicates/contracts';
import { defineCallable } from '../runtime/callable';
import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { applyGroupUpdates } from './applyGroupUpdates';
import { groupUpdateSchema } from './groupUpdate';
import { linkDuplicateComplaints } from './linkDuplicateComplaints';
import { unlinkDuplicateComplaint } from './unlinkDuplicateComplaint';

export const duplicateFeature: ServerFeature = {
  callables: [
    defineCallable(linkDuplicateComplaintsContract, linkDuplicateComplaints),
    defineCallable(unlinkDuplicateComplaintContract, unlinkDuplicateComplaint),
  ],
  triggers: {
    applyGroupUpdates: defineTaskTrigger(
      'groupUpdates',
      groupUpdateSchema,
      applyGroupUpdates,
    ),
  },
};
