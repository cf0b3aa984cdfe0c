import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { BilingualName } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import { splitSearchWords } from '../../../domain/text/searchWords';

/** Ignores case, spacing, punctuation, diacritics and spelling variants. */
function isSameName(first: string, second: string): boolean {
  return splitSearchWords(first).join('') === splitSearchWords(second).join('');
}

/**
 * Checks only the names that change, so that an existing duplicate can still be edited. It reads
 * inside `transaction`, so that two admins cannot save one name at once.
 */
export async function requireUniqueDepartmentNames(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  names: BilingualName,
): Promise<void> {
  const changedFields = (['nameAr', 'nameEn'] as const).filter(
    field => names[field] !== snapshot.get(field),
  );
  if (changedFields.length === 0) {
    return;
  }
  const { docs } = await transaction.get(snapshot.ref.parent);
  for (const field of changedFields) {
    const duplicate = docs.find(
      other =>
        other.id !== snapshot.id && isSameName(other.get(field), names[field]),
    );
    if (duplicate) {
      throw new RefusalError(
        'duplicate-department-name',
        `departmentId=${duplicate.id} has the same ${field}`,
        { field },
      );
    }
  }
}
