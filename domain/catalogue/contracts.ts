import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import { editPreconditionSchema } from '../revision';
import { optionalDialStringSchema } from '../text/dialString';
import {
  createMultilineTextSchema,
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';
import { DEFAULT_TARGET_WORKING_DAYS, DEPARTMENT_ICONS } from './catalogue';
import {
  KEYWORD_LIMITS,
  MAX_TARGET_HOURS,
  MAX_TARGET_WORKING_DAYS,
  PHRASE_LIMITS,
  SAFETY_TEXT_MAX_LENGTH,
  type TextListLimits,
} from './categoryLimits';

export const CATALOGUE_NAME_LENGTH: LengthRange = { min: 2, max: 80 };

export const bilingualNameShape = {
  nameAr: createSingleLineTextSchema(CATALOGUE_NAME_LENGTH),
  nameEn: createSingleLineTextSchema(CATALOGUE_NAME_LENGTH),
};

/** The client generates the id of a new entry, so a retry does not create a second one. */
export const saveDepartmentContract = {
  name: 'saveDepartment',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    departmentId: documentIdSchema,
    ...bilingualNameShape,
    icon: z.enum(DEPARTMENT_ICONS).default('general'),
    active: z.boolean(),
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteDepartmentContract = {
  name: 'deleteDepartment',
  allowedRoles: ['admin'],
  inputSchema: z.object({ departmentId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

/** Drops repeated items. */
export function createTextListSchema({
  maxCount,
  itemLength,
}: TextListLimits): z.ZodType<string[], string[]> {
  return z
    .array(createSingleLineTextSchema(itemLength))
    .max(maxCount)
    .transform(items => [...new Set(items)]);
}

const safetyTextSchema = createMultilineTextSchema({
  min: 0,
  max: SAFETY_TEXT_MAX_LENGTH,
})
  .nullable()
  .transform(text => text || null);

/** An absent field keeps its stored value, because version 0.1.0 sends none of them. */
const optionalCategoryFieldsSchema = z
  .object({
    keywords: createTextListSchema(KEYWORD_LIMITS),
    phrasesAr: createTextListSchema(PHRASE_LIMITS),
    phrasesEn: createTextListSchema(PHRASE_LIMITS),
    isCommon: z.boolean(),
    isFallback: z.boolean(),
    isUrgent: z.boolean(),
    targetHours: z.int().min(1).max(MAX_TARGET_HOURS).nullable(),
    safetyTextAr: safetyTextSchema,
    safetyTextEn: safetyTextSchema,
    hotline: optionalDialStringSchema,
  })
  .partial();

export const saveCategoryContract = {
  name: 'saveCategory',
  allowedRoles: ['admin'],
  inputSchema: z.object({
    categoryId: documentIdSchema,
    departmentId: documentIdSchema,
    ...bilingualNameShape,
    targetWorkingDays: z
      .int()
      .min(1)
      .max(MAX_TARGET_WORKING_DAYS)
      .default(DEFAULT_TARGET_WORKING_DAYS),
    ...optionalCategoryFieldsSchema.shape,
    active: z.boolean(),
    ...editPreconditionSchema.shape,
  }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;

export const deleteCategoryContract = {
  name: 'deleteCategory',
  allowedRoles: ['admin'],
  inputSchema: z.object({ categoryId: documentIdSchema }),
  resultSchema: emptyResultSchema,
} satisfies AuthenticatedCallableContract;
