import { createAppWrapper } from '../../fixtures/createAppWrapper';

const STORAGE_KEY = 'jiwar/v1/resolutions/draft-1';

function serialiseDraft(userId) {
  return JSON.stringify({
    id: 'draft-1',
    userId,
    complaintId: 'complaint-1',
    refNo: 'C-2027-000001',
    note: 'The pipe was replaced.',
  });
}

test.each([
  ["deletes the user's entry", serialiseDraft('officer-roads'), []],
  ['deletes a corrupt entry', serialiseDraft('officer-roads').slice(0, -5), []],
  [
    "keeps another user's entry",
    serialiseDraft('officer-water'),
    [STORAGE_KEY],
  ],
])('deleteUserDrafts %s', async (_title, storedJson, expectedKeys) => {
  const { device, stores } = createAppWrapper();
  await device.storage.setItem(STORAGE_KEY, storedJson);
  await stores.resolutionDraftStore.getState().restoreDrafts();

  await stores.resolutionDraftStore
    .getState()
    .deleteUserDrafts('officer-roads');

  expect(await device.storage.getAllKeys()).toEqual(expectedKeys);
});
