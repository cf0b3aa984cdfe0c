import * as z from 'zod';
import {
  emptyResultSchema,
  type AuthenticatedCallableContract,
} from '../callableContract';
import { documentIdSchema } from '../identifiers';
import { editPreconditionSchema } from '../revision';
import {
  createSingleLineTextSchema,
  type LengthRange,
} from '../text/textSchema';
import { DEFAULT_TARGET_WORKING_DAYS, DEPARTMENT_ICONS } from './catalogue';

export const CATALOGUE_NAME_LENGTH: LengthRange = { min: 2, max: 80 };
const MAX_TARGET_WORKING_DAYS = 250;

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
