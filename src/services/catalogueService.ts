import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import * as z from 'zod';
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
  DEPENDENTS_BY_ENTRY_TYPE,
  type CatalogueEntryType,
} from '../../domain/catalogue/dependents';
import {
  formerDepartmentNameSchema,
  type FormerDepartmentName,
} from '../../domain/catalogue/formerDepartmentName';
import type { RefusalReason } from '../../domain/refusal';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { fetchCount } from './sources/fetchQuery';
import {
  createDocumentSource,
  createQuerySource,
  createRequestSource,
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

/** The reason for which the server would refuse to delete the entry, or null if it is unused. */
export function createDeletionRefusalSource(
  { firestore }: FirebaseClients,
  entryType: CatalogueEntryType,
  entryId: string,
): ValueSource<RefusalReason | null> {
  const dependents = DEPENDENTS_BY_ENTRY_TYPE[entryType];
  const source = createRequestSource(
    `deletionRefusal/${entryType}/${entryId}`,
    z.enum(dependents.map(({ reason }) => reason)).nullable(),
    async () => {
      const counts = await Promise.all(
        dependents.map(({ collectionId }) =>
          fetchCount(
            query(
              collection(firestore, collectionId),
              where(`${entryType}Id`, '==', entryId),
              limit(1),
            ),
          ),
        ),
      );
      return dependents.find((_, index) => counts[index] > 0)?.reason ?? null;
    },
  );
  return { ...source, isPersisted: false };
}
