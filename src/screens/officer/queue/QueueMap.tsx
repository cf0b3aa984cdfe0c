import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Complaint } from '../../../../domain/complaints/complaint';
import AppText from '../../../components/AppText';
import InlineNotice from '../../../components/feedback/InlineNotice';
import FontScaleLimit from '../../../components/FontScaleLimit';
import { getRegionAroundAll } from '../../../components/map/mapRegions';
import SelectedComplaintsPanel from '../../../components/map/SelectedComplaintsPanel';
import { useComplaintMarkers } from '../../../components/map/useComplaintMarkers';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import type { QueueQuery } from '../../../services/queueQuery';
import { radii, shadows, spacing } from '../../../theme/metrics';
import { appendCount } from './appendCount';
import QueueRow from './QueueRow';
import { useQueueLabels } from './useQueueLabels';

export const MAX_MAP_COMPLAINT_COUNT = 250;

interface QueueMapProps {
  queueQuery: QueueQuery;
  /** At least one. */
  complaints: Complaint[];
}

export default function QueueMap({
  queueQuery,
  complaints,
}: QueueMapProps): ReactNode {
  const { t } = useLocale();
  const { views } = useDependencies();
  const { filterLabels, getViewLabel } = useQueueLabels(queueQuery);
  const mappedComplaints = useMemo(
    () => complaints.slice(0, MAX_MAP_COMPLAINT_COUNT),
    [complaints],
  );
  const [visibleRegion, setVisibleRegion] = useState(() =>
    getRegionAroundAll(mappedComplaints),
  );
  const { cameraRegion, markers, selectedComplaints, clearSelection } =
    useComplaintMarkers(mappedComplaints, visibleRegion, setVisibleRegion);
  const isTruncated = complaints.length > MAX_MAP_COMPLAINT_COUNT;
  const viewLabel = appendCount(
    getViewLabel(queueQuery.view),
    isTruncated ? undefined : complaints.length,
  );
  return (
    <FontScaleLimit>
      <AppText variant="label" style={styles.summary}>
        {[viewLabel, ...filterLabels].join(' · ')}
      </AppText>
      <View style={styles.map}>
        <views.MapView
          accessibilityLabel={t('queue.mapLabel')}
          region={cameraRegion}
          isInteractive
          markers={markers}
          onRegionChange={setVisibleRegion}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {isTruncated && (
            <InlineNotice
              text={t('queue.mapTruncated', {
                maxCount: MAX_MAP_COMPLAINT_COUNT,
              })}
            />
          )}
          <SelectedComplaintsPanel
            complaints={selectedComplaints}
            renderComplaint={complaint => (
              <View style={styles.card}>
                <QueueRow item={complaint} />
              </View>
            )}
            onClose={clearSelection}
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  map: { flex: 1 },
  overlay: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
});
