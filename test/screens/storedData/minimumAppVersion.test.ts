import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { APP_VERSION } from '../../../src/utils/appVersion';
import { seedComplaint } from '../../fixtures/complaints';
import { storeDraft } from '../../fixtures/drafts';
import {
  fillFields,
  findControl,
  openLink,
  pressControls,
  setOnline,
  signInWithCode,
} from '../../fixtures/interactions';
import { waitForPendingInvocations } from '../../fixtures/pendingInvocations';
import { setUpTestApp } from '../../fixtures/testApp';
import { advanceToDetailsStep, DRAFT_TITLE } from '../../fixtures/wizard';

const UPDATE_TITLE = 'Update Jiwar';
const VERSION_LABEL = 'Minimum app version (optional)';
const STORE_URL = 'https://store.example/ios';

const { server, createDevice, launchApp, restartApp, stopApp } = setUpTestApp();

function setMinimumVersion(minimumAppVersion) {
  return server.callFunction('admin', 'updateSettings', {
    minimumAppVersion,
    androidStoreUrl: 'https://store.example/android',
    iosStoreUrl: STORE_URL,
  });
}

async function launchOutdatedApp(uid, device) {
  await setMinimumVersion('999.0.0');
  const launchedDevice = await launchApp(uid, device);
  await screen.findByText(UPDATE_TITLE);
  return launchedDevice;
}

/** Resolves when the running app has received the new minimum. */
async function raiseMinimumVersion({ storage }) {
  await setMinimumVersion('999.0.0');
  await waitFor(async () =>
    expect(
      await storage.getItem('jiwar/v1/cache/shared/updatePolicy'),
    ).toContain('999.0.0'),
  );
}

async function launchOutdatedAppWithQueuedDraft() {
  const device = createDevice();
  await storeDraft(device, { isQueued: true, photoCount: 1 });
  return launchOutdatedApp('citizen-a', device);
}

test("the update screen opens the store link of the phone's platform", async () => {
  await launchOutdatedApp(null);

  await pressControls('Update now');

  expect(Linking.openURL).toHaveBeenLastCalledWith(STORE_URL);
});

test('the update screen appears although the other settings do not parse', async () => {
  await setMinimumVersion('999.0.0');
  await server.firestore.doc('settings/public').update({ center: 'changed' });

  await launchApp(null);

  expect(await screen.findByText(UPDATE_TITLE)).toBeOnTheScreen();
});

test('the update screen persists after a restart offline', async () => {
  const device = await launchOutdatedApp(null);
  await setOnline(device, false);

  await restartApp(device);

  expect(screen.getByText(UPDATE_TITLE)).toBeOnTheScreen();
});

test('an outdated app neither uploads nor submits a queued draft', async () => {
  const device = await launchOutdatedAppWithQueuedDraft();

  await waitForPendingInvocations();

  expect(screen.getByText(/^Your draft is saved/)).toBeOnTheScreen();
  expect(device.mediaStore.uploads).toEqual([]);
  expect(await server.readCollection('complaints')).toEqual([]);
});

test('a supported version sends the draft that the outdated app kept', async () => {
  const device = await launchOutdatedAppWithQueuedDraft();
  stopApp(device);
  await setMinimumVersion(APP_VERSION);

  await restartApp(device);

  await waitFor(async () =>
    expect(await server.readCollection('complaints')).toMatchObject([
      { title: DRAFT_TITLE, attachments: [{ kind: 'photo' }] },
    ]),
  );
});

test('a minimum that is raised during the wizard keeps the typed text', async () => {
  await launchApp('citizen-a');
  await advanceToDetailsStep();
  await fillFields({ Title: DRAFT_TITLE });

  await setMinimumVersion('999.0.0');
  await screen.findByText(UPDATE_TITLE);
  await setMinimumVersion(null);
  await pressControls('Complaints');

  expect(await screen.findByText(DRAFT_TITLE)).toBeOnTheScreen();
});

test('the update screen appears only after an open form has been sent', async () => {
  const device = await launchApp('citizen-a');
  await pressControls('Support', 'New ticket');
  await fillFields({
    Subject: 'No code arrives',
    Message: 'I waited for ten minutes.',
  });
  await raiseMinimumVersion(device);

  await pressControls('Send');

  await screen.findByText(UPDATE_TITLE);
  expect(await server.readCollection('supportTickets')).toMatchObject([
    { subject: 'No code arrives' },
  ]);
});

test("the update screen appears only after a sheet's text has been discarded", async () => {
  const { complaintId } = await seedComplaint(server);
  const device = await launchApp('officer-roads');
  await openLink(device, `jiwar://complaints/${complaintId}`);
  await pressControls('Reply');
  await fillFields({ 'Write a reply': 'A crew is on its way.' });
  await raiseMinimumVersion(device);

  await pressControls('Close', 'Discard');

  expect(await screen.findByText(UPDATE_TITLE)).toBeOnTheScreen();
});

test('a signed-out admin signs in on the update screen and continues', async () => {
  await launchOutdatedApp(null);
  await pressControls('Administrator sign-in');
  await signInWithCode('+96892000021');

  await pressControls('Continue as administrator');

  expect(await findControl('Settings')).toBeOnTheScreen();
});

test.each([
  ['a citizen', '+96892000001'],
  ['a new account', '+96892123456'],
])('signing in as %s returns to the update screen', async (_account, phone) => {
  await launchOutdatedApp(null);
  await pressControls('Administrator sign-in');

  await signInWithCode(phone);

  await findControl('Update now');
  expect(screen.queryByText(/administrator/i)).toBeNull();
});

test('an officer cannot skip the update', async () => {
  await launchOutdatedApp('officer-roads');

  expect(screen.queryByText('Continue as administrator')).toBeNull();
});

test('an admin skips the update and removes the minimum', async () => {
  await launchOutdatedApp('admin');

  await pressControls('Continue as administrator', 'Settings');
  await fillFields({ [VERSION_LABEL]: '' });
  await pressControls('Save');

  await screen.findByText('Saved');
  expect(await server.readDocument('settings/public')).toMatchObject({
    minimumAppVersion: null,
  });
});

describe('the settings form', () => {
  beforeEach(async () => {
    await launchApp('admin');
    await pressControls('Settings');
  });

  test("saves the admin's own version, typed in Arabic digits", async () => {
    await fillFields({
      [VERSION_LABEL]: APP_VERSION.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
      'Store link for iPhone': STORE_URL,
    });

    await pressControls('Save');

    await screen.findByText('Saved');
    expect(await server.readDocument('settings/public')).toMatchObject({
      minimumAppVersion: APP_VERSION,
      iosStoreUrl: STORE_URL,
    });
    expect(await findControl('Settings')).toBeOnTheScreen();
  });

  test.each([
    ['999', /^This is newer than your own app/],
    ['latest', /^Enter a version number/],
    [APP_VERSION, /^Add a store link/],
  ])('refuses the minimum %s with %s', async (version, expectedMessage) => {
    await fillFields({
      [VERSION_LABEL]: version,
      'Store link for Android': '',
      'Store link for iPhone': '',
    });

    await pressControls('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});
