import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { RefusalError } from '../../../domain/refusal';
import {
  getRevision,
  revisionSchema,
  type EditPrecondition,
  type RevisionFields,
} from '../../../domain/revision';
import { deriveDocumentId } from './documents';

/**
 * Refuses with `edit-conflict` if the document was deleted, or if another edit changed it
 * after `input.expectedRevision`. Returns the fields to write with the change.
 */
export function requireExpectedRevision(
  snapshot: DocumentSnapshot,
  input: EditPrecondition,
): RevisionFields {
  return requireStoredRevision(
    `path=${snapshot.ref.path}`,
    snapshot.data(),
    input,
  );
}

/** Like `requireExpectedRevision`, for an entity inside a document. `entity` is undefined if it is absent. */
export function requireStoredRevision(
  description: string,
  entity: object | undefined,
  input: EditPrecondition,
): RevisionFields {
  const stored = revisionSchema.parse(entity ?? {});
  const revision = getRevision(stored);
  const { expectedRevision = null } = input;
  if (expectedRevision === null) {
    return { revision: revision + 1, lastEditId: input.editId ?? null };
  }

  // Without an editId, only an identical input counts as a retry.
  const editId = input.editId ?? deriveDocumentId(JSON.stringify(input));
  const isCurrent =
    revision === expectedRevision || stored.lastEditId === editId;
  if (!entity || !isCurrent) {
    throw new RefusalError(
      'edit-conflict',
      `${description} does not have expectedRevision=${expectedRevision}`,
    );
  }
  return { revision: revision + 1, lastEditId: editId };
}

/** Returns the part of a save's input that describes the document. */
export function omitPrecondition<Input extends EditPrecondition>(
  input: Input,
): Omit<Input, keyof EditPrecondition> {
  const fields = { ...input };
  delete fields.expectedRevision;
  delete fields.editId;
  return fields;
}
