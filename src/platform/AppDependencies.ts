import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { AudioPlayer, AudioRecorder } from './audio';
import type {
  Clipboard,
  CrashReporter,
  DeepLinks,
  Geolocation,
  KeyValueStorage,
  NetworkMonitor,
  Permissions,
} from './device';
import type {
  DocumentPicker,
  FileSharing,
  FileSystem,
  FileUploader,
} from './files';
import type { MediaPicker, MediaProcessor, MediaStore } from './media';
import type { LocalNotifications, PushService } from './notifications';
import type { SecureRandom } from './secureRandom';
import type { PlatformViews } from './views';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Features that need a phone. `platform/native/` implements them. */
interface DeviceDependencies {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  deepLinks: DeepLinks;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  localNotifications: LocalNotifications;
  mediaPicker: MediaPicker;
  mediaProcessor: MediaProcessor;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  secureRandom: SecureRandom;
  storage: KeyValueStorage;
  views: PlatformViews;
}

/** A phone's features, with the uploader that the production `MediaStore` needs. */
export interface NativeDevice extends DeviceDependencies {
  fileUploader: FileUploader;
}

/** The object that an entry point builds and passes to `App`. */
export interface AppDependencies extends DeviceDependencies {
  firebase: FirebaseClients;
  /** The public URL under which the HTTPS functions are served. */
  functionsUrl: string;
  mediaStore: MediaStore;
  pushService: PushService;
}
