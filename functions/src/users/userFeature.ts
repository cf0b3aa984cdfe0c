import * as z from 'zod';
import {
  deleteAccountContract,
  revokeSessionsContract,
  setStaffRoleContract,
} from '../../../domain/users/contracts';
import { completeAccountDeletions } from '../accountDeletion/completeAccountDeletions';
import { deleteAccount } from '../accountDeletion/deleteAccount';
import { eraseAccountData } from '../accountDeletion/eraseAccountData';
import { defineCallable } from '../runtime/callable';
import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { revokeSessions } from './revokeSessions';
import { setStaffRole } from './staffRoles';

export const userFeature: ServerFeature = {
  callables: [
    defineCallable(setStaffRoleContract, setStaffRole),
    defineCallable(revokeSessionsContract, revokeSessions),
    defineCallable(deleteAccountContract, deleteAccount),
  ],
  triggers: {
    eraseAccountData: defineTaskTrigger(
      'accountDeletions',
      z.object({ id: z.string() }),
      eraseAccountData,
    ),
  },
  jobs: {
    completeAccountDeletions: {
      schedule: 'every 24 hours',
      runJob: completeAccountDeletions,
    },
  },
};
