import type { Transaction } from 'firebase-admin/firestore';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  districtIndexSchema,
  MAX_DISTRICT_POINT_COUNT,
  requireDistrictCount,
  storedBoundariesSchema,
  type District,
  type DistrictIndex,
} from '../../../domain/districts/district';
import {
  parseStoredBoundaries,
  type DistrictBoundary,
} from '../../../domain/districts/districtBoundary';
import { simplifyGeometries } from '../../../domain/geography/simplifyGeometries';
import type { BilingualName } from '../../../domain/language';
import { RefusalError } from '../../../domain/refusal';
import type { EditPrecondition } from '../../../domain/revision';
import { addAuditEntry } from '../audit/addAuditEntry';
import { listFieldChanges } from '../audit/listFieldChanges';
import { saveDocument } from '../database/changedFields';
import { parseOptionalDocument } from '../database/documents';
import { requireStoredRevision } from '../database/revisions';
import type { CallerContext } from '../runtime/context';
import { replaceBackfill } from './backfillDistrictIds';
import { serialiseBoundaries } from './districtDocuments';

export interface DistrictSave {
  input: BilingualName & EditPrecondition & { districtId: string };
  /** Null keeps the stored boundary. */
  boundary: DistrictBoundary | null;
}

interface DistrictChange {
  saves: DistrictSave[];
  removedIds: string[];
}

interface DistrictSet {
  districts: District[];
  boundaries: DistrictBoundary[];
}

/** Returns `current` itself when the save changes nothing, as in a replay. */
function applySave(
  current: DistrictSet,
  { input, boundary }: DistrictSave,
): DistrictSet {
  const { districtId: id, nameAr, nameEn } = input;
  const stored = current.districts.find(district => district.id === id);
  const storedBoundary = current.boundaries.find(
    ({ districtId }) => districtId === id,
  );
  const nextRevision = requireStoredRevision(`districtId=${id}`, stored, input);
  if (!stored && !boundary) {
    throw new RefusalError(
      'boundary-required',
      `districtId=${id} is new and has no boundaryGeoJson`,
      { field: 'boundaryGeoJson' },
    );
  }
  const hasNewBoundary =
    boundary && boundary.sourceHash !== storedBoundary?.sourceHash;
  if (
    !hasNewBoundary &&
    stored?.nameAr === nameAr &&
    stored.nameEn === nameEn
  ) {
    return current;
  }
  return {
    districts: [
      ...current.districts.filter(district => district !== stored),
      { id, nameAr, nameEn, ...nextRevision },
    ],
    // Where districts overlap, the first one applies, so the latest boundary is prepended.
    boundaries: hasNewBoundary
      ? [
          boundary,
          ...current.boundaries.filter(other => other !== storedBoundary),
        ]
      : current.boundaries,
  };
}

/** Returns `current` itself when the district is absent. */
function applyRemoval(current: DistrictSet, removedId: string): DistrictSet {
  if (current.districts.every(({ id }) => id !== removedId)) {
    return current;
  }
  return {
    districts: current.districts.filter(({ id }) => id !== removedId),
    boundaries: current.boundaries.filter(
      ({ districtId }) => districtId !== removedId,
    ),
  };
}

async function simplifyBoundaries(
  boundaries: DistrictBoundary[],
): Promise<DistrictBoundary[]> {
  const { geometries } = await simplifyGeometries(
    boundaries.map(({ geometry }) => geometry),
    MAX_DISTRICT_POINT_COUNT,
  );
  return boundaries.map((boundary, index) => ({
    ...boundary,
    geometry: geometries[index],
  }));
}

/** The boundary is an object, so the log records that it changed without its value. */
function findAuditedFields(
  { districts, boundaries }: DistrictSet,
  id: string,
): (BilingualName & { boundary?: DistrictBoundary }) | undefined {
  const district = districts.find(other => other.id === id);
  return (
    district && {
      nameAr: district.nameAr,
      nameEn: district.nameEn,
      boundary: boundaries.find(({ districtId }) => districtId === id),
    }
  );
}

/** An unchanged district is the same object in both sets. */
function addAuditEntries(
  context: CallerContext,
  transaction: Transaction,
  previous: DistrictSet,
  next: DistrictSet,
): void {
  function addEntry(
    action: AuditEntry['action'],
    { id, nameAr, nameEn }: District,
  ): void {
    const previousFields = findAuditedFields(previous, id);
    const nextFields = findAuditedFields(next, id);
    addAuditEntry(context, transaction, {
      action,
      targetType: 'district',
      targetId: id,
      targetName: { nameAr, nameEn },
      changes:
        previousFields && nextFields
          ? listFieldChanges(previousFields, nextFields)
          : [],
    });
  }

  for (const district of next.districts) {
    const stored = previous.districts.find(({ id }) => id === district.id);
    if (stored !== district) {
      addEntry(stored ? 'updated' : 'created', district);
    }
  }
  for (const district of previous.districts) {
    if (next.districts.every(({ id }) => id !== district.id)) {
      addEntry('deleted', district);
    }
  }
}

/** Commits the index, the boundaries and, if the boundaries changed, a backfill. */
export function changeDistricts(
  context: CallerContext,
  { saves, removedIds }: DistrictChange,
): Promise<void> {
  const { firestore } = context;
  return firestore.runTransaction(async transaction => {
    const [indexSnapshot, boundariesSnapshot] = await transaction.getAll(
      firestore.doc(DISTRICT_INDEX_PATH),
      firestore.doc(DISTRICT_BOUNDARIES_PATH),
    );
    const index = parseOptionalDocument(districtIndexSchema, indexSnapshot);
    const previous: DistrictSet = {
      districts: index?.districts ?? [],
      boundaries: parseStoredBoundaries(
        parseOptionalDocument(storedBoundariesSchema, boundariesSnapshot),
      ),
    };
    const next = saves.reduce(
      applySave,
      removedIds.reduce(applyRemoval, previous),
    );
    if (next === previous) {
      return;
    }
    requireDistrictCount(next.districts.length);

    const storedBoundaries = serialiseBoundaries(
      await simplifyBoundaries(next.boundaries),
    );
    const previousBackfillId = index?.backfillId ?? null;
    const haveBoundariesChanged = saveDocument(
      transaction,
      boundariesSnapshot,
      storedBoundaries,
    );
    const nextIndex: DistrictIndex = {
      districts: next.districts,
      boundariesVersion: storedBoundaries.version,
      backfillId: haveBoundariesChanged
        ? replaceBackfill(context, transaction, previousBackfillId)
        : previousBackfillId,
    };
    saveDocument(transaction, indexSnapshot, nextIndex);
    addAuditEntries(context, transaction, previous, next);
  });
}
