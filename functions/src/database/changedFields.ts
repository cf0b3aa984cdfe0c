import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { AtomicWriter } from './documents';

export function listChangedEntries(
  currentValue: DocumentData,
  fields: DocumentData,
): [string, unknown][] {
  return Object.entries(fields).filter(
    ([key, value]) => !isDeepStrictEqual(value, currentValue[key]),
  );
}

export function hasChangedFields(
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): boolean {
  return listChangedEntries(snapshot.data() ?? {}, fields).length > 0;
}

/**
 * Writes only the `fields` that differ from `currentValue`, so that a stored field
 * which this version does not know is kept. Returns whether any differs.
 */
export function updateChangedFields<Value extends DocumentData>(
  writer: AtomicWriter,
  reference: DocumentReference,
  currentValue: Value,
  fields: Partial<Value>,
): boolean {
  const changedEntries = listChangedEntries(currentValue, fields);
  if (changedEntries.length > 0) {
    writer.update(reference, Object.fromEntries(changedEntries));
  }
  return changedEntries.length > 0;
}

/** Creates the document, or updates its changed fields. Returns whether it wrote. */
export function saveDocument(
  writer: AtomicWriter,
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): boolean {
  const currentValue = snapshot.data();
  if (currentValue) {
    return updateChangedFields(writer, snapshot.ref, currentValue, fields);
  }
  writer.create(snapshot.ref, fields);
  return true;
}

/** Like `saveDocument`, for a document that was not read. */
export function upsertFields(
  writer: AtomicWriter,
  reference: DocumentReference,
  fields: DocumentData,
): void {
  writer.set(reference, fields, { mergeFields: Object.keys(fields) });
}
