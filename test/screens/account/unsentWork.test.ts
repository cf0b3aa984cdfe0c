import { screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { createAppStores } from '../../../src/stores/appStores';
import { UNKNOWN_OWNER_ID } from '../../../src/stores/drafts/parseStoredDraft';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { buildDraftValues, storeDraft } from '../../fixtures/drafts';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import { DRAFT_DESCRIPTION } from '../../fixtures/wizard';

const { server, createDevice, launchApp } = setUpTestApp();

const CITIZEN_PHONE = '+96892000001';
const OFFICER_PHONE = '+96892000011';
const LIST_LABEL = 'Drafts from your previous role';
const NOTE = 'The lane was resurfaced.';

async function changeRole(phone, role, departmentId = null) {
  await server.callFunction('admin', 'setStaffRole', {
    phone,
    role,
    departmentId,
  });
  await screen.findByText('Your role has changed');
}

async function launchWithDraft(overrides) {
  const device = createDevice();
  await storeDraft(device, { photoCount: 1, ...overrides });
  return launchApp('citizen-a', device);
}

test('an expiry counts the drafts that wait for the next sign-in', async () => {
  const device = await launchWithDraft();

  await signOut(device.firebase.auth);

  expect(
    await screen.findByText(/^1 draft stays on this phone.*sign in again/),
  ).toBeOnTheScreen();
});

test('a revocation reports the input of a form that it closed', async () => {
  await writeComplaints(server, [{}]);
  await launchApp('officer-roads');
  await pressControls('Complaint 1', 'Reply');
  await fillFields({ 'Write a reply': 'A team is on its way.' });

  await server.callFunction('admin', 'revokeSessions', {
    userId: 'officer-roads',
  });

  expect(await screen.findByText(/^A form was open/)).toBeOnTheScreen();
});

test('a resident who becomes an officer can read their draft', async () => {
  await launchWithDraft();
  await changeRole(CITIZEN_PHONE, 'officer', 'roads');

  await pressControls('Close', 'More', LIST_LABEL);

  expect(await screen.findByText(DRAFT_DESCRIPTION)).toBeOnTheScreen();
});

test("a former officer's list omits the text of a caller's complaint", async () => {
  const device = createDevice();
  const { createDraft, updateDraft } =
    createAppStores(device).draftStore.getState();
  const { id } = createDraft('officer-roads', { channel: 'staff' });
  await updateDraft(id, buildDraftValues());
  await launchApp('officer-roads', device);
  await changeRole(OFFICER_PHONE, 'citizen');

  await pressControls('Close', 'More', LIST_LABEL);

  await screen.findByText('A complaint that you began as staff');
  expect(screen.queryByText(DRAFT_DESCRIPTION)).toBeNull();
});

test.each([
  ['that was kept for a supported complaint', { retainedAt: new Date() }],
  ['whose owner is unreadable', { userId: UNKNOWN_OWNER_ID }],
])('the sign-out warning counts a draft %s', async (_kind, overrides) => {
  await launchWithDraft(overrides);

  await pressControls('More', 'Sign out');

  expect(
    await screen.findByText('1 unsent draft will be deleted.'),
  ).toBeOnTheScreen();
});

describe("an officer's unsent resolution", () => {
  let device;

  beforeEach(async () => {
    await writeComplaints(server, [{}]);
    device = await launchApp('officer-roads');
    await pressControls('Complaint 1', 'Mark resolved');
    await fillFields({ 'Resolution note (optional)': NOTE });
  });

  async function listResolutionKeys() {
    const keys = await device.storage.getAllKeys();
    return keys.filter(key => key.includes('/resolutions/'));
  }

  test('is reported as kept, not lost, after a revocation', async () => {
    await server.callFunction('admin', 'revokeSessions', {
      userId: 'officer-roads',
    });

    expect(
      await screen.findByText(/^1 draft stays on this phone.*same number\.$/),
    ).toBeOnTheScreen();
  });

  test('stays readable after a demotion', async () => {
    await changeRole(OFFICER_PHONE, 'citizen');

    await pressControls('Close', 'More', LIST_LABEL);

    expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  });

  test.each([
    ['deletion', [LIST_LABEL, 'Delete draft', 'Delete']],
    ['sign-out', ['Sign out', 'Sign out']],
  ])('leaves the phone at a %s after a demotion', async (_action, labels) => {
    await changeRole(OFFICER_PHONE, 'citizen');

    await pressControls('Close', 'More', ...labels);

    await waitFor(async () => expect(await listResolutionKeys()).toEqual([]));
  });
});
