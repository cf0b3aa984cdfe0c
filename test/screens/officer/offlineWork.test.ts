import { screen, waitFor } from '@testing-library/react-native';
import { FlatList, Image } from 'react-native';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  buildStoredPhoto,
  writeComplaint,
  writeComplaints,
} from '../../fixtures/complaintDocuments';
import {
  findStorageKeys,
  openComplaint,
} from '../../fixtures/complaintScreens';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  setOnline,
  waitForTextContent,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp } = setUpTestApp();
const { dropNextResponse, refuseNextRequest } = setUpCallableFaults();

const NOTE_LABEL = 'Resolution note (optional)';
const NOTE = 'The lane was resurfaced.';
const BANNER_LABEL = /^1 resolution is waiting/;

function readComplaint() {
  return server.readDocument('complaints/complaint-1');
}

function listFiles(device, directory) {
  return device.fileSystem
    .listDocuments()
    .filter(path => path.startsWith(`${directory}/`));
}

describe('an assigned complaint beyond the first page of the queue', () => {
  const REPLY = 'It is beside the school gate.';

  beforeEach(async () => {
    const assigned = {
      assigneeId: 'officer-roads',
      attachments: [buildStoredPhoto('photo-1')],
    };
    await writeComplaints(server, [
      assigned,
      ...Array(21).fill({ supportCount: 5 }),
    ]);
    await server.callFunction('citizen-a', 'addComplaintReply', {
      requestId: 'first',
      complaintId: 'complaint-1',
      text: REPLY,
    });
    const device = await launchApp('officer-roads');
    await waitFor(async () => {
      expect(await findStorageKeys(device, REPLY)).toHaveLength(1);
      expect(listFiles(device, 'photos')).toHaveLength(1);
    });
    await setOnline(device, false);
    await restartApp(device);
  });

  test('opens offline with its timeline', async () => {
    await pressControls(/^Mine/, /^Complaint 1\b/);

    await waitForTextContent('timeline', new RegExp(REPLY));
  });

  test('opens offline with its photo', async () => {
    await pressControls(/^Mine/, /^Complaint 1\b/);

    const thumbnail = await findControl('Photo 1');
    expect(thumbnail.findByType(Image).props.source.uri).toContain('/photos/');
  });
});

