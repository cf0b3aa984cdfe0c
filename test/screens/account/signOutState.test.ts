import { act, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { signInAsTestAccount } from '../../../dev/emulators/signInAsTestAccount';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import { storeDraft } from '../../fixtures/drafts';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const SEARCH_TEXT = 'insulin';

const { server, createDevice, launchApp } = setUpTestApp();

async function searchPosts(device) {
  await pressControls('Lost & found');
  await fillFields({ 'Search by keyword': SEARCH_TEXT });
  await waitFor(async () =>
    expect(await findStorageKeys(device, SEARCH_TEXT)).toHaveLength(1),
  );
}

async function signOutFromMore() {
  await pressControls('More', 'Sign out', 'Sign out');
  await findControl('Sign in');
}

async function switchAccount(device) {
  await signOutFromMore();
  await waitFor(() => expect(device.firebase.auth.currentUser).toBeNull());
  await signInAsTestAccount(device.firebase.auth, 'citizen-b');
  await findControl('Sign out');
}

test('the next user gets no search text, on the screen or in storage', async () => {
  const device = await launchApp('citizen-a');
  await searchPosts(device);

  await switchAccount(device);

  await pressControls('Lost & found');
  expect(await findField('Search by keyword')).toHaveDisplayValue('');
  expect(await findStorageKeys(device, SEARCH_TEXT)).toEqual([]);
});

test("the next user does not get the previous user's nearby filter", async () => {
  const device = await launchApp('citizen-a');
  await pressControls('Complaints', /^Public/, 'Within 5 km');
  await findControl('Within 5 km', { checked: true });

  await switchAccount(device);

  await pressControls('Complaints', /^Public/);
  expect(await findControl('Within 5 km')).not.toBeChecked();
});

test('sign-out removes a search from before the sign-in', async () => {
  const device = await launchApp();
  await searchPosts(device);
  await signInAsTestAccount(device.firebase.auth, 'citizen-a');

  await signOutFromMore();

  expect(await findStorageKeys(device, SEARCH_TEXT)).toEqual([]);
});

test('an expired session closes the public screens that it opened', async () => {
  await seedPost(server);
  const device = await launchApp('citizen-b');
  await pressControls('Lost & found', POST_TITLE);
  await findControl('Go back');

  await act(() => signOut(device.firebase.auth));

  await findControl('Lost & found', { selected: true });
  expect(screen.queryByLabelText('Go back')).toBeNull();
});

test("a sign-out removes the previous user's flash messages", async () => {
  const device = createDevice();
  await storeDraft(device, { isQueued: true });
  await launchApp('citizen-a', device);
  await screen.findByText(/^Your complaint was sent/);

  await act(() => signOut(device.firebase.auth));

  expect(screen.queryByText(/^Your complaint was sent/)).toBeNull();
});
