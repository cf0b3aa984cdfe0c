import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import {
  sendLostFoundMessageContract,
  startLostFoundThreadContract,
} from '../../domain/lostFound/contracts';
import {
  markThreadReadContract,
  setUserBlockedContract,
  unblockUserContract,
} from '../../domain/threads/contracts';
import { messageSchema, type Message } from '../../domain/threads/message';
import { threadSchema, type Thread } from '../../domain/threads/thread';
import {
  userBlockSchema,
  type UserBlock,
} from '../../domain/threads/userBlock';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';
import {
  createDocumentSource,
  createQuerySource,
  type ValueSource,
} from './sources/valueSource';

export const startLostFoundThread = createCallableClient(
  startLostFoundThreadContract,
);
export const sendLostFoundMessage = createCallableClient(
  sendLostFoundMessageContract,
);
export const markThreadRead = createCallableClient(markThreadReadContract);
export const setUserBlocked = createCallableClient(setUserBlockedContract);
export const unblockUser = createCallableClient(unblockUserContract);

function queryThreads(
  { firestore }: FirebaseClients,
  userId: string,
  postId: string | null,
): Query {
  return query(
    collection(firestore, 'threads'),
    where('participantIds', 'array-contains', userId),
    ...getEqualityConstraints({ contextType: 'lostfound', contextId: postId }),
    orderBy('lastMessageAt', 'desc'),
  );
}

/** Has one element if the user has already written to the owner of `postId`. */
export function createEnquiryThreadSource(
  firebase: FirebaseClients,
  userId: string,
  postId: string,
): ValueSource<Thread[]> {
  return createQuerySource(
    `enquiryThreads/${postId}`,
    threadSchema,
    queryThreads(firebase, userId, postId),
  );
}

/** The user's lost-and-found threads, or with a `postId` those of one post. */
export function createThreadListSource(
  firebase: FirebaseClients,
  userId: string,
  postId: string | null,
): ListSource<Thread> {
  return {
    ...createListSource(
      postId === null ? 'threadList' : `postThreads/${postId}`,
      threadSchema,
      queryThreads(firebase, userId, postId),
    ),
    localQuery: {
      isMatch: thread =>
        matchesFilters(thread, { contextType: 'lostfound', contextId: postId }),
      compareItems: compareByTime('lastMessageAt', 'desc'),
      unfilteredCacheKey: 'threadList',
    },
  };
}

/** Has one element if a lost-and-found thread has a message that the user has not read. */
export function createUnreadThreadSource(
  firebase: FirebaseClients,
  userId: string,
): ValueSource<Thread[]> {
  return createQuerySource(
    'unreadThread',
    threadSchema,
    query(
      queryThreads(firebase, userId, null),
      // A query takes one `array-contains`, and this field holds only the last message's recipient.
      where('unreadUserIds', '==', [userId]),
      limit(1),
    ),
  );
}

export function createThreadSource(
  { firestore }: FirebaseClients,
  threadId: string,
): ValueSource<Thread | null> {
  return createDocumentSource(
    doc(firestore, 'threads', threadId),
    threadSchema,
  );
}

/** Newest first. */
export function createMessageListSource(
  { firestore }: FirebaseClients,
  threadId: string,
): ListSource<Message> {
  return createListSource(
    `messages/${threadId}`,
    messageSchema,
    query(
      collection(firestore, 'threads', threadId, 'messages'),
      orderBy('createdAt', 'desc'),
    ),
  );
}

/** Has one element if `userId` has blocked `blockedUserId`. */
export function createUserBlockSource(
  { firestore }: FirebaseClients,
  userId: string,
  blockedUserId: string,
): ValueSource<UserBlock[]> {
  return createQuerySource(
    `userBlocks/${blockedUserId}`,
    userBlockSchema,
    query(
      collection(firestore, 'userBlocks'),
      ...getEqualityConstraints({ userId, blockedUserId }),
    ),
  );
}

/** Newest first. */
export function createUserBlockListSource(
  { firestore }: FirebaseClients,
  userId: string,
): ListSource<UserBlock> {
  return createListSource(
    'userBlockList',
    userBlockSchema,
    query(
      collection(firestore, 'userBlocks'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
    ),
  );
}
