import { GrpcStatus } from 'firebase-admin/firestore';
import {
  isWriteConflict,
  retryOnWriteConflict,
} from '../../../functions/src/database/optimisticWrites';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

// The emulator enforces no index, so these are Firestore's messages.
test.each([
  'The query requires an index. You can create it here: https://example.test',
  'The query requires an index. That index is currently building and cannot be used yet.',
  'The query requires a COLLECTION_GROUP_ASC index for collection events and field authorId.',
])('does not retry after "%s"', async details => {
  const indexError = Object.assign(
    new Error(`9 FAILED_PRECONDITION: ${details}`),
    { code: GrpcStatus.FAILED_PRECONDITION },
  );
  const attemptWrite = jest.fn().mockRejectedValueOnce(indexError);

  await expect(retryOnWriteConflict(attemptWrite)).rejects.toBe(indexError);
});

test('a failed lastUpdateTime precondition is a write conflict', async () => {
  const reference = server.firestore.doc('departments/roads');
  const { updateTime } = await reference.get();
  await reference.update({ active: false });

  const error = await reference
    .update({ active: true }, { lastUpdateTime: updateTime })
    .catch(updateError => updateError);

  expect(isWriteConflict(error)).toBe(true);
});
