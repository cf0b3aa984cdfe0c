import { defineTaskTrigger } from '../runtime/documentTrigger';
import type { ServerFeature } from '../runtime/serverFeature';
import { complaintTaskSchema } from './complaintTask';
import { runComplaintTask } from './runComplaintTask';

export const complaintTaskFeature: ServerFeature = {
  triggers: {
    runComplaintTask: defineTaskTrigger(
      'complaintTasks',
      complaintTaskSchema,
      runComplaintTask,
    ),
  },
};
