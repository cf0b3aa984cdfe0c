import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type DocumentSnapshot,
  type Query,
} from 'firebase/firestore';
import type { CallableRequest } from '../../domain/callableContract';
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
  dismissAbuseReportsContract,
  reportAbuseContract,
  setComplaintHiddenContract,
  setComplaintPhotoHiddenContract,
  setUserSuspendedContract,
} from '../../domain/moderation/contracts';
import {
  moderationCaseSchema,
  type ModerationCase,
} from '../../domain/moderation/moderationCase';
import {
  isModerationChange,
  type ModerationState,
} from '../../domain/moderation/moderationState';
import type { FirebaseClients } from '../platform/AppDependencies';
import { awaitCommit } from './awaitCommit';
import { createComplaintSource } from './complaintService';
import { createCallableClient } from './createCallableClient';
import { createPostSource } from './lostFoundService';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

export const MAX_AUTHOR_CASE_COUNT = 20;

export type CaseItem = Complaint | LostFoundPost;

export const reportAbuse = createCallableClient(reportAbuseContract);
export const setUserSuspended = createCallableClient(setUserSuspendedContract);

export function dismissAbuseReports(
  firebase: FirebaseClients,
  request: CallableRequest<typeof dismissAbuseReportsContract>,
): Promise<void> {
  return awaitCommit(
    createCallableClient(dismissAbuseReportsContract)(firebase, request),
    doc(firebase.firestore, 'moderationCases', request.targetId),
    snapshot => snapshot.get('status') === 'closed',
  );
}

function hasModerationState(
  snapshot: DocumentSnapshot,
  expectedState: ModerationState,
): boolean {
  return (
    snapshot.exists() &&
    !isModerationChange(snapshot.data() as ModerationState, expectedState)
  );
}

export function setComplaintHidden(
  firebase: FirebaseClients,
  request: CallableRequest<typeof setComplaintHiddenContract> & ModerationState,
): Promise<void> {
  return awaitCommit(
    createCallableClient(setComplaintHiddenContract)(firebase, request),
    doc(firebase.firestore, 'complaints', request.complaintId),
    snapshot => hasModerationState(snapshot, request),
  );
}

export function setLostFoundPostHidden(
  firebase: FirebaseClients,
  request: CallableRequest<typeof setLostFoundPostHiddenContract> &
    ModerationState,
): Promise<void> {
  return awaitCommit(
    createCallableClient(setLostFoundPostHiddenContract)(firebase, request),
    doc(firebase.firestore, 'lostFoundPosts', request.postId),
    snapshot => hasModerationState(snapshot, request),
  );
}

export function setComplaintPhotoHidden(
  firebase: FirebaseClients,
  request: CallableRequest<typeof setComplaintPhotoHiddenContract>,
): Promise<void> {
  return awaitCommit(
    createCallableClient(setComplaintPhotoHiddenContract)(firebase, request),
    doc(firebase.firestore, 'complaints', request.complaintId),
    snapshot =>
      snapshot.get('hiddenAttachmentIds')?.includes(request.attachmentId) ===
      request.hidden,
  );
}

export function queryCases(
  { firestore }: FirebaseClients,
  status: ModerationCase['status'],
): Query {
  return query(
    collection(firestore, 'moderationCases'),
    where('status', '==', status),
  );
}

export function createCaseListSource(
  firebase: FirebaseClients,
  status: ModerationCase['status'],
): ListSource<ModerationCase> {
  return createListSource(
    // The open list keeps the cacheKey of version 0.1.0.
    status === 'open' ? 'abuseReports' : 'closedCases',
    moderationCaseSchema,
    query(
      queryCases(firebase, status),
      status === 'open' ? orderBy('openedAt') : orderBy('closedAt', 'desc'),
    ),
  );
}

export function createCaseSource(
  { firestore }: FirebaseClients,
  caseId: string,
): ValueSource<ModerationCase | null> {
  return createDocumentSource(
    doc(firestore, 'moderationCases', caseId),
    moderationCaseSchema,
  );
}

export function createAuthorCasesSource(
  { firestore }: FirebaseClients,
  authorId: string,
): ValueSource<ModerationCase[]> {
  return createQuerySource(
    `authorCases/${authorId}`,
    moderationCaseSchema,
    query(
      collection(firestore, 'moderationCases'),
      where('authorId', '==', authorId),
      orderBy('openedAt', 'desc'),
      limit(MAX_AUTHOR_CASE_COUNT),
    ),
  );
}

/** Returns null for a message, because admins cannot read its thread. */
export function createCaseItemSource(
  firebase: FirebaseClients,
  { id, targetType }: ModerationCase,
): ValueSource<CaseItem | null> | null {
  switch (targetType) {
    case 'complaint':
      return createComplaintSource(firebase, id);
    case 'lostFoundPost':
      return createPostSource(firebase, id);
    case 'message':
      return null;
  }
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
