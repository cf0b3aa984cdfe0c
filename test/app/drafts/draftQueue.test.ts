import { AppState } from 'react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { RefusalError } from '../../../domain/refusal';
import { NetworkError, ServerError } from '../../../src/services/errors';
import { MAX_FAULT_COUNT } from '../../../src/stores/drafts/retryPolicy';
import { buildStoredPhoto } from '../../fixtures/complaintDocuments';
import { createPhone, startProcess } from './simulatedPhone';

const RESULT = { complaintId: 'complaint', refNo: 'C-2027-000001' };
const NETWORK_ERROR = new NetworkError('no response');

let submitComplaint;
let phone;
let appProcess;

beforeEach(async () => {
  jest.useFakeTimers();
  submitComplaint = jest.fn().mockResolvedValue(RESULT);
  phone = createPhone(getTestUser('citizen-a'), submitComplaint);
  jest.spyOn(phone.mediaStore, 'upload');
  appProcess = await startProcess(phone);
});

afterEach(async () => {
  await appProcess.killProcess();
  jest.useRealTimers();
});

async function submitDraft(draftValues) {
  await appProcess.draftQueue.enqueueDraft(
    await appProcess.createDraft(draftValues),
  );
}

function listDrafts() {
  return appProcess.draftStore.getState().drafts;
}

function createRefusal(reason, details = {}) {
  return new RefusalError(reason, `reason=${reason}`, details);
}

test('the delay between retries doubles', async () => {
  const startMs = Date.now();
  const attemptTimesMs = [];
  submitComplaint.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw NETWORK_ERROR;
  });
  await submitDraft();

  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptTimesMs).toEqual([0, 5_000, 15_000, 35_000]);
});

test('the queue replays when the app returns to the foreground', async () => {
  submitComplaint.mockRejectedValueOnce(NETWORK_ERROR);
  await submitDraft();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  await handleAppState('active');

  expect(listDrafts()).toEqual([]);
});

test.each([
  ['the app is outdated', async () => true],
  ['the minimum version is unknown', () => Promise.reject(NETWORK_ERROR)],
])(
  'a draft stays queued and unsent while %s',
  async (_, fetchIsAppOutdated) => {
    phone.fetchIsAppOutdated = fetchIsAppOutdated;
    await submitDraft();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(submitComplaint).not.toHaveBeenCalled();
    expect(listDrafts()).toMatchObject([
      { isQueued: true, hasUnansweredRequest: false, refusal: null },
    ]);
  },
);

test('expired uploads are uploaded again', async () => {
  submitComplaint.mockRejectedValueOnce(createRefusal('upload-expired'));
  await submitDraft({ photoCount: 1 });

  await appProcess.draftQueue.replayQueue();

  const urls = submitComplaint.mock.calls.map(
    ([request]) => request.attachments[0].url,
  );
  expect(new Set(urls).size).toBe(2);
});

test('an expired attachment of the source complaint returns a draft to the user', async () => {
  const photo = buildStoredPhoto('source');
  submitComplaint.mockRejectedValue(
    createRefusal('upload-expired', { url: photo.url }),
  );

  await submitDraft({ storedAttachments: [photo] });

  expect(listDrafts()).toMatchObject([
    { isQueued: false, step: 'attachments' },
  ]);
});

test('a draft stays queued when the storage refuses an upload', async () => {
  phone.mediaStore.upload.mockRejectedValue(createRefusal('upload-failed'));

  await submitDraft({ photoCount: 1 });

  expect(listDrafts()).toMatchObject([
    { isQueued: true, hasUnansweredRequest: false },
  ]);
});

test('a suspension returns a draft to the user', async () => {
  submitComplaint.mockRejectedValue(createRefusal('account-suspended'));

  await submitDraft();

  expect(listDrafts()).toMatchObject([
    { isQueued: false, refusal: { reason: 'account-suspended' } },
  ]);
});

test('a suspension after a lost response keeps the draft read-only', async () => {
  submitComplaint
    .mockRejectedValueOnce(NETWORK_ERROR)
    .mockRejectedValueOnce(createRefusal('account-suspended'));
  await submitDraft();

  await appProcess.draftQueue.replayQueue();

  expect(listDrafts()).toMatchObject([
    { isQueued: true, hasUnansweredRequest: true },
  ]);
});

test("another account does not send the previous account's draft", async () => {
  submitComplaint.mockRejectedValueOnce(NETWORK_ERROR);
  await submitDraft();

  appProcess.sessionStore.setState({ user: getTestUser('citizen-b') });
  await appProcess.draftQueue.replayQueue();

  expect(submitComplaint).toHaveBeenCalledTimes(1);
});

test('a reference that arrives after a sign-out is not announced', async () => {
  submitComplaint.mockImplementation(async () => {
    appProcess.sessionStore.setState({ user: null });
    return RESULT;
  });

  await submitDraft();

  expect(appProcess.draftStore.getState().submissions).toEqual([]);
});

test('a photo that is added after its draft was deleted leaves no file', async () => {
  const draftId = await appProcess.createDraft();
  await appProcess.draftFileManager.discardDraft(draftId);

  await appProcess.addPhoto(draftId);

  expect(phone.fileSystem.listDocuments()).toEqual([]);
});

test('a stalled upload does not hold back another draft', async () => {
  phone.mediaStore.setUploadMode('stall');
  const stalledDraftId = await appProcess.createDraft({ photoCount: 2 });
  appProcess.draftQueue.enqueueDraft(stalledDraftId);

  await submitDraft();

  expect(listDrafts()).toMatchObject([{ id: stalledDraftId }]);
});

test('a lost connection ends the attempt of a stalled upload', async () => {
  phone.mediaStore.setUploadMode('stall');
  appProcess.draftQueue.enqueueDraft(
    await appProcess.createDraft({ photoCount: 1 }),
  );
  await jest.advanceTimersByTimeAsync(1_000);

  phone.networkStore.setState({ isOnline: false });
  await jest.advanceTimersByTimeAsync(0);

  expect(appProcess.draftStore.getState().sendingDraftIds).toEqual([]);
});

describe('after a server error', () => {
  const serverError = new ServerError('callableName=submitComplaint failed');

  test('a later attempt sends the draft', async () => {
    submitComplaint.mockRejectedValueOnce(serverError);
    await submitDraft();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(listDrafts()).toEqual([]);
  });

  test('a draft whose complaint was committed counts as sent', async () => {
    submitComplaint.mockRejectedValue(serverError);
    phone.fetchSubmission = async () => RESULT;

    await submitDraft();

    expect(appProcess.draftStore.getState()).toMatchObject({
      drafts: [],
      submissions: [RESULT],
    });
  });

  test('the attempts stop at their limit', async () => {
    submitComplaint.mockRejectedValue(serverError);
    await submitDraft();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(submitComplaint).toHaveBeenCalledTimes(MAX_FAULT_COUNT);
  });

  test('the last attempt returns the draft to the user', async () => {
    submitComplaint.mockRejectedValue(serverError);
    await submitDraft();

    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(listDrafts()).toMatchObject([
      { isQueued: false, step: 'review', refusal: { reason: 'server-error' } },
    ]);
  });
});
