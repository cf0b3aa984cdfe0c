import type { CallableInput } from '../../../domain/callableContract';
import {
  listAttachmentUrls,
  type Attachment,
} from '../../../domain/media/attachment';
import type { setComplaintPhotoHiddenContract } from '../../../domain/moderation/contracts';
import type { PhotoFilter } from '../../../domain/moderation/matchingPhotos';
import { RefusalError } from '../../../domain/refusal';
import { addAuditEntry } from '../audit/addAuditEntry';
import { readComplaint } from '../complaints/complaintAccess';
import { addGroupUpdate } from '../duplicates/groupUpdate';
import { deriveAttachmentId } from '../media/attachments';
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

async function loadPhotoFilter(
  context: CallerContext,
  photo: Attachment,
): Promise<PhotoFilter> {
  const urlLists = await Promise.all(
    listAttachmentUrls([photo]).map(url =>
      listIdenticalUploadUrls(context, url),
    ),
  );
  const urls = urlLists.flat();
  return {
    attachmentIds: [...new Set([photo.id, ...urls.map(deriveAttachmentId)])],
    urls,
  };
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

/**
 * Resolves to the matching resolution photo's id, by the id of each complaint that has one.
 * A duplicate's is under its primary's id, because a group update changes the duplicates.
 */
async function loadResolutionPhotoIds(
  { firestore }: CallerContext,
  { attachmentIds }: PhotoFilter,
): Promise<Map<string, string>> {
  const photoIdByComplaintId = new Map<string, string>();
  for (const attachmentId of attachmentIds) {
    const { docs } = await firestore
      .collection('complaints')
      .where('resolutionPhoto.id', '==', attachmentId)
      .select('primaryComplaintId')
      .get();
    for (const snapshot of docs) {
      photoIdByComplaintId.set(
        snapshot.get('primaryComplaintId') ?? snapshot.id,
        attachmentId,
      );
    }
  }
  return photoIdByComplaintId;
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
    const filter = await loadPhotoFilter(context, photo);
    const [resolutionPhotoIds, uploadOwnerIdLists] = await Promise.all([
      loadResolutionPhotoIds(context, filter),
      Promise.all(filter.urls.map(url => listUploadOwnerIds(context, url))),
    ]);
    const otherComplaints = await Promise.all(
      [...new Set([...resolutionPhotoIds.keys(), ...uploadOwnerIdLists.flat()])]
        .filter(id => id !== complaintId)
        .map(id => readComplaint(context, transaction, id)),
    );

    for (const owner of [complaint, ...otherComplaints]) {
      await writePhotoVisibility(context, transaction, owner, filter, hidden);
      const resolutionPhotoId = resolutionPhotoIds.get(owner.id);
      if (resolutionPhotoId) {
        addGroupUpdate(context, transaction, owner, {
          type: 'photoVisibility',
          attachmentId: resolutionPhotoId,
          hidden,
        });
      }
    }
    await writeMediaVisibility(context, transaction, filter.urls, hidden);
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
