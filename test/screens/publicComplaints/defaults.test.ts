import { screen } from '@testing-library/react-native';
import { writeComplaints } from '../../fixtures/complaintDocuments';
import { INSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import { waitForComplaints } from '../../fixtures/complaintScreens';
import { findControl, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, createDevice, launchApp } = setUpTestApp();

/** 333 m and 2.2 km north of the fake phone. */
const PINS = [0.003, 0.02].map(offset => ({
  lat: INSIDE_SERVICE_AREA.lat + offset,
}));

test.each([
  ['the list', []],
  ['the nearby list', ['Within 5 km']],
  ['the map', ['Show map']],
])(
  '300 closed complaints do not hide an open one from %s',
  async (_, controlNames) => {
    await writeComplaints(server, [
      PINS[0],
      ...Array(300).fill({ status: 'closed' }),
    ]);
    await launchApp();

    await pressControls('Complaints', ...controlNames);

    expect(await findControl('Complaint 1')).toBeOnTheScreen();
    expect(screen.queryByText('Closed')).toBeNull();
  },
);

test('the cards show their distance without a permission prompt', async () => {
  await writeComplaints(server, PINS);
  const device = await launchApp();

  await pressControls('Complaints');

  expect(await screen.findByText('330 m')).toBeOnTheScreen();
  expect(screen.getByText('2.2 km')).toBeOnTheScreen();
  expect(device.permissions.requestedNames).toEqual([]);
});

test('without the permission, distances appear once the user grants it', async () => {
  await writeComplaints(server, PINS);
  const device = createDevice();
  device.permissions.setDenied('location', true);
  await launchApp(undefined, device);
  await pressControls('Complaints');
  await waitForComplaints([2, 1]);
  device.permissions.setDenied('location', false);

  await pressControls('Show distances');

  expect(await screen.findByText('330 m')).toBeOnTheScreen();
});

test('a governorate without districts has no district filter', async () => {
  await writeComplaints(server, [{}]);
  await launchApp();

  await pressControls('Complaints');

  await waitForComplaints([1]);
  expect(screen.queryByRole('button', { name: 'Wilayat' })).toBeNull();
});
