import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { eraseAccountData } from '../../../functions/src/accountDeletion/eraseAccountData';
import { createMediaStorage } from '../../../functions/src/storage/createMediaStorage';
import { buildSubmission } from '../../fixtures/complaints';
import { findPathsContaining } from '../../fixtures/databaseScan';
import { runAfterNextCall } from '../../fixtures/interleaving';
import { buildVideoInput } from '../../fixtures/media';
import { MP4_CONTENT } from '../storage/sampleContent';
import { setUpTestStorage } from '../storage/setUpTestStorage';

const storage = setUpTestStorage();
const { server } = storage;

const ADDRESS_NOTE = 'The blue door';

test.each([
  ['inspected', () => storage.bucket, 'inspectObject'],
  ['copied', () => storage.bucket, 'copyObject'],
  ['verified', () => server.dependencies.mediaStorage, 'verifyUpload'],
])(
  'nothing stays of an account deleted after its video was %s',
  async (_, getTarget, methodName) => {
    server.dependencies.mediaStorage = createMediaStorage(
      () => storage.bucket,
      () => new Date(),
    );
    const url = await storage.uploadFile({
      mimeType: 'video/mp4',
      content: MP4_CONTENT,
    });
    const video = buildVideoInput({
      url,
      thumbnailUrl: null,
      sizeBytes: MP4_CONTENT.length,
    });
    runAfterNextCall(getTarget(), methodName, async () => {
      await server.callFunction('citizen-a', 'deleteAccount');
      await eraseAccountData(server.createContext(), { id: 'citizen-a' });
    });

    const result = server.callFunction(
      'citizen-a',
      'submitComplaint',
      buildSubmission({ addressNote: ADDRESS_NOTE, attachments: [video] }),
    );

    await expect(result).rejects.toHaveProperty('details.reason');
    expect(
      await findPathsContaining(
        server,
        getTestUser('citizen-a').displayName,
        ADDRESS_NOTE,
      ),
    ).toEqual([]);
    expect([...storage.bucket.objects.keys()]).toEqual([]);
  },
);
