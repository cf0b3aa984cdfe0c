import Supercluster from 'supercluster';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import type { Coordinates } from '../../../domain/geography/coordinates';
import type { MapRegion } from '../../platform/views';

/** Of a 512-unit viewport: about 55 dp on a phone, so that markers do not overlap. */
const CLUSTER_RADIUS = 72;
const MAX_ZOOM = 22;

export interface ComplaintCluster {
  coordinates: Coordinates;
  complaints: PublicComplaint[];
}

/** Groups the complaints whose markers would overlap in `region`. */
export function clusterComplaints(
  complaints: PublicComplaint[],
  region: MapRegion,
): ComplaintCluster[] {
  const zoom = Math.min(
    MAX_ZOOM,
    Math.max(0, Math.floor(Math.log2(360 / region.lngDelta))),
  );
  const index = new Supercluster<PublicComplaint>({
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
