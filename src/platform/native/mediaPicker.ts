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

async function pickAssets(
  source: MediaSource,
  options: CameraOptions & ImageLibraryOptions,
): Promise<Asset[]> {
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
    // Android's document picker, used where the photo picker is absent, ignores selectionLimit.
    return assets
      .slice(0, maxCount)
      .map(asset => convertToLocalFile(asset, 'image/jpeg'));
  },

  async pickVideo(source, maxDurationSec): Promise<PickedVideo | null> {
    const [asset] = await pickAssets(source, {
      mediaType: 'video',
      durationLimit: maxDurationSec,
      formatAsMp4: true,
      // At 'high', a recording exceeds the size limit well before the duration limit.
      videoQuality: 'medium',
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