test("a colleague's new internal note on an assigned complaint opens offline", async () => {
  await writeComplaint(server, { assigneeId: 'officer-roads' });
  const device = await launchApp('officer-roads');
  await server.callFunction('admin', 'addInternalNote', {
    requestId: 'first',
    complaintId: 'complaint-1',
    text: NOTE,
  });
  await waitFor(async () =>
    expect(await findStorageKeys(device, NOTE)).toHaveLength(1),
  );
  await setOnline(device, false);

  await openComplaint(device);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('the Mine view lists more than one page offline', async () => {
  await writeComplaints(
    server,
    Array(25).fill({ assigneeId: 'officer-roads' }),
  );
  const device = await launchApp('officer-roads');
  await pressControls(/^Mine/);
  await waitFor(async () => {
    expect(await findStorageKeys(device, '/mine/')).toHaveLength(1);
    expect(await findStorageKeys(device, 'Complaint 25')).toHaveLength(1);
  });
  await setOnline(device, false);
  await restartApp(device);

  await pressControls(/^Mine/);

  expect(screen.UNSAFE_getAllByType(FlatList).at(-1).props.data).toHaveLength(
    25,
  );
});

describe('a resolution that was saved offline', () => {
  let device;

  beforeEach(async () => {
    await writeComplaint(server);
    device = await launchApp('officer-roads');
    await openComplaint(device);
    await setOnline(device, false);
    await pressControls('Mark resolved', 'Camera');
    await findControl('Photo 1');
    await fillFields({ [NOTE_LABEL]: NOTE });
    await pressControls('Save to send later');
    device.fileSystem.moveDocumentsDirectory();
    await restartApp(device);
    await setOnline(device, true);
  });

  test('keeps its note and photo over a restart, and is not sent automatically', async () => {
    await pressControls(BANNER_LABEL, 'Review and send');

    expect(await findField(NOTE_LABEL)).toHaveDisplayValue(NOTE);
    expect(await findControl('Photo 1')).toBeOnTheScreen();
    expect(await readComplaint()).toMatchObject({ status: 'submitted' });
  });

  test('resolves the complaint and leaves the phone when the officer sends it', async () => {
    await pressControls(BANNER_LABEL, 'Review and send', 'Confirm');

    await waitFor(() => expect(listFiles(device, 'resolutions')).toEqual([]));
    expect(await readComplaint()).toMatchObject({
      status: 'resolved',
      resolutionNote: NOTE,
      resolutionPhoto: { kind: 'photo' },
    });
    expect(device.mediaStore.removedUrls).toEqual([]);
  });

  test('stays readable after a colleague resolves the complaint', async () => {
    await server.callFunction('supervisor-roads', 'advanceComplaintStatus', {
      complaintId: 'complaint-1',
      fromStatus: 'submitted',
      toStatus: 'resolved',
    });

    await pressControls(BANNER_LABEL);

    await screen.findByText(/^You can no longer resolve this complaint/);
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('stays readable after a transfer', async () => {
    await server.callFunction('admin', 'transferComplaint', {
      requestId: 'transfer',
      complaintId: 'complaint-1',
      departmentId: 'water',
      categoryId: 'water-leak',
      text: 'A burst pipe caused it.',
    });

    await pressControls(BANNER_LABEL);

    await screen.findByText('No longer available');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test.each([
    ['it is discarded', [BANNER_LABEL, 'Discard', 'Discard']],
    ['the officer signs out', ['More', 'Sign out', 'Sign out']],
  ])('is deleted when %s', async (_, controlNames) => {
    await pressControls(...controlNames);

    await waitFor(() => expect(listFiles(device, 'resolutions')).toEqual([]));
    expect(await findStorageKeys(device, NOTE)).toEqual([]);
  });

  test('is counted in the sign-out dialog', async () => {
    await pressControls('More', 'Sign out');

    expect(
      await screen.findByText(/^1 unsent resolution on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('an open resolution sheet', () => {
  let device;

  beforeEach(async () => {
    await writeComplaint(server);
    device = await launchApp('officer-roads');
    await openComplaint(device);
    await pressControls('Mark resolved');
    await fillFields({ [NOTE_LABEL]: NOTE });
  });

  async function confirmWithLostResponse() {
    dropNextResponse('advanceComplaintStatus');
    await pressControls('Confirm');
    await screen.findByText(/Couldn't reach the server/);
  }

  test('keeps its note when the process ends', async () => {
    await restartApp(device);

    await pressControls(BANNER_LABEL);
    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  test('deletes a draft whose response was lost once the complaint shows its content', async () => {
    await confirmWithLostResponse();
    await restartApp(device);

    await openComplaint(device);

    await waitFor(async () =>
      expect(await findStorageKeys(device, 'hasUnansweredRequest')).toEqual([]),
    );
  });

  test('resolves again when the owner reopened after a lost response', async () => {
    await confirmWithLostResponse();
    await server.callFunction('citizen-a', 'changeComplaintStatus', {
      complaintId: 'complaint-1',
      fromStatus: 'resolved',
      toStatus: 'in_progress',
      text: 'The hole is back.',
    });
    await screen.findByTestId('unanswered-reply', {
      includeHiddenElements: true,
    });

    await pressControls('Close', 'Review and send', 'Confirm');

    await waitFor(async () =>
      expect(await readComplaint()).toMatchObject({ status: 'resolved' }),
    );
  });

  test('uploads its photo again when the first upload has expired', async () => {
    await pressControls('Camera');
    await waitFor(async () =>
      expect(await findStorageKeys(device, 'mem://uploads')).toHaveLength(1),
    );
    const expiredUrls = device.mediaStore.uploads.map(({ url }) => url);
    refuseNextRequest('advanceComplaintStatus', { reason: 'upload-expired' });

    await pressControls('Confirm');

    await screen.findByText('Proof of fix');
    expect(expiredUrls).not.toContain(
      (await readComplaint()).resolutionPhoto.url,
    );
  });
});
