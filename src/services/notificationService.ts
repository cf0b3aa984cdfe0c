import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../domain/notifications/contracts';
import {
  inboxNotificationSchema,
  type InboxNotification,
  type NotificationTarget,
} from '../../domain/notifications/notification';
import type { FirebaseClients } from '../platform/AppDependencies';
import type { Unsubscribe } from '../platform/device';
import { createCallableClient } from './createCallableClient';
import { awaitResponse, classifyFirebaseError } from './errors';
import type { ParseErrorHandler } from './parseError';
import { findDocumentOrigin } from './sources/documentOrigin';
import { fetchItems } from './sources/fetchQuery';
import {
  compareByTime,
  createListSource,
  type ListItem,
  type ListSource,
} from './sources/listSource';
import { createQuerySource, type ValueSource } from './sources/valueSource';

/** Each launch reads this many unread notifications. */
export const NEWEST_UNREAD_COUNT = 6;
const MARK_READ_BATCH_SIZE = 100;

export type UnreadNotification = ListItem & Partial<InboxNotification>;

const readMarkListeners = new Set<() => void>();

export const registerPushToken = createCallableClient(
  registerPushTokenContract,
);
export const removePushToken = createCallableClient(removePushTokenContract);

function queryNotifications(
  { firestore }: FirebaseClients,
  userId: string,
): Query {
  return query(
    collection(firestore, 'notifications'),
    where('userId', '==', userId),
  );
}

function queryUnreadNotifications(
  firebase: FirebaseClients,
  userId: string,
  maxCount: number,
): Query {
  return query(
    queryNotifications(firebase, userId),
    where('read', '==', false),
    limit(maxCount),
  );
}

/** The badge and the alerts listen to this same query, so the SDK reads its result once. */
export function queryNewestUnread(
  firebase: FirebaseClients,
  userId: string,
): Query {
  return query(
    queryUnreadNotifications(firebase, userId, NEWEST_UNREAD_COUNT),
    orderBy('createdAt', 'desc'),
  );
}

function queryUnreadByTargetId(
  firebase: FirebaseClients,
  userId: string,
  targetId: string,
): Query {
  return query(
    queryUnreadNotifications(firebase, userId, MARK_READ_BATCH_SIZE),
    where('targetId', '==', targetId),
  );
}

export async function fetchUnreadNotifications(
  firebase: FirebaseClients,
  userId: string,
  { targetType, targetId }: NotificationTarget,
  onParseError: ParseErrorHandler,
): Promise<InboxNotification[]> {
  const notifications = await fetchItems(
    queryUnreadByTargetId(firebase, userId, targetId),
    inboxNotificationSchema,
    onParseError,
  );
  return notifications.filter(
    notification => notification.targetType === targetType,
  );
}

export function createInboxListSource(
  firebase: FirebaseClients,
  userId: string,
): ListSource<InboxNotification> {
  return {
    ...createListSource(
      'inbox',
      inboxNotificationSchema,
      query(queryNotifications(firebase, userId), orderBy('createdAt', 'desc')),
    ),
    localQuery: {
      isMatch: notification => notification.userId === userId,
      compareItems: compareByTime('createdAt', 'desc'),
    },
  };
}

export function createUnreadNotificationsSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<UnreadNotification[]> {
  return {
    ...createQuerySource<UnreadNotification>(
      'unreadNotifications',
      // An invalid notification counts too, and version 0.1.0 cached only ids.
      z.union([inboxNotificationSchema, z.object({ id: z.string() })]),
      queryNewestUnread(firebase, userId),
    ),
    origin: findDocumentOrigin(inboxNotificationSchema),
  };
}

/** Has one element if the user has an unread notification about `targetId`. */
export function createUnreadTargetSource(
  firebase: FirebaseClients,
  userId: string,
  targetId: string,
): ValueSource<ListItem[]> {
  return createQuerySource(
    `unreadTargets/${targetId}`,
    z.object({ id: z.string() }),
    query(queryUnreadByTargetId(firebase, userId, targetId), limit(1)),
  );
}

/** Calls `listener` each time that the server has committed a read mark of this device. */
export function subscribeToReadMarks(listener: () => void): Unsubscribe {
  readMarkListeners.add(listener);
  return () => {
    readMarkListeners.delete(listener);
  };
}

function awaitReadMark(commit: Promise<void>): Promise<void> {
  // A write can still commit after `awaitResponse` has timed out.
  return awaitResponse(
    commit.then(() => readMarkListeners.forEach(listener => listener())),
  );
}

export function markNotificationRead(
  { firestore }: FirebaseClients,
  notificationId: string,
): Promise<void> {
  return awaitReadMark(
    updateDoc(doc(firestore, 'notifications', notificationId), { read: true }),
  );
}

function markSnapshotsRead(
  { firestore }: FirebaseClients,
  snapshots: QueryDocumentSnapshot[],
): Promise<void> {
  const batch = writeBatch(firestore);
  snapshots.forEach(({ ref }) => batch.update(ref, { read: true }));
  return awaitReadMark(batch.commit());
}

/** Marks the user's notifications about a target read, now and as they arrive. */
export function markTargetReadContinuously(
  firebase: FirebaseClients,
  userId: string,
  { targetType, targetId }: NotificationTarget,
  onError: (error: unknown) => void,
): Unsubscribe {
  // The SDK reverts a refused write, and marking it again would be an infinite loop.
  const markedIds = new Set<string>();
  return onSnapshot(
    queryUnreadByTargetId(firebase, userId, targetId),
    ({ docs }) => {
      const snapshots = docs.filter(
        snapshot =>
          snapshot.get('targetType') === targetType &&
          !markedIds.has(snapshot.id),
      );
      if (snapshots.length > 0) {
        snapshots.forEach(({ id }) => markedIds.add(id));
        markSnapshotsRead(firebase, snapshots).catch(onError);
      }
    },
    error => onError(classifyFirebaseError(error)),
  );
}

export async function markAllNotificationsRead(
  firebase: FirebaseClients,
  userId: string,
): Promise<void> {
  let markedCount: number;
  do {
    const { docs } = await awaitResponse(
      getDocsFromServer(
        queryUnreadNotifications(firebase, userId, MARK_READ_BATCH_SIZE),
      ),
    );
    await markSnapshotsRead(firebase, docs);
    markedCount = docs.length;
  } while (markedCount === MARK_READ_BATCH_SIZE);
}
