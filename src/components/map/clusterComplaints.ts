import Supercluster from 'supercluster';
import type { Complaint } from '../../../domain/complaints/complaint';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { MapRegion } from '../../platform/views';

/** Of a 512-unit viewport: about 55 dp on a phone, so that markers do not overlap. */
const CLUSTER_RADIUS = 72;
const MAX_ZOOM = 22;

export type MappedComplaint = Pick<
  Complaint,
  'id' | 'title' | 'status' | 'lat' | 'lng'
>;

export interface ComplaintCluster<Item> {
  coordinates: Coordinates;
  complaints: Item[];
}

/** Groups the complaints whose markers would overlap in `region`. */
export function clusterComplaints<Item extends MappedComplaint>(
  complaints: Item[],
  region: MapRegion,
): ComplaintCluster<Item>[] {
  const zoom = Math.min(
    MAX_ZOOM,
    Math.max(0, Math.floor(Math.log2(360 / region.lngDelta))),
  );
  const index = new Supercluster<Item>({
    radius: CLUSTER_RADIUS,
    minZoom: zoom,
    maxZoom: zoom,
  }).load(
    complaints.map(complaint => ({
      type: 'Feature',
      properties: complaint,
      geometry: { type: 'Point', coordinates: [complaint.lng, complaint.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties }) => ({
      coordinates: {
        lng: geometry.coordinates[0],
        lat: geometry.coordinates[1],
      },
      complaints:
        'cluster_id' in properties
          ? index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties)
          : [properties],
    }));
}
