import uuid from 'react-native-uuid';
import type { AttachmentOwnerType } from '../../domain/media/attachment';
import { RefusalError } from '../../domain/refusal';
import type { FileSystem } from '../../src/platform/files';
import type { LocalFile, MediaStore } from '../../src/platform/media';
import { NetworkError } from '../../src/services/errors';
import { getFilePath, getUploadDirectory, URL_SCHEME } from './fakeMediaUrls';
import { SAMPLE_NAMES, type GetSampleUri } from './samples/sampleNames';

const PARTIAL_PROGRESS = 0.4;

export const UPLOAD_MODES = ['succeed', 'fail', 'stall'] as const;
export type UploadMode = (typeof UPLOAD_MODES)[number];

export interface FakeMediaStore extends MediaStore {
  /** Completed uploads. */
  uploads: { url: string; file: LocalFile; ownerType: AttachmentOwnerType }[];
  removedUrls: string[];
  setUploadMode(mode: UploadMode): void;
  /** Each upload consumes one queued mode before `setUploadMode` applies again. */
  enqueueUploadModes(modes: UploadMode[]): void;
  setAvailable(isAvailable: boolean): void;
}

interface FakeMediaStoreOptions {
  fileSystem: FileSystem;
  getSampleUri: GetSampleUri;
  isOnline(): boolean;
}

function waitForAbort(abortSignal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    if (abortSignal?.aborted) {
      resolve();
    }
    abortSignal?.addEventListener('abort', () => resolve());
  });
}

export function createFakeMediaStore({
  fileSystem,
  getSampleUri,
  isOnline,
}: FakeMediaStoreOptions): FakeMediaStore {
  const uploads: FakeMediaStore['uploads'] = [];
  const removedUrls: string[] = [];
  const queuedModes: UploadMode[] = [];
  let defaultMode: UploadMode = 'succeed';
  let isAvailable = true;

  /** Returns a URL that resolves after a restart: it names a sample, or a copy of a phone's file. */
  async function storeFile(
    { uri }: LocalFile,
    ownerType: AttachmentOwnerType,
  ): Promise<string> {
    const sampleName = SAMPLE_NAMES.find(name =>
      uri.startsWith(getSampleUri(name)),
    );
    const path = `${getUploadDirectory(ownerType)}${uuid.v4()}/${sampleName ?? uri.split('/').pop()}`;
    if (!sampleName) {
      await fileSystem.copyToDocuments(uri, path);
    }
    return `${URL_SCHEME}${path}`;
  }

  async function resolveUrl(url: string): Promise<string | null> {
    if (!url.startsWith(URL_SCHEME) || removedUrls.includes(url)) {
      return null;
    }
    const sampleName = SAMPLE_NAMES.find(name => url.endsWith(`/${name}`));
    if (sampleName) {
      return getSampleUri(sampleName);
    }
    const uri = fileSystem.getDocumentUri(getFilePath(url));
    return (await fileSystem.hasFile(uri)) ? uri : null;
  }

  return {
    uploads,
    removedUrls,
    async upload(file, ownerType, onProgress, abortSignal) {
      const mode = queuedModes.shift() ?? defaultMode;
      const sizeBytes = await fileSystem.getSizeBytes(file.uri);
      if (!isAvailable) {
        throw new RefusalError('media-unavailable', 'isAvailable=false');
      }
      if (mode === 'fail' || !isOnline()) {
        throw new NetworkError(
          `Upload failed: mode=${mode}, isOnline=${isOnline()}`,
        );
      }
      onProgress(PARTIAL_PROGRESS);
      if (mode === 'stall') {
        await waitForAbort(abortSignal);
      }
      if (abortSignal?.aborted) {
        throw new Error('Upload cancelled by abortSignal');
      }
      const url = await storeFile(file, ownerType);
      onProgress(1);
      uploads.push({ url, file, ownerType });
      return { url, sizeBytes };
    },
    async remove(url) {
      removedUrls.push(url);
    },
    async resolveUrls(urls) {
      const urisByUrl: Record<string, string> = {};
      for (const url of urls) {
        const uri = await resolveUrl(url);
        if (uri) {
          urisByUrl[url] = uri;
        }
      }
      return urisByUrl;
    },
    checkAvailability: async () => isAvailable,
    enqueueUploadModes: modes => queuedModes.push(...modes),
    setUploadMode(mode) {
      defaultMode = mode;
    },
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
