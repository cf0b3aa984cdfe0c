import { screen, waitFor } from '@testing-library/react-native';
import { readSmsCode } from '../../../dev/emulators/smsOutbox';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  signInWithCode,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const EXISTING_PHONE = '+96892000002';
const NEW_PHONE = '+96892123456';

const { server, launchApp } = setUpTestApp();
const originalFetch = global.fetch;

afterEach(() => {
  global.fetch = originalFetch;
});

function dropNextRequest(functionName) {
  global.fetch = async (url, options) => {
    if (!String(url).endsWith(`/${functionName}`)) {
      return originalFetch(url, options);
    }
    global.fetch = originalFetch;
    throw new TypeError(`dropped the request of functionName=${functionName}`);
  };
}

async function openSignIn() {
  const device = await launchApp(null);
  await pressControls('New complaint', 'Sign in');
  return device;
}

/** Resolves to the code that the server sent. */
async function openCodeEntry() {
  await openSignIn();
  await fillFields({ 'Mobile number': EXISTING_PHONE });
  await pressControls('Send code');
  await findField('Verification code');
  return readSmsCode(EXISTING_PHONE);
}

function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

test("a guest's action continues after they sign in to an existing account", async () => {
  await openSignIn();

  await signInWithCode(EXISTING_PHONE);

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test("a guest's action continues after a new account's name and notification prompt", async () => {
  const device = await openSignIn();
  await signInWithCode(NEW_PHONE);

  await fillFields({ Name: 'Aisha' });
  await pressControls('Continue');

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
  expect(device.permissions.requestedNames).toEqual(['notifications']);
});

test('leaving the name screen abandons the sign-in', async () => {
  const device = await openSignIn();
  await signInWithCode(NEW_PHONE);
  await findField('Name');

  await pressControls('Go back');

  expect(await findField('Mobile number')).toBeOnTheScreen();
  await waitFor(() => expect(device.firebase.auth.currentUser).toBeNull());
});

test('a landline number gets a field error and no SMS', async () => {
  await openSignIn();

  await fillFields({ 'Mobile number': '+96824123456' });
  await pressControls('Send code');

  expect(
    await screen.findByText('Enter a valid mobile number'),
  ).toBeOnTheScreen();
  expect(await server.readCollection('devSmsOutbox')).toEqual([]);
});

test('a wrong code shows an error at the field', async () => {
  const code = await openCodeEntry();

  await fillFields({ 'Verification code': getWrongCode(code) });

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'The code is incorrect or has expired',
  );
});

test('a code that is pasted after a wrong one replaces it', async () => {
  const code = await openCodeEntry();
  await fillFields({ 'Verification code': getWrongCode(code) });
  await screen.findByRole('alert');

  await fillFields({ 'Verification code': getWrongCode(code) + code });

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('a pasted code with Arabic digits and separators is accepted', async () => {
  const code = await openCodeEntry();
  const arabicCode = code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]);

  await fillFields({
    'Verification code': `\u200E${arabicCode.slice(0, 3)}-${arabicCode.slice(3)}\n`,
  });

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('an unreachable server keeps the phone number and offers a retry', async () => {
  await openSignIn();
  dropNextRequest('requestCode');

  await fillFields({ 'Mobile number': EXISTING_PHONE });
  await pressControls('Send code');

  expect(await findControl('Retry')).toBeOnTheScreen();
  expect(await findField('Mobile number')).toHaveDisplayValue(EXISTING_PHONE);
});

test('a code that did not reach the server is verified by the retry', async () => {
  const code = await openCodeEntry();
  dropNextRequest('verifyCode');
  await fillFields({ 'Verification code': code });

  await pressControls('Retry');

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});
