import * as z from 'zod';
import { opaqueStringSchema } from '../identifiers';

export const ATTACHMENT_KINDS = ['photo', 'video', 'audio'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const ATTACHMENT_OWNER_TYPES = [
  'complaint',
  'lostfound',
  'ticket',
  'announcement',
  'moderationCase',
] as const;
export type AttachmentOwnerType = (typeof ATTACHMENT_OWNER_TYPES)[number];

export const PHOTO_MAX_EDGE_PX = 1600;
export const THUMBNAIL_MAX_EDGE_PX = 480;
/** The longer edge of 720p. */
export const VIDEO_MAX_EDGE_PX = 1280;
export const MEGABYTE = 1024 * 1024;

export const MAX_SIZE_BYTES: Record<AttachmentKind, number> = {
  photo: 5 * MEGABYTE,
  video: 50 * MEGABYTE,
  audio: 10 * MEGABYTE,
};

export const MAX_DURATION_SEC = { video: 60, audio: 120 } as const;

const mediaUrlSchema = opaqueStringSchema.max(512);

function createSizeSchema(kind: AttachmentKind): z.ZodInt {
  return z.int().positive().max(MAX_SIZE_BYTES[kind]);
}

export const photoInputSchema = z.object({
  kind: z.literal('photo'),
  url: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema.nullish(),
  sizeBytes: createSizeSchema('photo'),
});

const videoInputSchema = z.object({
  kind: z.literal('video'),
  url: mediaUrlSchema,
  thumbnailUrl: mediaUrlSchema.nullish(),
  sizeBytes: createSizeSchema('video'),
  durationSec: z.number().nonnegative().max(MAX_DURATION_SEC.video),
});

const audioInputSchema = z.object({
  kind: z.literal('audio'),
  url: mediaUrlSchema,
  sizeBytes: createSizeSchema('audio'),
  durationSec: z.number().nonnegative().max(MAX_DURATION_SEC.audio),
});

/** A finished upload, as a callable receives it. */
export const attachmentInputSchema = z.discriminatedUnion('kind', [
  photoInputSchema,
  videoInputSchema,
  audioInputSchema,
]);

export type PhotoInput = z.infer<typeof photoInputSchema>;
export type AttachmentInput = z.infer<typeof attachmentInputSchema>;

/** A verified upload, stored inside its owner document. */
export const attachmentSchema = z.object({
  id: z.string(),
  ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
  ownerId: z.string(),
  kind: z.enum(ATTACHMENT_KINDS),
  url: z.string(),
  thumbnailUrl: z.string().nullable().default(null),
  sizeBytes: z.number(),
  durationSec: z.number().nullable().default(null),
});

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentOwner = Pick<Attachment, 'ownerType' | 'ownerId'>;

export function listAttachmentUrls(attachments: Attachment[]): string[] {
  return attachments.flatMap(({ url, thumbnailUrl }) =>
    thumbnailUrl ? [url, thumbnailUrl] : [url],
  );
}
