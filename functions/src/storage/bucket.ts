import type { AttachmentKind } from '../../../domain/media/attachment';
import { RefusalError } from '../../../domain/refusal';

interface ObjectDescription {
  contentType: string;
  sizeBytes: number;
}

export interface InspectedObject extends ObjectDescription {
  etag: string;
  /** Enough of the content to identify its format. */
  leadingBytes: Buffer;
}

interface CopyRequest {
  sourceKey: string;
  sourceEtag: string;
  targetKey: string;
}

export interface Bucket {
  /** The URL accepts only a PUT with exactly the described type and length. */
  signUploadUrl(
    key: string,
    description: ObjectDescription,
    now: Date,
  ): Promise<string>;
  /** `kind` selects the lifetime. */
  signDownloadUrl(
    key: string,
    kind: AttachmentKind,
    now: Date,
  ): Promise<string>;
  hasObject(key: string): Promise<boolean>;
  /** Resolves to null for an absent object. */
  inspectObject(key: string): Promise<InspectedObject | null>;
  /** Resolves to null for an absent object. */
  readObject(key: string): Promise<Buffer | null>;
  /** Resolves to false when the source is absent or no longer has `sourceEtag`. */
  copyObject(request: CopyRequest): Promise<boolean>;
  /** An absent object is not an error. */
  deleteObject(key: string): Promise<void>;
}

/** Returns null while no storage is configured. */
export type FindBucket = () => Bucket | null;

export function requireBucket(bucket: Bucket | null): Bucket {
  if (!bucket) {
    throw new RefusalError(
      'media-unavailable',
      'STORAGE_BUCKET_URL is not set to an https URL',
    );
  }
  return bucket;
}
