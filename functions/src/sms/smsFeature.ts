import type { ServerFeature } from '../runtime/serverFeature';
import { sendQueuedSms } from './sendQueuedSms';

export const smsFeature: ServerFeature = {
  jobs: {
    sendQueuedSms: { schedule: 'every 1 minutes', runJob: sendQueuedSms },
  },
};
