import * as z from 'zod';
import { dateTimeSchema } from '../dateTime';

/** `districtBackfills/{id}`: the job that applies changed boundaries to existing documents. The next change deletes it. */
export const districtBackfillSchema = z.object({
  id: z.string(),
  /** The last processed document of each collection. */
  lastIdByCollection: z.record(z.string(), z.string()),
  isComplete: z.boolean(),
  createdAt: dateTimeSchema,
});

export type DistrictBackfill = z.infer<typeof districtBackfillSchema>;
