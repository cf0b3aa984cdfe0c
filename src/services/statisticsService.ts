import { collection, orderBy, query, where } from 'firebase/firestore';
import {
  departmentStatisticsSchema,
  type DepartmentStatistics,
} from '../../domain/statistics/departmentStatistics';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createListSource, type ListSource } from './sources/listSource';

export function createStatisticsListSource(
  { firestore }: FirebaseClients,
  month: string,
): ListSource<DepartmentStatistics> {
  return createListSource(
    `departmentStatistics/${month}`,
    departmentStatisticsSchema,
    query(
      collection(firestore, 'departmentStatistics'),
      where('month', '==', month),
      orderBy('receivedCount', 'desc'),
    ),
  );
}
