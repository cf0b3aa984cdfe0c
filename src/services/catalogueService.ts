import { collection, doc, orderBy, query } from 'firebase/firestore';
import {
  categorySchema,
  departmentSchema,
  type Category,
  type Department,
} from '../../domain/catalogue/catalogue';
import {
  CATALOGUE_REVISION_PATH,
  catalogueRevisionSchema,
  type CatalogueRevision,
} from '../../domain/catalogue/catalogueRevision';
import {
  deleteCategoryContract,
  deleteDepartmentContract,
  saveCategoryContract,
  saveDepartmentContract,
} from '../../domain/catalogue/contracts';
import {
  formerDepartmentNameSchema,
  type FormerDepartmentName,
} from '../../domain/catalogue/formerDepartmentName';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

export const saveDepartment = createCallableClient(saveDepartmentContract);
export const deleteDepartment = createCallableClient(deleteDepartmentContract);
export const saveCategory = createCallableClient(saveCategoryContract);
export const deleteCategory = createCallableClient(deleteCategoryContract);

export function createCatalogueRevisionSource({
  firestore,
}: FirebaseClients): ValueSource<CatalogueRevision | null> {
  return {
    ...createDocumentSource(
      doc(firestore, CATALOGUE_REVISION_PATH),
      catalogueRevisionSchema,
    ),
    isPersisted: false,
    isSharedAcrossAccounts: true,
  };
}

export function createDepartmentsSource({
  firestore,
}: FirebaseClients): ValueSource<Department[]> {
  return {
    ...createQuerySource(
      'departments',
      departmentSchema,
      collection(firestore, 'departments'),
    ),
    isSharedAcrossAccounts: true,
  };
}

export function createFormerDepartmentNamesSource({
  firestore,
}: FirebaseClients): ValueSource<FormerDepartmentName[]> {
  return {
    ...createQuerySource(
      'formerDepartmentNames',
      formerDepartmentNameSchema,
      query(
        collection(firestore, 'formerDepartmentNames'),
        orderBy('validUntil'),
      ),
    ),
    isSharedAcrossAccounts: true,
  };
}

export function createCategoriesSource({
  firestore,
}: FirebaseClients): ValueSource<Category[]> {
  return {
    ...createQuerySource(
      'categories',
      categorySchema,
      collection(firestore, 'categories'),
    ),
    isSharedAcrossAccounts: true,
  };
}
