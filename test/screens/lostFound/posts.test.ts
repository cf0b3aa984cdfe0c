import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { expireLostFoundPosts } from '../../../functions/src/lostFound/expireLostFoundPosts';
import { getDeviceLocalDate } from '../../../src/i18n/formatDates';
import { setUpCallableFaults } from '../../fixtures/callableFaults';
import { OUTSIDE_SERVICE_AREA } from '../../fixtures/complaints';
import { pickDate } from '../../fixtures/datePicker';
import {
  dropPin,
  fillFields,
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import { hidePost, seedPost } from '../../fixtures/lostFound';
import { buildPhotoInput } from '../../fixtures/media';
import {
  fillPostForm,
  matchPhoneTimeZone,
  POST_TITLE,
} from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
const { dropNextResponse, holdRequests } = setUpCallableFaults();

const readPosts = () => server.readCollection('lostFoundPosts');
const findPostHeading = (name = POST_TITLE) =>
  screen.findByRole('heading', { name });

describe('a new post', () => {
  let device;

  beforeEach(async () => {
    await matchPhoneTimeZone(server);
    device = await launchApp('citizen-a');
    await fillPostForm();
  });

  async function attachFailingPhoto() {
    device.mediaStore.setUploadMode('fail');
    await pressControls('Gallery');
    await findControl(/Retry/);
    await pressControls('Publish');
    await screen.findByText(/A photo did not upload/);
  }

  test('shows an error for each invalid field', async () => {
    await fillFields({ Title: 'Keys', Description: 'x'.repeat(1001) });
    await pickDate(
      'Date lost or found',
      getDeviceLocalDate(addDays(new Date(), 2)),
    );
    await dropPin(OUTSIDE_SERVICE_AREA);

    await pressControls('Publish');

    expect(
      await screen.findByText('Enter at least 5 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Use at most 1000 characters')).toBeOnTheScreen();
    expect(
      screen.getByText('The date cannot be in the future'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('Location outside the service area'),
    ).toBeOnTheScreen();
  });

  test('takes up to 3 photos, with a warning about identity documents', async () => {
    device.mediaPicker.enqueuePhotos(4);

    await pressControls('Gallery');

    await findControl('Photo 3');
    expect(await findControl('Gallery', { busy: false })).toBeDisabled();
    expect(
      screen.getByText(/Do not show the details of a passport/),
    ).toBeOnTheScreen();
  });

  test('is published with a photo whose failed upload is retried', async () => {
    await attachFailingPhoto();
    device.mediaStore.setUploadMode('succeed');

    await pressControls(/Retry/, 'Publish');

    await findPostHeading();
    expect(await readPosts()).toMatchObject([
      { attachments: [{ kind: 'photo' }] },
    ]);
  });

  test('is published without a failed photo that is removed', async () => {
    await attachFailingPhoto();

    await pressControls(/^Remove/, 'Publish');

    await findPostHeading();
    expect(await readPosts()).toMatchObject([{ attachments: [] }]);
  });

  test('is published once when a lost response is retried', async () => {
    dropNextResponse('createLostFoundPost');
    await pressControls('Publish');
    await screen.findByText(/Couldn't reach the server/);

    await pressControls('Publish');

    await findPostHeading();
    expect(await readPosts()).toHaveLength(1);
  });

  test('keeps the tabs when the response arrives after the user has left the form', async () => {
    const releaseRequests = holdRequests('createLostFoundPost');
    await pressControls('Publish', 'Go back', 'Leave');

    await releaseRequests();

    await findControl(POST_TITLE);
    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('explains the daily limit', async () => {
    for (let postIndex = 0; postIndex < 5; postIndex += 1) {
      await seedPost(server);
    }

    expect(
      await screen.findByText(
        /You can publish up to 5 posts a day. Try again after .*\d/,
      ),
    ).toBeOnTheScreen();
    expect(await findControl('Publish')).toBeDisabled();
    expect(screen.getByDisplayValue(POST_TITLE)).toBeOnTheScreen();
  });
});

describe("leaving a new post whose pin started at the device's position", () => {
  beforeEach(async () => {
    const device = await launchApp('citizen-a');
    device.geolocation.setPosition({ lat: 23.57, lng: 58.39 });
    await pressControls('Lost & found', 'New post');
    await screen.findByText(/23\.57000, 58\.39000/);
  });

  test('needs no confirmation without an edit', async () => {
    await pressControls('Go back');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('needs a confirmation after the pin is moved', async () => {
    await dropPin({ lat: 23.58, lng: 58.4 });

    await pressControls('Go back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing post', () => {
  test('an edit changes the title, and removes the category and a photo', async () => {
    const attachments = [
      buildPhotoInput({ thumbnailUrl: null }),
      buildPhotoInput({ thumbnailUrl: null }),
    ];
    await seedPost(server, { category: 'wallet', attachments });
    await launchApp('citizen-a');
    await pressControls('Lost & found', POST_TITLE, 'Edit');
    await fillFields({ Title: 'Black card holder' });
    await pressControls(
      'Kind of item (optional)',
      'Not specified',
      /^Remove.*1/,
    );

    await pressControls('Save');

    await findPostHeading('Black card holder');
    expect(await readPosts()).toMatchObject([
      { category: null, attachments: [{ url: attachments[1].url }] },
    ]);
  });

  test('Back from a deleted post that was published as new opens the list', async () => {
    const { postId } = await seedPost(server);
    await launchApp('citizen-a');
    await pressControls('Lost & found', POST_TITLE, 'Edit');
    await fillFields({ Title: 'Black card holder' });
    await server.callFunction('citizen-a', 'deleteLostFoundPost', { postId });
    await pressControls('Continue as new', 'Publish');
    await findPostHeading('Black card holder');

    await pressControls('Go back');

    expect(await findControl('Black card holder')).toBeOnTheScreen();
  });

  test('a deleted post leaves the list', async () => {
    await seedPost(server);
    await launchApp('citizen-a');

    await pressControls('Lost & found', POST_TITLE, 'Delete', 'Delete');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    expect(await readPosts()).toEqual([]);
  });

  test("My posts lists the user's hidden post, and nobody else's post", async () => {
    await hidePost(server, (await seedPost(server)).postId);
    await seedPost(server, { owner: 'citizen-b', title: 'Silver ring' });
    await launchApp('citizen-a');

    await pressControls('More', 'My posts');

    expect(await findControl(POST_TITLE)).toHaveTextContent(/Hidden/);
    expect(screen.queryByText('Silver ring')).toBeNull();
  });

  test('the expiry notification opens the post', async () => {
    await seedPost(server, { now: addDays(new Date(), -61) });
    await expireLostFoundPosts(server.createContext());
    await launchApp('citizen-a');

    await pressControls(/^Notifications, /, 'Your post has expired');

    await findPostHeading();
    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  test('a link to a hidden post shows another user nothing to read or report', async () => {
    const { postId } = await seedPost(server);
    await hidePost(server, postId);
    const device = await launchApp('citizen-b');

    await openLink(device, `jiwar://posts/${postId}`);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Report' })).toBeNull();
  });
});
