import { screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../../domain/dateTime';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import {
  findStorageKeys,
  openComplaint,
} from '../../fixtures/complaintScreens';
import { findControl, setOnline } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();

const TITLE = 'Complaint 1';
const CONFIRMATION_TIME_KEY = 'jiwar/v1/accessConfirmedAtMs';

async function restartOfflineAfterDays(uid, dayCount) {
  await writeComplaints(server, [{ isPublic: false }]);
  const device = await launchApp(uid);
  await openComplaint(device);
  await waitFor(async () =>
    expect(await findStorageKeys(device, TITLE)).not.toEqual([]),
  );
  await setOnline(device, false);
  const confirmedAtMs = Number(
    await device.storage.getItem(CONFIRMATION_TIME_KEY),
  );
  await device.storage.setItem(
    CONFIRMATION_TIME_KEY,
    String(confirmedAtMs - dayCount * DAY_MS),
  );
  await restartApp(device);
  await findControl('More');
  return device;
}

test("an officer's cached complaints are removed after 8 days offline", async () => {
  const device = await restartOfflineAfterDays('officer-roads', 8);

  await waitFor(async () =>
    expect(await findStorageKeys(device, TITLE)).toEqual([]),
  );
  expect(screen.queryByText(TITLE)).toBeNull();
});

test.each([
  ['officer-roads', 6],
  ['citizen-a', 8],
])(
  '%s keeps cached complaints after %i days offline',
  async (uid, dayCount) => {
    const device = await restartOfflineAfterDays(uid, dayCount);

    expect(await findStorageKeys(device, TITLE)).not.toEqual([]);
  },
);
