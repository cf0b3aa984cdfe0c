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

/**
 * The emulator does not report which fields are equality filters. No query sorts
 * by an id, a type, a boolean, an action or a status, or takes a range of one.
 */
const EQUALITY_FIELD_PATH = /^(\w+(Id|Type)|(is|has)[A-Z]\w*|action|status)$/;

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

function countEqualityFields({ fields }: IndexDefinition): number {
  const firstOtherIndex = fields.findIndex(
    ({ fieldPath, order }) =>
      order !== 'ASCENDING' || !EQUALITY_FIELD_PATH.test(fieldPath),
  );
  return firstOtherIndex < 0 ? fields.length : firstOtherIndex;
}

function listEqualityPaths(index: IndexDefinition): string[] {
  return index.fields
    .slice(0, countEqualityFields(index))
    .map(field => field.fieldPath);
}

function omitEqualityFields(index: IndexDefinition): IndexDefinition {
  return { ...index, fields: index.fields.slice(countEqualityFields(index)) };
}

/**
 * Firestore merges indexes that end with the query's sort order and together have exactly its
 * equality fields. Without a sort order, it merges the automatic single-field indexes.
 */
function isServedByMerging(
  requiredIndex: IndexDefinition,
  declaredIndexes: IndexDefinition[],
): boolean {
  const sortIndex = omitEqualityFields(requiredIndex);
  // Merging is documented only for equality filters.
  if (sortIndex.fields.some(field => field.arrayConfig)) {
    return false;
  }
  if (sortIndex.fields.length === 0) {
    return requiredIndex.queryScope === 'COLLECTION';
  }
  const requiredPaths = listEqualityPaths(requiredIndex);
  const mergedPaths = declaredIndexes
    .filter(
      index =>
        getIndexKey(omitEqualityFields(index)) === getIndexKey(sortIndex),
    )
    .map(listEqualityPaths)
    .filter(paths => paths.every(path => requiredPaths.includes(path)))
    .flat();
  return (
    mergedPaths.length > 0 &&
    requiredPaths.every(path => mergedPaths.includes(path))
  );
}

/** Returns the required composite indexes that are neither declared nor served by merging. */
export function findMissingIndexes(
  requiredIndexes: IndexDefinition[],
  declaredIndexes: IndexDefinition[],
): IndexDefinition[] {
  const availableIndexes = declaredIndexes.map(omitImplicitNameField);
  const undeclaredIndexes = new Map(
    requiredIndexes
      .map(omitImplicitNameField)
      .filter(index => index.fields.length > 1)
      .map(index => [getIndexKey(index), index]),
  );
  for (const index of availableIndexes) {
    undeclaredIndexes.delete(getIndexKey(index));
  }
  return [...undeclaredIndexes.values()].filter(
    index => !isServedByMerging(index, availableIndexes),
  );
}
