import {
  collection,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import { isPubliclyVisible } from '../../domain/complaints/publicComplaint';
import { setLostFoundPostHiddenContract } from '../../domain/lostFound/contracts';
import {
  lostFoundPostSchema,
  type LostFoundPost,
} from '../../domain/lostFound/lostFoundPost';
import {
  abuseReportSchema,
  type AbuseReport,
} from '../../domain/moderation/abuseReport';
import {
  dismissAbuseReportsContract,
  reportAbuseContract,
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
  setUserSuspendedContract,
} from '../../domain/moderation/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';

export const reportAbuse = createCallableClient(reportAbuseContract);
export const dismissAbuseReports = createCallableClient(
  dismissAbuseReportsContract,
);
export const setComplaintHidden = createCallableClient(
  setComplaintHiddenContract,
);
export const setComplaintPhotoHidden = createCallableClient(
  setComplaintPhotoHiddenContract,
);
export const setLostFoundPostHidden = createCallableClient(
  setLostFoundPostHiddenContract,
);
export const setUserSuspended = createCallableClient(setUserSuspendedContract);

export function queryOpenAbuseReports({ firestore }: FirebaseClients): Query {
  return query(
    collection(firestore, 'abuseReports'),
    where('status', '==', 'open'),
  );
}

export function createAbuseReportListSource(
  firebase: FirebaseClients,
): ListSource<AbuseReport> {
  return createListSource(
    'abuseReports',
    abuseReportSchema,
    query(queryOpenAbuseReports(firebase), orderBy('createdAt')),
  );
}

export function createModeratedComplaintListSource(
  { firestore }: FirebaseClients,
  hidden: boolean,
): ListSource<Complaint> {
  return {
    ...createListSource(
      `moderatedComplaints/${hidden}`,
      complaintSchema,
      query(
        collection(firestore, 'complaints'),
        ...getEqualityConstraints({ isPublic: true, hidden }),
        orderBy('createdAt', 'desc'),
      ),
      complaint => hidden || isPubliclyVisible(complaint),
    ),
    localQuery: {
      isMatch: complaint =>
        hidden
          ? complaint.isPublic && complaint.hidden
          : isPubliclyVisible(complaint),
      compareItems: compareByTime('createdAt', 'desc'),
    },
  };
}

export function createModeratedPostListSource(
  { firestore }: FirebaseClients,
  hidden: boolean,
): ListSource<LostFoundPost> {
  return {
    ...createListSource(
      `moderatedPosts/${hidden}`,
      lostFoundPostSchema,
      query(
        collection(firestore, 'lostFoundPosts'),
        where('hidden', '==', hidden),
        orderBy('createdAt', 'desc'),
      ),
    ),
    localQuery: {
      isMatch: post => post.hidden === hidden,
      compareItems: compareByTime('createdAt', 'desc'),
    },
  };
}
