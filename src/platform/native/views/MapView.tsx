import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import { colors } from '../../../theme/colors';
import type { MapViewProps } from '../../views';
import {
  convertFromLatLng,
  convertFromNativeRegion,
  convertToLatLng,
  convertToNativeRegion,
} from './mapGeometry';
import MapMarkerView from './MapMarkerView';
import ServiceAreaOutline from './ServiceAreaOutline';

interface CoordinateEvent {
  nativeEvent: { coordinate: LatLng; action?: string };
}

export default function MapView({
  accessibilityLabel,
  region,
  isInteractive,
  serviceArea,
  pin,
  pinAccessibilityLabel,
  markers,
  onPinChange,
  onRegionChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat, lng, latDelta, lngDelta, moveId } = region;

  useEffect(() => {
    // The native map discards camera commands until it is ready.
    if (isMapReady) {
      mapRef.current?.animateToRegion(
        convertToNativeRegion({ lat, lng, latDelta, lngDelta }),
      );
    }
  }, [isMapReady, lat, lng, latDelta, lngDelta, moveId]);

  function movePin({ nativeEvent }: CoordinateEvent): void {
    // A marker press also reaches the map's onPress.
    if (nativeEvent.action !== 'marker-press') {
      onPinChange?.(convertFromLatLng(nativeEvent.coordinate));
    }
  }

  return (
    <View
      pointerEvents={isInteractive ? 'auto' : 'none'}
      style={styles.container}
    >
      <NativeMapView
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        initialRegion={convertToNativeRegion(region)}
        liteMode={!isInteractive}
        moveOnMarkerPress={false}
        onMapReady={() => setIsMapReady(true)}
        onPoiClick={movePin}
        onPress={movePin}
        onRegionChangeComplete={nativeRegion =>
          onRegionChange?.(convertFromNativeRegion(nativeRegion))
        }
        pitchEnabled={false}
        provider={PROVIDER_GOOGLE}
        rotateEnabled={false}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
        userInterfaceStyle="light"
      >
        {serviceArea && <ServiceAreaOutline serviceArea={serviceArea} />}
        {markers?.map(marker => (
          <MapMarkerView key={marker.id} marker={marker} />
        ))}
        {pin && (
          <Marker
            coordinate={convertToLatLng(pin)}
            draggable={onPinChange !== undefined}
            onDragEnd={movePin}
            pinColor={colors.mapMarker}
            title={pinAccessibilityLabel}
          />
        )}
      </NativeMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, direction: 'ltr' },
});
