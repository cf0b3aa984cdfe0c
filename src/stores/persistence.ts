import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../platform/device';

/** The prefix of every storage key. It carries the format version. */
export const STORAGE_PREFIX = 'jiwar/v1';

/** Resolves to null for an absent or corrupt entry, so that one entry cannot prevent the app from starting. */
export async function loadPersistedValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** A null `value` removes the entry. */
export function savePersistedValue(
  storage: KeyValueStorage,
  key: string,
  value: object | number | null,
): Promise<void> {
  return value === null
    ? storage.removeItem(key)
    : storage.setItem(key, JSON.stringify(value));
}

export async function listStorageKeys(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
}

/** Loads each valid entry whose key starts with `keyPrefix`. */
export async function loadPersistedValues<Value>(
  storage: KeyValueStorage,
  keyPrefix: string,
  schema: ZodType<Value>,
): Promise<Value[]> {
  const keys = await listStorageKeys(storage, keyPrefix);
  const values = await Promise.all(
    keys.map(key => loadPersistedValue(storage, key, schema)),
  );
  return values.filter(value => value !== null);
}
