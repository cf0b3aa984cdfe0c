import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PublicComplaint } from '../../../domain/complaints/publicComplaint';
import type { Circle } from '../../../domain/geography/circle';
import InlineNotice from '../../components/feedback/InlineNotice';
import LocateButton from '../../components/map/LocateButton';
import {
  getEnclosingCircle,
  getRegionAround,
} from '../../components/map/mapRegions';
import SelectedComplaintsPanel from '../../components/map/SelectedComplaintsPanel';
import { useComplaintMarkers } from '../../components/map/useComplaintMarkers';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useErrorText } from '../../hooks/useErrorText';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { MapRegion } from '../../platform/views';
import { createNearbyComplaintsSource } from '../../services/nearbyComplaintService';
import type { PublicComplaintFilter } from '../../services/publicComplaintFilter';
import { spacing } from '../../theme/metrics';
import PublicComplaintCard from './PublicComplaintCard';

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
  const {
    markers,
    cameraRegion,
    selectedComplaints,
    moveCamera,
    clearSelection,
  } = useComplaintMarkers(complaints, visibleRegion, onRegionChange);
  const { locateDevice, isLocating, failure } = useDevicePosition(position =>
    moveCamera(getRegionAround(position, 'district')),
  );

  return (
    <View style={styles.container}>
      <views.MapView
        accessibilityLabel={t('publicComplaints.map')}
        region={cameraRegion}
        isInteractive
        markers={markers}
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
          complaints={selectedComplaints}
          renderComplaint={complaint => (
            <PublicComplaintCard item={complaint} />
          )}
          onClose={clearSelection}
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
