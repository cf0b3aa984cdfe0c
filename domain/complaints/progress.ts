import type { Complaint } from './complaint';
import { isReopeningEvent, type ComplaintEvent } from './complaintEvent';
import type { ComplaintStatus } from './complaintStatus';

const PROGRESS_STATUSES: ComplaintStatus[] = [
  'submitted',
  'received',
  'in_progress',
  'resolved',
];

interface ProgressStep {
  status: ComplaintStatus;
  /** Null for a step that has not been reached. */
  reachedAt: Date | null;
}

/** A rejection or withdrawal replaces the remaining steps, and a reopening clears the last one. */
export function listProgressSteps({
  status: currentStatus,
  statusHistory,
}: Pick<Complaint, 'status' | 'statusHistory'>): ProgressStep[] {
  const reachedAtByStatus = new Map(
    statusHistory.map(({ status, changedAt }) => [status, changedAt]),
  );
  if (currentStatus === 'in_progress') {
    reachedAtByStatus.delete('resolved');
  }
  const statuses =
    currentStatus === 'rejected' || currentStatus === 'withdrawn'
      ? [...reachedAtByStatus.keys()]
      : PROGRESS_STATUSES;
  return statuses.map(status => ({
    status,
    reachedAt: reachedAtByStatus.get(status) ?? null,
  }));
}

export function isDepartmentMessage({
  authorRole,
  text,
  photos,
}: ComplaintEvent): boolean {
  return (
    (authorRole === 'officer' || authorRole === 'admin') &&
    (text !== null || photos.length > 0)
  );
}

/** Returns the newest of the department's messages, or the resolution or reopening that supersedes it. */
export function findLatestDepartmentUpdate(
  newestFirstEvents: ComplaintEvent[],
): ComplaintEvent | undefined {
  return newestFirstEvents.find(
    event =>
      isDepartmentMessage(event) ||
      event.toStatus === 'resolved' ||
      isReopeningEvent(event),
  );
}
