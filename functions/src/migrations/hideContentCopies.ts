import {
  complaintSchema,
  listComplaintPhotos,
} from '../../../domain/complaints/complaint';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { listAttachmentUrls } from '../../../domain/media/attachment';
import { listHiddenPhotos } from '../../../domain/moderation/matchingPhotos';
import { writePublicProjection } from '../complaints/complaintWrites';
import { parseDocument } from '../database/documents';
import { writeThreadTitles } from '../lostFound/writeThreadTitles';
import { hasHiddenMedia, writeMediaVisibility } from '../media/hiddenMedia';
import type { Migration } from './migration';

export const removeHiddenPostTitles: Migration = {
  number: 18,
  description: "Remove each hidden post's title from its threads",
  collectionId: 'lostFoundPosts',
  async computeFields(snapshot, transaction) {
    if (snapshot.get('hidden')) {
      const { firestore } = snapshot.ref;
      const post = parseDocument(lostFoundPostSchema, snapshot);
      await writeThreadTitles({ firestore }, transaction, post);
    }
    return {};
  },
};

export const recordHiddenMedia: Migration = {
  number: 19,
  description: 'Record the files of each hidden photo in hiddenMedia',
  collectionId: 'complaints',
  async computeFields(snapshot, transaction) {
    if (snapshot.get('hiddenAttachmentIds')?.length) {
      const { firestore } = snapshot.ref;
      const complaint = parseDocument(complaintSchema, snapshot);
      const urls = listAttachmentUrls(listHiddenPhotos(complaint));
      await writeMediaVisibility({ firestore }, transaction, urls, true);
    }
    return {};
  },
};

/** Follows `recordHiddenMedia` as a separate pass, because version 0.1.0 let several complaints share an upload. */
export const hideMatchingPhotos: Migration = {
  number: 24,
  description: 'Hide each photo that uses a file of a hidden photo',
  collectionId: 'complaints',
  async computeFields(snapshot, transaction) {
    const context = { firestore: snapshot.ref.firestore };
    const complaint = parseDocument(complaintSchema, snapshot);
    const matchingIds: string[] = [];
    for (const photo of listComplaintPhotos(complaint)) {
      if (
        !complaint.hiddenAttachmentIds.includes(photo.id) &&
        (await hasHiddenMedia(context, listAttachmentUrls([photo])))
      ) {
        matchingIds.push(photo.id);
      }
    }
    if (matchingIds.length === 0) {
      return {};
    }
    const fields = {
      hiddenAttachmentIds: [...complaint.hiddenAttachmentIds, ...matchingIds],
    };
    writePublicProjection(context, transaction, { ...complaint, ...fields });
    return fields;
  },
};
