import { screen, waitFor } from '@testing-library/react-native';
import {
  DEMO_DISTRICT_PINS,
  seedDistricts,
} from '../../../dev/seed/seedDistricts';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { OUTSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import {
  openComplaint,
  openPublicComplaint,
  waitForComplaints,
} from '../../fixtures/complaintScreens';
import { buildDistrictInput } from '../../fixtures/geoJson';
import { dropPin, pressControls, setOnline } from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  advanceToLocationStep,
  waitForPersistedCatalogue,
} from '../../fixtures/wizard';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

async function launchWithPersistedBoundaries() {
  const device = await launchApp('citizen-a');
  await waitForPersistedCatalogue(device);
  await waitFor(async () =>
    expect(await device.storage.getAllKeys()).toContain(
      'jiwar/v1/cache/shared/settings/districtBoundaries',
    ),
  );
  return device;
}

beforeEach(() => seedDistricts(server));

test("the wizard names the pin's district after an offline launch", async () => {
  const device = await launchWithPersistedBoundaries();
  await setOnline(device, false);
  await restartApp(device);
  await advanceToLocationStep();
  await screen.findByText('Wilayat: Bawshar');

  await dropPin(DEMO_DISTRICT_PINS.muttrah);

  expect(await screen.findByText('Wilayat: Muttrah')).toBeOnTheScreen();
});

test('the wizard names no district outside the service area', async () => {
  await launchApp('citizen-a');
  await advanceToLocationStep();
  await screen.findByText('Wilayat: Bawshar');

  await dropPin(OUTSIDE_SERVICE_AREA);

  expect(screen.queryByText(/^Wilayat:/)).toBeNull();
});

test('a launch does not download boundaries whose version is unchanged', async () => {
  const device = await launchWithPersistedBoundaries();
  stopApp(device);
  // A download would now replace the persisted boundaries with none.
  await server.firestore
    .doc('settings/districtBoundaries')
    .update({ boundariesJson: '[]' });

  await restartApp(device);
  await advanceToLocationStep();

  expect(await screen.findByText('Wilayat: Bawshar')).toBeOnTheScreen();
});

test('a running app loads changed boundaries', async () => {
  await launchWithPersistedBoundaries();
  await advanceToLocationStep();

  await server.callFunction(
    'admin',
    'saveDistrict',
    buildDistrictInput('west'),
  );

  expect(await screen.findByText('Wilayat: District west')).toBeOnTheScreen();
});

test('public complaints filter by district', async () => {
  await writeComplaints(server, [
    { districtId: 'seeb' },
    { districtId: 'bawshar' },
  ]);
  await launchApp();

  await pressControls('Complaints', 'Wilayat', 'Seeb');

  await waitForComplaints([1]);
});

test('a public card names its district', async () => {
  await writeComplaints(server, [{ districtId: 'seeb' }]);
  await launchApp();

  await pressControls('Complaints');

  expect(await screen.findByText('Seeb')).toBeOnTheScreen();
});

test.each([
  ['a guest', undefined, openPublicComplaint],
  ['the owner', 'citizen-a', openComplaint],
  ['an officer', 'officer-roads', openComplaint],
])(
  "a complaint's detail names the district for %s",
  async (_, uid, openDetail) => {
    await writeComplaints(server, [{ districtId: 'seeb' }]);

    await openDetail(await launchApp(uid));

    expect(await screen.findByText(/Seeb/)).toBeOnTheScreen();
  },
);

test('lost and found filters by district', async () => {
  await seedPost(server, { ...DEMO_DISTRICT_PINS.seeb, title: 'Blue bag' });
  await seedPost(server, { ...DEMO_DISTRICT_PINS.muttrah, title: 'Red bag' });
  await launchApp();
  await pressControls('Lost & found');
  await screen.findByText('Red bag');

  await pressControls('Wilayat', 'Seeb');

  expect(await screen.findByText('Blue bag')).toBeOnTheScreen();
  expect(screen.queryByText('Red bag')).toBeNull();
});
