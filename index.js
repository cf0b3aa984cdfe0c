import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import App from './App';
import { name as appName } from './app.json';
import { createFirebaseClients } from './src/platform/native/createFirebaseClients';
import { createNativeDevice } from './src/platform/native/createNativeDevice';
import { parseReleaseConfiguration } from './src/platform/native/releaseConfiguration';
import { createReleaseDependencies } from './src/services/createReleaseDependencies';

const { firebaseOptions, sentryDsn } = parseReleaseConfiguration(Config);
const device = createNativeDevice({ sentryDsn });
const firebase = createFirebaseClients(firebaseOptions);
const dependencies = createReleaseDependencies(firebase, device);

function ReleaseApp() {
  return <App dependencies={dependencies} />;
}

AppRegistry.registerComponent(appName, () => ReleaseApp);
