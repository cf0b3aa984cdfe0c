import { screen, waitFor } from '@testing-library/react-native';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import { pressControls, setOnline } from '../../fixtures/interactions';
import { seedPost } from '../../fixtures/lostFound';
import { POST_TITLE } from '../../fixtures/postForm';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp, restartApp, stopApp } = setUpTestApp();

async function openPostList(uid) {
  await seedPost(server, { owner: 'citizen-a' });
  const device = await launchApp(uid);
  await pressControls('Lost & found');
  await screen.findByText(POST_TITLE);
  await waitFor(async () =>
    expect(await findStorageKeys(device, 'ownOpenPosts')).toHaveLength(1),
  );
  return device;
}

test.each([
  ['citizen-a', 'Edit', 'Message owner'],
  ['citizen-b', 'Message owner', 'Edit'],
])(
  'offline, a listed post that %s never opened offers %j and not %j',
  async (uid, expectedLabel, absentLabel) => {
    const device = await openPostList(uid);
    stopApp(device);
    await setOnline(device, false);
    await restartApp(device);

    await pressControls('Lost & found', POST_TITLE);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByLabelText(absentLabel)).toBeNull();
  },
);

test("another resident's phone never stores the owner's uid", async () => {
  const device = await openPostList('citizen-b');

  await pressControls(POST_TITLE);

  await waitFor(async () =>
    expect(await findStorageKeys(device, POST_TITLE)).toHaveLength(2),
  );
  expect(await findStorageKeys(device, 'citizen-a')).toEqual([]);
});
