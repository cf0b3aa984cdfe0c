import { collection } from 'firebase/firestore';
import {
  categorySchema,
  departmentSchema,
  type Category,
  type Department,
} from '../../domain/catalogue/catalogue';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createQuerySource, type ValueSource } from './sources/valueSource';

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
