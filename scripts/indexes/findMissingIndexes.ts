export interface IndexField {
  fieldPath: string;
  order?: 'ASCENDING' | 'DESCENDING';
  arrayConfig?: 'CONTAINS';
}

/** An element of `indexes` in firestore.indexes.json. */
export interface IndexDefinition {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: IndexField[];
}

/** Firestore appends `__name__` in the direction of the last field unless the index overrides it. */
function omitImplicitNameField(index: IndexDefinition): IndexDefinition {
  const implicitOrder = index.fields.at(-2)?.order ?? 'ASCENDING';
  return {
    ...index,
    fields: index.fields.filter(
      field => field.fieldPath !== '__name__' || field.order !== implicitOrder,
    ),
  };
}

function getIndexKey({
  collectionGroup,
  queryScope,
  fields,
}: IndexDefinition): string {
  const fieldKeys = fields.map(
    field => `${field.fieldPath}:${field.order ?? field.arrayConfig}`,
  );
  return [collectionGroup, queryScope, ...fieldKeys].join(' ');
}

/**
 * Returns the required composite indexes that are not declared. Field order must
 * match, because the emulator does not report which fields are equality filters.
 */
export function findMissingIndexes(
  requiredIndexes: IndexDefinition[],
  declaredIndexes: IndexDefinition[],
): IndexDefinition[] {
  const missingIndexes = new Map(
    requiredIndexes
      .map(omitImplicitNameField)
      .filter(index => index.fields.length > 1)
      .map(index => [getIndexKey(index), index]),
  );
  for (const index of declaredIndexes) {
    missingIndexes.delete(getIndexKey(omitImplicitNameField(index)));
  }
  return [...missingIndexes.values()];
}
