import {
  categorySchema,
  departmentSchema,
  type Category,
  type Department,
} from '../../../domain/catalogue/catalogue';
import {
  getLocalisedName,
  type BilingualName,
  type Language,
} from '../../../domain/language';
import { parseDocuments } from '../database/documents';
import type { ServerContext } from '../runtime/context';

export interface Catalogue {
  departments: Department[];
  categories: Category[];
}

export async function loadCatalogue({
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

export function findName(
  entities: (BilingualName & { id: string })[],
  entityId: string | null,
  language: Language,
): string | null {
  const entity = entities.find(({ id }) => id === entityId);
  return entity ? getLocalisedName(entity, language) : null;
}
