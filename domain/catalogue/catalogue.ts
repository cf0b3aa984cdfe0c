import * as z from 'zod';
import { revisionSchema } from '../revision';

export const DEPARTMENT_ICONS = [
  'general',
  'roads',
  'water',
  'lighting',
  'waste',
  'parks',
  'health',
  'buildings',
  'transport',
  'markets',
] as const;
export type DepartmentIcon = (typeof DEPARTMENT_ICONS)[number];

export const DEFAULT_TARGET_WORKING_DAYS = 10;

/** `departments/{id}`. */
export const departmentSchema = z.object({
  id: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  icon: z.enum(DEPARTMENT_ICONS).catch('general'),
  active: z.boolean(),
  ...revisionSchema.shape,
});

export type Department = z.infer<typeof departmentSchema>;

/** `categories/{id}`. */
export const categorySchema = z.object({
  id: z.string(),
  departmentId: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  /** Working days from submission to the due date. */
  targetWorkingDays: z.number().default(DEFAULT_TARGET_WORKING_DAYS),
  isUrgent: z.boolean().default(false),
  /** Hours from submission to the deadline. This and the next three apply to an urgent category. */
  targetHours: z.number().nullable().default(null),
  safetyTextAr: z.string().nullable().default(null),
  safetyTextEn: z.string().nullable().default(null),
  hotline: z.string().nullable().default(null),
  active: z.boolean().default(true),
  ...revisionSchema.shape,
});

export type Category = z.infer<typeof categorySchema>;

export function listActiveCategories(
  categories: Category[],
  departmentId: string,
): Category[] {
  return categories.filter(
    category => category.active && category.departmentId === departmentId,
  );
}

/** Returns the departments that can receive a complaint. */
export function listComplaintDepartments(
  departments: Department[],
  categories: Category[],
): Department[] {
  return departments.filter(
    department =>
      department.active &&
      listActiveCategories(categories, department.id).length > 0,
  );
}
