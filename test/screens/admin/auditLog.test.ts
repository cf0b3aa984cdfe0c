import { screen, waitFor } from '@testing-library/react-native';
import {
  buildAnnouncementInput,
  seedAnnouncement,
} from '../../fixtures/announcements';
import { buildSlotTemplate, seedSchedule } from '../../fixtures/appointments';
import { seedComplaint } from '../../fixtures/complaints';
import { pickDate } from '../../fixtures/datePicker';
import { findControl, pressControls } from '../../fixtures/interactions';
import { hidePost, seedPost } from '../../fixtures/lostFound';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

async function openLog() {
  await launchApp('admin');
  await pressControls('Audit log');
}

function writeEntry(fields) {
  return server.firestore.collection('auditLog').add({
    actorId: 'admin',
    action: 'created',
    targetType: 'category',
    targetId: 'raw-id',
    details: {},
    createdAt: new Date(2026, 5, 10, 12),
    ...fields,
  });
}

test('an entry names its actor and each changed field', async () => {
  await server.callFunction('admin', 'updateSettings', {
    emergencyPhone: '112',
  });

  await openLog();

  expect(
    await screen.findByText(/هدى الكندية. changed the settings/),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/^Emergency number: from .+9999.+ to .+112/),
  ).toBeOnTheScreen();
});

test("an announcement's entry has its title and opens it", async () => {
  const { titleEn, bodyEn } = buildAnnouncementInput();
  await seedAnnouncement(server);
  await openLog();

  await pressControls(new RegExp(`created the announcement “.${titleEn}`));

  expect(await screen.findByText(bodyEn)).toBeOnTheScreen();
});

test("a post's entry keeps its title after the post is deleted", async () => {
  const { postId } = await seedPost(server, { title: 'Green wallet' });
  await hidePost(server, postId);
  await server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });

  await openLog();

  expect(
    await screen.findByText(/hid the post “.Green wallet/),
  ).toBeOnTheScreen();
});

test("a suspension's entry opens the citizen's account", async () => {
  await writeEntry({
    action: 'suspended',
    targetType: 'user',
    targetId: 'citizen-b',
  });
  await openLog();

  await pressControls(/suspended the account of .Maryam/);

  expect(await screen.findByText('Current role: Citizen')).toBeOnTheScreen();
  expect(await findControl(/^More actions.*Maryam/)).toBeOnTheScreen();
});

test('entries without stored names show no id', async () => {
  const targetTypes = [
    'slotTemplate',
    'lostFoundPost',
    'announcement',
    'abuseReport',
    'user',
    'complaintExport',
  ];
  const details = {
    serviceId: 'raw-id',
    departmentId: 'raw-id',
    districtIds: 'raw-id',
  };
  await Promise.all(
    targetTypes.map(targetType =>
      writeEntry({ targetType, details, actorId: 'raw-id' }),
    ),
  );

  await openLog();

  expect(await screen.findAllByText(/A staff member. created/)).toHaveLength(
    targetTypes.length,
  );
  expect(screen.queryByText(/raw-id/)).toBeNull();
});

test('the filters by kind, person and date combine', async () => {
  const fieldsByName = {
    match: {},
    kind: { targetType: 'service' },
    person: { actorId: 'officer-water' },
    earlier: { createdAt: new Date(2026, 5, 9, 23, 59) },
    later: { createdAt: new Date(2026, 5, 11) },
  };
  for (const [name, fields] of Object.entries(fieldsByName)) {
    await writeEntry({
      ...fields,
      targetName: { nameAr: name, nameEn: `Entry ${name}` },
    });
  }
  await openLog();

  await pressControls('Kind', 'Category', 'Person', 'هدى الكندية');
  await pickDate('From date', '2026-06-10');
  await pickDate('To date', '2026-06-10');

  await waitFor(() =>
    expect(screen.getByText(/Entry /)).toHaveTextContent(/Entry match/),
  );
});

test("an account's log has what the person did and what was done to them", async () => {
  await writeEntry({ actorId: 'officer-water' });
  await writeEntry({
    action: 'suspended',
    targetType: 'user',
    targetId: 'officer-water',
  });
  await writeEntry({ action: 'deleted' });
  await openLog();

  await pressControls(/suspended the account/, 'Audit log of this account');

  await findControl('أمل السيابية');
  expect(await screen.findByText(/created a category/)).toBeOnTheScreen();
  expect(screen.getByText(/suspended the account/)).toBeOnTheScreen();
  expect(screen.queryByText(/deleted a category/)).toBeNull();
});

test('an entry of opening hours lists the removed and added periods', async () => {
  await seedSchedule(server);
  await server.callFunction('admin', 'saveOpeningHours', {
    serviceId: 'roads-permit',
    periods: [buildSlotTemplate({ weekdays: [6], endTime: '10:00' })],
  });

  await openLog();

  expect(
    await screen.findByText(/^Removed: .Sun.*08:00–12:00/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Added: .Sat.*08:00–10:00/)).toBeOnTheScreen();
});

test("a transfer's entry has both departments and the reason", async () => {
  const { complaintId } = await seedComplaint(server);
  await server.callFunction('officer-roads', 'transferComplaint', {
    complaintId,
    departmentId: 'water',
    categoryId: 'water-leak',
    text: 'A pipe is leaking.',
  });

  await openLog();

  expect(
    await screen.findByText(/^Department: from .Roads. to .Water/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Reason: .A pipe is leaking/)).toBeOnTheScreen();
});
