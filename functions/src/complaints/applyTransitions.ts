import type { Complaint } from '../../../domain/complaints/complaint';
import type { ComplaintStatus } from '../../../domain/complaints/complaintStatus';
import { getOriginalDueAt } from '../../../domain/complaints/dueDate';
import {
  listForwardTransitions,
  type ComplaintTransition,
} from '../../../domain/complaints/transitions';
import { DAY_MS } from '../../../domain/dateTime';
import type { Attachment } from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';
import type { AtomicWriter } from '../database/documents';
import { prefetchReads } from '../database/prefetch';
import {
  buildReopenedDeadline,
  listReopenedDeadlineReads,
} from '../deadlines/buildReopenedDeadline';
import type { CallerContext } from '../runtime/context';
import { buildOfficersQuery } from '../users/listStaff';
import {
  buildStatusChange,
  changeComplaint,
  findOwner,
} from './changeComplaint';

interface TransitionContent {
  /** A fixed id, by which a replay is recognised. */
  eventId?: string;
  text?: string | null;
  rating?: number | null;
  resolutionNote?: string | null;
  /** Already verified. */
  resolutionPhoto?: Attachment | null;
}

/** Returns the fields, other than the status, that a transition changes. */
async function buildFieldChanges(
  context: CallerContext,
  complaint: Complaint,
  transition: ComplaintTransition,
  content: TransitionContent,
): Promise<Partial<Complaint>> {
  const { now } = context;
  switch (transition.name) {
    case 'resolve':
      return {
        hasUnansweredReply: false,
        resolvedAt: now,
        resolutionDays:
          (now.getTime() - complaint.createdAt.getTime()) / DAY_MS,
        isResolvedOnTime: now < getOriginalDueAt(complaint),
        resolutionNote: content.resolutionNote ?? null,
        resolutionPhoto: content.resolutionPhoto ?? null,
      };
    case 'reopen':
      return {
        ...(await buildReopenedDeadline(context, complaint)),
        hasUnansweredReply: true,
        resolvedAt: null,
        resolutionDays: null,
        isResolvedOnTime: null,
        resolutionNote: null,
        resolutionPhoto: null,
      };
    case 'close':
      return { hasUnansweredReply: false, rating: content.rating ?? null };
    default:
      return {
        hasUnansweredReply: complaint.hasUnansweredReply && !content.text,
      };
  }
}

/**
 * Adds consecutive `transitions` to one commit, each with its event and inbox item. Only the last
 * has `content` and alerts the owner. It reads nothing through `writer`, so a transaction can call
 * it for several complaints. Resolves to the changed complaint.
 */
export async function applyTransitions(
  callerContext: CallerContext,
  writer: AtomicWriter,
  complaint: Complaint,
  transitions: ComplaintTransition[],
  content: TransitionContent,
): Promise<Complaint> {
  const context =
    transitions[0]?.name === 'reopen'
      ? await prefetchReads(callerContext, [
          ...listReopenedDeadlineReads(callerContext, complaint),
          buildOfficersQuery(callerContext, complaint.departmentId),
        ])
      : callerContext;
  const owner = await findOwner(context, complaint.userId, context.caller);
  let changedComplaint = complaint;
  for (const [index, transition] of transitions.entries()) {
    const isLast = index === transitions.length - 1;
    const stepContent = isLast ? content : {};
    const { eventId, text = null } = stepContent;
    // The timeline and the inbox sort by `createdAt`, so each step is 1 ms after the previous one.
    const stepContext = {
      ...context,
      now: new Date(context.now.getTime() + index),
    };
    const fields = {
      ...(await buildFieldChanges(
        stepContext,
        changedComplaint,
        transition,
        stepContent,
      )),
      status: transition.toStatus,
    };
    changedComplaint = await changeComplaint(
      stepContext,
      writer,
      changedComplaint,
      {
        ...buildStatusChange(context.caller, fields, text),
        event: { ...(eventId && { id: eventId }), kind: 'status_change', text },
        owner,
        isOwnerNotificationSilent: !isLast,
        officerNotificationKind:
          transition.name === 'reopen' ? 'complaint_reopened' : undefined,
      },
    );
  }
  return changedComplaint;
}

/** Refuses with `invalid-transition` unless `toStatus` is ahead of the complaint's status. */
export function requireForwardTransitions(
  { status }: Complaint,
  toStatus: ComplaintStatus,
): ComplaintTransition[] {
  const transitions = listForwardTransitions(status, toStatus);
  if (transitions.length === 0) {
    throw new RefusalError(
      'invalid-transition',
      `toStatus=${toStatus} is not ahead of status=${status}`,
    );
  }
  return transitions;
}
