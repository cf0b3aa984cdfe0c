import { screen, waitFor } from '@testing-library/react-native';
import { readSmsCode } from '../../../dev/emulators/smsOutbox';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import {
  fillFields,
  findControl,
  findField,
  pressControls,
  setOnline,
  signInWithCode,
} from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';

const EXISTING_PHONE = '+96892000002';
const NEW_PHONE = '+96892123456';

const { server, createDevice, launchApp, restartApp } = setUpTestApp();
const { dropNextResponse } = setUpCallableFaults();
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

async function submitPhone(phone = EXISTING_PHONE) {
  await fillFields({ 'Mobile number': phone });
  await pressControls('Send code');
}

/** Resolves to the code that the server sent. */
async function openCodeEntry() {
  await openSignIn();
  await submitPhone();
  await findField('Verification code');
  return readSmsCode(EXISTING_PHONE);
}

/** Each `offset` gives different digits. Resolves when the error is shown. */
async function enterIncorrectCode(code, offset = 1) {
  await fillFields({
    'Verification code': String((Number(code) + offset) % 1e6).padStart(6, '0'),
  });
  await screen.findByRole('alert');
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

  await submitPhone('+96824123456');

  expect(
    await screen.findByText('Enter a valid mobile number'),
  ).toBeOnTheScreen();
  expect(await server.readCollection('devSmsOutbox')).toEqual([]);
});

test('an incorrect code shows an error and clears the cells', async () => {
  await enterIncorrectCode(await openCodeEntry());

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The code is incorrect or has expired',
  );
  expect(await findField('Verification code')).toHaveDisplayValue('');
});

test('the same incorrect digits are not sent again', async () => {
  const code = await openCodeEntry();
  await enterIncorrectCode(code);

  await enterIncorrectCode(code);

  expect(await server.readCollection('signInCodes')).toMatchObject([
    { failedAttemptCount: 1 },
  ]);
});

test('the code is accepted after an incorrect one', async () => {
  const code = await openCodeEntry();
  await enterIncorrectCode(code);

  await fillFields({ 'Verification code': code });

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('the fifth incorrect code replaces the cells with the need for a new code', async () => {
  const code = await openCodeEntry();

  for (const offset of [1, 2, 3, 4, 5]) {
    await enterIncorrectCode(code, offset);
  }

  expect(screen.getByRole('alert')).toHaveTextContent(/You need a new code/);
  expect(screen.queryByLabelText('Verification code')).toBeNull();
});

test('a new code signs in after an unusable one', async () => {
  await openSignIn();
  dropNextRequest('requestCode');
  await submitPhone();
  await pressControls('I already have a code');
  await enterIncorrectCode('000000');

  await pressControls('Send a new code');
  await findField('Verification code');
  await fillFields({ 'Verification code': await readSmsCode(EXISTING_PHONE) });

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('a pasted code replaces the typed digits', async () => {
  const code = await openCodeEntry();
  await fillFields({ 'Verification code': '123' });

  await fillFields({ 'Verification code': `123${code}` });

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

  await submitPhone();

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

test('the retry signs in after a lost verifyCode response', async () => {
  const code = await openCodeEntry();
  dropNextResponse('verifyCode');
  await fillFields({ 'Verification code': code });

  await pressControls('Retry');

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test('the retry opens the code screen after a lost requestCode response', async () => {
  await openSignIn();
  dropNextResponse('requestCode');
  await submitPhone();

  await pressControls('Retry');

  expect(await findField('Verification code')).toBeOnTheScreen();
});

test('the first code signs in after a restart within the cooldown', async () => {
  const device = await openSignIn();
  await submitPhone();
  await findField('Verification code');
  const code = await readSmsCode(EXISTING_PHONE);
  await restartApp(device);

  await pressControls('New complaint', 'Sign in');
  await submitPhone();
  await fillFields({ 'Verification code': code });

  expect(await screen.findByText('Step 1 of 6')).toBeOnTheScreen();
});

test("another installation's cooldown does not open the code screen", async () => {
  await openSignIn();
  await server.callFunction(null, 'requestCode', { phone: EXISTING_PHONE });

  await submitPhone();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Too many requests/,
  );
});

describe('a national number, offline on a first launch', () => {
  let device;

  beforeEach(async () => {
    device = createDevice();
    device.networkMonitor.setOnline(false);
    await launchApp(null, device);
    await pressControls('More', 'Sign in');
    await submitPhone('9200 0002');
  });

  test('gets an error that names the connection', async () => {
    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(screen.queryByText('Enter a valid mobile number')).toBeNull();
  });

  test('gets its code from a retry when online', async () => {
    await setOnline(device, true);

    await pressControls('Retry');

    await findField('Verification code');
    expect(await readSmsCode(EXISTING_PHONE)).toMatch(/^\d{6}$/);
  });
});
