import { screen, waitFor, within } from '@testing-library/react-native';
import { seedComplaint } from '../../fixtures/complaints';
import {
  fillFields,
  findField,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import { buildPhotoInput } from '../../fixtures/media';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();
let complaintId;

beforeEach(async () => {
  ({ complaintId } = await seedComplaint(server));
});

async function openComplaint(uid) {
  const device = await launchApp(uid);
  await openLink(device, `jiwar://complaints/${complaintId}`);
  return device;
}

async function listReplies() {
  const events = await server.readCollection(
    `complaints/${complaintId}/events`,
  );
  return events.filter(({ kind }) => kind === 'reply');
}

function seedPhotoReply(uid) {
  return server.callFunction(uid, 'addComplaintReply', {
    requestId: 'first',
    complaintId,
    text: null,
    photos: [buildPhotoInput({ url: 'mem://samples/pothole' })],
  });
}

test('the owner sends a photo without typing, and the timeline shows it', async () => {
  await openComplaint('citizen-a');

  await pressControls('Reply with photos', 'Camera', 'Send');

  await screen.findByText('Reply sent');
  expect(
    await within(screen.getByTestId('timeline')).findByRole('button', {
      name: 'Photo 1',
    }),
  ).toBeOnTheScreen();
});

test("the composer's text is sent with the photos, and leaves the composer", async () => {
  await openComplaint('citizen-a');
  await fillFields({ 'Write a reply': 'It is bigger now.' });

  await pressControls('Reply with photos', 'Camera', 'Send');

  await screen.findByText('Reply sent');
  expect(await listReplies()).toMatchObject([
    { text: 'It is bigger now.', photos: [{ kind: 'photo' }] },
  ]);
  await waitFor(async () =>
    expect(await findField('Write a reply')).toHaveDisplayValue(''),
  );
});

test('a failed upload sends nothing and keeps the text', async () => {
  const device = await openComplaint('citizen-a');
  device.mediaStore.setUploadMode('fail');
  await pressControls('Reply with photos', 'Camera');
  await fillFields({ 'Write a reply': 'It is bigger now.' });

  await pressControls('Send');

  expect(await screen.findByText(/^A photo did not upload/)).toBeOnTheScreen();
  expect(await findField('Write a reply')).toHaveDisplayValue(
    'It is bigger now.',
  );
  expect(await listReplies()).toEqual([]);
});

test('an officer replies with a photo', async () => {
  await openComplaint('officer-roads');
  await pressControls('Reply', 'Camera');
  await fillFields({ 'Write a reply': 'Is it this one?' });

  await pressControls('Send');

  await screen.findByText('Reply sent');
  expect(await listReplies()).toMatchObject([
    { text: 'Is it this one?', photos: [{ kind: 'photo' }] },
  ]);
});

test.each([
  ['citizen-a', 'officer-roads'],
  ['officer-roads', 'citizen-a'],
])(
  '%s sees the photo from %s at the top and in the timeline',
  async (viewerId, authorId) => {
    await seedPhotoReply(authorId);

    await openComplaint(viewerId);

    await waitFor(() =>
      expect(screen.getAllByRole('button', { name: 'Photo 1' })).toHaveLength(
        2,
      ),
    );
  },
);

test('closing the sheet asks first, and counts its photos', async () => {
  await openComplaint('citizen-a');
  await pressControls('Reply with photos', 'Camera', 'Camera');

  await pressControls('Close');

  expect(await screen.findByText(/That includes 2 photos/)).toBeOnTheScreen();
});

describe('a link to a screen below an unsent reply', () => {
  let device;
  let otherUrl;

  beforeEach(async () => {
    const otherComplaint = await seedComplaint(server, {
      title: 'Cracked kerb',
    });
    otherUrl = `jiwar://complaints/${otherComplaint.complaintId}`;
    device = await launchApp('citizen-a');
    await openLink(device, otherUrl);
    await openLink(device, `jiwar://complaints/${complaintId}`);
  });

  test('asks before it discards the photo', async () => {
    await pressControls('Reply with photos', 'Camera');

    await openLink(device, otherUrl);

    expect(await screen.findByText(/That includes 1 photo/)).toBeOnTheScreen();
  });

  test('opens its target once the reply is discarded', async () => {
    await pressControls('Reply with photos');
    await fillFields({ 'Write a reply': 'It is bigger now.' });
    await openLink(device, otherUrl);

    await pressControls('Discard');

    expect(await screen.findByText('Cracked kerb')).toBeOnTheScreen();
  });

  test("counts the composer's message", async () => {
    await fillFields({ 'Write a reply': 'It is bigger now.' });

    await openLink(device, otherUrl);

    expect(
      await screen.findByText(/That includes 1 message/),
    ).toBeOnTheScreen();
  });
});
