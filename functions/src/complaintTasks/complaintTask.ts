import * as z from 'zod';
import { supporterUpdateSchema } from '../complaints/supporterUpdate';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

const operationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('release_assignments'), userId: z.string() }),
  z.object({ kind: z.literal('recount_due_dates'), fromLocalDate: z.string() }),
  z.object({
    kind: z.literal('refresh_queue_due_date'),
    complaintId: z.string(),
  }),
  z.object({
    kind: z.literal('notify_supporters'),
    update: supporterUpdateSchema,
  }),
]);

/** `complaintTasks/{id}`: work on an unbounded number of complaints or supporters. It exists until it is complete. */
export const complaintTaskSchema = z.object({
  id: z.string(),
  operation: operationSchema,
});

export type ComplaintTask = z.infer<typeof complaintTaskSchema>;

/** Adds a task to the commit of its cause, for `runComplaintTask`. */
export function addComplaintTask(
  { firestore }: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  operation: ComplaintTask['operation'],
): void {
  const reference = firestore.collection('complaintTasks').doc();
  const task: ComplaintTask = { id: reference.id, operation };
  writer.create(reference, task);
}

/** Required whenever the group of `complaintId` gains or loses a member, or a member's due date changes. */
export function addQueueDueDateTask(
  context: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
  complaintId: string,
): void {
  addComplaintTask(context, writer, {
    kind: 'refresh_queue_due_date',
    complaintId,
  });
}
