import { screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { EMULATOR_FUNCTIONS_URL } from '../../../dev/emulators/emulatorConfig';
import { seedAnnouncement } from '../../fixtures/announcements';
import { seedComplaint } from '../../fixtures/complaints';
import {
  findControl,
  openLink,
  pressControls,
} from '../../fixtures/interactions';
import { hidePost, seedPost } from '../../fixtures/lostFound';
import { setUpTestApp } from '../../fixtures/testApp';

const { server, launchApp } = setUpTestApp();

const COMPLAINT_TITLE = 'Deep pothole by the market';

async function seedPublicComplaint() {
  return (await seedComplaint(server, { isPublic: true })).complaintId;
}

async function openItem(uid, appUrl) {
  const device = await launchApp(uid);
  await openLink(device, appUrl);
  return device;
}

test.each([
  ['public-complaints', COMPLAINT_TITLE, seedPublicComplaint],
  [
    'announcements',
    'Market Street closes temporarily',
    async () => (await seedAnnouncement(server)).announcementId,
  ],
  [
    'posts',
    'Brown leather wallet',
    async () => (await seedPost(server)).postId,
  ],
])(
  'a guest shares one of the %s as a page that links back to its screen',
  async (appPath, expectedTitle, seedItem) => {
    const appUrl = `jiwar://${appPath}/${await seedItem()}`;
    const device = await openItem(null, appUrl);

    await pressControls('Share');

    const [title, pageUrl] = device.fileSharing.sharedTexts[0].split('\n');
    expect(title).toBe(expectedTitle);
    expect(await (await fetch(pageUrl)).text()).toContain(
      `<a href="${appUrl}">Open in the app</a>`,
    );
  },
);

test('the owner shares a public complaint from its menu', async () => {
  const complaintId = await seedPublicComplaint();
  const device = await openItem(
    'citizen-a',
    `jiwar://complaints/${complaintId}`,
  );

  await pressControls('More actions', 'Share');

  expect(device.fileSharing.sharedTexts).toEqual([
    `${COMPLAINT_TITLE}\n${EMULATOR_FUNCTIONS_URL}/share/complaints/${complaintId}?lang=en`,
  ]);
});

test("a private complaint's menu has no Share", async () => {
  const { complaintId } = await seedComplaint(server);
  await openItem('citizen-a', `jiwar://complaints/${complaintId}`);

  await pressControls('More actions');

  await findControl(/^Withdraw/);
  expect(screen.queryByText('Share')).toBeNull();
});

test('a hidden post has no Share', async () => {
  const { postId } = await seedPost(server);
  await hidePost(server, postId);

  await openItem('citizen-a', `jiwar://posts/${postId}`);

  await screen.findByText('Lost near the fish market in the evening.');
  expect(screen.queryByLabelText('Share')).toBeNull();
});

test("another department's officer opens a shared complaint without the residents' actions", async () => {
  const complaintId = await seedPublicComplaint();

  await openItem('officer-water', `jiwar://public-complaints/${complaintId}`);

  expect(await screen.findByText(COMPLAINT_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Support|Report/ })).toBeNull();
});

test("a page's policy allows only its own stylesheet and photos, and no cache stores it", async () => {
  const response = await fetch(
    `${EMULATOR_FUNCTIONS_URL}/share/complaints/${await seedPublicComplaint()}`,
  );

  const [, stylesheet] = /<style>(.*)<\/style>/s.exec(await response.text());
  const hash = createHash('sha256').update(stylesheet).digest('base64');
  expect(response.headers.get('Content-Security-Policy')).toContain(
    `default-src 'none'; style-src 'sha256-${hash}'; img-src `,
  );
  expect(response.headers.get('Cache-Control')).toBe('no-store');
});
