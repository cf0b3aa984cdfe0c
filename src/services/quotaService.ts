import { collection, limit, query, where } from 'firebase/firestore';
import {
  usageSchema,
  type RateLimit,
  type Usage,
} from '../../domain/rateLimit';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createQuerySource, type ValueSource } from './sources/valueSource';

/** Has one element, or none before the first use. */
export function createQuotaUsageSource(
  { firestore }: FirebaseClients,
  userId: string,
  quota: RateLimit,
): ValueSource<Usage[]> {
  return createQuerySource(
    `quotaUsage/${quota.name}`,
    usageSchema,
    query(
      collection(firestore, 'rateLimits'),
      where('userId', '==', userId),
      where('limitName', '==', quota.name),
      limit(1),
    ),
  );
}
