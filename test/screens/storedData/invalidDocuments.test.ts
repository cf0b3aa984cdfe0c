import { screen } from '@testing-library/react-native';
import { seedComplaint } from '../../fixtures/complaints';
import { drainReportedCodes } from '../../fixtures/crashReports';
import {
  findControl,
  openLink,
  pressControls,
  setOnline,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const LIST_STORAGE_KEY = 'jiwar/v1/cache/citizen-a/ownComplaints/null';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

async function seedInvalidComplaint() {
  const { complaintId } = await seedComplaint(server, { title: 'Invalid row' });
  const reference = server.firestore.doc(`complaints/${complaintId}`);
  await reference.update({ description: { text: 'Private text' } });
  return reference;
}

async function openOwnComplaints() {
  await seedComplaint(server, { title: 'Valid row' });
  const device = await launchApp('citizen-a');
  await pressControls('Complaints');
  await screen.findByText('Valid row');
  return device;
}

test('a list omits an invalid document, and reports only its collection and field', async () => {
  await seedInvalidComplaint();

  const device = await openOwnComplaints();

  expect(screen.queryByText('Invalid row')).toBeNull();
  expect(device.crashReporter.errors.map(String)).toEqual([
    'ParseError: source=complaints has an invalid field=description',
  ]);
  expect(drainReportedCodes(device)).toEqual(['complaints/description']);
});

test('a later snapshot or subscription does not repeat the report', async () => {
  const reference = await seedInvalidComplaint();
  const device = await openOwnComplaints();

  await reference.update({ supportCount: 1 });
  await setOnline(device, false);
  await setOnline(device, true);
  await seedComplaint(server, { title: 'Later row' });
  await screen.findByText('Later row');

  expect(drainReportedCodes(device)).toEqual(['complaints/description']);
});

test('a repaired document joins the open list', async () => {
  const reference = await seedInvalidComplaint();
  drainReportedCodes(await openOwnComplaints());

  await reference.update({ description: 'Repaired' });

  expect(await screen.findByText('Invalid row')).toBeOnTheScreen();
});

test('the detail of an invalid document renders the error state', async () => {
  const reference = await seedInvalidComplaint();
  const device = await launchApp('citizen-a');

  await openLink(device, `jiwar://complaints/${reference.id}`);

  expect(await findControl('Retry')).toBeOnTheScreen();
  expect(drainReportedCodes(device)).toEqual(['complaints/description']);
});

test('a cached list omits and reports an invalid item', async () => {
  const device = await openOwnComplaints();
  stopApp(device);
  const entry = JSON.parse(await device.storage.getItem(LIST_STORAGE_KEY));
  entry.value.items.unshift({ ...entry.value.items[0], id: 'a', status: 7 });
  await device.storage.setItem(LIST_STORAGE_KEY, JSON.stringify(entry));
  await setOnline(device, false);

  await restartApp(device);
  await pressControls('Complaints');

  expect(screen.getByText('Valid row')).toBeOnTheScreen();
  expect(drainReportedCodes(device)).toEqual(['cache/ownComplaints/status']);
});
