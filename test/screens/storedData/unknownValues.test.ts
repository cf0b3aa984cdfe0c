import { screen, waitFor } from '@testing-library/react-native';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  seedComplaint,
  seedComplaintWithStatus,
} from '../../fixtures/complaints';
import { storeDraft } from '../../fixtures/drafts';
import {
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const STORED_TEXT = { title: 'New survey', body: 'Rate the new park' };

const { server, createDevice, launchApp } = setUpTestApp();
const { refuseRequests } = setUpCallableFaults();

async function updateFirstDocument(collectionPath, changes) {
  const { docs } = await server.firestore.collection(collectionPath).get();
  await docs[0].ref.update(changes);
}

async function openInboxWith(changes) {
  await seedComplaintWithStatus(server, 'received');
  await updateFirstDocument('notifications', { ...STORED_TEXT, ...changes });
  await launchApp('citizen-a');
  await pressControls('Notifications, 1 unread');
}

test('an unknown event kind has a generic title and keeps its text', async () => {
  const { complaintId } = await seedComplaint(server);
  await updateFirstDocument(`complaints/${complaintId}/events`, {
    kind: 'site_visit',
    authorRole: 'contractor',
    text: 'We visit on Sunday.',
  });
  const device = await launchApp('citizen-a');

  await openLink(device, `jiwar://complaints/${complaintId}`);

  expect(await screen.findByText('Complaint updated')).toBeOnTheScreen();
  expect(screen.getByText('We visit on Sunday.')).toBeOnTheScreen();
});

test.each([{ kind: 'survey_opened' }, { parameters: { status: 'archived' } }])(
  'a notification with %j shows its stored text',
  async changes => {
    await openInboxWith(changes);

    expect(await screen.findByText(STORED_TEXT.body)).toBeOnTheScreen();
  },
);

test('a notification with an unknown target asks for an update and becomes read', async () => {
  await openInboxWith({ kind: 'survey_opened', targetType: 'survey' });

  await pressControls(/Rate the new park/);

  expect(
    await screen.findByText('Update the app to open this notification.'),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await server.readCollection('notifications')).toMatchObject([
      { read: true },
    ]),
  );
});

test('an unknown audit action and target type have generic labels', async () => {
  await server.firestore.doc('auditLog/first').set({
    actorId: 'admin',
    action: 'archived',
    targetType: 'survey',
    targetId: 'first',
    details: { questionIds: ['a', 'b'] },
    createdAt: new Date(),
  });
  await launchApp('admin');

  await pressControls('Audit log');

  expect(await screen.findByText(/acted on an item$/)).toBeOnTheScreen();
  expect(screen.getByText('Other item')).toBeOnTheScreen();
});

test('a department with an unknown icon still accepts complaints', async () => {
  await server.firestore.doc('departments/roads').update({ icon: 'bridges' });
  await launchApp('citizen-a');

  await pressControls('New complaint');

  expect(await findControl('Roads')).toBeOnTheScreen();
});

test('an unknown refusal reason returns the draft with a generic message', async () => {
  refuseRequests('submitComplaint', { reason: 'survey-required' });
  const device = createDevice();
  await storeDraft(device, { isQueued: true });

  await launchApp('citizen-a', device);
  await pressControls('Complaints');

  expect(
    await screen.findByText(/^The request was not accepted/),
  ).toBeOnTheScreen();
  expect(await findControl('Continue draft')).toBeOnTheScreen();
});
