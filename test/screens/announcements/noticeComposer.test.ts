import { screen, waitFor } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import { buildNoticePeriod } from '../../../dev/seed/seedServiceNotices';
import { buildAnnouncementInput } from '../../fixtures/announcements';
import { pickDate, pickTime } from '../../fixtures/datePicker';
import { fillFields, pressControls } from '../../fixtures/interactions';
import {
  NOTICE_TITLE,
  seedFollower,
  seedNotice,
} from '../../fixtures/serviceNotices';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { titleAr, bodyAr } = buildAnnouncementInput();

beforeEach(async () => {
  await seedDistricts(server);
  await seedFollower(server, 'citizen-a', ['bawshar']);
  await seedFollower(server, 'citizen-b', ['seeb']);
});

async function composeNotice() {
  await launchApp('officer-water');
  await pressControls('News', 'New announcement', 'Service notice');
  await fillFields({ 'Title in Arabic': titleAr, 'Text in Arabic': bodyAr });
}

async function editNotice() {
  await seedNotice(server);
  await launchApp('officer-water');
  await pressControls('News', NOTICE_TITLE, 'Edit');
  await pickTime('End time', '18:30');
}

test('counts the followers of the chosen districts', async () => {
  await composeNotice();
  await screen.findByText('2 followers will be notified');

  await pressControls('Wilayat', 'Seeb', 'Done');

  expect(
    await screen.findByText('1 follower will be notified'),
  ).toBeOnTheScreen();
});

test('requires an end after the start', async () => {
  await composeNotice();
  await pickDate('End date', buildNoticePeriod(-2, -2).endDate);

  await pressControls('Preview');

  expect(
    await screen.findByText('Choose an end that is after the start'),
  ).toBeOnTheScreen();
});

test('publishes a notice without a period', async () => {
  await composeNotice();

  await pressControls('Set a start and end', 'Preview', 'Publish');

  await screen.findByText('Published');
  expect(await server.readCollection('announcements')).toMatchObject([
    { type: 'service', period: null },
  ]);
});

test('marks an edited notice as updated', async () => {
  await editNotice();

  await pressControls('Preview', 'Publish');

  expect(await screen.findByText(/^Updated /)).toBeOnTheScreen();
  expect(screen.getByText(/18:30$/)).toBeOnTheScreen();
});

describe('after the deletion of all districts of the notice', () => {
  beforeEach(async () => {
    await editNotice();
    await server.callFunction('admin', 'deleteDistrict', {
      districtId: 'bawshar',
    });
  });

  test('does not show the notice as one for the whole governorate', async () => {
    expect(await screen.findByText('Removed areas')).toBeOnTheScreen();
  });

  test('applies the notice to the whole governorate on request', async () => {
    await pressControls('Apply to the whole governorate', 'Preview', 'Publish');

    await screen.findByText('Saved');
    expect(await server.readCollection('announcements')).toMatchObject([
      { districtIds: [] },
    ]);
  });
});

test('notifies followers of an edit on request', async () => {
  await editNotice();

  await pressControls('Notify followers of this edit', 'Preview', 'Publish');

  await waitFor(async () =>
    expect(await server.readCollection('notifications')).toContainEqual(
      expect.objectContaining({
        userId: 'citizen-a',
        kind: 'service_notice_updated',
      }),
    ),
  );
});
