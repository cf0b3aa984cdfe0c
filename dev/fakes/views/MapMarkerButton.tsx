import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import MapMarkerArtwork, {
  MAP_MARKER_DIAMETER,
} from '../../../src/assets/MapMarkerArtwork';
import type { MapMarker } from '../../../src/platform/views';
import type { Point } from './mapProjection';

interface MapMarkerButtonProps {
  marker: MapMarker;
  point: Point;
}

export default function MapMarkerButton({
  marker,
  point,
}: MapMarkerButtonProps): ReactElement {
  const position = {
    left: point.x - MAP_MARKER_DIAMETER / 2,
    top: point.y - MAP_MARKER_DIAMETER / 2,
  };
  return (
    <Pressable
      role="button"
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityHint={marker.description}
      onPress={() => marker.onPress()}
      style={[styles.marker, position]}
    >
      <MapMarkerArtwork color={marker.color} symbol={marker.symbol} />
    </Pressable>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
