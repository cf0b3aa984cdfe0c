import {
  ATTACHMENT_OWNER_TYPES,
  type AttachmentOwnerType,
} from '../../domain/media/attachment';

export const URL_SCHEME = 'mem://';

/** The seed attaches one sample URL to many documents. */
export function isSampleUrl(url: string): boolean {
  return url.startsWith(`${URL_SCHEME}samples/`);
}

export function getUploadDirectory(ownerType: AttachmentOwnerType): string {
  return `uploads/${ownerType}/`;
}

/** Returns null for a URL that the fake `MediaStore` did not create. */
export function findUploadOwnerType(url: string): AttachmentOwnerType | null {
  return (
    ATTACHMENT_OWNER_TYPES.find(ownerType =>
      url.startsWith(URL_SCHEME + getUploadDirectory(ownerType)),
    ) ?? null
  );
}

export function formatCopyUrl(url: string, ownerId: string): string {
  return url.replace(URL_SCHEME, `${URL_SCHEME}copies/${ownerId}/`);
}

/** Returns the path of the phone's file, which a copy shares with its source. */
export function getFilePath(url: string): string {
  return url.slice(URL_SCHEME.length).replace(/^(copies\/[^/]+\/)+/, '');
}
