import { screen } from '@testing-library/react-native';
import { buildNoticePeriod } from '../../dev/seed/seedServiceNotices';
import { buildAnnouncementInput } from '../fixtures/announcements';
import { pickDate } from '../fixtures/datePicker';
import { importDistrictsThroughScreens } from '../fixtures/districtFiles';
import { fillFields, pressControls } from '../fixtures/interactions';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();
const { titleAr, bodyAr } = buildAnnouncementInput();

/** Resolves to the device, with its app stopped. */
async function runAsUser(uid, runSteps) {
  const device = await launchApp(uid);
  await runSteps(device);
  stopApp(device);
  return device;
}

async function followDistrict(name) {
  await pressControls('Follow your wilayat', name, 'Save');
  await screen.findByText('Saved');
}

async function publishNoticeForWest() {
  await pressControls('News', 'New announcement', 'Service notice');
  await pressControls('Wilayat', 'West', 'Done');
  await pickDate('End date', buildNoticePeriod(2, 2).endDate);
  await fillFields({ 'Title in Arabic': titleAr, 'Text in Arabic': bodyAr });
  await screen.findByText('1 follower will be notified');
  await pressControls('Preview', 'Publish');
  await screen.findByText('Published');
}

test("a notice for an imported district reaches only its follower's inbox", async () => {
  await runAsUser('admin', importDistrictsThroughScreens);
  const device = await runAsUser('citizen-a', () => followDistrict('West'));
  await runAsUser('citizen-b', () => followDistrict('East'));

  await runAsUser('officer-water', publishNoticeForWest);

  await restartApp(device);
  await pressControls('Notifications, 1 unread', titleAr);
  expect(await screen.findByText(bodyAr)).toBeOnTheScreen();
  expect(screen.getByText('West')).toBeOnTheScreen();
  expect(await server.readCollection('notifications')).toMatchObject([
    { userId: 'citizen-a' },
  ]);
});
