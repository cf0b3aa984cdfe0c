import { defineDocumentTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { complaintTaskSchema } from './complaintTask';
import { resumeComplaintTasks, runComplaintTask } from './runComplaintTask';

export const complaintTaskFeature: ServerFeature = {
  triggers: {
    runComplaintTask: defineDocumentTrigger(
      'complaintTasks/{taskId}',
      complaintTaskSchema,
      runComplaintTask,
    ),
  },
  jobs: {
    resumeComplaintTasks: {
      schedule: 'every 24 hours',
      runJob: resumeComplaintTasks,
    },
  },
};
