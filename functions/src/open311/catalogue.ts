import {
  categorySchema,
  departmentSchema,
  type Category,
  type Department,
} from '../../../domain/catalogue/catalogue';
import { CATALOGUE_REVISION_PATH } from '../../../domain/catalogue/catalogueRevision';
import { parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export interface Catalogue {
  departments: Department[];
  categories: Category[];
}

/** Most requests need the catalogue, so an instance keeps it until its revision changes. */
let cachedCatalogue: { revision: string; catalogue: Catalogue } | undefined;

async function fetchCatalogue({
  firestore,
}: ServerContext): Promise<Catalogue> {
  const [departments, categories] = await Promise.all([
    firestore.collection('departments').get(),
    firestore.collection('categories').get(),
  ]);
  return {
    departments: parseDocuments(departmentSchema, departments),
    categories: parseDocuments(categorySchema, categories),
  };
}

export async function loadCatalogue(
  context: ServerContext,
): Promise<Catalogue> {
  const snapshot = await context.firestore.doc(CATALOGUE_REVISION_PATH).get();
  const revision: string | undefined = snapshot.get('revision');
  if (revision === undefined) {
    return fetchCatalogue(context);
  }
  if (cachedCatalogue?.revision !== revision) {
    cachedCatalogue = { revision, catalogue: await fetchCatalogue(context) };
  }
  return cachedCatalogue.catalogue;
}
