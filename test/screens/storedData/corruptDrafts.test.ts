import { screen, waitFor } from '@testing-library/react-native';
import { findStorageKeys } from '../../fixtures/complaintScreens';
import { drainReportedCodes } from '../../fixtures/crashReports';
import { resumeDraft, storeDraft } from '../../fixtures/drafts';
import { pressControls } from '../../fixtures/interactions';
import { setUpTestApp } from '../../fixtures/testApp';
import {
  DRAFT_DESCRIPTION,
  DRAFT_TITLE,
  REF_NO_PATTERN,
  submitFromAttachmentsStep,
} from '../../fixtures/wizard';

const DRAFT_KEY_PREFIX = 'jiwar/v1/drafts/';

const { server, createDevice, launchApp } = setUpTestApp();

async function launchWithCorruptDraft(corruptJson) {
  const device = createDevice();
  await storeDraft(device, { photoCount: 1, isQueued: true });
  const [key] = await findStorageKeys(device, DRAFT_KEY_PREFIX);
  await device.storage.setItem(
    key,
    corruptJson(await device.storage.getItem(key)),
  );
  return launchApp('citizen-a', device);
}

test('a truncated draft is reported, and submits with its text and photo after a review', async () => {
  const device = await launchWithCorruptDraft(json => json.slice(0, -20));

  await resumeDraft();
  await screen.findAllByText(/^Part of this draft could not be read/);
  await pressControls('Next', 'Next');
  await submitFromAttachmentsStep();

  await screen.findByText(REF_NO_PATTERN);
  expect(await server.readCollection('complaints')).toMatchObject([
    {
      title: DRAFT_TITLE,
      description: DRAFT_DESCRIPTION,
      attachments: [{ kind: 'photo' }],
    },
  ]);
  expect(drainReportedCodes(device)).toEqual(['drafts/root']);
});

test.each([
  ['a truncated draft', json => json.slice(0, json.indexOf('tyres'))],
  ['a draft without a readable owner', json => json.slice(0, 10)],
])('sign-out removes %s and its files', async (_, corruptJson) => {
  const device = await launchWithCorruptDraft(corruptJson);

  await pressControls('More', 'Sign out', 'Sign out');

  await waitFor(() => expect(device.fileSystem.listDocuments()).toEqual([]));
  expect(await findStorageKeys(device, DRAFT_KEY_PREFIX)).toEqual([]);
  expect(drainReportedCodes(device)).toEqual(['drafts/root']);
});
