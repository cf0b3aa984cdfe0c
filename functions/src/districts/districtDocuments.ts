import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  districtIndexSchema,
  storedBoundariesSchema,
  type District,
  type StoredBoundaries,
} from '../../../domain/districts/district';
import {
  parseStoredBoundaries,
  type DistrictBoundary,
} from '../../../domain/districts/districtBoundary';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
import { readDocument } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';

type DatabaseContext = Pick<ServerContext, 'firestore'>;

interface VersionedBoundaries {
  version: string | undefined;
  boundaries: DistrictBoundary[];
}

/** The boundaries can reach 500 kB, so an instance keeps them until their version changes. */
let cachedBoundaries: VersionedBoundaries | undefined;

export function serialiseBoundaries(
  boundaries: DistrictBoundary[],
): StoredBoundaries {
  const boundariesJson = JSON.stringify(boundaries);
  return { version: deriveDocumentId(boundariesJson), boundariesJson };
}

async function fetchBoundaries({
  firestore,
}: DatabaseContext): Promise<VersionedBoundaries> {
  const stored = parseOptionalDocument(
    storedBoundariesSchema,
    await firestore.doc(DISTRICT_BOUNDARIES_PATH).get(),
  );
  return {
    version: stored?.version,
    boundaries: parseStoredBoundaries(stored),
  };
}

export async function loadDistricts({
  firestore,
}: DatabaseContext): Promise<District[]> {
  const snapshot = await firestore.doc(DISTRICT_INDEX_PATH).get();
  return parseOptionalDocument(districtIndexSchema, snapshot)?.districts ?? [];
}

/** `indexSnapshot` is the document at `DISTRICT_INDEX_PATH`. Only an instance's first call for a version reads. */
export async function loadIndexedBoundaries(
  context: DatabaseContext,
  indexSnapshot: DocumentSnapshot,
): Promise<DistrictBoundary[]> {
  if (
    !cachedBoundaries ||
    cachedBoundaries.version !== indexSnapshot.get('boundariesVersion')
  ) {
    cachedBoundaries = await fetchBoundaries(context);
  }
  return cachedBoundaries.boundaries;
}

export async function loadDistrictBoundaries(
  context: DatabaseContext,
): Promise<DistrictBoundary[]> {
  return loadIndexedBoundaries(
    context,
    await readDocument(context, context.firestore.doc(DISTRICT_INDEX_PATH)),
  );
}
