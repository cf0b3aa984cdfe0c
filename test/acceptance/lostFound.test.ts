import { screen } from '@testing-library/react-native';
import { findControl, pressControls } from '../fixtures/interactions';
import {
  fillPostForm,
  matchPhoneTimeZone,
  POST_TITLE,
} from '../fixtures/postForm';
import { setUpTestApp } from '../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

test('acceptance 11: a Lost post that is marked resolved leaves the open list', async () => {
  await matchPhoneTimeZone(server);
  await launchApp('citizen-a');
  await fillPostForm();
  await pressControls('Publish');
  await findControl('Mark resolved');
  await pressControls('Go back', POST_TITLE);

  await pressControls('Mark resolved', 'Confirm');

  await screen.findByText('Resolved');
  await pressControls('Go back');
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(await server.readCollection('lostFoundPosts')).toMatchObject([
    { type: 'lost', status: 'resolved' },
  ]);
});
