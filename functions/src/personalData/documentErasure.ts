// Each function reads only the fields that it needs, so that a malformed document is erased too.
import {
  FieldValue,
  type DocumentSnapshot,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { attachmentSchema } from '../../../domain/media/attachment';
import { forceCancelAppointment } from '../appointments/forceCancelAppointment';
import { eraseAuditReasons } from '../audit/auditErasure';
import {
  getComplaintReference,
  getPublicComplaintReference,
} from '../complaints/complaintAccess';
import { parseDocument } from '../database/documents';
import {
  deleteEachDocument,
  processEachDocument,
} from '../database/processQueryInPages';
import { deletePost } from '../lostFound/postDocuments';
import { deleteAttachmentObjects } from '../media/attachments';
import type { ServerContext } from '../runtime/context';
import { listReferencingOwnerIds } from '../storage/ownerDocuments';
import { formatMediaUrl, uploadRecordSchema } from '../storage/uploadRecord';

const attachmentsSchema = z.array(attachmentSchema.loose()).default([]);
const caseActionsSchema = z.array(z.looseObject({})).catch([]);

/** `draftId` identifies the owner too, because a complaint's id is a hash of it and their uid. */
export const ERASED_OWNER_FIELDS = {
  displayName: null,
  draftId: null,
  addressNote: null,
  moderationReason: null,
  isCallAllowed: false,
};

export async function deleteDocument(
  snapshot: QueryDocumentSnapshot,
): Promise<void> {
  await snapshot.ref.delete();
}

export async function deleteWithAttachments(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await deleteAttachmentObjects(
    context,
    attachmentsSchema.parse(snapshot.get('attachments')),
  );
  await snapshot.ref.delete();
}

export async function erasePost(
  snapshot: QueryDocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await deleteAttachmentObjects(
    context,
    attachmentsSchema.parse(snapshot.get('attachments')),
  );
  const batch = context.firestore.batch();
  deletePost(context, batch, snapshot.id);
  await batch.commit();
}

/** Clears `userId` last, so that a retry finds the complaint. */
export async function anonymiseComplaint(
  snapshot: QueryDocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await snapshot.ref.update(ERASED_OWNER_FIELDS);
  await eraseAuditReasons(context, snapshot.id);
  const attachments = attachmentsSchema.parse(snapshot.get('attachments'));
  await deleteAttachmentObjects(
    context,
    attachments.filter(({ kind }) => kind !== 'photo'),
  );
  await snapshot.ref.update({
    userId: null,
    attachments: attachments.filter(({ kind }) => kind === 'photo'),
  });
}

export function removeComplaintSupport(
  { ref: supportReference }: QueryDocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  return context.firestore.runTransaction(async transaction => {
    const support = await transaction.get(supportReference);
    if (!support.exists) {
      return;
    }
    const snapshots = await transaction.getAll(
      getComplaintReference(context, support.get('complaintId')),
      getPublicComplaintReference(context, support.get('complaintId')),
    );
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      transaction.update(snapshot.ref, {
        supportCount: FieldValue.increment(-1),
      });
    }
    transaction.delete(supportReference);
  });
}

/** Clears `userId` last, so that a retry finds the appointment. */
export async function anonymiseAppointment(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await snapshot.ref.update({
    displayName: null,
    cancellationReason: null,
    updatedAt: context.now,
  });
  await eraseAuditReasons(context, snapshot.id);
  await forceCancelAppointment(context, snapshot.id);
  await snapshot.ref.update({ userId: null, updatedAt: context.now });
}

/** A ticket's thread is the user's alone. A post's thread stays readable for the other person. */
export async function eraseThread(
  thread: QueryDocumentSnapshot,
  { firestore }: ServerContext,
  userId: string,
): Promise<void> {
  if (thread.get('ownerId') === userId) {
    // The enquirer's or the admins' notifications copy the post's title or the ticket's subject.
    await processEachDocument(
      firestore.collection('notifications').where('targetId', '==', thread.id),
      ({ ref }) => ref.update({ targetTitle: null }),
    );
  }
  if (thread.get('contextType') === 'ticket') {
    await deleteEachDocument(thread.ref.collection('messages'));
    await thread.ref.delete();
  } else {
    await thread.ref.update({
      [`participantNames.${userId}`]: null,
      ...(thread.get('ownerId') === userId && { contextTitle: null }),
      isClosed: true,
    });
  }
}

/** An open case keeps the reported text until `applyCaseAction` closes it. */
export async function anonymiseModerationCase(
  snapshot: DocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  await deleteAttachmentObjects(
    context,
    attachmentsSchema.parse(snapshot.get('photos')),
  );
  await context.firestore.runTransaction(async transaction => {
    const moderationCase = await transaction.get(snapshot.ref);
    transaction.update(snapshot.ref, {
      authorId: null,
      photos: [],
      actions: caseActionsSchema
        .parse(moderationCase.get('actions'))
        .map(action => ({ ...action, reason: null })),
      ...(moderationCase.get('status') !== 'open' && { versions: [] }),
    });
  });
}

/** Deletes the upload unless a retained document, such as a complaint, references it. */
export async function eraseUpload(
  snapshot: QueryDocumentSnapshot,
  context: ServerContext,
): Promise<void> {
  const upload = parseDocument(uploadRecordSchema, snapshot);
  const ownerIds = await listReferencingOwnerIds(
    { ...context, bucket: context.findBucket() },
    upload,
  );
  if (ownerIds.length === 0) {
    await context.mediaStorage.deleteObject(formatMediaUrl(upload.id));
  }
  await snapshot.ref.update({ uploaderId: null });
}
