import type { CallableInput } from '../../../domain/callableContract';
import type { Complaint } from '../../../domain/complaints/complaint';
import {
  listAttachmentUrls,
  type Attachment,
} from '../../../domain/media/attachment';
import type { setComplaintPhotoHiddenContract } from '../../../domain/moderation/contracts';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { readComplaint } from '../complaints/complaintAccess';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import { writeMediaVisibility } from '../media/hiddenMedia';
import type { CallerContext } from '../runtime/context';
import { listReferencingOwnerIds } from '../storage/ownerDocuments';
import {
  findUploadRecord,
  formatMediaUrl,
  UPLOAD_COLLECTION,
} from '../storage/uploadRecord';
import { addCaseAction, findCase } from './caseDocuments';
import { findPhoto, writePhotoVisibility } from './writePhotoVisibility';

/** Omits other users' uploads, so that nobody can have a photo hidden by attaching its bytes to their own. */
async function listIdenticalUploadUrls(
  context: CallerContext,
  url: string,
): Promise<string[]> {
  const storageContext = { ...context, bucket: context.findBucket() };
  const upload = await findUploadRecord(storageContext, url);
  if (!upload?.uploaderId || !upload.verifiedEtag) {
    return [url];
  }
  const { docs } = await context.firestore
    .collection(UPLOAD_COLLECTION)
    .where('verifiedEtag', '==', upload.verifiedEtag)
    .select('uploaderId', 'ownerType')
    .get();
  return docs
    .filter(
      snapshot =>
        snapshot.get('uploaderId') === upload.uploaderId &&
        snapshot.get('ownerType') === upload.ownerType,
    )
    .map(({ id }) => formatMediaUrl(id));
}

/** Concurrent submissions can attach one upload to several complaints. */
async function listUploadOwnerIds(
  context: CallerContext,
  url: string,
): Promise<string[]> {
  const storageContext = { ...context, bucket: context.findBucket() };
  const upload = await findUploadRecord(storageContext, url);
  return upload ? listReferencingOwnerIds(storageContext, upload) : [];
}

/** Includes a group's primary and its former duplicates. A group update reaches the current ones. */
async function listCopyOwnerIds(
  { firestore }: CallerContext,
  photo: Attachment,
  primaryId: string,
): Promise<string[]> {
  const { docs } = await firestore
    .collection('complaints')
    .where('resolutionPhoto.id', '==', photo.id)
    .select('primaryComplaintId')
    .get();
  const nonMembers = docs.filter(
    snapshot => snapshot.get('primaryComplaintId') !== primaryId,
  );
  return [primaryId, ...nonMembers.map(({ id }) => id)];
}

/** Returns null unless `photo` is a resolution photo, which a group can share. */
function findSharingPrimaryId(
  complaint: Complaint,
  photo: Attachment,
): string | null {
  return photo.id === complaint.resolutionPhoto?.id
    ? (complaint.primaryComplaintId ?? complaint.id)
    : null;
}

/** Applies to every complaint that has the photo, a copy of it, one of its files or an identical upload. */
export async function setComplaintPhotoHidden(
  context: CallerContext,
  {
    complaintId,
    attachmentId,
    hidden,
    seenReportCount,
  }: CallableInput<typeof setComplaintPhotoHiddenContract>,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    const [complaint, moderationCase] = await Promise.all([
      readComplaint(context, transaction, complaintId),
      findCase(context, transaction, complaintId),
    ]);
    const photo = findPhoto(complaint, attachmentId);
    if (!photo) {
      throw new RefusalError(
        'not-found',
        `attachmentId=${attachmentId} is not a photo of complaintId=${complaintId}`,
      );
    }
    if (complaint.hiddenAttachmentIds.includes(attachmentId) === hidden) {
      return;
    }
    const urlLists = await Promise.all(
      listAttachmentUrls([photo]).map(url =>
        listIdenticalUploadUrls(context, url),
      ),
    );
    const urls = urlLists.flat();
    const primaryId = findSharingPrimaryId(complaint, photo);
    const ownerIdLists = await Promise.all([
      ...urls.map(url => listUploadOwnerIds(context, url)),
      primaryId === null ? [] : listCopyOwnerIds(context, photo, primaryId),
    ]);
    const otherComplaints = await Promise.all(
      [...new Set(ownerIdLists.flat())]
        .filter(id => id !== complaintId)
        .map(id => readComplaint(context, transaction, id)),
    );

    for (const owner of [complaint, ...otherComplaints]) {
      await writePhotoVisibility(
        context,
        transaction,
        owner,
        photo,
        hidden,
        urls,
      );
      if (owner.id === primaryId) {
        addGroupUpdate(context, transaction, owner, {
          type: 'photoVisibility',
          attachmentId,
          hidden,
        });
      }
    }
    await writeMediaVisibility(context, transaction, urls, hidden);
    const action = hidden ? 'photo_hidden' : 'photo_restored';
    addCaseAction(
      context,
      transaction,
      moderationCase,
      { kind: action, reason: null },
      seenReportCount,
    );
    addAuditEntry(context, transaction, {
      action,
      targetType: 'complaint',
      targetId: complaintId,
      details: { refNo: complaint.refNo, attachmentId },
    });
  });
}
