import { runComplaintTask } from '../../../functions/src/complaintTasks/runComplaintTask';
import { copyPublicFieldsToSupports } from '../../../functions/src/migrations/copyPublicFieldsToSupports';
import { buildRefNo, writeComplaint } from '../../fixtures/complaintDocuments';
import { changeStatusAs } from '../../fixtures/complaints';
import { runComplaintTasks } from '../../fixtures/complaintTasks';
import { addComplaintSupport } from '../../fixtures/following';
import { listRecipientIds } from '../../fixtures/notificationRecipients';
import { setUpTestServer } from '../../fixtures/testServer';

const server = setUpTestServer();

const complaintId = 'complaint-1';
const PRIVATE_TEXT = 'Private words';

function changeStatus(uid, fromStatus, toStatus) {
  return changeStatusAs(server, uid, {
    complaintId,
    fromStatus,
    toStatus,
    text: PRIVATE_TEXT,
  });
}

function setHidden(hidden) {
  return server.callFunction('admin', 'setComplaintHidden', {
    complaintId,
    hidden,
    moderationReason: PRIVATE_TEXT,
  });
}

const ACTIONS = {
  receive: () => changeStatus('officer-roads', 'submitted', 'received'),
  start: () => changeStatus('officer-roads', 'received', 'in_progress'),
  resolve: () => changeStatus('officer-roads', 'in_progress', 'resolved'),
  reject: () => changeStatus('officer-roads', 'submitted', 'rejected'),
  reopen: () => changeStatus('citizen-a', 'resolved', 'in_progress'),
  withdraw: () => changeStatus('citizen-a', 'submitted', 'withdrawn'),
  makePrivate: () =>
    server.callFunction('citizen-a', 'makeComplaintPrivate', { complaintId }),
  hide: () => setHidden(true),
  restore: () => setHidden(false),
};

/** Applies the actions, and then runs their tasks. */
async function applyActions(actionNames) {
  for (const name of actionNames) {
    await ACTIONS[name]();
  }
  await runComplaintTasks(server.createContext());
}

async function listSupporterNotifications() {
  const notifications = await server.readCollection('notifications');
  return notifications.filter(({ userId }) => userId === 'citizen-b');
}

beforeEach(async () => {
  await writeComplaint(server, {
    title: PRIVATE_TEXT,
    description: PRIVATE_TEXT,
  });
  await addComplaintSupport(server, 'citizen-b', complaintId);
});

test.each([
  [['receive', 'start'], []],
  [['reject'], ['rejected']],
  [
    ['receive', 'start', 'resolve', 'reopen'],
    ['reopened', 'resolved'],
  ],
  [['withdraw'], ['withdrawn']],
  [['makePrivate'], ['unpublished']],
  [['hide'], ['unpublished']],
  [['hide', 'restore'], []],
  [['makePrivate', 'makePrivate', 'hide'], ['unpublished']],
  [['makePrivate', 'withdraw'], ['unpublished']],
  [['hide', 'reject'], ['unpublished']],
  [['withdraw', 'hide'], ['withdrawn']],
  [['withdraw', 'makePrivate'], ['withdrawn']],
  [['hide', 'withdraw', 'restore'], ['unpublished']],
  [
    ['reject', 'hide'],
    ['rejected', 'unpublished'],
  ],
])(
  'after %j a supporter is notified of %j',
  async (actionNames, expectedUpdates) => {
    await applyActions(actionNames);

    const notifications = await listSupporterNotifications();
    expect(notifications.map(({ kind }) => kind).sort()).toEqual(
      expectedUpdates.map(update => `supported_complaint_${update}`),
    );
  },
);

describe("a resolution's task that runs after the reopening", () => {
  let resolutionTask;

  beforeEach(async () => {
    await applyActions(['receive', 'start']);
    await ACTIONS.resolve();
    [resolutionTask] = await server.readCollection('complaintTasks');
    await server.firestore.doc(`complaintTasks/${resolutionTask.id}`).delete();
    await applyActions(['reopen']);
  });

  test('leaves the reopening as the newest inbox item', async () => {
    await runComplaintTask(server.createContext(), resolutionTask);

    const [newestNotification] = (await listSupporterNotifications()).sort(
      (first, second) =>
        second.createdAt.toMillis() - first.createdAt.toMillis(),
    );
    expect(newestNotification.kind).toBe('supported_complaint_reopened');
  });

  test('does not notify a later supporter', async () => {
    const [laterSupporter] = await server.seedCitizens(1);
    await addComplaintSupport(server, laterSupporter.id, complaintId);

    await runComplaintTask(server.createContext(), resolutionTask);

    expect(
      await listRecipientIds(server, 'supported_complaint_resolved'),
    ).toEqual(['citizen-b']);
  });
});

test.each(['makePrivate', 'hide', 'withdraw', 'reject'])(
  "after %s, a supporter's documents hold no text of the complaint",
  async actionName => {
    await applyActions([actionName]);

    const documents = [
      ...(await listSupporterNotifications()),
      ...(await server.readCollection('complaintSupports')),
    ];
    expect(documents).toHaveLength(2);
    expect(JSON.stringify(documents)).not.toContain(PRIVATE_TEXT);
  },
);

test.each([
  [[], { refNo: buildRefNo(1), categoryId: 'roads-pothole' }],
  [['makePrivate'], { refNo: null, categoryId: null }],
])(
  'after %j the migration gives an earlier support %j',
  async (actionNames, expectedFields) => {
    const reference = server.firestore.doc('complaintSupports/earlier');
    await reference.set({ complaintId, userId: 'earlier-supporter' });
    await applyActions(actionNames);

    const fields = await server.firestore.runTransaction(async transaction =>
      copyPublicFieldsToSupports.computeFields(
        await transaction.get(reference),
        transaction,
      ),
    );

    expect(fields).toEqual(expectedFields);
  },
);
