import { CATALOGUE_REVISION_PATH } from '../../../domain/catalogue/catalogueRevision';
import { renewCatalogueRevision } from '../catalogue/renewCatalogueRevision';
import type { Migration } from './migration';

export const addCatalogueRevision: Migration = {
  number: 20,
  description: "Add the catalogue's revision, so that phones can cache it",
  collectionId: 'departments',
  async computeFields({ ref: { firestore } }, transaction) {
    const snapshot = await transaction.get(
      firestore.doc(CATALOGUE_REVISION_PATH),
    );
    if (!snapshot.exists) {
      renewCatalogueRevision({ firestore }, transaction);
    }
    return {};
  },
};
