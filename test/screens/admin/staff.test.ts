import { screen, waitFor } from '@testing-library/react-native';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

/** The last card of the list, whose buttons `pressControls` presses. */
const ROADS_OFFICER_NAME = 'خالد الرواحي';

beforeEach(async () => {
  await launchApp('admin');
  await pressControls('Staff and accounts');
  await screen.findByText(ROADS_OFFICER_NAME);
});

test('a role is granted by phone number before the first sign-in', async () => {
  await pressControls('Add staff member');
  await fillFields({ 'Mobile number': '٩٢١٢ ٣٤٥٦' });

  await pressControls('Department', 'Street Lighting', 'Save');

  expect(await screen.findByText('Has not signed in yet')).toBeOnTheScreen();
  expect(screen.getByText(/\+96892123456/)).toBeOnTheScreen();
  expect(screen.getByText('Street Lighting')).toBeOnTheScreen();
});

test('an officer needs a department', async () => {
  await pressControls('Add staff member');
  await fillFields({ 'Mobile number': '92123456' });

  await pressControls('Save');

  expect(
    await screen.findByText("Choose the officer's department"),
  ).toBeOnTheScreen();
});

test('an officer is moved to another department', async () => {
  await pressControls('Change or move', 'Department', 'Public Health', 'Save');

  await screen.findByText('Saved');
  expect(await screen.findByText('Public Health')).toBeOnTheScreen();
  expect(await server.readDocument('users/officer-roads')).toMatchObject({
    departmentId: 'health',
  });
});

test('a revoked officer leaves the list', async () => {
  await pressControls('Revoke', 'Revoke');

  await waitFor(() =>
    expect(
      screen.queryByText(ROADS_OFFICER_NAME, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await server.readDocument('users/officer-roads')).toMatchObject({
    role: 'citizen',
  });
});

test('the last admin cannot be revoked', async () => {
  await pressControls('Administrators', 'Revoke', 'Revoke');

  expect(
    await screen.findByText(/^This is the only administrator/),
  ).toBeOnTheScreen();
});
