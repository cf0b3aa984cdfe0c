import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { submitComplaintContract } from '../../../domain/complaints/contracts';
import { submitComplaint } from '../../../functions/src/complaints/submitComplaint';
import { NetworkError } from '../../../src/services/errors';
import { createDraftStore } from '../../../src/stores/drafts/draftStore';
import { setUpTestServer } from '../../fixtures/testServer';
import { createPhone, startProcess } from './simulatedPhone';

const SEED = 20270107;
const RUN_COUNT = 40;

const server = setUpTestServer();

function createSequenceArbitrary(values, maxLength) {
  return fc.array(fc.constantFrom(...values), { maxLength, size: 'max' });
}

/** Each upload, request and operation consumes the next element of its sequence. */
const scenarioArbitrary = fc.record({
  photoCounts: fc.array(fc.nat(3), { minLength: 1, maxLength: 3 }),
  uploadModes: createSequenceArbitrary(['succeed', 'fail'], 8),
  requestFaults: createSequenceArbitrary(
    ['none', 'lostRequest', 'lostResponse'],
    4,
  ),
  interruptions: createSequenceArbitrary(
    [...Array(8).fill('none'), 'disconnect', 'reconnect', 'kill'],
    60,
  ),
});

function createUnreliableClient(user, requestFaults) {
  return async request => {
    const fault = requestFaults.shift();
    if (fault === 'lostRequest') {
      throw new NetworkError(`fault=${fault}`);
    }
    const result = await submitComplaint(
      server.createContext(user),
      submitComplaintContract.inputSchema.parse(request),
    );
    if (fault === 'lostResponse') {
      throw new NetworkError(`fault=${fault}`);
    }
    return result;
  };
}

/** Returns a runner that restarts the app whenever one of `interruptions` has killed it. */
function createRunner(phone, interruptions) {
  let appProcess = null;

  function applyInterruption() {
    const interruption = interruptions.shift() ?? 'none';
    if (interruption === 'kill') {
      stopProcess();
    } else if (interruption !== 'none') {
      phone.networkStore.setState({ isOnline: interruption === 'reconnect' });
    }
  }

  function stopProcess() {
    const exit = appProcess?.killProcess();
    appProcess = null;
    return exit;
  }

  /** Resolves to undefined if the process is killed before `performAction` finishes. */
  async function runAction(performAction) {
    appProcess ??= await startProcess(phone, applyInterruption);
    return Promise.race([
      appProcess.exit.then(() => undefined),
      performAction(appProcess),
    ]);
  }

  return { runAction, stopProcess };
}

function summariseSubmissions(draftsOrComplaints) {
  return draftsOrComplaints
    .map(
      ({ title, attachments }) => `${title}: photoCount=${attachments.length}`,
    )
    .sort();
}

async function listComplaints(user) {
  const { docs } = await server.firestore
    .collection('complaints')
    .where('userId', '==', user.id)
    .get();
  return docs.map(snapshot => snapshot.data());
}

async function listStoredDrafts(phone) {
  const draftStore = createDraftStore(phone);
  await draftStore.getState().restoreDrafts();
  return draftStore.getState().drafts;
}

async function checkScenario({
  photoCounts,
  uploadModes,
  requestFaults,
  interruptions,
}) {
  const user = { ...getTestUser('citizen-a'), id: randomUUID() };
  const phone = createPhone(
    user,
    createUnreliableClient(user, [...requestFaults]),
  );
  phone.mediaStore.enqueueUploadModes(uploadModes);
  const { runAction, stopProcess } = createRunner(phone, [...interruptions]);
  const expectedSummaries = [];

  for (const [index, photoCount] of photoCounts.entries()) {
    const title = `Complaint ${index}`;
    await runAction(async ({ createDraft, draftQueue, isKilled }) => {
      const draftId = await createDraft({ title, photoCount });
      // A concurrent upload's interruption can kill the process before the user submits.
      if (isKilled()) {
        return;
      }
      expectedSummaries.push(`${title}: photoCount=${photoCount}`);
      await draftQueue.enqueueDraft(draftId);
    });
  }
  await stopProcess();
  expect(
    summariseSubmissions([
      ...(await listStoredDrafts(phone)),
      ...(await listComplaints(user)),
    ]),
  ).toEqual(expect.arrayContaining(expectedSummaries));

  // Each unsuccessful replay consumes at least one fault.
  const maxReplayCount =
    uploadModes.length + requestFaults.length + interruptions.length + 1;
  for (let index = 0; index < maxReplayCount; index += 1) {
    phone.networkStore.setState({ isOnline: true });
    await runAction(({ draftQueue }) => draftQueue.replayQueue());
  }
  await stopProcess();

  const complaints = await listComplaints(user);
  expect(summariseSubmissions(complaints)).toEqual(expectedSummaries);
  expect(
    (await listStoredDrafts(phone)).filter(({ isQueued }) => isQueued),
  ).toEqual([]);
  const urls = complaints.flatMap(({ attachments }) =>
    attachments.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]),
  );
  expect(Object.keys(await phone.mediaStore.resolveUrls(urls))).toEqual(urls);
  expect(phone.crashReporter.errors).toEqual([]);
}

test('under random faults, a submitted draft stays a draft until it is exactly one complaint with all its files', async () => {
  await fc.assert(fc.asyncProperty(scenarioArbitrary, checkScenario), {
    seed: SEED,
    numRuns: RUN_COUNT,
    endOnFailure: true,
  });
});
