import { screen } from '@testing-library/react-native';
import { seedDistricts } from '../../../dev/seed/seedDistricts';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

beforeEach(async () => {
  await seedDistricts(server);
  await launchApp('admin');
  await pressControls('Staff and accounts');
});

test('an admin adds a supervisor who covers two districts', async () => {
  await pressControls('Add staff member');
  await fillFields({ 'Mobile number': '92123456' });
  await pressControls('Department', 'Street Lighting', 'Supervisor');
  await pressControls('Areas covered', 'Seeb', 'Muttrah', 'Done');

  await pressControls('Save', 'Give the role');

  expect(await screen.findByText('Has not signed in yet')).toBeOnTheScreen();
  expect(await server.readCollection('users')).toContainEqual(
    expect.objectContaining({
      phone: '+96892123456',
      isSupervisor: true,
      districtIds: ['muttrah', 'seeb'],
    }),
  );
});

test('moving an officer warns that their complaints will be unassigned', async () => {
  await pressControls('Change or move', 'Department', 'Public Health');

  expect(
    await screen.findByText(/^Complaints assigned to this officer will return/),
  ).toBeOnTheScreen();
});
