import * as z from 'zod';
import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';

/** An event of which a complaint's supporters are notified. */
export const supporterUpdateSchema = z.object({
  complaintId: z.string(),
  eventId: z.string(),
  change: z.enum([
    'resolved',
    'rejected',
    'reopened',
    'withdrawn',
    'unpublished',
  ]),
});

export type SupporterUpdate = z.infer<typeof supporterUpdateSchema>;

function findChange(event: ComplaintEvent): SupporterUpdate['change'] | null {
  const { kind, toStatus } = event;
  if (kind === 'unpublished') {
    return kind;
  }
  if (
    toStatus === 'resolved' ||
    toStatus === 'rejected' ||
    toStatus === 'withdrawn'
  ) {
    return toStatus;
  }
  return isReopeningEvent(event) ? 'reopened' : null;
}

export function findSupporterUpdate(
  event: ComplaintEvent,
): SupporterUpdate | null {
  const change = findChange(event);
  return (
    change && { complaintId: event.complaintId, eventId: event.id, change }
  );
}
