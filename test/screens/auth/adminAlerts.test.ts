import { screen, waitFor } from '@testing-library/react-native';
import { getTestUser } from '../../../dev/seed/seedGovernorate';
import { fillFields, pressControls } from '../../fixtures/interactions';
import { createSignInCalls } from '../../fixtures/signInCodes';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { sendCode, signIn } = createSignInCalls(server);

test('an admin raises an exhausted budget from its notification', async () => {
  await server.firestore
    .doc('settings/private')
    .set({ domesticSmsDailyBudget: 1 });
  await sendCode();
  await launchApp('admin');

  await pressControls(/^Notifications/, /SMS limit reached/);
  await fillFields({ 'Daily SMS limit, domestic numbers': '3000' });
  await pressControls('Save');

  await waitFor(async () =>
    expect(await server.readDocument('settings/private')).toMatchObject({
      domesticSmsDailyBudget: 3000,
    }),
  );
});

test('the notification of a staff sign-in names the account', async () => {
  const { phone, displayName } = getTestUser('officer-roads');
  await signIn({ phone });
  await launchApp('admin');

  await pressControls(/^Notifications/);

  expect(await screen.findByText(new RegExp(displayName))).toBeOnTheScreen();
});
