import { escalateComplaintContract } from '../../../domain/following/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { escalateComplaint, listEscalationReads } from './escalateComplaint';
import { queueOutcomeSms } from './queueOutcomeSms';
import { sendOverdueSummaries } from './sendOverdueSummaries';

export const followingFeature: ServerFeature = {
  callables: [
    defineCallable(
      escalateComplaintContract,
      escalateComplaint,
      listEscalationReads,
    ),
  ],
  jobs: {
    queueOutcomeSms: { schedule: 'every 5 minutes', runJob: queueOutcomeSms },
    // UTC, which is the start of the working day in the Gulf.
    sendOverdueSummaries: {
      schedule: 'every day 04:00',
      // The next scheduled run sends only its own day's summaries.
      retryCount: 3,
      runJob: sendOverdueSummaries,
    },
  },
};
