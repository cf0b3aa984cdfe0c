import type { Migration } from './migration';

export const addBlockedUserNames: Migration = {
  number: 12,
  description:
    "Copy each blocked user's name from the thread that the two users share",
  collectionId: 'userBlocks',
  async computeFields(snapshot) {
    if (snapshot.get('blockedUserName') !== undefined) {
      return {};
    }
    const blockedUserId: string = snapshot.get('blockedUserId');
    // Read outside the transaction, which would lock the range of the user's threads.
    const { docs } = await snapshot.ref.firestore
      .collection('threads')
      .where('participantIds', 'array-contains', snapshot.get('userId'))
      .get();
    const sharedThreads = docs.filter(thread =>
      thread.get('participantIds').includes(blockedUserId),
    );
    const names = sharedThreads.map(
      thread => thread.get('participantNames')[blockedUserId],
    );
    return {
      blockedUserName: names.find(Boolean) ?? null,
      postTitle: sharedThreads[0]?.get('contextTitle') ?? null,
    };
  },
};
