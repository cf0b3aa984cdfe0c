import { AppRegistry, Image, StyleSheet, View } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { createFirebaseClients } from '../src/platform/native/createFirebaseClients';
import { createNativeDevice } from '../src/platform/native/createNativeDevice';
import { connectEmulators } from './emulators/connectEmulators';
import {
  DEMO_FIREBASE_OPTIONS,
  EMULATOR_FUNCTIONS_URL,
} from './emulators/emulatorConfig';
import { createFakeMediaStore } from './fakes/fakeMediaStore';
import { createFakeNetworkMonitor } from './fakes/fakeNetworkMonitor';
import { createFakePermissions } from './fakes/fakePermissions';
import { createFakePushService } from './fakes/fakePushService';
import { SAMPLE_ASSETS } from './fakes/samples/sampleAssets';
import { createDevControls } from './toolbar/devControls';
import DevToolbar from './toolbar/DevToolbar';

const device = createNativeDevice({ sentryDsn: undefined });
const firebase = createFirebaseClients(DEMO_FIREBASE_OPTIONS);
connectEmulators(firebase);

const networkMonitor = createFakeNetworkMonitor(
  firebase.firestore,
  device.networkMonitor,
);
const dependencies = {
  ...device,
  fileSystem: {
    ...device.fileSystem,
    // The fake media store resolves an upload from this phone to a local file.
    downloadToDocuments: (url, relativePath) =>
      url.startsWith('file:')
        ? device.fileSystem.copyToDocuments(url, relativePath)
        : device.fileSystem.downloadToDocuments(url, relativePath),
  },
  firebase,
  functionsUrl: EMULATOR_FUNCTIONS_URL,
  networkMonitor,
  permissions: createFakePermissions(device.permissions),
  mediaStore: createFakeMediaStore({
    fileSystem: device.fileSystem,
    getSampleUri: name => Image.resolveAssetSource(SAMPLE_ASSETS[name]).uri,
    isOnline: networkMonitor.isOnline,
  }),
  pushService: createFakePushService({
    storage: device.storage,
    isOnline: networkMonitor.isOnline,
  }),
};
const controls = createDevControls(dependencies);

function DebugApp() {
  return (
    <View style={styles.root}>
      <App dependencies={dependencies} />
      <View style={styles.toolbar}>
        <DevToolbar controls={controls} isInitiallyExpanded={false} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  toolbar: { position: 'absolute', top: '14%', end: 0 },
});

AppRegistry.registerComponent(appName, () => DebugApp);
