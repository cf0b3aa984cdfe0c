import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type CameraOptions,
  type ImageLibraryOptions,
} from 'react-native-image-picker';
import type {
  LocalFile,
  MediaPicker,
  MediaSource,
  PickedVideo,
} from '../media';
import { waitForModalDismissal } from './modalPresentation';
import { deleteTemporaryFile } from './temporaryFiles';

async function pickAssets(
  source: MediaSource,
  options: CameraOptions & ImageLibraryOptions,
): Promise<Asset[]> {
  await waitForModalDismissal();
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets = [], errorCode } = await launchPicker({
    // iOS converts HEIC and HEVC, which many Android phones cannot decode.
    assetRepresentationMode: 'compatible',
    ...options,
  });
  if (errorCode) {
    throw new Error(
      `Media picker failed: source=${source} errorCode=${errorCode}`,
    );
  }
  return assets;
}

function convertToLocalFile(
  { uri, type }: Asset,
  defaultMimeType: string,
): LocalFile {
  if (!uri) {
    throw new Error('Media picker returned an asset without uri');
  }
  return { uri, mimeType: type ?? defaultMimeType };
}

export const mediaPicker: MediaPicker = {
  async pickPhotos(source, maxCount): Promise<LocalFile[]> {
    const assets = await pickAssets(source, {
      mediaType: 'photo',
      selectionLimit: maxCount,
    });
    const photos = assets.map(asset => convertToLocalFile(asset, 'image/jpeg'));
    // Android's document picker, used where the photo picker is absent, ignores selectionLimit.
    await Promise.all(
      photos.slice(maxCount).map(({ uri }) => deleteTemporaryFile(uri)),
    );
    return photos.slice(0, maxCount);
  },

  async pickVideo(source, maxDurationSec): Promise<PickedVideo | null> {
    const [asset] = await pickAssets(source, {
      mediaType: 'video',
      durationLimit: maxDurationSec,
      // Android records at its lowest quality for any other value. The transcoder reduces the size.
      videoQuality: 'high',
    });
    if (!asset) {
      return null;
    }
    return {
      ...convertToLocalFile(asset, 'video/mp4'),
      // Android reports 0 for a file without duration metadata.
      durationSec: asset.duration || null,
    };
  },
};
