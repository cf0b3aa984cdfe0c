import { act, renderHook } from '@testing-library/react-native';
import { createSamplePhoto } from '../../../dev/fakes/fakeMediaPicker';
import { usePhotoUploads } from '../../../src/components/attachments/usePhotoUploads';
import { preparePhoto } from '../../../src/services/media/prepareMedia';
import { createAppWrapper } from '../../fixtures/createAppWrapper';
import { suspendNextCall } from '../../fixtures/suspendNextCall';

function renderPhotoUploads() {
  const { device, wrapper } = createAppWrapper();
  const { result } = renderHook(() => usePhotoUploads('complaint'), {
    wrapper,
  });

  function pickPhoto() {
    const photo = createSamplePhoto(device.fileSystem, 'pothole');
    const { addPhoto, trackAddition } = result.current;
    return act(async () => {
      trackAddition(preparePhoto(device, photo).then(addPhoto));
    });
  }

  return { device, result, pickPhoto };
}

test('a photo that is being resized counts as an unfinished upload', async () => {
  const { device, result, pickPhoto } = renderPhotoUploads();
  suspendNextCall(device.mediaProcessor, 'resizePhoto');

  await pickPhoto();

  expect(result.current.hasUnfinishedUploads).toBe(true);
});

test('finishUploads includes a later pick whose resizing outlasts the first upload', async () => {
  const { device, result, pickPhoto } = renderPhotoUploads();
  const resumeUpload = suspendNextCall(device.mediaStore, 'upload');
  await pickPhoto();
  const photos = result.current.finishUploads();
  const resumeResizing = suspendNextCall(device.mediaProcessor, 'resizePhoto');
  await pickPhoto();
  await act(async () => resumeUpload());

  await act(async () => resumeResizing());

  expect(await photos).toHaveLength(2);
});
