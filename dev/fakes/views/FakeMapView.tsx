import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapRegion, MapViewProps } from '../../../src/platform/views';
import GlyphButton from './GlyphButton';
import { LEFT_TO_RIGHT_STYLE } from './leftToRightStyle';
import MapBackground from './MapBackground';
import MapMarkerButton from './MapMarkerButton';
import MapPinIcon, { PIN_SIZE } from './MapPinIcon';
import { createMapProjection, type Point } from './mapProjection';
import { useDrag } from './useDrag';

const MAX_TAP_DISTANCE_PX = 6;

export default function FakeMapView({
  accessibilityLabel,
  region,
  isInteractive,
  serviceArea,
  pin,
  markers,
  onPinChange,
  onRegionChange,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 360, height: 360 });
  const [camera, setCamera] = useState(region);
  const { lat, lng, latDelta, lngDelta, moveId } = region;

  useEffect(
    () => setCamera({ lat, lng, latDelta, lngDelta }),
    [lat, lng, latDelta, lngDelta, moveId],
  );

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another screen covers reports an empty layout.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  function moveCamera(nextCamera: MapRegion): void {
    setCamera(nextCamera);
    onRegionChange?.(nextCamera);
  }

  function zoomCamera(factor: number): void {
    moveCamera({
      ...camera,
      latDelta: camera.latDelta / factor,
      lngDelta: camera.lngDelta / factor,
    });
  }

  function getPannedCamera(offset: Point): MapRegion {
    const center = {
      x: size.width / 2 - offset.x,
      y: size.height / 2 - offset.y,
    };
    return {
      ...camera,
      ...createMapProjection(camera, size).toCoordinates(center),
    };
  }

  const mapDrag = useDrag((offset, location) => {
    if (Math.hypot(offset.x, offset.y) > MAX_TAP_DISTANCE_PX) {
      moveCamera(getPannedCamera(offset));
    } else {
      onPinChange?.(createMapProjection(camera, size).toCoordinates(location));
    }
  });
  const projection = createMapProjection(getPannedCamera(mapDrag.offset), size);
  const pinPoint = pin && projection.toPoint(pin);
  const pinDrag = useDrag(({ x, y }) => {
    if (pinPoint) {
      onPinChange?.(
        projection.toCoordinates({ x: pinPoint.x + x, y: pinPoint.y + y }),
      );
    }
  });

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      onLayout={updateSize}
      style={[styles.map, LEFT_TO_RIGHT_STYLE]}
    >
      <View
        style={StyleSheet.absoluteFill}
        {...(isInteractive && mapDrag.responderProps)}
      >
        <MapBackground
          size={size}
          projection={projection}
          serviceArea={serviceArea}
        />
      </View>
      {markers?.map(marker => (
        <MapMarkerButton
          key={marker.id}
          marker={marker}
          point={projection.toPoint(marker.coordinates)}
        />
      ))}
      {pinPoint && (
        <View
          style={[
            styles.pin,
            {
              left: pinPoint.x + pinDrag.offset.x - PIN_SIZE / 2,
              top: pinPoint.y + pinDrag.offset.y - PIN_SIZE,
            },
          ]}
          {...(onPinChange && pinDrag.responderProps)}
        >
          <MapPinIcon color="#DC2626" />
        </View>
      )}
      {isInteractive && (
        <View style={styles.zoomButtons}>
          <GlyphButton
            glyph="plus"
            accessibilityLabel="Zoom in"
            onPress={() => zoomCamera(2)}
          />
          <GlyphButton
            glyph="minus"
            accessibilityLabel="Zoom out"
            onPress={() => zoomCamera(0.5)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  pin: { position: 'absolute' },
  zoomButtons: { position: 'absolute', top: 72, left: 14, gap: 6 },
});
