import {
  findMissingIndexes,
  type IndexDefinition,
  type IndexField,
} from '../../scripts/indexes/findMissingIndexes';

const USER_ID: IndexField = { fieldPath: 'userId', order: 'ASCENDING' };
const CREATED_AT: IndexField = { fieldPath: 'createdAt', order: 'DESCENDING' };

function buildIndex(overrides: Partial<IndexDefinition> = {}): IndexDefinition {
  return {
    collectionGroup: 'complaints',
    queryScope: 'COLLECTION',
    fields: [USER_ID, CREATED_AT],
    ...overrides,
  };
}

test('reports an undeclared index once', () => {
  expect(findMissingIndexes([buildIndex(), buildIndex()], [])).toEqual([
    buildIndex(),
  ]);
});

test('accepts a declaration without the implicit __name__ field', () => {
  const requiredIndex = buildIndex({
    fields: [
      USER_ID,
      CREATED_AT,
      { fieldPath: '__name__', order: 'DESCENDING' },
    ],
  });

  expect(findMissingIndexes([requiredIndex], [buildIndex()])).toEqual([]);
});

test('requires a __name__ field whose direction is not the implicit one', () => {
  const requiredIndex = buildIndex({
    fields: [
      USER_ID,
      CREATED_AT,
      { fieldPath: '__name__', order: 'ASCENDING' },
    ],
  });

  expect(findMissingIndexes([requiredIndex], [buildIndex()])).toEqual([
    requiredIndex,
  ]);
});

test('ignores a single-field index', () => {
  expect(findMissingIndexes([buildIndex({ fields: [USER_ID] })], [])).toEqual(
    [],
  );
});

test.each<[string, Partial<IndexDefinition>]>([
  ['collection', { collectionGroup: 'appointments' }],
  ['query scope', { queryScope: 'COLLECTION_GROUP' }],
  ['field order', { fields: [CREATED_AT, USER_ID] }],
  ['direction', { fields: [USER_ID, { ...CREATED_AT, order: 'ASCENDING' }] }],
  [
    'field mode',
    { fields: [{ fieldPath: 'userId', arrayConfig: 'CONTAINS' }, CREATED_AT] },
  ],
])('does not accept a declaration with a different %s', (_, overrides) => {
  expect(findMissingIndexes([buildIndex()], [buildIndex(overrides)])).toEqual([
    buildIndex(),
  ]);
});
