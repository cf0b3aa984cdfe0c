import { complaintSchema } from '../../../domain/complaints/complaint';
import {
  buildPublicComplaint,
  isPubliclyVisible,
} from '../../../domain/complaints/publicComplaint';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { listAttachmentUrls } from '../../../domain/media/attachment';
import {
  listHiddenPhotos,
  listMatchingPhotos,
} from '../../../domain/moderation/matchingPhotos';
import { upsertFields } from '../database/changedFields';
import { parseDocument } from '../database/documents';
import { writeThreadTitles } from '../lostFound/writeThreadTitles';
import { writeMediaVisibility } from '../media/hiddenMedia';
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

export const hideMatchingPhotos: Migration = {
  number: 19,
  description: 'Hide each photo that uses a file of a hidden photo',
  collectionId: 'complaints',
  async computeFields(snapshot, transaction) {
    if (!snapshot.get('hiddenAttachmentIds')?.length) {
      return {};
    }
    const context = { firestore: snapshot.ref.firestore };
    const complaint = parseDocument(complaintSchema, snapshot);
    const photos = listHiddenPhotos(complaint).flatMap(photo =>
      listMatchingPhotos(complaint, photo),
    );
    const hiddenAttachmentIds = [
      ...new Set([
        ...complaint.hiddenAttachmentIds,
        ...photos.map(({ id }) => id),
      ]),
    ];
    await writeMediaVisibility(
      context,
      transaction,
      listAttachmentUrls(photos),
      true,
    );
    if (isPubliclyVisible(complaint)) {
      upsertFields(
        transaction,
        context.firestore.doc(`publicComplaints/${complaint.id}`),
        buildPublicComplaint({ ...complaint, hiddenAttachmentIds }),
      );
    }
    return { hiddenAttachmentIds };
  },
};
