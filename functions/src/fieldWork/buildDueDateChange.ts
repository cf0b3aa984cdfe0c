import type { Complaint } from '../../../domain/complaints/complaint';
import type { User } from '../../../domain/users/user';
import type { ComplaintChange } from '../complaints/changeComplaint';

export function buildDueDateChange(
  author: User,
  fields: Partial<Complaint>,
  text: string | null,
): ComplaintChange {
  return {
    author,
    fields,
    event: { kind: 'due_date_change', text, dueLocalDate: fields.dueLocalDate },
    ownerNotificationKind: 'complaint_due_date_revised',
  };
}
