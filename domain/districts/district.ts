import * as z from 'zod';
import { RefusalError } from '../refusal';
import { revisionSchema } from '../revision';

export const MAX_DISTRICT_COUNT = 200;
/** Of all districts together, because every phone stores them. */
export const MAX_DISTRICT_POINT_COUNT = 20_000;

export const DEFAULT_DISTRICT_TERM = { nameAr: 'الولاية', nameEn: 'District' };

export const DISTRICT_INDEX_PATH = 'settings/districts';
export const DISTRICT_BOUNDARIES_PATH = 'settings/districtBoundaries';

const districtSchema = z.object({
  id: z.string(),
  nameAr: z.string(),
  nameEn: z.string(),
  ...revisionSchema.shape,
});

export type District = z.infer<typeof districtSchema>;

/** One document holds every district, so that a phone's reads do not grow with their number. */
export const districtIndexSchema = z.object({
  districts: z.array(districtSchema),
  /** The `version` of the boundaries document. A reader that has this version does not load it again. */
  boundariesVersion: z.string(),
  /** The backfill of the latest change of a boundary. */
  backfillId: z.string().nullable().default(null),
});

export type DistrictIndex = z.infer<typeof districtIndexSchema>;

/** Written in the same commit as the index. */
export const storedBoundariesSchema = z.object({
  /** A hash of `boundariesJson`. */
  version: z.string(),
  /** A `DistrictBoundary` array as text, because Firestore cannot store nested arrays. */
  boundariesJson: z.string(),
});

export type StoredBoundaries = z.infer<typeof storedBoundariesSchema>;

export function requireDistrictCount(districtCount: number): void {
  if (districtCount > MAX_DISTRICT_COUNT) {
    throw new RefusalError(
      'too-many-districts',
      `districtCount=${districtCount} exceeds maxDistrictCount=${MAX_DISTRICT_COUNT}`,
    );
  }
}

/** Omits the ids of deleted districts, and keeps the order of `districts`. */
export function selectDistricts(
  districts: District[],
  districtIds: string[],
): District[] {
  return districts.filter(({ id }) => districtIds.includes(id));
}
