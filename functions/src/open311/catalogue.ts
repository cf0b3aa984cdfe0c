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
  /** The latest write of one of these documents. */
  changedAt: Date;
}

export async function loadCatalogue({
  firestore,
}: ServerContext): Promise<Catalogue> {
  const [departments, categories] = await Promise.all([
    firestore.collection('departments').get(),
    firestore.collection('categories').get(),
  ]);
  const updateTimesMs = [...departments.docs, ...categories.docs].map(
    ({ updateTime }) => updateTime.toMillis(),
  );
  return {
    departments: parseDocuments(departmentSchema, departments),
    categories: parseDocuments(categorySchema, categories),
    changedAt: new Date(Math.max(0, ...updateTimesMs)),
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
