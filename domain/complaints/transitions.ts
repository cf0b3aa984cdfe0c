import { DAY_MS } from '../dateTime';
import type { User } from '../users/user';
import type { Complaint } from './complaint';
import type { ComplaintStatus } from './complaintStatus';

export const REOPEN_WINDOW_MS = 14 * DAY_MS;

type ComplaintActor = 'owner' | 'officer' | 'system';

export interface ComplaintTransition {
  name:
    | 'receive'
    | 'start'
    | 'resolve'
    | 'reject'
    | 'withdraw'
    | 'close'
    | 'reopen';
  fromStatus: ComplaintStatus;
  toStatus: ComplaintStatus;
  actor: ComplaintActor;
  isTextRequired?: true;
}

/** The only definition of the lifecycle. The server enforces it and the screens build their buttons from it. */
const COMPLAINT_TRANSITIONS: ComplaintTransition[] = [
  {
    name: 'receive',
    fromStatus: 'submitted',
    toStatus: 'received',
    actor: 'officer',
  },
  {
    name: 'reject',
    fromStatus: 'submitted',
    toStatus: 'rejected',
    actor: 'officer',
    isTextRequired: true,
  },
  {
    name: 'withdraw',
    fromStatus: 'submitted',
    toStatus: 'withdrawn',
    actor: 'owner',
  },
  {
    name: 'start',
    fromStatus: 'received',
    toStatus: 'in_progress',
    actor: 'officer',
  },
  {
    name: 'reject',
    fromStatus: 'received',
    toStatus: 'rejected',
    actor: 'officer',
    isTextRequired: true,
  },
  {
    name: 'resolve',
    fromStatus: 'in_progress',
    toStatus: 'resolved',
    actor: 'officer',
  },
  { name: 'close', fromStatus: 'resolved', toStatus: 'closed', actor: 'owner' },
  {
    name: 'close',
    fromStatus: 'resolved',
    toStatus: 'closed',
    actor: 'system',
  },
  {
    name: 'reopen',
    fromStatus: 'resolved',
    toStatus: 'in_progress',
    actor: 'owner',
    isTextRequired: true,
  },
];

/** Returns null for a user who can neither change the complaint's status nor reply to it. */
export function getComplaintActor(
  complaint: Complaint,
  user: User,
): 'owner' | 'officer' | null {
  if (user.role === 'officer') {
    // An officer must not decide a complaint that they filed as a citizen.
    return user.departmentId === complaint.departmentId &&
      user.id !== complaint.userId
      ? 'officer'
      : null;
  }
  return user.role === 'citizen' && user.id === complaint.userId
    ? 'owner'
    : null;
}

export function listTransitions(
  status: ComplaintStatus,
  actor: ComplaintActor,
): ComplaintTransition[] {
  return COMPLAINT_TRANSITIONS.filter(
    transition =>
      transition.fromStatus === status && transition.actor === actor,
  );
}

const FORWARD_TRANSITIONS = COMPLAINT_TRANSITIONS.filter(({ name }) =>
  ['receive', 'start', 'resolve'].includes(name),
);

/** Returns an officer's consecutive transitions between two statuses, or none if `toStatus` does not follow `fromStatus`. */
export function listForwardTransitions(
  fromStatus: ComplaintStatus,
  toStatus: ComplaintStatus,
): ComplaintTransition[] {
  const firstIndex = FORWARD_TRANSITIONS.findIndex(
    transition => transition.fromStatus === fromStatus,
  );
  const lastIndex = FORWARD_TRANSITIONS.findIndex(
    transition => transition.toStatus === toStatus,
  );
  return firstIndex < 0
    ? []
    : FORWARD_TRANSITIONS.slice(firstIndex, lastIndex + 1);
}

export function isRejectable({ status }: Complaint): boolean {
  return listTransitions(status, 'officer').some(
    ({ name }) => name === 'reject',
  );
}

export function getReopenDeadline(resolvedAt: Date): Date {
  return new Date(resolvedAt.getTime() + REOPEN_WINDOW_MS);
}

export function isWithinReopenWindow(
  { resolvedAt }: Complaint,
  now: Date,
): boolean {
  return resolvedAt !== null && now < getReopenDeadline(resolvedAt);
}

export function countReopenings(statusHistory: { status: string }[]): number {
  return statusHistory.filter(
    ({ status }, index) =>
      status === 'in_progress' &&
      statusHistory[index - 1]?.status === 'resolved',
  ).length;
}
