import { isApiKeyId } from '../../../domain/apiKeys/apiKey';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { User } from '../../../domain/users/user';

/** The assignee after `fields` are applied: a transfer removes them, and starting work assigns its author, except to a duplicate. */
export function deriveAssigneeId(
  complaint: Complaint,
  fields: Partial<Complaint>,
  author: User | null,
): string | null {
  const { assigneeId, departmentId } = { ...complaint, ...fields };
  if (departmentId !== complaint.departmentId) {
    return null;
  }
  const isStartedByOfficer =
    fields.status === 'in_progress' &&
    complaint.primaryComplaintId === null &&
    author?.role === 'officer' &&
    !isApiKeyId(author.id) &&
    author.id !== complaint.userId;
  return assigneeId ?? (isStartedByOfficer ? author.id : null);
}
