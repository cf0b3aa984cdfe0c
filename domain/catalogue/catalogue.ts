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
  /** Words in either language by which the wizard's search finds the category. */
  keywords: z.array(z.string()).default([]),
  /** Sentences that the wizard offers for the description. */
  phrasesAr: z.array(z.string()).default([]),
  phrasesEn: z.array(z.string()).default([]),
  /** Shown as a tile in the wizard. */
  isCommon: z.boolean().default(false),
  /** Receives the complaints of users who choose "Not sure". At most one category has it. */
  isFallback: z.boolean().default(false),
  active: z.boolean().default(true),
  ...revisionSchema.shape,
});

export type Category = z.infer<typeof categorySchema>;

export const REQUIRED_URGENT_FIELDS = [
  'targetHours',
  'safetyTextAr',
  'safetyTextEn',
] as const;

export function listMissingUrgentFields(category: Partial<Category>): string[] {
  return category.isUrgent
    ? REQUIRED_URGENT_FIELDS.filter(field => !category[field])
    : [];
}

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

/** Returns the categories that can receive a complaint. */
export function listComplaintCategories(
  departments: Department[],
  categories: Category[],
): Category[] {
  return listComplaintDepartments(departments, categories).flatMap(department =>
    listActiveCategories(categories, department.id),
  );
}
