import type { Language } from '../language';
import type { ComplaintStatus } from './complaintStatus';

/** Used by the app's screens and by the server's alert text. */
export const COMPLAINT_STATUS_NAMES: Record<
  Language,
  Record<ComplaintStatus, string>
> = {
  ar: {
    submitted: 'تم التقديم',
    received: 'تم الاستلام',
    in_progress: 'قيد المعالجة',
    resolved: 'تمت المعالجة',
    rejected: 'مرفوضة',
    closed: 'مغلقة',
    withdrawn: 'مسحوبة',
  },
  en: {
    submitted: 'Submitted',
    received: 'Received',
    in_progress: 'In progress',
    resolved: 'Resolved',
    rejected: 'Rejected',
    closed: 'Closed',
    withdrawn: 'Withdrawn',
  },
};
