import {
  FieldPath,
  Timestamp,
  type DocumentData,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { PersonalDataCursor } from '../../../domain/personalData/contracts';
import { RefusalError } from '../../../domain/refusal';
import { iteratePages } from '../database/processQueryInPages';
import type { CallerContext } from '../runtime/context';
import {
  EXPORT_RULES,
  EXPORTED_PROFILE_FIELDS,
  type ExportRule,
} from './exportRules';
import {
  buildPersonalDataQuery,
  getPersonalDataKey,
  PERSONAL_DATA_INVENTORY,
  type PersonalDataKey,
} from './personalDataInventory';

/** Small, because the next call reads the parents after its cursor again. */
const PARENT_PAGE_SIZE = 20;
const INDENT = '  ';
/** The indentation levels of a top-level document and of one in its subcollection. */
const DOCUMENT_DEPTH = 2;
const CHILD_DEPTH = 4;

type ExportedCollection = (typeof PERSONAL_DATA_INVENTORY)[number] & ExportRule;

/** A part of the JSON text. One that holds documents has the `cursor` that continues after it. */
interface ExportChunk {
  text: string;
  documentCount?: number;
  cursor?: PersonalDataCursor;
}

function listExportedCollections(
  parentKey?: PersonalDataKey,
): ExportedCollection[] {
  return PERSONAL_DATA_INVENTORY.flatMap(entry => {
    const rule = EXPORT_RULES[getPersonalDataKey(entry)];
    return typeof rule !== 'string' && rule.parentKey === parentKey
      ? { ...entry, ...rule }
      : [];
  });
}

function formatLineStart(depth: number): string {
  return `\n${INDENT.repeat(depth)}`;
}

function formatObject(data: DocumentData, depth: number): string {
  return JSON.stringify(
    data,
    (_key, value) =>
      value instanceof Timestamp ? value.toDate().toISOString() : value,
    INDENT,
  ).replaceAll('\n', formatLineStart(depth));
}

/** Omits the closing brace, so that further members can follow. */
function formatOpenObject(data: DocumentData, depth: number): string {
  return formatObject(data, depth).slice(0, -1).trimEnd();
}

function queryAfterId(query: Query, documentId: string | null): Query {
  const orderedQuery = query.orderBy(FieldPath.documentId());
  return documentId ? orderedQuery.startAfter(documentId) : orderedQuery;
}

function buildParentCursor(
  { ref }: QueryDocumentSnapshot,
  childDocumentId: string | null,
): PersonalDataCursor {
  return { collectionId: ref.parent.id, documentId: ref.id, childDocumentId };
}

/** Yields the array elements after `lastId`. The query is in id order, which needs no composite index. */
async function* iterateDocuments(
  query: Query,
  lastId: string | null,
  depth: number,
  buildCursor: (documentId: string) => PersonalDataCursor,
): AsyncGenerator<ExportChunk> {
  let separator = lastId ? ',' : '';
  for await (const snapshots of iteratePages(queryAfterId(query, lastId))) {
    // Most collections fit one page, and so are in chronological order.
    const elements = [...snapshots]
      .sort(
        (first, second) =>
          first.createTime.toMillis() - second.createTime.toMillis(),
      )
      .map(
        snapshot =>
          formatLineStart(depth) + formatObject(snapshot.data(), depth),
      );
    yield {
      text: separator + elements.join(','),
      documentCount: snapshots.length,
      cursor: buildCursor(snapshots[snapshots.length - 1].id),
    };
    separator = ',';
  }
}

/** Like `iterateDocuments`, for documents with a subcollection. A cursor is always inside a subcollection's array. */
async function* iterateParentDocuments(
  { caller }: CallerContext,
  query: Query,
  subcollection: ExportedCollection,
  cursor: PersonalDataCursor | null,
): AsyncGenerator<ExportChunk> {
  const closingText = `${formatLineStart(DOCUMENT_DEPTH + 1)}]${formatLineStart(DOCUMENT_DEPTH)}}`;

  function iterateChildren(
    parent: QueryDocumentSnapshot,
    lastId: string | null,
  ): AsyncGenerator<ExportChunk> {
    const childQuery = parent.ref
      .collection(subcollection.collectionId)
      .where(subcollection.userField, '==', caller.id)
      .select(...subcollection.fields);
    return iterateDocuments(childQuery, lastId, CHILD_DEPTH, id =>
      buildParentCursor(parent, id),
    );
  }

  if (cursor) {
    // The caller chooses `cursor`, so its parent is read through `query`, which selects only theirs.
    const { docs } = await query
      .where(FieldPath.documentId(), '==', cursor.documentId)
      .get();
    if (docs[0]) {
      yield* iterateChildren(docs[0], cursor.childDocumentId);
    }
    yield { text: closingText };
  }

  const remainingParents = queryAfterId(query, cursor?.documentId ?? null);
  let separator = cursor ? ',' : '';
  for await (const parents of iteratePages(
    remainingParents,
    PARENT_PAGE_SIZE,
  )) {
    for (const parent of parents) {
      const json = formatObject(
        { ...parent.data(), [subcollection.collectionId]: [] },
        DOCUMENT_DEPTH,
      );
      const openingText = json.slice(0, json.lastIndexOf(']'));
      yield {
        text: separator + formatLineStart(DOCUMENT_DEPTH) + openingText,
        documentCount: 1,
        cursor: buildParentCursor(parent, null),
      };
      yield* iterateChildren(parent, null);
      yield { text: closingText };
      separator = ',';
    }
  }
}

/** Yields one member of the root object, or its rest after `cursor`. */
async function* iterateCollection(
  context: CallerContext,
  collection: ExportedCollection,
  cursor: PersonalDataCursor | null,
): AsyncGenerator<ExportChunk> {
  const { firestore, caller } = context;
  const { collectionId, fields } = collection;
  const query = buildPersonalDataQuery(firestore, collection, caller.id).select(
    ...fields,
  );
  const [subcollection] = listExportedCollections(
    getPersonalDataKey(collection),
  );
  if (!cursor) {
    yield { text: `,${formatLineStart(1)}"${collectionId}": [` };
  }
  if (subcollection) {
    yield* iterateParentDocuments(context, query, subcollection, cursor);
  } else {
    yield* iterateDocuments(
      query,
      cursor?.documentId ?? null,
      DOCUMENT_DEPTH,
      documentId => ({ collectionId, documentId, childDocumentId: null }),
    );
  }
  yield { text: `${formatLineStart(1)}]` };
}

/** Yields the caller's export, or its rest after `cursor`, and reads each chunk only when it is requested. */
export async function* iterateExportChunks(
  context: CallerContext,
  cursor: PersonalDataCursor | null,
): AsyncGenerator<ExportChunk> {
  const { caller, now } = context;
  const collections = listExportedCollections();
  const startIndex = cursor
    ? collections.findIndex(
        ({ collectionId }) => collectionId === cursor.collectionId,
      )
    : 0;
  if (startIndex === -1) {
    throw new RefusalError(
      'invalid-input',
      'cursor.collectionId is not an exported collection',
    );
  }
  if (!cursor) {
    const profile = Object.fromEntries(
      EXPORTED_PROFILE_FIELDS.map(field => [field, caller[field]]),
    );
    yield { text: formatOpenObject({ exportedAt: now, profile }, 0) };
  }
  yield* iterateCollection(context, collections[startIndex], cursor);
  for (const collection of collections.slice(startIndex + 1)) {
    yield* iterateCollection(context, collection, null);
  }
  yield { text: '\n}' };
}
