import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { MapMarker } from '../../../src/platform/views';
import MapPinIcon, { PIN_SIZE } from './MapPinIcon';
import type { Point } from './mapProjection';

interface MapMarkerButtonProps {
  marker: MapMarker;
  point: Point;
}

export default function MapMarkerButton({
  marker,
  point,
}: MapMarkerButtonProps): ReactElement {
  const isCluster = marker.clusterSize !== undefined;
  const position = {
    left: point.x - PIN_SIZE / 2,
    top: point.y - (isCluster ? PIN_SIZE / 2 : PIN_SIZE),
  };
  return (
    <Pressable
      role="button"
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => marker.onPress()}
      style={[styles.marker, position]}
    >
      {isCluster ? (
        <View style={[styles.cluster, { backgroundColor: marker.color }]}>
          <Text style={styles.clusterSize}>{marker.clusterSize}</Text>
        </View>
      ) : (
        <MapPinIcon color={marker.color} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  cluster: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PIN_SIZE / 2,
    borderWidth: 3,
    borderColor: '#FFFFFF',
  },
  clusterSize: {
    color: '#FFFFFF',
    fontFamily: 'IBMPlexSansArabic-Bold',
    fontSize: 15,
  },
});
