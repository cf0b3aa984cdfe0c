import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import {
  complaintSupportSchema,
  type ComplaintSupport,
} from '../../domain/complaints/complaintSupport';
import { escalateComplaintContract } from '../../domain/following/contracts';
import {
  overdueSummarySchema,
  type OverdueSummary,
} from '../../domain/following/overdueSummary';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createListSource, type ListSource } from './sources/listSource';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export const escalateComplaint = createCallableClient(
  escalateComplaintContract,
);

/** Newest first. */
export function createComplaintSupportListSource(
  { firestore }: FirebaseClients,
  userId: string,
): ListSource<ComplaintSupport> {
  return createListSource(
    'complaintSupportList',
    complaintSupportSchema,
    query(
      collection(firestore, 'complaintSupports'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function createOverdueSummarySource(
  { firestore }: FirebaseClients,
  summaryId: string,
): ValueSource<OverdueSummary | null> {
  return createDocumentSource(
    doc(firestore, 'overdueSummaries', summaryId),
    overdueSummarySchema,
  );
}
