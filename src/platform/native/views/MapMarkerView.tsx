import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { colors } from '../../../theme/colors';
import { typography } from '../../../theme/typography';
import type { MapMarker } from '../../views';
import { convertToLatLng } from './mapGeometry';

const CLUSTER_DIAMETER = 48;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapMarkerViewProps {
  marker: MapMarker;
}

export default function MapMarkerView({
  marker,
}: MapMarkerViewProps): ReactElement {
  const commonProps = {
    accessibilityLabel: marker.accessibilityLabel,
    coordinate: convertToLatLng(marker.coordinates),
    onPress: (): void => marker.onPress(),
  };
  if (marker.clusterSize === undefined) {
    return <Marker {...commonProps} pinColor={marker.color} />;
  }
  return (
    <Marker {...commonProps} anchor={CENTER_ANCHOR}>
      <View style={[styles.cluster, { borderColor: marker.color }]}>
        <Text allowFontScaling={false} style={styles.clusterSize}>
          {marker.clusterSize}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  cluster: {
    width: CLUSTER_DIAMETER,
    height: CLUSTER_DIAMETER,
    borderRadius: CLUSTER_DIAMETER / 2,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  clusterSize: { ...typography.label, color: colors.textPrimary },
});
