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

describe('index merging', () => {
  const STATUS: IndexField = { fieldPath: 'status', order: 'ASCENDING' };
  const IS_URGENT: IndexField = { fieldPath: 'isUrgent', order: 'ASCENDING' };
  const DUE_AT: IndexField = { fieldPath: 'dueAt', order: 'ASCENDING' };
  const TOKENS: IndexField = { fieldPath: 'tokens', arrayConfig: 'CONTAINS' };

  test.each([
    {
      title: 'one index for each equality field',
      required: [STATUS, USER_ID, CREATED_AT],
      declared: [
        [STATUS, CREATED_AT],
        [USER_ID, CREATED_AT],
      ],
    },
    {
      title: 'an index with several of the equality fields',
      required: [IS_URGENT, STATUS, USER_ID, CREATED_AT],
      declared: [
        [USER_ID, STATUS, CREATED_AT],
        [IS_URGENT, CREATED_AT],
      ],
    },
    {
      title: 'no index for equality filters without a sort order',
      required: [STATUS, USER_ID],
      declared: [],
    },
  ])('accepts $title', ({ required, declared }) => {
    expect(
      findMissingIndexes(
        [buildIndex({ fields: required })],
        declared.map(fields => buildIndex({ fields })),
      ),
    ).toEqual([]);
  });

  test.each([
    {
      title: 'an equality field has no index',
      required: [STATUS, USER_ID, CREATED_AT],
      declared: [[STATUS, CREATED_AT]],
    },
    {
      title: 'the sort orders differ',
      required: [STATUS, USER_ID, CREATED_AT],
      declared: [
        [STATUS, CREATED_AT],
        [USER_ID, DUE_AT],
      ],
    },
    {
      title: 'an index has a field that the query does not filter',
      required: [STATUS, USER_ID, CREATED_AT],
      declared: [
        [STATUS, CREATED_AT],
        [IS_URGENT, USER_ID, CREATED_AT],
      ],
    },
    {
      title: 'the indexes divide the sort order',
      required: [USER_ID, DUE_AT, CREATED_AT],
      declared: [
        [USER_ID, CREATED_AT],
        [DUE_AT, CREATED_AT],
      ],
    },
    {
      title: 'the query has no equality filter',
      required: [DUE_AT, CREATED_AT],
      declared: [[USER_ID, DUE_AT, CREATED_AT]],
    },
    {
      title: 'the query has an array filter',
      required: [STATUS, USER_ID, TOKENS, CREATED_AT],
      declared: [
        [STATUS, TOKENS, CREATED_AT],
        [USER_ID, TOKENS, CREATED_AT],
      ],
    },
  ])('reports the index when $title', ({ required, declared }) => {
    const requiredIndex = buildIndex({ fields: required });

    expect(
      findMissingIndexes(
        [requiredIndex],
        declared.map(fields => buildIndex({ fields })),
      ),
    ).toEqual([requiredIndex]);
  });

  test('reports equality filters of a collection group, which has no automatic indexes', () => {
    const requiredIndex = buildIndex({
      queryScope: 'COLLECTION_GROUP',
      fields: [STATUS, USER_ID],
    });

    expect(findMissingIndexes([requiredIndex], [])).toEqual([requiredIndex]);
  });
});
