import { createFakeFileSystem } from '../../dev/fakes/fakeFileSystem';
import { createFakeMediaStore } from '../../dev/fakes/fakeMediaStore';
import { JPEG_CONTENT } from '../functions/storage/sampleContent';
import { setUpS3MediaStore } from './setUpS3MediaStore';
import { downloadObject } from './testBucket';

const s3 = setUpS3MediaStore();

function createFakeFixture() {
  const getSampleUri = () =>
    `data:image/jpeg;base64,${JPEG_CONTENT.toString('base64')}`;
  const fileSystem = createFakeFileSystem(getSampleUri);
  const mediaStore = createFakeMediaStore({
    fileSystem,
    getSampleUri,
    isOnline: () => true,
  });
  const uri = fileSystem.createTemporaryFile({
    sampleName: 'pothole',
    sizeBytes: JPEG_CONTENT.length,
  });
  return {
    mediaStore,
    photo: { uri, mimeType: 'image/jpeg' },
    submitAttachment: async () => {},
    disableStorage: () => mediaStore.setAvailable(false),
  };
}

function createS3Fixture() {
  return {
    ...s3,
    mediaStore: s3.createMediaStore(),
    photo: s3.createFile(JPEG_CONTENT),
  };
}

describe.each([
  ['fake', createFakeFixture],
  ['S3', createS3Fixture],
])('the %s MediaStore', (_, createFixture) => {
  let fixture;

  function uploadPhoto(onProgress = () => {}, abortSignal?: AbortSignal) {
    return fixture.mediaStore.upload(
      fixture.photo,
      'complaint',
      onProgress,
      abortSignal,
    );
  }

  async function submitPhoto() {
    const upload = await uploadPhoto();
    await fixture.submitAttachment(upload);
    return upload.url;
  }

  beforeEach(() => {
    fixture = createFixture();
  });

  test("returns the file's size", async () => {
    expect(await uploadPhoto()).toMatchObject({
      sizeBytes: JPEG_CONTENT.length,
    });
  });

  test('gives each upload its own URL', async () => {
    const [first, second] = await Promise.all([uploadPhoto(), uploadPhoto()]);

    expect(first.url).not.toBe(second.url);
  });

  test('ends its progress at 1', async () => {
    const onProgress = jest.fn();

    await uploadPhoto(onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('rejects an aborted upload', async () => {
    const controller = new AbortController();

    const result = uploadPhoto(undefined, controller.signal);
    controller.abort();

    await expect(result).rejects.toBeDefined();
  });

  test('resolves a submitted upload to its content', async () => {
    const url = await submitPhoto();

    const uris = await fixture.mediaStore.resolveUrls([url]);

    expect((await downloadObject(uris[url])).content).toEqual(JPEG_CONTENT);
  });

  test('resolves only the known URL among 250', async () => {
    const url = await submitPhoto();
    const unknownUrls = [...Array(249).keys()].map(index => `${url}-${index}`);

    const uris = await fixture.mediaStore.resolveUrls([...unknownUrls, url]);

    expect(Object.keys(uris)).toEqual([url]);
  });

  test('resolves an empty list', async () => {
    expect(await fixture.mediaStore.resolveUrls([])).toEqual({});
  });

  test('does not resolve a removed upload', async () => {
    const { url } = await uploadPhoto();

    await fixture.mediaStore.remove(url);

    expect(await fixture.mediaStore.resolveUrls([url])).toEqual({});
  });

  test('accepts a repeated removal', async () => {
    const { url } = await uploadPhoto();
    await fixture.mediaStore.remove(url);

    await expect(fixture.mediaStore.remove(url)).resolves.toBeUndefined();
  });

  test('is available with storage', async () => {
    expect(await fixture.mediaStore.checkAvailability()).toBe(true);
  });

  test('is unavailable without storage', async () => {
    fixture.disableStorage();

    expect(await fixture.mediaStore.checkAvailability()).toBe(false);
  });

  test('rejects an upload without storage', async () => {
    fixture.disableStorage();

    await expect(uploadPhoto()).rejects.toThrow();
  });
});
