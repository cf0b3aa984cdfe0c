import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';
import { officeClosureSchema } from './officeClosure';
import { serviceSchema } from './service';

/** Holds a copy of what changed, so that a later edit or deletion does not alter the record. */
const cancellationCauseSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('closure'), closure: officeClosureSchema }),
  z.object({
    type: z.literal('openingHours'),
    service: serviceSchema.pick({
      id: true,
      departmentId: true,
      nameAr: true,
      nameEn: true,
    }),
  }),
]);

export type CancellationCause = z.infer<typeof cancellationCauseSchema>;

/**
 * `bulkCancellations/{id}`: the cancellation of the bookings that one schedule change affects.
 * Its id is the `causeId` of their SMS. A TTL policy deletes it after `expiresAt`.
 */
export const bulkCancellationSchema = z.object({
  id: z.string(),
  cause: cancellationCauseSchema,
  /** The bookings that the change affected just before its commit. */
  expectedCount: z.number(),
  cancelledCount: z.number(),
  isComplete: z.boolean(),
  createdAt: dateTimeSchema,
  expiresAt: dateTimeSchema,
});

export type BulkCancellation = z.infer<typeof bulkCancellationSchema>;
