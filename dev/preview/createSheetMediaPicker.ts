import type { MediaPicker } from '../../src/platform/media';
import type { FakeFileSystem } from '../fakes/fakeFileSystem';
import { createSamplePhoto, createSampleVideo } from '../fakes/fakeMediaPicker';
import { SAMPLE_ASSETS } from '../fakes/samples/sampleAssets';
import {
  SAMPLE_PHOTO_NAMES,
  VIDEO_POSTER_NAME,
  type SampleName,
} from '../fakes/samples/sampleNames';

const VIDEO_DURATIONS_SEC = [20, 60, 90];

interface SheetOption {
  label: string;
  imageName: SampleName;
}

/** Resolves to null when the sheet is dismissed. A `dialog` element stays above the app's modals. */
function showSheet<Option extends SheetOption>(
  options: Option[],
): Promise<Option | null> {
  const sheet = document.body.appendChild(document.createElement('dialog'));
  sheet.className = 'sample-sheet';
  for (const { label, imageName } of options) {
    const image = document.createElement('img');
    image.src = String(SAMPLE_ASSETS[imageName]);
    image.alt = '';
    const button = sheet.appendChild(document.createElement('button'));
    button.append(image, label);
    button.onclick = () => sheet.close(label);
  }
  const cancelButton = sheet.appendChild(document.createElement('button'));
  cancelButton.append('Cancel');
  cancelButton.onclick = () => sheet.close();
  sheet.showModal();

  return new Promise(resolve => {
    sheet.onclose = () => {
      sheet.remove();
      resolve(options.find(({ label }) => label === sheet.returnValue) ?? null);
    };
  });
}

/** Replaces the system picker with a sheet of samples. */
export function createSheetMediaPicker(
  fileSystem: FakeFileSystem,
): MediaPicker {
  return {
    async pickPhotos() {
      const option = await showSheet(
        SAMPLE_PHOTO_NAMES.map(name => ({ label: name, imageName: name })),
      );
      return option ? [createSamplePhoto(fileSystem, option.imageName)] : [];
    },
    async pickVideo() {
      const option = await showSheet(
        VIDEO_DURATIONS_SEC.map(durationSec => ({
          label: `${durationSec}-second video`,
          imageName: VIDEO_POSTER_NAME,
          durationSec,
        })),
      );
      return option && createSampleVideo(fileSystem, option);
    },
  };
}
