import {
  FieldValue,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import type { Migration } from './migration';

/** Returns the value that a read would return after `value` was written. */
function convertToStoredValue(value: unknown): unknown {
  if (value instanceof Date) {
    return Timestamp.fromDate(value);
  }
  if (value instanceof FieldValue && value.isEqual(FieldValue.delete())) {
    return undefined;
  }
  if (Array.isArray(value)) {
    return value.map(convertToStoredValue);
  }
  if (value?.constructor === Object) {
    return Object.fromEntries(
      Object.entries(value).map(([key, nestedValue]) => [
        key,
        convertToStoredValue(nestedValue),
      ]),
    );
  }
  return value;
}

/** Resolves to true if it changed the document. The transaction protects a concurrent change. */
export function migrateDocument(
  migration: Migration,
  reference: DocumentReference,
): Promise<boolean> {
  return reference.firestore.runTransaction(async transaction => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists) {
      return false;
    }
    const fields = await migration.computeFields(snapshot, transaction);
    const changedFields = Object.entries(fields).filter(
      ([fieldPath, value]) =>
        !isDeepStrictEqual(
          snapshot.get(fieldPath),
          convertToStoredValue(value),
        ),
    );
    if (changedFields.length > 0) {
      transaction.update(reference, Object.fromEntries(changedFields));
    }
    return changedFields.length > 0;
  });
}
