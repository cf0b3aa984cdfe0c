import type {
  AppDependencies,
  FirebaseClients,
} from '../../src/platform/AppDependencies';
import type { KeyValueStorage } from '../../src/platform/device';
import { EMULATOR_FUNCTIONS_URL } from '../emulators/emulatorConfig';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import {
  createFakeAudioRecorder,
  type FakeAudioRecorder,
} from './fakeAudioRecorder';
import { createFakeClipboard, type FakeClipboard } from './fakeClipboard';
import {
  createFakeCrashReporter,
  type FakeCrashReporter,
} from './fakeCrashReporter';
import { createFakeDeepLinks, type FakeDeepLinks } from './fakeDeepLinks';
import {
  createFakeDocumentPicker,
  type FakeDocumentPicker,
} from './fakeDocumentPicker';
import { createFakeFileSharing, type FakeFileSharing } from './fakeFileSharing';
import {
  createFakeFileSystem,
  type DocumentPersistence,
  type FakeFileSystem,
} from './fakeFileSystem';
import { createFakeGeolocation, type FakeGeolocation } from './fakeGeolocation';
import {
  createFakeLocalNotifications,
  type FakeLocalNotifications,
} from './fakeLocalNotifications';
import { createFakeMediaPicker, type FakeMediaPicker } from './fakeMediaPicker';
import {
  createFakeMediaProcessor,
  type FakeMediaProcessor,
} from './fakeMediaProcessor';
import { createFakeMediaStore, type FakeMediaStore } from './fakeMediaStore';
import {
  createFakeNetworkMonitor,
  type FakeNetworkMonitor,
} from './fakeNetworkMonitor';
import { createFakePermissions, type FakePermissions } from './fakePermissions';
import { createFakePushService, type FakePushService } from './fakePushService';
import { createFakeStorage } from './fakeStorage';
import { VIDEO_POSTER_NAME, type GetSampleUri } from './samples/sampleNames';
import { createFakeViews } from './views/createFakeViews';

export interface FakeDependencies extends AppDependencies {
  audioRecorder: FakeAudioRecorder;
  clipboard: FakeClipboard;
  crashReporter: FakeCrashReporter;
  deepLinks: FakeDeepLinks;
  documentPicker: FakeDocumentPicker;
  fileSharing: FakeFileSharing;
  fileSystem: FakeFileSystem;
  geolocation: FakeGeolocation;
  localNotifications: FakeLocalNotifications;
  mediaPicker: FakeMediaPicker;
  mediaProcessor: FakeMediaProcessor;
  mediaStore: FakeMediaStore;
  networkMonitor: FakeNetworkMonitor;
  permissions: FakePermissions;
  pushService: FakePushService;
}

interface FakeDependenciesOptions {
  firebase: FirebaseClients;
  storage?: KeyValueStorage;
  documentPersistence?: DocumentPersistence;
  getSampleUri?: GetSampleUri;
}

export function createFakeDependencies({
  firebase,
  storage = createFakeStorage(),
  documentPersistence,
  getSampleUri = name => `file:///samples/${name}`,
}: FakeDependenciesOptions): FakeDependencies {
  const fileSystem = createFakeFileSystem(getSampleUri, documentPersistence);
  const networkMonitor = createFakeNetworkMonitor(firebase.firestore);
  const { isOnline } = networkMonitor;
  return {
    audioPlayer: createFakeAudioPlayer(fileSystem, getSampleUri),
    audioRecorder: createFakeAudioRecorder(fileSystem),
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    deepLinks: createFakeDeepLinks(),
    documentPicker: createFakeDocumentPicker(),
    fileSharing: createFakeFileSharing(),
    fileSystem,
    firebase,
    functionsUrl: EMULATOR_FUNCTIONS_URL,
    geolocation: createFakeGeolocation(),
    localNotifications: createFakeLocalNotifications(),
    mediaPicker: createFakeMediaPicker(fileSystem),
    mediaProcessor: createFakeMediaProcessor(fileSystem),
    mediaStore: createFakeMediaStore({ fileSystem, getSampleUri, isOnline }),
    networkMonitor,
    permissions: createFakePermissions(),
    pushService: createFakePushService({ storage, isOnline }),
    secureRandom: crypto,
    storage,
    views: createFakeViews(getSampleUri(VIDEO_POSTER_NAME)),
  };
}
