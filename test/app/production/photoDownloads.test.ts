import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createMemoryBucket } from '../../../dev/functions/memoryBucket';
import { PHOTO_RETRY_DELAY_MS } from '../../../src/hooks/usePhotoUri';
import { seedComplaint } from '../../fixtures/complaints';
import { pressControls, setOnline } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { JPEG_CONTENT } from '../../functions/storage/sampleContent';
import { setUpS3MediaStore } from '../../storage/setUpS3MediaStore';

const TITLE = 'Pothole with two photos';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();
const bucket = createMemoryBucket();
const s3 = setUpS3MediaStore({ server, bucket });

let device;
let photos;
let downloadFile;

function uploadJpeg() {
  const mediaStore = s3.createMediaStore('citizen-a', {
    async putFile({ url }) {
      bucket.putObject(url, JPEG_CONTENT, 'image/jpeg');
      return { statusCode: 200 };
    },
  });
  return mediaStore.upload(s3.createFile(JPEG_CONTENT), 'complaint', () => {});
}

async function uploadPhoto() {
  return {
    ...(await uploadJpeg()),
    kind: 'photo',
    thumbnailUrl: (await uploadJpeg()).url,
  };
}

/** A phone with the production `MediaStore`, whose downloads come from `bucket`. */
function createProductionDevice() {
  const fakes = createDevice();
  const { downloadToDocuments } = fakes.fileSystem;
  downloadFile = jest
    .spyOn(fakes.fileSystem, 'downloadToDocuments')
    .mockImplementation(async (signedUrl, relativePath) => {
      if (!bucket.objects.has(signedUrl)) {
        throw new Error(`No object exists at signedUrl=${signedUrl}`);
      }
      await downloadToDocuments('file:///samples/pothole', relativePath);
    });
  return { ...fakes, mediaStore: s3.createMediaStore('citizen-a') };
}

function waitForDisplayedPhotos(urls, options) {
  const expectedUris = urls.map(url =>
    expect.stringContaining(`photos/${url.replace('://', '-')}.jpg`),
  );
  return waitFor(
    () =>
      expect(
        screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri),
      ).toEqual(expect.arrayContaining(expectedUris)),
    options,
  );
}

async function openComplaint() {
  await pressControls('Complaints', new RegExp(TITLE));
  await waitForDisplayedPhotos(photos.map(photo => photo.thumbnailUrl));
}

async function viewFirstPhoto() {
  await openComplaint();
  await pressControls('Photo 1');
  await waitForDisplayedPhotos([photos[0].url]);
}

beforeEach(async () => {
  photos = [await uploadPhoto(), await uploadPhoto()];
  await seedComplaint(server, { title: TITLE, attachments: photos });
  device = await launchApp('citizen-a', createProductionDevice());
});

test('a first visit downloads each thumbnail and the viewed photo once', async () => {
  await viewFirstPhoto();

  expect(downloadFile).toHaveBeenCalledTimes(3);
});

test('a second visit, after a restart, downloads 0 photos and signs no URL', async () => {
  await viewFirstPhoto();
  downloadFile.mockClear();
  const resolveUrls = jest.spyOn(device.mediaStore, 'resolveUrls');

  await restartApp(device);
  await viewFirstPhoto();

  expect(downloadFile).toHaveBeenCalledTimes(0);
  expect(resolveUrls).toHaveBeenCalledTimes(0);
});

describe('offline after a restart', () => {
  beforeEach(async () => {
    await viewFirstPhoto();
    await setOnline(device, false);
    downloadFile.mockClear();
    await restartApp(device);
  });

  test('shows the thumbnails and the viewed photo', async () => {
    await viewFirstPhoto();

    expect(downloadFile).toHaveBeenCalledTimes(0);
  });

  test('opens a photo of which only the thumbnail is cached', async () => {
    await openComplaint();

    await pressControls('Photo 2');

    expect(await screen.findByText('Photo 2 of 2')).toBeOnTheScreen();
  });
});

test('paging the viewer downloads the next photo', async () => {
  await viewFirstPhoto();

  await pressControls('Next photo');

  await waitForDisplayedPhotos([photos[1].url]);
  expect(downloadFile).toHaveBeenCalledTimes(4);
});

test('a failed download is retried while the photo is in view', async () => {
  await openComplaint();
  downloadFile.mockRejectedValueOnce(new Error('connection reset'));

  await pressControls('Photo 1');

  await waitForDisplayedPhotos([photos[0].url], {
    timeout: 3 * PHOTO_RETRY_DELAY_MS,
  });
  expect(downloadFile).toHaveBeenCalledTimes(4);
});

test('a sign-out deletes the photos', async () => {
  await viewFirstPhoto();

  await pressControls('Close', 'Go back', 'More', 'Sign out', 'Sign out');

  await waitFor(() => expect(device.fileSystem.listDocuments()).toEqual([]));
});
