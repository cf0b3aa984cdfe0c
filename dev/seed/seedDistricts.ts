import type { Position } from 'geojson';
import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  type District,
  type DistrictIndex,
} from '../../domain/districts/district';
import { serialiseBoundaries } from '../../functions/src/districts/districtDocuments';
import type { ServerContext } from '../../functions/src/runtime/context';

export const DEMO_DISTRICTS: District[] = [
  { id: 'seeb', nameAr: 'السيب', nameEn: 'Seeb' },
  { id: 'bawshar', nameAr: 'بوشر', nameEn: 'Bawshar' },
  { id: 'muttrah', nameAr: 'مطرح', nameEn: 'Muttrah' },
  { id: 'amerat', nameAr: 'العامرات', nameEn: 'Al Amerat' },
];

/** A pin inside each district. */
export const DEMO_DISTRICT_PINS = {
  seeb: { lat: 23.63, lng: 58.18 },
  bawshar: { lat: 23.58413, lng: 58.40778 },
  muttrah: { lat: 23.6, lng: 58.55 },
  amerat: { lat: 23.47, lng: 58.5 },
};

/** A coarse partition of the demo service area, not official boundaries. */
const RING_BY_DISTRICT_ID: Record<string, Position[]> = {
  seeb: [
    [58.05, 23.72],
    [58.2, 23.7],
    [58.32, 23.62],
    [58.33, 23.52],
    [58.35, 23.42],
    [58.08, 23.52],
    [58.05, 23.72],
  ],
  bawshar: [
    [58.32, 23.62],
    [58.47, 23.64],
    [58.48, 23.54],
    [58.33, 23.52],
    [58.32, 23.62],
  ],
  muttrah: [
    [58.47, 23.64],
    [58.58, 23.64],
    [58.7, 23.53],
    [58.48, 23.54],
    [58.47, 23.64],
  ],
  amerat: [
    [58.33, 23.52],
    [58.48, 23.54],
    [58.7, 23.53],
    [58.62, 23.4],
    [58.35, 23.42],
    [58.33, 23.52],
  ],
};

/** Writes the districts without an audit entry or a backfill. */
export async function seedDistricts({
  firestore,
}: Pick<ServerContext, 'firestore'>): Promise<void> {
  const storedBoundaries = serialiseBoundaries(
    DEMO_DISTRICTS.map(({ id }) => ({
      districtId: id,
      geometry: { type: 'Polygon', coordinates: [RING_BY_DISTRICT_ID[id]] },
    })),
  );
  const index: DistrictIndex = {
    districts: DEMO_DISTRICTS,
    boundariesVersion: storedBoundaries.version,
    backfillId: null,
  };
  await firestore
    .batch()
    .set(firestore.doc(DISTRICT_INDEX_PATH), index)
    .set(firestore.doc(DISTRICT_BOUNDARIES_PATH), storedBoundaries)
    .commit();
}
