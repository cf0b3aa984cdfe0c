import { createRoot } from 'react-dom/client';
import type { AppDependencies } from '../../src/platform/AppDependencies';
import { PREFERENCES_STORAGE_KEY } from '../../src/stores/preferencesStore';
import { signInAsTestAccount } from '../emulators/signInAsTestAccount';
import { createFakeDependencies } from '../fakes/createFakeDependencies';
import { SAMPLE_ASSETS } from '../fakes/samples/sampleAssets';
import { createDevControls } from '../toolbar/devControls';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserStorage, documentPersistence } from './browserStorage';
import { createBrowserFirebaseClients } from './createBrowserFirebaseClients';
import { createSheetMediaPicker } from './createSheetMediaPicker';
import PreviewRoot from './PreviewRoot';

const fakes = createFakeDependencies({
  firebase: createBrowserFirebaseClients(),
  storage: browserStorage,
  documentPersistence,
  getSampleUri: name => String(SAMPLE_ASSETS[name]),
});
window.jiwarFakes = fakes;
window.jiwarControls = createDevControls(fakes);

// Browser automation opens this page without the frame and queues picker results.
const isFramed = window.parent !== window;
fakes.mediaProcessor.setTranscodingMode(isFramed ? 'gradual' : 'instant');
const dependencies: AppDependencies = {
  ...fakes,
  crashReporter: { captureException: error => console.error(error) },
  documentPicker: isFramed ? browserDocumentPicker : fakes.documentPicker,
  mediaPicker: isFramed
    ? createSheetMediaPicker(fakes.fileSystem)
    : fakes.mediaPicker,
};

async function renderApp(): Promise<void> {
  const uid = new URLSearchParams(window.location.search).get('uid');
  if (uid) {
    await signInAsTestAccount(fakes.firebase.auth, uid);
  }
  createRoot(document.getElementById('root')!).render(
    <PreviewRoot
      dependencies={dependencies}
      initialPreferencesJson={await browserStorage.getItem(
        PREFERENCES_STORAGE_KEY,
      )}
    />,
  );
}

renderApp();
