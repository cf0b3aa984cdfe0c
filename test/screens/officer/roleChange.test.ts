import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import { OWNER_NAME, writeComplaints } from '../../fixtures/complaintDocuments';
import {
  findStorageKeys,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

let device: FakeDependencies;

function setOfficerRole(role: string, departmentId?: string): Promise<unknown> {
  return server.callFunction('admin', 'setStaffRole', {
    phone: '+96892000011',
    role,
    departmentId,
  });
}

beforeEach(async () => {
  await writeComplaints(server, [
    { isPublic: false },
    { departmentId: 'water', categoryId: 'water-leak', displayName: 'Maryam' },
  ]);
  device = await launchApp('officer-roads');
  await pressControls('Complaint 1');
  await screen.findByText(OWNER_NAME);
  await waitFor(async () =>
    expect(await findStorageKeys(device, OWNER_NAME)).not.toEqual([]),
  );
});

test("a demoted officer's open app shows the citizen tabs and drops the staff data", async () => {
  await setOfficerRole('citizen');

  expect(await findControl('New complaint')).toBeOnTheScreen();
  expect(await findStorageKeys(device, OWNER_NAME)).toEqual([]);
});

test("a moved officer's open app shows the new queue and drops the previous one", async () => {
  await setOfficerRole('officer', 'water');

  await waitForComplaints([2]);
  expect(await findStorageKeys(device, OWNER_NAME)).toEqual([]);
});

test("a promoted officer's open app shows the admin console and drops the queue", async () => {
  await setOfficerRole('admin');

  await pressControls('Audit log');

  expect(await screen.findByText(/changed the role/)).toBeOnTheScreen();
  expect(await findStorageKeys(device, OWNER_NAME)).toEqual([]);
});
