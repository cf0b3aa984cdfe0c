import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  categorySchema,
  departmentSchema,
  type Category,
} from '../../../domain/catalogue/catalogue';
import { RefusalError } from '../../../domain/refusal';
import { parseOptionalDocument } from '../database/documents';

/** Refuses unless the department and the category are active and belong together. */
export function requireActiveCategory(
  departmentSnapshot: DocumentSnapshot,
  categorySnapshot: DocumentSnapshot,
): Category {
  const department = parseOptionalDocument(
    departmentSchema,
    departmentSnapshot,
  );
  if (!department?.active) {
    throw new RefusalError(
      'department-unavailable',
      `departmentId=${departmentSnapshot.id} is absent or inactive`,
      { field: 'departmentId' },
    );
  }
  const category = parseOptionalDocument(categorySchema, categorySnapshot);
  if (!category?.active || category.departmentId !== department.id) {
    throw new RefusalError(
      'category-unavailable',
      `categoryId=${categorySnapshot.id} is not an active category of departmentId=${department.id}`,
      { field: 'categoryId' },
    );
  }
  return category;
}
