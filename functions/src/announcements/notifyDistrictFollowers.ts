import {
  FieldPath,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {
  announcementSchema,
  getAnnouncementText,
  type Announcement,
} from '../../../domain/announcements/announcement';
import type { BilingualName } from '../../../domain/language';
import { userSchema, type User } from '../../../domain/users/user';
import { parseOptionalDocument } from '../database/documents';
import {
  requireUnchanged,
  retryOnWriteConflict,
  writeIfUnchanged,
} from '../database/optimisticWrites';
import { addNotification } from '../notifications/addNotification';
import type { ServerContext } from '../runtime/context';
import { getAnnouncementReference } from './announcementAccess';
import { buildFollowerQuery } from './districtFollowers';
import {
  getFanOutReference,
  noticeFanOutSchema,
  type NoticeFanOut,
} from './noticeFanOut';

export const FAN_OUT_PAGE_SIZE = 200;

export function getNoticeTitle(notice: Announcement): BilingualName {
  return {
    nameAr: notice.titleAr,
    nameEn: getAnnouncementText(notice, 'en').title,
  };
}

async function fetchFollowerPage(
  context: ServerContext,
  { districtIds }: Announcement,
  lastUserId: string | null,
): Promise<QueryDocumentSnapshot[]> {
  const query = buildFollowerQuery(context, districtIds)
    .orderBy(FieldPath.documentId())
    .limit(FAN_OUT_PAGE_SIZE);
  const page = await (lastUserId ? query.startAfter(lastUserId) : query).get();
  return page.docs;
}

/** Logs and omits an invalid document, which would otherwise block every later follower. */
function parseFollowers(
  { logger }: ServerContext,
  snapshots: QueryDocumentSnapshot[],
): User[] {
  return snapshots.flatMap(snapshot => {
    const { data: follower } = userSchema.safeParse(snapshot.data());
    if (!follower) {
      logger.logError(
        new Error(`path=${snapshot.ref.path} is invalid and was not notified`),
      );
    }
    return follower ?? [];
  });
}

/** Resolves to whether another page can follow. */
async function notifyNextPage(
  context: ServerContext,
  { id, announcementId, kind }: NoticeFanOut,
): Promise<boolean> {
  const { firestore } = context;
  const [fanOutSnapshot, noticeSnapshot] = await firestore.getAll(
    getFanOutReference(context, id),
    getAnnouncementReference(context, announcementId),
  );
  const fanOut = parseOptionalDocument(noticeFanOutSchema, fanOutSnapshot);
  if (!fanOut || fanOut.isComplete) {
    return false;
  }

  const batch = firestore.batch();
  const notice = parseOptionalDocument(announcementSchema, noticeSnapshot);
  // A fan-out that `resumeTasks` continues can outlast its notice.
  const isObsolete =
    kind === 'service_notice_published' &&
    notice?.endsAt &&
    notice.endsAt <= context.now;
  if (notice?.type !== 'service' || isObsolete) {
    await batch.update(fanOutSnapshot.ref, { isComplete: true }).commit();
    return false;
  }

  const snapshots = await fetchFollowerPage(context, notice, fanOut.lastUserId);
  const followers = parseFollowers(context, snapshots);
  for (const follower of followers) {
    addNotification(context, batch, follower, {
      kind,
      targetId: announcementId,
      targetTitle: getNoticeTitle(notice),
    });
  }
  // Otherwise this page could commit after `correctNoticeNotifications` has run.
  requireUnchanged(batch, noticeSnapshot);
  const isComplete = snapshots.length < FAN_OUT_PAGE_SIZE;
  writeIfUnchanged(batch, fanOutSnapshot, {
    lastUserId: snapshots.at(-1)?.id ?? fanOut.lastUserId,
    notifiedCount: fanOut.notifiedCount + followers.length,
    isComplete,
  });
  await batch.commit();
  return !isComplete;
}

/**
 * A page's notifications and the cursor are one conditional commit, so a repeated or concurrent
 * run notifies no follower twice. Each page reads the notice again, so an edit or deletion applies at once.
 */
export async function notifyDistrictFollowers(
  context: ServerContext,
  fanOut: NoticeFanOut,
): Promise<void> {
  let hasNextPage = true;
  while (hasNextPage) {
    hasNextPage = await retryOnWriteConflict(() =>
      // A run can take minutes, and the inbox is ordered by `createdAt`.
      notifyNextPage({ ...context, now: context.getCurrentTime() }, fanOut),
    );
  }
}
