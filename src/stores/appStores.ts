import type { i18n as I18n } from 'i18next';
import { DEFAULT_LANGUAGE } from '../../domain/language';
import { createI18n } from '../i18n/createI18n';
import type { AppDependencies } from '../platform/AppDependencies';
import { fetchSubmission, submitComplaint } from '../services/complaintService';
import { createErrorReporter } from '../services/createErrorReporter';
import {
  createMediaUriResolver,
  type MediaUriResolver,
} from '../services/media/mediaUriResolver';
import { submitComplaintForCitizen } from '../services/telephoneService';
import { fetchIsAppOutdated } from '../services/updatePolicyService';
import { createCacheStore, type CacheStore } from './cacheStore';
import { discardExpiredDrafts } from './drafts/discardExpiredDrafts';
import {
  createDraftFileManager,
  type DraftFileManager,
} from './drafts/draftFileManager';
import { createDraftQueue, type DraftQueue } from './drafts/draftQueue';
import { createDraftStore, type DraftStore } from './drafts/draftStore';
import {
  createDraftVideoTranscoder,
  type DraftVideoTranscoder,
} from './drafts/draftVideoTranscoder';
import {
  createFlashMessageStore,
  type FlashMessageStore,
} from './flashMessageStore';
import { createLaunchStore, type LaunchStore } from './launchStore';
import { createPhotoCache, type PhotoCache } from './media/photoCache';
import { createUploadManager, type UploadManager } from './media/uploadManager';
import { createNetworkStore, type NetworkStore } from './networkStore';
import {
  createPreferencesStore,
  type PreferencesStore,
} from './preferencesStore';
import {
  createResolutionDraftStore,
  type ResolutionDraftStore,
} from './resolutions/resolutionDraftStore';
import { createServerClockSync, type ServerClockSync } from './serverClockSync';
import { createSessionStore, type SessionStore } from './sessionStore';
import {
  createSignInPromptStore,
  type SignInPromptStore,
} from './signInPromptStore';
import {
  createUnsavedFormStore,
  type UnsavedFormStore,
} from './unsavedFormStore';

/** The state and managers that live as long as the app. */
export interface AppStores {
  cacheStore: CacheStore;
  draftFileManager: DraftFileManager;
  draftQueue: DraftQueue;
  draftStore: DraftStore;
  draftVideoTranscoder: DraftVideoTranscoder;
  flashMessageStore: FlashMessageStore;
  i18n: I18n;
  launchStore: LaunchStore;
  mediaUriResolver: MediaUriResolver;
  networkStore: NetworkStore;
  photoCache: PhotoCache;
  preferencesStore: PreferencesStore;
  resolutionDraftStore: ResolutionDraftStore;
  serverClockSync: ServerClockSync;
  sessionStore: SessionStore;
  signInPromptStore: SignInPromptStore;
  unsavedFormStore: UnsavedFormStore;
  uploadManager: UploadManager;
  /** Sends an error to the crash reporter, unless it is a network failure or a refusal. */
  reportError(error: unknown): void;
}

export function createAppStores(dependencies: AppDependencies): AppStores {
  const { crashReporter, fileSystem, firebase, mediaStore } = dependencies;
  const reportError = createErrorReporter(crashReporter);
  const networkStore = createNetworkStore();
  const sessionStore = createSessionStore(dependencies);
  const draftStore = createDraftStore(dependencies);
  const cacheStore = createCacheStore(dependencies);
  const mediaUriResolver = createMediaUriResolver(mediaStore);
  const uploadManager = createUploadManager({
    fileSystem,
    mediaStore,
    networkStore,
  });
  const draftFileManager = createDraftFileManager({
    draftStore,
    networkStore,
    fileSystem,
    uploadManager,
    reportError,
  });
  return {
    cacheStore,
    draftFileManager,
    draftQueue: createDraftQueue({
      draftStore,
      draftFileManager,
      networkStore,
      sessionStore,
      fetchIsAppOutdated: () => fetchIsAppOutdated(firebase),
      submitComplaint: request => submitComplaint(firebase, request),
      submitComplaintForCitizen: request =>
        submitComplaintForCitizen(firebase, request),
      fetchSubmission: ({ userId, id }) =>
        fetchSubmission(firebase, userId, id),
      reportError,
    }),
    draftStore,
    draftVideoTranscoder: createDraftVideoTranscoder(
      dependencies,
      draftStore,
      draftFileManager,
    ),
    flashMessageStore: createFlashMessageStore(),
    i18n: createI18n(DEFAULT_LANGUAGE),
    launchStore: createLaunchStore(),
    mediaUriResolver,
    networkStore,
    photoCache: createPhotoCache({
      cacheStore,
      fileSystem,
      mediaUriResolver,
      networkStore,
      reportError,
    }),
    preferencesStore: createPreferencesStore(dependencies),
    resolutionDraftStore: createResolutionDraftStore(
      dependencies,
      uploadManager,
    ),
    serverClockSync: createServerClockSync(
      dependencies,
      networkStore,
      reportError,
    ),
    sessionStore,
    signInPromptStore: createSignInPromptStore(),
    unsavedFormStore: createUnsavedFormStore(),
    uploadManager,
    reportError,
  };
}

/** Loads persisted state. It reads only the device's storage. */
export async function restoreAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.preferencesStore.getState().restorePreferences(),
    stores.serverClockSync.restoreOffset(),
    stores.sessionStore.getState().restoreUser(),
    stores.cacheStore.getState().restoreEntries(),
    stores.draftStore.getState().restoreDrafts(),
    stores.resolutionDraftStore.getState().restoreDrafts(),
    stores.photoCache.restorePhotos().catch(stores.reportError),
  ]);
  const { user, isStaffCacheExpired } = stores.sessionStore.getState();
  if (user && (await isStaffCacheExpired())) {
    stores.cacheStore.getState().removeScope(user.id);
  }
  discardExpiredDrafts(stores.draftStore, stores.draftFileManager).catch(
    stores.reportError,
  );
  await stores.i18n.changeLanguage(stores.preferencesStore.getState().language);
}
