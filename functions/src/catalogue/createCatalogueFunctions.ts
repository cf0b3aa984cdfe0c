import {
  deleteCategoryContract,
  deleteDepartmentContract,
  saveCategoryContract,
  saveDepartmentContract,
} from '../../../domain/catalogue/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { deleteCategory, saveCategory } from './categories';
import { deleteDepartment, saveDepartment } from './departments';

export function createCatalogueFunctions(dependencies: ServerDependencies) {
  return {
    saveDepartment: createCallable(
      dependencies,
      saveDepartmentContract,
      saveDepartment,
    ),
    deleteDepartment: createCallable(
      dependencies,
      deleteDepartmentContract,
      deleteDepartment,
    ),
    saveCategory: createCallable(
      dependencies,
      saveCategoryContract,
      saveCategory,
    ),
    deleteCategory: createCallable(
      dependencies,
      deleteCategoryContract,
      deleteCategory,
    ),
  };
}
