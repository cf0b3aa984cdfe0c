import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  categorySchema,
  type Category,
} from '../../../domain/catalogue/catalogue';
import { RefusalError } from '../../../domain/refusal';
import { requireActiveDepartment } from '../catalogue/departmentGuards';
import { parseOptionalDocument } from '../database/documents';

/** Refuses unless the department and the category are active and belong together. */
export function requireActiveCategory(
  departmentSnapshot: DocumentSnapshot,
  categorySnapshot: DocumentSnapshot,
): Category {
  requireActiveDepartment(departmentSnapshot);
  const category = parseOptionalDocument(categorySchema, categorySnapshot);
  if (!category?.active || category.departmentId !== departmentSnapshot.id) {
    throw new RefusalError(
      'category-unavailable',
      `categoryId=${categorySnapshot.id} is not an active category of departmentId=${departmentSnapshot.id}`,
      { field: 'categoryId' },
    );
  }
  return category;
}
