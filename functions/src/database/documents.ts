import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Precondition,
  QuerySnapshot,
  SetOptions,
} from 'firebase-admin/firestore';
import { createHash } from 'node:crypto';
import type { ZodType } from 'zod';
import { RefusalError } from '../../../domain/refusal';

/** The writes that a `Transaction` and a `WriteBatch` have in common, except a `set` that replaces a document. */
export interface AtomicWriter {
  create(reference: DocumentReference, data: DocumentData): unknown;
  set(
    reference: DocumentReference,
    data: DocumentData,
    options: SetOptions,
  ): unknown;
  update(
    reference: DocumentReference,
    data: DocumentData,
    precondition?: Precondition,
  ): unknown;
  delete(reference: DocumentReference): unknown;
}

export function parseOptionalDocument<Value>(
  schema: ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value | null {
  return snapshot.exists
    ? schema.parse({ ...snapshot.data(), id: snapshot.id })
    : null;
}

/** Refuses with `not-found` when the document is absent. */
export function parseDocument<Value>(
  schema: ZodType<Value>,
  snapshot: DocumentSnapshot,
): Value {
  const value = parseOptionalDocument(schema, snapshot);
  if (value === null) {
    throw new RefusalError(
      'not-found',
      `path=${snapshot.ref.path} does not exist`,
    );
  }
  return value;
}

export function parseDocuments<Value>(
  schema: ZodType<Value>,
  { docs }: QuerySnapshot,
): Value[] {
  return docs.map(snapshot => parseDocument(schema, snapshot));
}

/** Returns the same id for the same `parts`, without revealing them. */
export function deriveDocumentId(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 24);
}
