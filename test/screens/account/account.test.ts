import { screen, waitFor } from '@testing-library/react-native';
import { beforeAuthStateChanged } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { signInAsTestAccount } from '../../../dev/emulators/signInAsTestAccount';
import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import { storeDraft } from '../../fixtures/drafts';
import {
  fillFields,
  findControl,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { waitForPushToken } from '../../fixtures/pushes';
import { setUpTestApp } from '../../fixtures/testApp';
import { DRAFT_TITLE } from '../../fixtures/wizard';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();

function waitForProfile(uid, expectedFields) {
  return waitFor(async () =>
    expect(await server.readDocument(`users/${uid}`)).toMatchObject(
      expectedFields,
    ),
  );
}

/** Opens More on a device that holds a draft, a cached list and a push token of citizen-a. */
async function openMoreWithUserData() {
  await seedComplaint(server, { title: 'Broken kerb' });
  const device = createDevice();
  await storeDraft(device, { photoCount: 1 });
  await launchApp('citizen-a', device);
  await pressControls('Complaints');
  await screen.findByText('Broken kerb');
  await waitForPushToken(server, 'citizen-a');
  await pressControls('More');
  return device;
}

function waitForErasedDevice(device) {
  return waitFor(async () => {
    expect(await findStorageKeys(device, 'citizen-a')).toEqual([]);
    expect(device.fileSystem.listDocuments()).toEqual([]);
  });
}

test('a language change reaches the profile and survives a restart', async () => {
  const device = await launchApp('citizen-a');

  await pressControls('More', 'Language', 'العربية');
  await waitForProfile('citizen-a', { language: 'ar' });
  await restartApp(device);

  expect(await findControl('الرئيسية')).toBeOnTheScreen();
});

test('the user changes their name', async () => {
  await launchApp('citizen-a');

  await pressControls('More', 'Name');
  await fillFields({ Name: '  Salim ' });
  await pressControls('Save');

  await waitForProfile('citizen-a', { displayName: 'Salim' });
});

test('sign-out warns about unsent drafts', async () => {
  await openMoreWithUserData();

  await pressControls('Sign out');

  expect(
    await screen.findByText('1 unsent draft will be deleted.'),
  ).toBeOnTheScreen();
});

test("sign-out removes the user's data from the device", async () => {
  const device = await openMoreWithUserData();

  await pressControls('Sign out', 'Sign out');

  await waitForErasedDevice(device);
});

test('sign-out removes the push token', async () => {
  await openMoreWithUserData();

  await pressControls('Sign out', 'Sign out');

  await findControl('Sign in');
  expect(await server.readDocument('users/citizen-a')).toMatchObject({
    pushToken: null,
  });
});

test('a profile change during sign-out does not restore the session', async () => {
  const device = await openMoreWithUserData();
  const { auth, firestore } = device.firebase;
  beforeAuthStateChanged(auth, () =>
    updateDoc(doc(firestore, 'users/citizen-a'), { displayName: 'Salim' }),
  );

  await pressControls('Sign out', 'Sign out');

  await waitForErasedDevice(device);
  expect(screen.queryByText(/^Your session has ended/)).toBeNull();
});

test("after A signs out offline, B gets none of A's drafts, lists or pushes", async () => {
  const device = await openMoreWithUserData();
  await setOnline(device, false);
  await pressControls('Sign out', 'Sign out');
  await waitForErasedDevice(device);
  await setOnline(device, true);

  await signInAsTestAccount(device.firebase.auth, 'citizen-b');
  await waitForPushToken(server, 'citizen-b');
  await pressControls('Complaints');
  await screen.findByText('No complaints yet');
  await seedComplaintWithStatus(server, 'received', { owner: 'citizen-a' });
  await seedComplaintWithStatus(server, 'received', { owner: 'citizen-b' });

  expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
  await waitFor(() =>
    expect(device.localNotifications.shownAlerts).toMatchObject([
      { userId: 'citizen-b' },
    ]),
  );
});

test("account deletion signs out and removes the user's data from the device", async () => {
  const device = await openMoreWithUserData();

  await pressControls('Delete account', 'Delete account');

  expect(
    await screen.findByText('Your account has been deleted'),
  ).toBeOnTheScreen();
  await waitForErasedDevice(device);
  expect(device.firebase.auth.currentUser).toBeNull();
  // The erasure's trigger deletes the auth user first.
  await waitFor(() =>
    expect(server.auth.getUser('citizen-a')).rejects.toMatchObject({
      code: 'auth/user-not-found',
    }),
  );
});
