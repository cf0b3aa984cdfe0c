import { FieldValue } from 'firebase-admin/firestore';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { parseDocument } from '../database/documents';
import { writePostProjection } from '../lostFound/postDocuments';
import type { Migration } from './migration';

export const createPublicPosts: Migration = {
  number: 1,
  description: "Write each post's public projection, with new search tokens",
  collectionId: 'lostFoundPosts',
  computeFields(snapshot, transaction) {
    const { firestore } = snapshot.ref;
    writePostProjection(
      { firestore },
      transaction,
      parseDocument(lostFoundPostSchema, snapshot),
    );
    return { searchTokens: FieldValue.delete() };
  },
};
