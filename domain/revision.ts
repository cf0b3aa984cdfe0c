import * as z from 'zod';
import { requestIdSchema } from './identifiers';

const MAX_REVISION = 1_000_000_000;

/** The fields of a document that a form edits. Both are absent until a save changes it. */
export const revisionSchema = z.object({
  revision: z.number().optional(),
  /** The `editId` of the save that wrote `revision`. */
  lastEditId: z.string().nullish(),
});

export type RevisionFields = z.infer<typeof revisionSchema>;

/** The input fields of a save. Without `expectedRevision`, the save is unconditional. */
export const editPreconditionSchema = z.object({
  expectedRevision: z.int().min(0).max(MAX_REVISION).nullish(),
  /** The same for every save of one open form, so that its saves never conflict with each other. */
  editId: requestIdSchema.nullish(),
});

export type EditPrecondition = z.infer<typeof editPreconditionSchema>;

export function getRevision({ revision = 0 }: RevisionFields): number {
  return revision;
}
