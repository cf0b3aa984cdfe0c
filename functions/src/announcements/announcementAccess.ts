import type { DocumentReference } from 'firebase-admin/firestore';
import {
  canManageAnnouncement,
  type Announcement,
} from '../../../domain/announcements/announcement';
import { RefusalError } from '../../../domain/refusal';
import type { User } from '../../../domain/users/user';
import { getIdempotentReference } from '../database/getIdempotentReference';
import type { CallerContext, ServerContext } from '../runtime/context';

export function getAnnouncementReference(
  { firestore }: Pick<ServerContext, 'firestore'>,
  announcementId: string,
): DocumentReference {
  return firestore.doc(`announcements/${announcementId}`);
}

/** The id of the announcement that `caller` publishes with `requestId`. */
export function deriveAnnouncementId(
  { firestore, caller }: CallerContext,
  requestId: string,
): string {
  return getIdempotentReference(
    firestore.collection('announcements'),
    caller.id,
    requestId,
  ).id;
}

export function requireAnnouncementAccess(
  caller: User,
  announcement: Pick<Announcement, 'departmentId'>,
): void {
  if (!canManageAnnouncement(caller, announcement)) {
    throw new RefusalError(
      'permission-denied',
      `uid=${caller.id} cannot manage announcements of departmentId=${announcement.departmentId}`,
    );
  }
}
