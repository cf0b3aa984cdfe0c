import { useMemo, useState } from 'react';
import { useLocale } from '../../i18n/useLocale';
import type { CameraRegion, MapMarker, MapRegion } from '../../platform/views';
import { colors, tones } from '../../theme/colors';
import { createUniqueId } from '../../utils/createUniqueId';
import { COMPLAINT_STATUS_APPEARANCE } from '../complaints/ComplaintStatusChip';
import {
  clusterComplaints,
  type ComplaintCluster,
  type MappedComplaint,
} from './clusterComplaints';

/** About 200 m. Below it a cluster lists its complaints, because zooming may never separate them. */
const MIN_ZOOMABLE_LNG_DELTA = 0.002;
const ZOOM_FACTOR = 3;

interface ComplaintMarkers<Item> {
  markers: MapMarker[];
  cameraRegion: CameraRegion;
  /** Those of the pressed marker. */
  selectedComplaints: Item[];
  moveCamera(region: MapRegion): void;
  clearSelection(): void;
}

/** Clusters `complaints` for a map. Pressing a cluster zooms in. */
export function useComplaintMarkers<Item extends MappedComplaint>(
  complaints: Item[],
  visibleRegion: MapRegion,
  onRegionChange: (region: MapRegion) => void,
): ComplaintMarkers<Item> {
  const { t } = useLocale();
  const [cameraRegion, setCameraRegion] = useState<CameraRegion>(visibleRegion);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const clusters = useMemo(
    () => clusterComplaints(complaints, visibleRegion),
    [complaints, visibleRegion],
  );

  function moveCamera(region: MapRegion): void {
    setCameraRegion({ ...region, moveId: createUniqueId() });
    onRegionChange(region);
  }

  function openCluster(cluster: ComplaintCluster<Item>): void {
    const { latDelta, lngDelta } = visibleRegion;
    if (cluster.complaints.length > 1 && lngDelta > MIN_ZOOMABLE_LNG_DELTA) {
      moveCamera({
        ...cluster.coordinates,
        latDelta: latDelta / ZOOM_FACTOR,
        lngDelta: lngDelta / ZOOM_FACTOR,
      });
    } else {
      setSelectedIds(cluster.complaints.map(complaint => complaint.id));
    }
  }

  function buildMarker(cluster: ComplaintCluster<Item>): MapMarker {
    const [{ id, title, status }] = cluster.complaints;
    const count = cluster.complaints.length;
    const { icon, tone } = COMPLAINT_STATUS_APPEARANCE[status];
    const marker = {
      id: `${id}-${status}-${count}`,
      coordinates: cluster.coordinates,
      onPress: () => openCluster(cluster),
    };
    return count === 1
      ? {
          ...marker,
          accessibilityLabel: title,
          description: t(`complaints.status.${status}`),
          color: colors[tones[tone].text],
          symbol: { icon },
        }
      : {
          ...marker,
          accessibilityLabel: t('publicComplaints.complaintCount', { count }),
          color: colors.surfaceInverse,
          symbol: { clusterSize: count },
        };
  }

  return {
    markers: clusters.map(buildMarker),
    cameraRegion,
    selectedComplaints: complaints.filter(({ id }) => selectedIds.includes(id)),
    moveCamera,
    clearSelection: () => setSelectedIds([]),
  };
}
