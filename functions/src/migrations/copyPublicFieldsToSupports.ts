import type { Migration } from './migration';

/** Reads the projection, so that a complaint which is no longer public reveals nothing. */
export const copyPublicFieldsToSupports: Migration = {
  number: 10,
  description:
    "Copy a public complaint's reference and category to its supports",
  collectionId: 'complaintSupports',
  async computeFields(snapshot, transaction) {
    if (snapshot.get('refNo') !== undefined) {
      return {};
    }
    const projection = await transaction.get(
      snapshot.ref.firestore.doc(
        `publicComplaints/${snapshot.get('complaintId')}`,
      ),
    );
    return {
      refNo: projection.get('refNo') ?? null,
      categoryId: projection.get('categoryId') ?? null,
    };
  },
};
