import { screen, waitFor } from '@testing-library/react-native';
import { editConflict } from '../../../src/i18n/en/editConflict';
import {
  fillFields,
  findControl,
  pressControls,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

/** The last row of the list, whose buttons `pressControls` presses. */
const ROADS_OFFICER_NAME = 'ناصر الهنائي';

beforeEach(async () => {
  await launchApp('admin');
  await pressControls('Staff and accounts');
  await screen.findByText(ROADS_OFFICER_NAME);
});

test('a role is granted by phone number before the first sign-in', async () => {
  await pressControls('Add staff member');
  await fillFields({ 'Mobile number': '٩٢١٢ ٣٤٥٦' });

  await pressControls('Department', 'Street Lighting', 'Save', 'Give the role');

  expect(await screen.findByText('Has not signed in yet')).toBeOnTheScreen();
  expect(screen.getByText(/\+968\s9212\s3456/)).toBeOnTheScreen();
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
  expect(await server.readDocument('users/supervisor-roads')).toMatchObject({
    departmentId: 'health',
  });
});

test('a revoked officer leaves the list', async () => {
  await pressControls(/^More actions/, 'Revoke', 'Revoke');

  await waitFor(() =>
    expect(
      screen.queryByText(ROADS_OFFICER_NAME, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
  expect(await server.readDocument('users/supervisor-roads')).toMatchObject({
    role: 'citizen',
  });
});

test.each([
  ['Revoke', [/^More actions.*هدى/]],
  ['Save', ['Change or move', 'Officer']],
])(
  'disables %s, with the reason, for the last admin',
  async (disabledLabel, controls) => {
    await pressControls('Administrators');
    await findControl(/^More actions.*هدى/);

    await pressControls(...controls);

    await screen.findByText(/^This is the only administrator/);
    expect(await findControl(disabledLabel)).toBeDisabled();
  },
);

test.each([
  ['92000002', /Maryam Al Harthy.*Current role: Citizen/s],
  ['92000021', /هدى الكندية.*Current role: Administrator/s],
])(
  'adding %s names the person and their role before any change',
  async (phone, expectedText) => {
    await pressControls('Add staff member');
    await fillFields({ 'Mobile number': phone });

    await pressControls('Department', 'Street Lighting', 'Save');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(await server.readCollection('auditLog')).toEqual([]);
  },
);

test('a confirmation is refused after the role that it names has changed', async () => {
  await pressControls('Add staff member');
  await fillFields({ 'Mobile number': '92000002' });
  await pressControls('Department', 'Street Lighting', 'Save');
  await screen.findByText(/Current role: Citizen/);
  await server.callFunction('admin', 'setStaffRole', {
    phone: '92000002',
    role: 'admin',
  });

  await pressControls('Give the role');

  await screen.findByText(editConflict.refusals['edit-conflict']);
  expect(await server.readDocument('users/citizen-b')).toMatchObject({
    role: 'admin',
  });
});

test('a revocation names the current role', async () => {
  await pressControls(/^More actions/, 'Revoke');

  expect(
    await screen.findByText(/Current role: Officer · Roads/),
  ).toBeOnTheScreen();
});
