import type { Attachment } from '../../../domain/media/attachment';

const URL_FIELDS: string[] = [
  'url',
  'thumbnailUrl',
] satisfies (keyof Attachment)[];

/** Cache entries are immutable, so a write to one entry does not traverse the others again. */
const urlsByEntry = new WeakMap<object, string[]>();

function collectUrls(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([field, fieldValue]) =>
    typeof fieldValue === 'string' && URL_FIELDS.includes(field)
      ? [fieldValue]
      : collectUrls(fieldValue),
  );
}

/** Returns the permanent URLs of the attachments at any depth of a cache entry. */
export function listMediaUrls(cacheEntry: object): string[] {
  const urls = urlsByEntry.get(cacheEntry) ?? collectUrls(cacheEntry);
  urlsByEntry.set(cacheEntry, urls);
  return urls;
}
