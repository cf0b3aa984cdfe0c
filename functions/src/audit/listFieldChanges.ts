import type { DocumentData } from 'firebase-admin/firestore';
import {
  auditValueSchema,
  type FieldChange,
} from '../../../domain/audit/auditEntry';
import { listChangedEntries } from '../database/changedFields';

/** Keeps a boundary or an announcement's body out of the log. */
const MAX_VALUE_LENGTH = 120;
/** The server sets these as a consequence of another field's change. */
const DERIVED_FIELDS = ['hasUncopiedVisitDetails'];

function isEmptyValue(value: unknown): boolean {
  return Array.isArray(value) ? value.length === 0 : !value;
}

function buildFieldChange(
  field: string,
  previousValue: unknown,
  nextValue: unknown,
): FieldChange {
  const [previous, next] = [previousValue, nextValue].map(value =>
    String(value).length <= MAX_VALUE_LENGTH
      ? auditValueSchema.safeParse(value ?? null).data
      : undefined,
  );
  const hasValues = previous !== undefined && next !== undefined;
  return { field, values: hasValues ? { previous, next } : null };
}

/** A field that an older document lacks has not changed while its value is empty. */
export function listFieldChanges(
  previousFields: DocumentData,
  nextFields: DocumentData,
): FieldChange[] {
  return listChangedEntries(previousFields, nextFields)
    .filter(([field]) => !DERIVED_FIELDS.includes(field))
    .filter(([field, value]) => field in previousFields || !isEmptyValue(value))
    .map(([field, value]) =>
      buildFieldChange(field, previousFields[field], value),
    );
}
