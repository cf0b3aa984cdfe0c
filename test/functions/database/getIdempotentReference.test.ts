import { getIdempotentReference } from '../../../functions/src/database/getIdempotentReference';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

function deriveId(collectionPath, actorId, requestId) {
  const collection = server.firestore.collection(collectionPath);
  return getIdempotentReference(collection, actorId, requestId).id;
}

test("a complaint's id is that of format version 1", () => {
  expect(deriveId('complaints', 'citizen-a', 'draft-1')).toBe(
    '3d34a13195da4485969ba462',
  );
});

test.each([
  ['collection', 'threads/second/messages', 'citizen-a', 'request-1'],
  ['actor', 'threads/first/messages', 'citizen-b', 'request-1'],
  ['requestId', 'threads/first/messages', 'citizen-a', 'request-2'],
])('another %s gives another id', (_, collectionPath, actorId, requestId) => {
  expect(deriveId(collectionPath, actorId, requestId)).not.toBe(
    deriveId('threads/first/messages', 'citizen-a', 'request-1'),
  );
});
