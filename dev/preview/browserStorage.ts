import type { KeyValueStorage } from '../../src/platform/device';
import type { DocumentPersistence } from '../fakes/fakeFileSystem';

const DOCUMENTS_STORAGE_KEY = 'dev/documents';

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const documentPersistence: DocumentPersistence = {
  loadDocuments: () =>
    JSON.parse(localStorage.getItem(DOCUMENTS_STORAGE_KEY) ?? '[]'),
  saveDocuments: entries =>
    localStorage.setItem(DOCUMENTS_STORAGE_KEY, JSON.stringify(entries)),
};
