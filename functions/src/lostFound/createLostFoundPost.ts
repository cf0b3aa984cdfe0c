import type {
  CallableInput,
  CallableResult,
} from '../../../domain/callableContract';
import { findDistrictId } from '../../../domain/districts/districtBoundary';
import type { createLostFoundPostContract } from '../../../domain/lostFound/contracts';
import { POST_QUOTA } from '../../../domain/quotas';
import { getIdempotentReference } from '../database/getIdempotentReference';
import { loadDistrictBoundaries } from '../districts/districtDocuments';
import { verifyAttachments } from '../media/attachments';
import { consumeRateLimit, getUsageReference } from '../rateLimits/rateLimit';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import { addPost } from './postDocuments';
import { validatePostContent } from './validatePostContent';

type Input = CallableInput<typeof createLostFoundPostContract>;
type Result = CallableResult<typeof createLostFoundPostContract>;

export async function createLostFoundPost(
  context: CallerContext,
  { requestId, ...content }: Input,
): Promise<Result> {
  const { firestore, caller, now } = context;
  const postReference = getIdempotentReference(
    firestore.collection('lostFoundPosts'),
    caller.id,
    requestId,
  );
  const postId = postReference.id;
  const [settings, boundaries] = await Promise.all([
    loadPublicSettings(context),
    loadDistrictBoundaries(context),
  ]);
  await firestore.runTransaction(async transaction => {
    const [postSnapshot, usageSnapshot] = await transaction.getAll(
      postReference,
      getUsageReference(context, POST_QUOTA),
    );
    // Return before validating, so that a replayed requestId is never refused.
    if (postSnapshot.exists) {
      return;
    }

    validatePostContent(content, settings, now);
    consumeRateLimit(context, transaction, POST_QUOTA, usageSnapshot);
    addPost(context, transaction, {
      ...content,
      id: postId,
      userId: caller.id,
      districtId: findDistrictId(boundaries, content),
      attachments: await verifyAttachments(context, content.attachments, {
        ownerType: 'lostfound',
        ownerId: postId,
      }),
      status: 'open',
      isExpired: false,
      hidden: false,
      moderationReason: null,
      createdAt: now,
      updatedAt: now,
    });
  });
  return { postId };
}
