import type { Transaction } from 'firebase-admin/firestore';
import type { CallableInput } from '../../../domain/callableContract';
import {
  findDistrictId,
  type DistrictBoundary,
} from '../../../domain/districts/districtBoundary';
import type { updateLostFoundPostContract } from '../../../domain/lostFound/contracts';
import type { Attachment } from '../../../domain/media/attachment';
import type { PublicSettings } from '../../../domain/settings/settings';
import {
  omitPrecondition,
  requireExpectedRevision,
} from '../database/revisions';
import { loadDistrictBoundaries } from '../districts/districtDocuments';
import { deleteAttachmentObjects } from '../media/attachments';
import { reconcileAttachments } from '../media/reconcileAttachments';
import type { CallerContext } from '../runtime/context';
import { loadPublicSettings } from '../settings/loadSettings';
import {
  getPostReference,
  requireOpenPost,
  requireOwnPost,
  updatePost,
} from './postDocuments';
import { validatePostContent } from './validatePostContent';
import { writeThreadTitles } from './writeThreadTitles';

type Input = CallableInput<typeof updateLostFoundPostContract>;

/** Resolves to the attachments that the update removes. */
async function writePostUpdate(
  context: CallerContext,
  transaction: Transaction,
  input: Input,
  settings: PublicSettings,
  boundaries: DistrictBoundary[],
): Promise<Attachment[]> {
  const { postId, ...content } = omitPrecondition(input);
  const postSnapshot = await transaction.get(getPostReference(context, postId));
  const nextRevision = requireExpectedRevision(postSnapshot, input);
  const post = requireOwnPost(context, postSnapshot);
  requireOpenPost(post);
  validatePostContent(content, settings, context.now);
  const { attachments, removedAttachments } = await reconcileAttachments(
    context,
    post.attachments,
    content.attachments,
    {
      ownerType: 'lostfound',
      ownerId: postId,
    },
  );

  if (content.title !== post.title) {
    await writeThreadTitles(context, transaction, {
      ...post,
      title: content.title,
    });
  }
  updatePost(context, transaction, post, {
    ...content,
    ...nextRevision,
    districtId: findDistrictId(boundaries, content),
    attachments,
    updatedAt: context.now,
  });
  return removedAttachments;
}

/** A hidden post can be corrected, and stays hidden until an admin restores it. */
export async function updateLostFoundPost(
  context: CallerContext,
  input: Input,
): Promise<void> {
  const [settings, boundaries] = await Promise.all([
    loadPublicSettings(context),
    loadDistrictBoundaries(context),
  ]);
  const removedAttachments = await context.firestore.runTransaction(
    transaction =>
      writePostUpdate(context, transaction, input, settings, boundaries),
  );
  await deleteAttachmentObjects(context, removedAttachments);
}
