import { bilingualNameSchema } from '../../../domain/language';
import type { Migration } from './migration';

const COLLECTION_ID_BY_TARGET_TYPE: Partial<Record<string, string>> = {
  category: 'categories',
  department: 'departments',
  service: 'services',
};

/** Version 0.1.0 kept no earlier names, so an entry gets the current one, or null if its target is deleted. */
export const addAuditTargetNames: Migration = {
  number: 5,
  description: "Add the target's name to audit entries",
  collectionId: 'auditLog',
  async computeFields(snapshot, transaction) {
    const collectionId =
      COLLECTION_ID_BY_TARGET_TYPE[snapshot.get('targetType')];
    if (!collectionId || snapshot.get('targetName') !== undefined) {
      return {};
    }
    const target = await transaction.get(
      snapshot.ref.firestore
        .collection(collectionId)
        .doc(snapshot.get('targetId')),
    );
    return {
      targetName: target.exists
        ? bilingualNameSchema.parse(target.data())
        : null,
    };
  },
};
