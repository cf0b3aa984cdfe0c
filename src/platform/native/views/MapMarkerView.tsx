import type { ReactElement } from 'react';
import { Marker } from 'react-native-maps';
import MapMarkerArtwork from '../../../assets/MapMarkerArtwork';
import type { MapMarker } from '../../views';
import { convertToLatLng } from './mapGeometry';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface MapMarkerViewProps {
  marker: MapMarker;
}

/** Android keeps only the hue of `pinColor`, and the Maps SDK gives screen readers only `title` and `description`. */
export default function MapMarkerView({
  marker,
}: MapMarkerViewProps): ReactElement {
  return (
    <Marker
      anchor={CENTER_ANCHOR}
      coordinate={convertToLatLng(marker.coordinates)}
      description={marker.description}
      onPress={() => marker.onPress()}
      title={marker.accessibilityLabel}
    >
      <MapMarkerArtwork color={marker.color} symbol={marker.symbol} />
    </Marker>
  );
}
