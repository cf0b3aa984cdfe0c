import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import type { Circle } from '../../../domain/geography/circle';
import { COMPLAINT_STATUS_APPEARANCE } from '../../components/complaints/ComplaintStatusChip';
import InlineNotice from '../../components/feedback/InlineNotice';
import LocateButton from '../../components/map/LocateButton';
import {
  getEnclosingCircle,
  getRegionAround,
} from '../../components/map/mapRegions';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useErrorText } from '../../hooks/useErrorText';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { MapMarker, MapRegion } from '../../platform/views';
import { createNearbyComplaintsSource } from '../../services/nearbyComplaintService';
import type { PublicComplaintFilter } from '../../services/publicComplaintService';
import { colors, tones } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { clusterComplaints, type ComplaintCluster } from './clusterComplaints';
import SelectedComplaintsPanel from './SelectedComplaintsPanel';

/** About 200 m. Below it a cluster lists its complaints, because zooming may never separate them. */
const MIN_ZOOMABLE_LNG_DELTA = 0.002;
const ZOOM_FACTOR = 3;

interface PublicComplaintMapProps {
  filter: PublicComplaintFilter;
  /** When null, the map loads the complaints of its visible region. */
  nearbyCircle: Circle | null;
  visibleRegion: MapRegion;
  onRegionChange(region: MapRegion): void;
}

export default function PublicComplaintMap({
  filter,
  nearbyCircle,
  visibleRegion,
  onRegionChange,
}: PublicComplaintMapProps): ReactNode {
  const { t } = useLocale();
  const { firebase, views } = useDependencies();
  const { describeError } = useErrorText();
  const [cameraRegion, setCameraRegion] = useState(visibleRegion);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const { locateDevice, isLocating, failure } = useDevicePosition(position =>
    moveCamera(getRegionAround(position, 'district')),
  );
  const { value, error, refresh } = useRemoteValue(
    createNearbyComplaintsSource(
      firebase,
      nearbyCircle ?? getEnclosingCircle(visibleRegion),
      filter,
    ),
  );

  // The previous markers stay while another region loads.
  const [complaints, setComplaints] = useState<PublicComplaint[]>([]);
  if (value && value.items !== complaints) {
    setComplaints(value.items);
  }
  const clusters = useMemo(
    () => clusterComplaints(complaints, visibleRegion),
    [complaints, visibleRegion],
  );

  function moveCamera(region: MapRegion): void {
    setCameraRegion(region);
    onRegionChange(region);
  }

  function openCluster(cluster: ComplaintCluster): void {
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

  function buildMarker(cluster: ComplaintCluster): MapMarker {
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

  return (
    <View style={styles.container}>
      <views.MapView
        accessibilityLabel={t('publicComplaints.map')}
        region={cameraRegion}
        isInteractive
        markers={clusters.map(buildMarker)}
        onRegionChange={onRegionChange}
      />
      <LocateButton isLocating={isLocating} onPress={locateDevice} />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        {failure && (
          <InlineNotice text={t('publicComplaints.positionUnavailable')} />
        )}
        {error !== null && (
          <InlineNotice
            tone="danger"
            text={describeError(error)}
            actions={[{ label: t('common.retry'), onPress: refresh }]}
          />
        )}
        {value?.isTruncated && (
          <InlineNotice
            text={t(
              nearbyCircle
                ? 'publicComplaints.truncatedList'
                : 'publicComplaints.truncatedMap',
            )}
          />
        )}
        {value?.items.length === 0 && !value.isTruncated && (
          <InlineNotice text={t('publicComplaints.noneInArea')} />
        )}
        <SelectedComplaintsPanel
          complaints={complaints.filter(({ id }) => selectedIds.includes(id))}
          onClose={() => setSelectedIds([])}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, marginTop: spacing.sm },
  overlay: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
