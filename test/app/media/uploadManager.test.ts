import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createSamplePhoto } from '../../../dev/fakes/fakeMediaPicker';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore';
import { NetworkError } from '../../../src/services/errors';
import { createUploadManager } from '../../../src/stores/media/uploadManager';
import { createNetworkStore } from '../../../src/stores/networkStore';

let fileSystem;
let mediaStore;
let networkStore;
let uploadManager;
let attachments;

const owner = {
  ownerType: 'ticket',
  listAttachments: () => attachments,
  saveUpload(attachmentId, upload) {
    attachments.find(({ id }) => id === attachmentId).upload = upload;
  },
};

function buildAttachment(id) {
  const file = createSamplePhoto(fileSystem, 'pothole');
  return {
    id,
    media: { kind: 'photo', file, thumbnail: null, durationSec: null },
    upload: null,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  const getSampleUri = name => `file:///samples/${name}`;
  fileSystem = createFakeFileSystem(getSampleUri);
  networkStore = createNetworkStore();
  mediaStore = createFakeMediaStore({
    fileSystem,
    getSampleUri,
    isOnline: () => networkStore.getState().isOnline,
  });
  uploadManager = createUploadManager({ fileSystem, mediaStore, networkStore });
  attachments = [buildAttachment('first'), buildAttachment('second')];
});

afterEach(() => jest.useRealTimers());

test('concurrent calls upload each attachment once', async () => {
  await Promise.all([
    uploadManager.uploadAttachments(owner),
    uploadManager.uploadAttachments(owner),
  ]);

  expect(mediaStore.uploads).toHaveLength(2);
});

test('an attachment waits for the upload before it', async () => {
  mediaStore.setUploadMode('stall');

  uploadManager.uploadAttachments(owner);
  await jest.advanceTimersByTimeAsync(0);

  expect(uploadManager.stateStore.getState()).toEqual({
    first: { progress: 0.4, hasFailed: false },
  });
});

test('a failure marks its attachment and does not stop the next', async () => {
  mediaStore.enqueueUploadModes(['fail']);

  await expect(uploadManager.uploadAttachments(owner)).rejects.toThrow(
    NetworkError,
  );

  expect(uploadManager.stateStore.getState()).toEqual({
    first: { progress: null, hasFailed: true },
  });
  expect(attachments[1].upload).toMatchObject({ kind: 'photo' });
});

test('a failure while offline leaves the attachment waiting', async () => {
  networkStore.setState({ isOnline: false });

  await expect(uploadManager.uploadAttachments(owner)).rejects.toThrow(
    NetworkError,
  );

  expect(uploadManager.stateStore.getState().first.hasFailed).toBe(false);
});

test('a missing file is refused with invalid-attachment', async () => {
  await fileSystem.deleteAllTemporaryFiles();

  await expect(uploadManager.uploadAttachments(owner)).rejects.toMatchObject({
    details: { reason: 'invalid-attachment' },
  });
});

test('abandoning a running upload starts the next without an error', async () => {
  mediaStore.enqueueUploadModes(['stall']);
  const completion = uploadManager.uploadAttachments(owner);
  const [removedAttachment, keptAttachment] = attachments;

  attachments = [keptAttachment];
  uploadManager.abandonUpload(removedAttachment);
  await completion;

  expect(mediaStore.uploads).toMatchObject([
    { file: keptAttachment.media.file },
  ]);
});

test('abandoning a finished upload removes it from the media store', async () => {
  await uploadManager.uploadAttachments(owner);

  uploadManager.abandonUpload(attachments[0]);

  expect(mediaStore.removedUrls).toEqual([attachments[0].upload.url]);
});
