import AsyncStorage from '@react-native-async-storage/async-storage';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { NativeDevice } from '../AppDependencies';
import { audioRecorder } from './audioRecorder';
import { clipboard } from './clipboard';
import { createAudioPlayer } from './createAudioPlayer';
import { createCrashReporter } from './createCrashReporter';
import { createGeolocation } from './createGeolocation';
import { createLocalNotifications } from './createLocalNotifications';
import { createNetworkMonitor } from './createNetworkMonitor';
import { deepLinks } from './deepLinks';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { fileSystem } from './fileSystem';
import { fileUploader } from './fileUploader';
import { mediaPicker } from './mediaPicker';
import { mediaProcessor } from './mediaProcessor';
import { permissions } from './permissions';
import { secureRandom } from './secureRandom';
import DatePicker from './views/DatePicker';
import KeyboardAvoidingView from './views/KeyboardAvoidingView';
import MapView from './views/MapView';
import Modal from './views/Modal';
import PhotoGallery from './views/PhotoGallery';
import Skeleton from './views/Skeleton';
import VideoPlayer from './views/VideoPlayer';

interface NativeDeviceOptions {
  /** Crash reporting is disabled when this is absent or empty. */
  sentryDsn?: string;
}

/** Registers process-wide handlers. Call it once, at the top level of an entry module. */
export function createNativeDevice({
  sentryDsn,
}: NativeDeviceOptions): NativeDevice {
  const networkMonitor = createNetworkMonitor();
  const crashReporter = createCrashReporter(sentryDsn, networkMonitor);
  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder,
    clipboard,
    crashReporter,
    deepLinks,
    documentPicker,
    fileSharing,
    fileSystem,
    fileUploader,
    geolocation: createGeolocation(),
    localNotifications: createLocalNotifications(),
    mediaPicker,
    mediaProcessor,
    networkMonitor,
    permissions,
    secureRandom,
    // The library excludes its default instance from iOS backups.
    storage: AsyncStorage,
    views: {
      DatePicker,
      KeyboardAvoidingView,
      KeyboardProvider,
      MapView,
      Modal,
      PhotoGallery,
      Skeleton,
      VideoPlayer,
    },
  };
}
