import type {
  AttachmentKind,
  AttachmentOwner,
} from '../../../domain/media/attachment';
import type { PushMessage } from '../../../domain/notifications/notification';
import type { FindBucket } from '../storage/bucket';
import type { Logger } from './logger';

export interface SmsGateway {
  /** `phone` is in E.164 format. Rejects unless the gateway confirms the message: with an `SmsRejectedError` if it was certainly not sent. */
  sendSms(phone: string, text: string): Promise<void>;
}

interface PushSender {
  /** Rejects only for a failure that a retry can fix, so it resolves for an expired `token`. */
  sendPush(token: string, message: PushMessage): Promise<void>;
}

/** An upload as the caller describes it. */
export interface UploadClaim extends AttachmentOwner {
  url: string;
  userId: string;
  kind: AttachmentKind;
  /** Null for a thumbnail, whose size the caller does not send. */
  declaredSizeBytes: number | null;
}

export interface PhotoFile {
  contentType: string;
  content: Buffer;
}

export interface MediaStorage {
  /**
   * Checks that `claim.url` is the caller's own finished upload, assigns it to the
   * owner document and returns its real size. Throws a `RefusalError` otherwise.
   */
  verifyUpload(claim: UploadClaim): Promise<{ sizeBytes: number }>;
  /**
   * Resolves to the URL of a copy that belongs only to `owner`, or to null if the upload
   * was deleted. `uploaderId` is null unless the copy is that user's own attachment.
   */
  copyUpload(
    url: string,
    owner: AttachmentOwner,
    uploaderId: string | null,
  ): Promise<string | null>;
  /** Checks no access. Resolves to null for a deleted upload, or one that is not a photo. */
  readPhoto(url: string): Promise<PhotoFile | null>;
  /** An absent object is not an error. */
  deleteObject(url: string): Promise<void>;
}

/** The object that an entry point builds and passes to `createFunctions`. */
export interface ServerDependencies {
  smsGateway: SmsGateway;
  pushSender: PushSender;
  mediaStorage: MediaStorage;
  findBucket: FindBucket;
  logger: Logger;
  getCurrentTime(): Date;
  /** The public URL under which the HTTPS functions are served, each at `/<name>`. */
  getFunctionsUrl(): string;
  /** The HMAC key for sign-in codes. Secrets are readable only during a request. */
  getSignInCodeKey(): string;
}
