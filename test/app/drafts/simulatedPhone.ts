import { createFakeCrashReporter } from '../../../dev/fakes/fakeCrashReporter';
import { createFakeFileSystem } from '../../../dev/fakes/fakeFileSystem';
import { createSamplePhoto } from '../../../dev/fakes/fakeMediaPicker';
import { createFakeMediaStore } from '../../../dev/fakes/fakeMediaStore';
import { createFakeStorage } from '../../../dev/fakes/fakeStorage';
import { isUnexpectedError } from '../../../src/services/errors';
import { createDraftFileManager } from '../../../src/stores/drafts/draftFileManager';
import { createDraftQueue } from '../../../src/stores/drafts/draftQueue';
import { createDraftStore } from '../../../src/stores/drafts/draftStore';
import { createUploadManager } from '../../../src/stores/media/uploadManager';
import { createNetworkStore } from '../../../src/stores/networkStore';
import { createSessionStore } from '../../../src/stores/sessionStore';
import { buildDraftValues } from '../../fixtures/drafts';

const PENDING_PROMISE = new Promise(() => {});

/** The parts of a phone that outlive the app's process. */
export function createPhone(user, submitComplaint) {
  const getSampleUri = name => `file:///samples/${name}`;
  const fileSystem = createFakeFileSystem(getSampleUri);
  const networkStore = createNetworkStore();
  return {
    user,
    submitComplaint,
    fetchSubmission: async () => null,
    fetchIsAppOutdated: async () => false,
    fileSystem,
    networkStore,
    crashReporter: createFakeCrashReporter(),
    storage: createFakeStorage(),
    mediaStore: createFakeMediaStore({
      fileSystem,
      getSampleUri,
      isOnline: () => networkStore.getState().isOnline,
    }),
  };
}

/**
 * Runs the draft queue on `phone`. `onOperation` is called after each write, upload and request.
 * After `killProcess`, no such operation starts or returns.
 */
export async function startProcess(phone, onOperation = () => {}) {
  const { crashReporter, networkStore } = phone;
  const pendingOperations = new Set();
  let isKilled = false;
  let resolveExit;
  const exit = new Promise(resolve => {
    resolveExit = resolve;
  });

  function wrapOperation(runOperation) {
    return (...args) => {
      if (isKilled) {
        return PENDING_PROMISE;
      }
      const operation = runOperation(...args);
      pendingOperations.add(operation);
      return operation.finally(() => {
        pendingOperations.delete(operation);
        onOperation();
        return isKilled ? PENDING_PROMISE : undefined;
      });
    };
  }

  function wrapMethods(target, methodNames) {
    return {
      ...target,
      ...Object.fromEntries(
        methodNames.map(name => [name, wrapOperation(target[name])]),
      ),
    };
  }

  const storage = wrapMethods(phone.storage, ['setItem', 'removeItem']);
  const draftStore = createDraftStore({ storage, crashReporter });
  const sessionStore = createSessionStore({ storage, crashReporter });
  const sharedDependencies = {
    draftStore,
    networkStore,
    reportError: error =>
      isUnexpectedError(error) && crashReporter.captureException(error),
  };
  const draftFileManager = createDraftFileManager({
    ...sharedDependencies,
    fileSystem: wrapMethods(phone.fileSystem, [
      'copyToDocuments',
      'deleteDocument',
    ]),
    uploadManager: createUploadManager({
      fileSystem: phone.fileSystem,
      mediaStore: wrapMethods(phone.mediaStore, ['upload']),
      networkStore,
    }),
  });
  const draftQueue = createDraftQueue({
    ...sharedDependencies,
    draftFileManager,
    sessionStore,
    fetchIsAppOutdated: () => phone.fetchIsAppOutdated(),
    submitComplaint: wrapOperation(phone.submitComplaint),
    fetchSubmission: draft => phone.fetchSubmission(draft),
  });
  sessionStore.setState({ user: phone.user });
  await draftStore.getState().restoreDrafts();
  const stopQueue = draftQueue.startQueue();

  function addPhoto(draftId) {
    return draftFileManager.addAttachment(draftId, {
      kind: 'photo',
      file: createSamplePhoto(phone.fileSystem, 'pothole'),
      thumbnail: createSamplePhoto(phone.fileSystem, 'pothole'),
      durationSec: null,
    });
  }

  /** Resolves to the draft's id. */
  async function createDraft({ photoCount = 0, ...overrides } = {}) {
    const { id } = draftStore.getState().createDraft(phone.user.id);
    await draftStore.getState().updateDraft(id, buildDraftValues(overrides));
    for (let index = 0; index < photoCount; index += 1) {
      await addPhoto(id);
    }
    return id;
  }

  /** An operation that has already started still takes effect, and `exit` resolves after it. */
  function killProcess() {
    isKilled = true;
    stopQueue();
    resolveExit(Promise.allSettled([...pendingOperations]));
    return exit;
  }

  return {
    draftStore,
    draftFileManager,
    draftQueue,
    sessionStore,
    exit,
    isKilled: () => isKilled,
    addPhoto,
    createDraft,
    killProcess,
  };
}
