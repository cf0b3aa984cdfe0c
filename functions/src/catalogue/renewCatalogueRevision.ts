import { randomUUID } from 'node:crypto';
import {
  CATALOGUE_REVISION_PATH,
  type CatalogueRevision,
} from '../../../domain/catalogue/catalogueRevision';
import { upsertFields } from '../database/changedFields';
import type { AtomicWriter } from '../database/documents';
import type { ServerContext } from '../runtime/context';

/** Makes each phone load the catalogue again. A counter would repeat its values after a restore. */
export function renewCatalogueRevision(
  { firestore }: Pick<ServerContext, 'firestore'>,
  writer: AtomicWriter,
): void {
  const fields: CatalogueRevision = { revision: randomUUID() };
  upsertFields(writer, firestore.doc(CATALOGUE_REVISION_PATH), fields);
}
