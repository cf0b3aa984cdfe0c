import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../domain/geography/serviceArea';
import { useDistricts, usePinDistrictId } from '../../hooks/useDistricts';
import { useGovernorate } from '../../hooks/useGovernorate';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import FontScaleLimit from '../FontScaleLimit';
import MetadataItem from '../MetadataItem';

interface PinDistrictProps {
  pin: Coordinates | null;
  /** Floats in a corner of the map that contains it. */
  isMapOverlay?: boolean;
}

/** Names the district of a pin that is not submitted yet. A pin outside the service area has none. */
export default function PinDistrict({
  pin,
  isMapOverlay = false,
}: PinDistrictProps): ReactNode {
  const { districtTerm, getDistrictName } = useDistricts();
  const serviceAreaJson = useGovernorate().settings?.serviceArea;
  const serviceArea = useMemo(
    () => (serviceAreaJson ? parseStoredServiceArea(serviceAreaJson) : null),
    [serviceAreaJson],
  );
  const isInside = pin && serviceArea && isInsideServiceArea(pin, serviceArea);
  const name = getDistrictName(usePinDistrictId(isInside ? pin : null));
  if (!name) {
    return null;
  }
  const label = (
    <MetadataItem
      icon="map-outline"
      color="textPrimary"
      text={`${districtTerm}: ${name}`}
      numberOfLines={isMapOverlay ? 1 : undefined}
    />
  );
  return isMapOverlay ? (
    <View style={styles.overlay}>
      <FontScaleLimit>{label}</FontScaleLimit>
    </View>
  ) : (
    label
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    start: spacing.lg,
    maxWidth: '70%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
