import * as z from 'zod';

/** The person for whom a staff member acts, as the staff member typed and confirmed it. */
export const callerDetailsSchema = z.object({
  /** E.164. */
  phone: z.string(),
  displayName: z.string(),
});

export type CallerDetails = z.infer<typeof callerDetailsSchema>;
