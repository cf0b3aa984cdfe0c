import type { Language } from '../language';

/** The first path segment of an item's page. Shared links contain it, so it must not change. */
export const SHARED_ITEM_TYPES = [
  'complaints',
  'announcements',
  'posts',
] as const;
export type SharedItemType = (typeof SHARED_ITEM_TYPES)[number];

export interface SharedItemReference {
  itemType: SharedItemType;
  itemId: string;
}

export const APP_PATH_BY_ITEM_TYPE: Record<SharedItemType, string> = {
  complaints: 'public-complaints',
  announcements: 'announcements',
  posts: 'posts',
};

export function buildAppUrl({ itemType, itemId }: SharedItemReference): string {
  return `jiwar://${APP_PATH_BY_ITEM_TYPE[itemType]}/${itemId}`;
}

function buildItemUrl(
  functionsUrl: string,
  { itemType, itemId }: SharedItemReference,
): string {
  return `${functionsUrl}/share/${itemType}/${itemId}`;
}

export function buildSharePageUrl(
  functionsUrl: string,
  item: SharedItemReference,
  language: Language,
): string {
  return `${buildItemUrl(functionsUrl, item)}?lang=${language}`;
}

/** The URL does not expire. It returns 404 while the photo or its item is not public. */
export function buildPublicPhotoUrl(
  functionsUrl: string,
  item: SharedItemReference,
  attachmentId: string,
): string {
  return `${buildItemUrl(functionsUrl, item)}/photos/${attachmentId}.jpg`;
}
