import { waitFor } from '@testing-library/react-native';
import { listCopies } from '../../src/services/sources/documentCopies';
import { createCacheStore } from '../../src/stores/cacheStore';
import { createCacheWriter } from '../../src/stores/createCacheWriter';
import { setUpTestApp } from '../fixtures/testApp';

const { createDevice } = setUpTestApp();

const LISTED_COPY = { id: 'first', status: 'submitted' };
const NEWER_COPY = { id: 'first', status: 'received' };

test.each([
  ['evicts a detail that has the old copy', LISTED_COPY, []],
  ['keeps a detail that has a newer copy', NEWER_COPY, [NEWER_COPY]],
])(
  'a failed read of a document that left a list %s',
  async (_, detailCopy, expectedCopies) => {
    const device = createDevice();
    await device.networkMonitor.setOnline(false);
    const cacheStore = createCacheStore(device);
    const reportError = jest.fn();
    const createWriter = (cacheKey, documentId) =>
      createCacheWriter({ ...device, cacheStore, reportError }, 'citizen-a', {
        cacheKey,
        origin: { collectionId: 'complaints', documentId },
      });
    const listWriter = createWriter('ownComplaints/submitted', null);
    listWriter.writeValue([LISTED_COPY]);
    createWriter('complaints/first', 'first').writeValue(detailCopy);

    listWriter.writeValue([]);

    await waitFor(() => expect(reportError).toHaveBeenCalled());
    expect(
      cacheStore
        .getState()
        .listEntries('citizen-a', 'complaints')
        .flatMap(listCopies),
    ).toEqual(expectedCopies);
  },
);
