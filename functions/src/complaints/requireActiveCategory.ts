import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  categorySchema,
  type Category,
} from '../../../domain/catalogue/catalogue';
import { RefusalError } from '../../../domain/refusal';
import { requireActiveDepartment } from '../catalogue/departmentGuards';
import { parseOptionalDocument } from '../database/documents';

/** Refuses unless the category is active and belongs to `departmentId`. */
export function requireCategoryOfDepartment(
  departmentId: string,
  categorySnapshot: DocumentSnapshot,
): Category {
  const category = parseOptionalDocument(categorySchema, categorySnapshot);
  if (!category?.active || category.departmentId !== departmentId) {
    throw new RefusalError(
      'category-unavailable',
      `categoryId=${categorySnapshot.id} is not an active category of departmentId=${departmentId}`,
      { field: 'categoryId' },
    );
  }
  return category;
}

/** Refuses unless the department and the category are active and belong together. */
export function requireActiveCategory(
  departmentSnapshot: DocumentSnapshot,
  categorySnapshot: DocumentSnapshot,
): Category {
  requireActiveDepartment(departmentSnapshot);
  return requireCategoryOfDepartment(departmentSnapshot.id, categorySnapshot);
}
