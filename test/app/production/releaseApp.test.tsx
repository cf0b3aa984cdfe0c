import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { addNotification } from '../../../functions/src/notifications/addNotification';
import { createNativeDevice } from '../../../src/platform/native/createNativeDevice';
import { createReleaseDependencies } from '../../../src/services/createReleaseDependencies';
import { seedComplaint } from '../../fixtures/complaints';
import {
  findControl,
  findField,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { advanceToDetailsStep } from '../../fixtures/wizard';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  TemporaryDirectoryPath: '/cache',
  exists: async () => false,
  readDir: async () => [],
}));
jest.mock('@notifee/react-native', () => ({
  AndroidImportance: { HIGH: 4 },
  cancelAllNotifications: jest.fn(async () => {}),
  cancelNotification: jest.fn(async () => {}),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getTriggerNotificationIds: jest.fn(async () => []),
  onBackgroundEvent: jest.fn(),
  onForegroundEvent: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener(listener) {
    listener({ isConnected: true });
    return jest.fn();
  },
  configure: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-awesome-gallery', () => 'NativeGallery');
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-create-thumbnail', () => ({}));
jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-maps', () => 'NativeMap');
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-skeleton-placeholder', () => 'NativeSkeleton');
jest.mock('react-native-video', () => 'NativeVideo');

const { server, createDevice, launchApp } = setUpTestApp();

function launchReleaseApp(uid) {
  return launchApp(
    uid,
    createReleaseDependencies(createDevice().firebase, createNativeDevice({})),
  );
}

function seedNotification() {
  const batch = server.firestore.batch();
  addNotification(server.createContext(), batch, getTestUser('citizen-a'), {
    kind: 'complaint_replied',
    parameters: { refNo: 'C-2027-000001' },
    targetId: 'complaint-1',
  });
  return batch.commit();
}

beforeEach(() => AsyncStorage.clear());

test('shows Home to a guest', async () => {
  await launchReleaseApp(null);

  expect(await findControl(/New complaint/)).toBeVisible();
});

test("lists a citizen's complaints", async () => {
  await seedComplaint(server, { title: 'Broken kerb' });
  await launchReleaseApp('citizen-a');

  await pressControls('Complaints');

  expect(await screen.findByText(/Broken kerb/)).toBeVisible();
});

test('shows a new notification as a system alert', async () => {
  await launchReleaseApp('citizen-a');

  // Repeated, because a notification from before the listener's first snapshot raises no alert.
  await waitFor(
    async () => {
      await seedNotification();
      expect(notifee.displayNotification).toHaveBeenCalledWith(
        expect.objectContaining({
          data: { targetType: 'complaint', targetId: 'complaint-1' },
        }),
      );
    },
    { interval: 500 },
  );
});

describe('the keyboard library', () => {
  /** The library's mock renders its `KeyboardAvoidingView` as a plain view with the same props. */
  function getPaddedView() {
    return within(screen.UNSAFE_getAllByProps({ behavior: 'padding' }).at(-1));
  }

  test("pads a sheet's field and button inside its modal", async () => {
    await launchReleaseApp('citizen-a');

    await pressControls('More', 'Name');

    const paddedView = within(
      screen.UNSAFE_getByType(Modal).findByProps({ behavior: 'padding' }),
    );
    expect(paddedView.getByLabelText('Name')).toBeOnTheScreen();
    expect(paddedView.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  test("pads a screen's pinned footer", async () => {
    await launchReleaseApp('citizen-a');

    await advanceToDetailsStep();
    await findField('Title');

    expect(
      getPaddedView().getByRole('button', { name: 'Next' }),
    ).toBeOnTheScreen();
  });

  test("pads a tab's screen, and leaves the tab bar under the keyboard", async () => {
    await launchReleaseApp('citizen-a');

    await pressControls('Lost & found');

    expect(getPaddedView().getByLabelText(/^Search/)).toBeOnTheScreen();
    expect(getPaddedView().queryByRole('tab', { name: 'Home' })).toBeNull();
  });
});

test('limits the back gesture to the edge of every screen', async () => {
  await launchReleaseApp('citizen-a');

  await advanceToDetailsStep();

  expect(
    screen
      .UNSAFE_getAllByType(ScreenStackItem)
      .map(stackItem => stackItem.props.fullScreenSwipeEnabled),
  ).toEqual([false, false]);
});
