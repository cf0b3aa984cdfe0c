import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  updateDoc,
  where,
  writeBatch,
  type Query,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '../../domain/notifications/contracts';
import {
  inboxNotificationSchema,
  type InboxNotification,
} from '../../domain/notifications/notification';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { awaitResponse } from './errors';
import {
  compareByTime,
  createListSource,
  type ListItem,
  type ListSource,
} from './sources/listSource';
import { createQuerySource, type ValueSource } from './sources/valueSource';

/** A live count reads each document, so the badge shows a larger count as "9+". */
export const MAX_UNREAD_BADGE_COUNT = 9;
const MARK_READ_BATCH_SIZE = 100;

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
): ValueSource<ListItem[]> {
  return createQuerySource(
    'unreadNotifications',
    z.object({ id: z.string() }),
    queryUnreadNotifications(firebase, userId, MAX_UNREAD_BADGE_COUNT + 1),
  );
}

export function markNotificationRead(
  { firestore }: FirebaseClients,
  notificationId: string,
): Promise<void> {
  return awaitResponse(
    updateDoc(doc(firestore, 'notifications', notificationId), { read: true }),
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
    const batch = writeBatch(firebase.firestore);
    docs.forEach(snapshot => batch.update(snapshot.ref, { read: true }));
    await awaitResponse(batch.commit());
    markedCount = docs.length;
  } while (markedCount === MARK_READ_BATCH_SIZE);
}
