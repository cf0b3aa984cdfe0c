import { act, screen } from '@testing-library/react-native';
import { collection, disableNetwork, getDocs } from 'firebase/firestore';
import { signInAsTestAccount } from '../../../dev/emulators/signInAsTestAccount';
import { seedComplaint } from '../../fixtures/complaints';
import { storeDraft } from '../../fixtures/drafts';
import { pressControls, setOnline } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { DRAFT_TITLE } from '../../fixtures/wizard';

const COMPLAINT_TITLE = 'Broken kerb';
const LIST_STORAGE_KEY = 'jiwar/v1/cache/citizen-a/ownComplaints/null';

const { server, createDevice, launchApp, restartApp, stopApp } = setUpTestApp();
let device;

beforeEach(async () => {
  await seedComplaint(server, { title: COMPLAINT_TITLE });
  device = createDevice();
  await storeDraft(device);
  await launchApp('citizen-a', device);
  await pressControls('Complaints');
  await screen.findByText(COMPLAINT_TITLE);
  stopApp(device);
});

test('a restart offline shows the persisted list with the offline banner', async () => {
  await setOnline(device, false);

  await restartApp(device);
  await pressControls('Complaints');

  expect(screen.getByText(COMPLAINT_TITLE)).toBeOnTheScreen();
  expect(
    screen.getByText("You're offline. Showing saved data."),
  ).toBeOnTheScreen();
});

test('an empty fromCache snapshot leaves the persisted list unchanged', async () => {
  // New Firebase clients, because the SDK's memory cache still holds the complaint.
  const restartedDevice = { ...createDevice(), storage: device.storage };
  const { auth, firestore } = restartedDevice.firebase;
  await signInAsTestAccount(auth, 'citizen-a');
  const expectedEntry = await device.storage.getItem(LIST_STORAGE_KEY);
  await disableNetwork(firestore);

  await restartApp(restartedDevice);
  await pressControls('Complaints');
  // The SDK answers queries in order, so the list has had its snapshot when this one arrives.
  const snapshot = await act(() =>
    getDocs(collection(firestore, 'complaints')),
  );

  expect([snapshot.empty, snapshot.metadata.fromCache]).toEqual([true, true]);
  expect(screen.getByText(COMPLAINT_TITLE)).toBeOnTheScreen();
  expect(await device.storage.getItem(LIST_STORAGE_KEY)).toBe(expectedEntry);
});

test('a corrupt cache entry is removed, and the drafts survive', async () => {
  const entry = await device.storage.getItem(LIST_STORAGE_KEY);
  await device.storage.setItem(LIST_STORAGE_KEY, entry.slice(0, -20));
  await setOnline(device, false);

  await restartApp(device);
  await pressControls('Complaints');

  expect(screen.getByText(DRAFT_TITLE)).toBeOnTheScreen();
  expect(await device.storage.getItem(LIST_STORAGE_KEY)).toBeNull();
});
