import {
  deleteCategoryContract,
  deleteDepartmentContract,
  saveCategoryContract,
  saveDepartmentContract,
} from '../../../domain/catalogue/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { deleteCategory, saveCategory } from './categories';
import { deleteDepartment, saveDepartment } from './departments';

export const catalogueFeature: ServerFeature = {
  callables: [
    defineCallable(saveDepartmentContract, saveDepartment),
    defineCallable(deleteDepartmentContract, deleteDepartment),
    defineCallable(saveCategoryContract, saveCategory),
    defineCallable(deleteCategoryContract, deleteCategory),
  ],
};
