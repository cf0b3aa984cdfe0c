import type { KeyValueStorage } from '../../src/platform/device';

export function createFakeStorage(): KeyValueStorage {
  const entries = new Map<string, string>();
  return {
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}
