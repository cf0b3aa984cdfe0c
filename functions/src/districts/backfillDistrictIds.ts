import {
  FieldPath,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
} from 'firebase-admin/firestore';
import { MINUTE_MS } from '../../../domain/dateTime';
import {
  districtBackfillSchema,
  type DistrictBackfill,
} from '../../../domain/districts/districtBackfill';
import {
  findDistrictId,
  type DistrictBoundary,
} from '../../../domain/districts/districtBoundary';
import { coordinatesSchema } from '../../../domain/geography/coordinates';
import {
  parseDocuments,
  parseOptionalDocument,
  type AtomicWriter,
} from '../database/documents';
import {
  iteratePages,
  processQueryInPages,
} from '../database/processQueryInPages';
import type { ServerContext } from '../runtime/context';
import { loadDistrictBoundaries } from './districtDocuments';

const PROJECTION_BY_COLLECTION: Record<string, string> = {
  complaints: 'publicComplaints',
  lostFoundPosts: 'publicPosts',
};

/** Twice the timeout of a callable. */
const MAX_REQUEST_DURATION_MS = 2 * MINUTE_MS;

interface BackfillRun {
  reference: DocumentReference;
  /** Current for as long as the backfill's document exists. */
  boundaries: DistrictBoundary[];
}

function getBackfillReference(
  { firestore }: ServerContext,
  backfillId: string,
): DocumentReference {
  return firestore.doc(`districtBackfills/${backfillId}`);
}

/** Stops the previous backfill and starts another. Returns its id. */
export function replaceBackfill(
  context: ServerContext,
  writer: AtomicWriter,
  previousBackfillId: string | null,
): string {
  if (previousBackfillId !== null) {
    writer.delete(getBackfillReference(context, previousBackfillId));
  }
  const reference = context.firestore.collection('districtBackfills').doc();
  const backfill: DistrictBackfill = {
    id: reference.id,
    lastIdByCollection: {},
    isComplete: false,
    createdAt: context.now,
  };
  writer.create(reference, backfill);
  return reference.id;
}

function queryPins({ firestore }: ServerContext, collectionId: string): Query {
  return firestore
    .collection(collectionId)
    .select(
      'lat',
      'lng',
      'districtId',
      'updatedAt',
      'isAnonymised',
      'isPublic',
    );
}

/** Returns null for a document that is correct or deleted, or has no valid pin. */
function findUpdate(
  boundaries: DistrictBoundary[],
  snapshot: DocumentSnapshot,
): { districtId: string | null } | null {
  const pin = coordinatesSchema.safeParse(snapshot.data()).data;
  if (!pin) {
    return null;
  }
  const storedDistrictId = snapshot.get('districtId');
  // Retention rounded this pin, possibly across a boundary.
  if (
    snapshot.get('isAnonymised') &&
    !snapshot.get('isPublic') &&
    boundaries.some(({ districtId }) => districtId === storedDistrictId)
  ) {
    return null;
  }
  const districtId = findDistrictId(boundaries, pin);
  return districtId === storedDistrictId ? null : { districtId };
}

/** Commits a page with the backfill's `progress`. Resolves to false if a later change stopped the backfill. */
function commitPage(
  { firestore }: ServerContext,
  { reference, boundaries }: BackfillRun,
  page: DocumentSnapshot[],
  progress: Partial<DistrictBackfill> | null,
): Promise<boolean> {
  const sources = page
    .filter(snapshot => findUpdate(boundaries, snapshot))
    .map(({ ref }) => ref);
  const projections = sources.map(({ parent, id }) =>
    firestore.doc(`${PROJECTION_BY_COLLECTION[parent.id]}/${id}`),
  );
  return firestore.runTransaction(async transaction => {
    // A pin can move after the page was read.
    const [backfillSnapshot, ...snapshots] = await transaction.getAll(
      reference,
      ...sources,
      ...projections,
    );
    if (!backfillSnapshot.exists) {
      return false;
    }
    sources.forEach((source, index) => {
      const update = findUpdate(boundaries, snapshots[index]);
      if (update) {
        transaction.update(source, update);
      }
      if (update && snapshots[sources.length + index].exists) {
        transaction.update(projections[index], update);
      }
    });
    if (progress) {
      transaction.set(reference, progress, { merge: true });
    }
    return true;
  });
}

async function backfillCollection(
  context: ServerContext,
  run: BackfillRun,
  collectionId: string,
  startAfterId: string | undefined,
): Promise<void> {
  const query = queryPins(context, collectionId).orderBy(
    FieldPath.documentId(),
  );
  const remainingQuery = startAfterId ? query.startAfter(startAfterId) : query;
  for await (const page of iteratePages(remainingQuery)) {
    const lastId = page[page.length - 1].id;
    const progress = { lastIdByCollection: { [collectionId]: lastId } };
    if (!(await commitPage(context, run, page, progress))) {
      return;
    }
  }
}

/** Sets `districtId` on every complaint and post. A retry continues after the last committed page. */
export async function backfillDistrictIds(
  context: ServerContext,
  { id }: DistrictBackfill,
): Promise<void> {
  const reference = getBackfillReference(context, id);
  // The trigger's own snapshot has no progress.
  const backfill = parseOptionalDocument(
    districtBackfillSchema,
    await reference.get(),
  );
  if (!backfill || backfill.isComplete) {
    return;
  }
  const run = { reference, boundaries: await loadDistrictBoundaries(context) };
  for (const collectionId of Object.keys(PROJECTION_BY_COLLECTION)) {
    await backfillCollection(
      context,
      run,
      collectionId,
      backfill.lastIdByCollection[collectionId],
    );
  }
  await commitPage(context, run, [], { isComplete: true });
}

/**
 * A request that read the previous boundaries can commit after the backfill has passed its document.
 * Once no such request can be running, this corrects those documents and deletes the backfill.
 */
export async function finaliseDistrictBackfills(
  context: ServerContext,
): Promise<void> {
  const { firestore, now } = context;
  const backfills = parseDocuments(
    districtBackfillSchema,
    await firestore
      .collection('districtBackfills')
      .where('isComplete', '==', true)
      .get(),
  ).filter(
    ({ createdAt }) =>
      now.getTime() - createdAt.getTime() > MAX_REQUEST_DURATION_MS,
  );

  for (const { id, createdAt } of backfills) {
    const reference = getBackfillReference(context, id);
    const run = {
      reference,
      boundaries: await loadDistrictBoundaries(context),
    };
    const earliestRequestTime = new Date(
      createdAt.getTime() - MAX_REQUEST_DURATION_MS,
    );
    for (const collectionId of Object.keys(PROJECTION_BY_COLLECTION)) {
      await processQueryInPages(
        queryPins(context, collectionId)
          .where('updatedAt', '>=', earliestRequestTime)
          .orderBy('updatedAt'),
        page => commitPage(context, run, page, null),
      );
    }
    await firestore.batch().delete(reference).commit();
  }
}
