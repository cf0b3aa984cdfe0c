import { act, screen } from '@testing-library/react-native';
import { UPLOAD_STALL_TIMEOUT_MS } from '../../../src/services/media/uploadMedia';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { seedComplaint } from '../../fixtures/complaints';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import {
  findControl,
  pressControls,
  pressWithoutAwaiting,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToAttachmentsStep,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();

async function createDeviceWithDraft(draftValues) {
  const device = createDevice();
  await storeDraft(device, draftValues);
  return device;
}

describe('when the server commits and the response is lost', () => {
  beforeEach(async () => {
    await launchApp('citizen-a');
    await advanceToAttachmentsStep();
    dropNextResponse('submitComplaint');
    await submitFromAttachmentsStep();
    await findControl('Retry');
  });

  test('the replay shows the reference of the only complaint', async () => {
    await pressControls('Retry');

    expect(await screen.findByText(REF_NO_PATTERN)).toBeOnTheScreen();
    expect(await server.readCollection('complaints')).toHaveLength(1);
  });

  test('the draft cannot be edited', () => {
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });
});

describe('after the timeout of an upload that stalls at 40%', () => {
  beforeEach(async () => {
    const device = await createDeviceWithDraft({ photoCount: 1 });
    device.mediaStore.setUploadMode('stall');
    await launchApp('citizen-a', device);
    await resumeDraft();

    jest.useFakeTimers({
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    });
    try {
      await pressWithoutAwaiting('Submit');
      await screen.findByText('Uploading 40%');
      await act(() => jest.advanceTimersByTimeAsync(UPLOAD_STALL_TIMEOUT_MS));
    } finally {
      jest.useRealTimers();
    }
  });

  test('a retry is offered', async () => {
    expect(await findControl('Retry upload')).toBeOnTheScreen();
  });

  test('the draft stays in the list', async () => {
    await findControl('Retry upload');

    await pressControls('Not now');

    expect(await findControl(DRAFT_TITLE)).toHaveTextContent(/Needs attention/);
  });
});

test('a restart after 1 of 2 photos uploads only the second', async () => {
  const device = await createDeviceWithDraft({ photoCount: 2, isQueued: true });
  // Each photo is two uploads: the file and its thumbnail.
  device.mediaStore.enqueueUploadModes([
    'succeed',
    'succeed',
    'stall',
    'stall',
  ]);
  await launchApp('citizen-a', device);
  await pressControls('Complaints', 'Open draft');
  await screen.findByText('Uploading 40%');

  await restartApp(device);

  await screen.findByText(REF_NO_PATTERN);
  expect(device.mediaStore.uploads).toHaveLength(4);
  expect(await server.readCollection('complaints')).toMatchObject([
    { attachments: [{ kind: 'photo' }, { kind: 'photo' }] },
  ]);
});

test("a draft's files are found after the documents directory has moved", async () => {
  const device = await createDeviceWithDraft({ photoCount: 1, isQueued: true });
  device.fileSystem.moveDocumentsDirectory();

  await launchApp('citizen-a', device);

  await screen.findByText(REF_NO_PATTERN);
  expect(await server.readCollection('complaints')).toMatchObject([
    { attachments: [{ kind: 'photo' }] },
  ]);
});

test('a queued draft whose file is missing opens at the attachments step', async () => {
  const device = await createDeviceWithDraft({ photoCount: 1, isQueued: true });
  await device.fileSystem.deleteDocument('drafts');

  await launchApp('citizen-a', device);

  await resumeDraft();
  expect(screen.getByText('Step 4 of 6')).toBeOnTheScreen();
  expect(screen.getByText(/Remove it and add it again/)).toBeOnTheScreen();
});

test('a draft whose department was deactivated opens at that step, and a later draft is sent', async () => {
  const device = await createDeviceWithDraft({
    departmentId: 'water',
    categoryId: 'water-leak',
    isQueued: true,
  });
  await storeDraft(device, { title: 'Broken kerb', isQueued: true });
  await server.firestore.doc('departments/water').update({ active: false });

  await launchApp('citizen-a', device);

  await screen.findByText(REF_NO_PATTERN);
  await resumeDraft();
  expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
  expect(
    screen.getByText(/^This department is no longer available/),
  ).toBeOnTheScreen();
  expect(await server.readCollection('complaints')).toMatchObject([
    { title: 'Broken kerb' },
  ]);
});

test('the 11th draft in 24 hours is kept, with the time when it can be sent', async () => {
  for (let index = 0; index < 10; index += 1) {
    await seedComplaint(server);
  }

  await launchApp('citizen-a', await createDeviceWithDraft({ isQueued: true }));

  await pressControls('Complaints');
  expect(
    await screen.findByText(
      /up to 10 complaints in 24 hours.*will be sent after .*\d\d:\d\d/,
    ),
  ).toBeOnTheScreen();
  expect(await server.readCollection('complaints')).toHaveLength(10);
});

test('deleting a draft removes its files', async () => {
  const device = await createDeviceWithDraft({ photoCount: 1 });
  await launchApp('citizen-a', device);

  await pressControls('Complaints', 'Delete draft', 'Delete');

  expect(screen.queryByText(DRAFT_TITLE)).toBeNull();
  expect(device.fileSystem.listDocuments()).toEqual([]);
});
