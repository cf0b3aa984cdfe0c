import { screen, waitFor } from '@testing-library/react-native';
import type { FakeDependencies } from '../../../dev/fakes/createFakeDependencies';
import {
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  findStorageKeys,
  openPublicComplaint,
  refreshList,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

function hideComplaint(): Promise<unknown> {
  return server.callFunction('admin', 'setComplaintHidden', {
    complaintId: 'complaint-1',
    hidden: true,
  });
}

test('a hidden complaint leaves an open map', async () => {
  await writeComplaint(server);
  await launchApp();
  await pressControls('Complaints', 'Show map');
  await findControl('Complaint 1');

  await hideComplaint();

  expect(
    await screen.findByText('No public complaints in this area.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Complaint 1')).toBeNull();
});

describe('a hidden complaint that is cached in two lists and a detail', () => {
  let device: FakeDependencies;

  function waitForEviction(): Promise<void> {
    return waitFor(async () =>
      expect(await findStorageKeys(device, 'Complaint 1')).toEqual([]),
    );
  }

  beforeEach(async () => {
    await writeComplaints(server, [{}, {}, { status: 'received' }]);
    device = await launchApp();
    await pressControls('Complaints', 'Complaint 1');
    await waitFor(async () =>
      expect(await findStorageKeys(device, 'Complaint 1')).toHaveLength(2),
    );
    await pressControls('Go back', 'Open', 'Submitted');
    await waitFor(async () =>
      expect(await findStorageKeys(device, 'Complaint 1')).toHaveLength(3),
    );
  });

  test('leaves the list and every cache entry after a refresh, and the others stay', async () => {
    await hideComplaint();

    await refreshList('Complaint 2');

    await waitForComplaints([2]);
    await waitForEviction();
    expect(await findStorageKeys(device, 'Complaint 2')).toHaveLength(2);
  });

  test('leaves every cache entry when the list opens after a restart', async () => {
    stopApp(device);
    await hideComplaint();
    await restartApp(device);

    await pressControls('Complaints');

    await waitForEviction();
  });

  test('leaves its detail and every cache entry when a link opens it', async () => {
    await hideComplaint();

    await openPublicComplaint(device);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    await waitForEviction();
  });
});
