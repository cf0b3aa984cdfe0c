import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  districtIndexSchema,
  storedBoundariesSchema,
  type District,
  type DistrictIndex,
  type StoredBoundaries,
} from '../../../domain/districts/district';
import {
  parseStoredBoundaries,
  type DistrictBoundary,
} from '../../../domain/districts/districtBoundary';
import { deriveDocumentId, parseOptionalDocument } from '../database/documents';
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

async function fetchIndex({
  firestore,
}: DatabaseContext): Promise<DistrictIndex | null> {
  return parseOptionalDocument(
    districtIndexSchema,
    await firestore.doc(DISTRICT_INDEX_PATH).get(),
  );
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

export async function loadDistricts(
  context: DatabaseContext,
): Promise<District[]> {
  return (await fetchIndex(context))?.districts ?? [];
}

/** Takes one round trip, except for an instance's first call after the boundaries change. */
export async function loadDistrictBoundaries(
  context: DatabaseContext,
): Promise<DistrictBoundary[]> {
  const [index, candidate] = await Promise.all([
    fetchIndex(context),
    cachedBoundaries ?? fetchBoundaries(context),
  ]);
  cachedBoundaries =
    candidate.version === index?.boundariesVersion
      ? candidate
      : await fetchBoundaries(context);
  return cachedBoundaries.boundaries;
}
