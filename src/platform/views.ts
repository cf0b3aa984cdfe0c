import type { ComponentType, ReactElement } from 'react';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { ServiceArea } from '../../domain/geography/serviceArea';

/** The centre of a map and its visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  color: string;
  /** When set, the marker is drawn as a circle with this number. */
  clusterSize?: number;
  onPress(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The camera moves when these values change; the user can pan in between. */
  region: MapRegion;
  /** False renders a static thumbnail. */
  isInteractive: boolean;
  serviceArea?: ServiceArea;
  pin?: Coordinates;
  markers?: MapMarker[];
  /** When set, dragging the pin or tapping the map moves the pin. */
  onPinChange?(coordinates: Coordinates): void;
  /** Called when the camera stops moving. */
  onRegionChange?(region: MapRegion): void;
}

/** A zoomable pager that fills its parent. */
export interface PhotoGalleryProps {
  uris: string[];
  initialIndex: number;
  onIndexChange(index: number): void;
  onClose(): void;
}

/** A player with system controls that fills its parent. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  onError(): void;
}

/** An inline picker. Dates are in the device's time zone. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  accessibilityLabel: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

export interface SkeletonProps {
  backgroundColor: string;
  highlightColor: string;
  /** A tree of plain `View` elements. Each leaf has a size and `backgroundColor`. */
  children: ReactElement;
}

export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PhotoGallery: ComponentType<PhotoGalleryProps>;
  Skeleton: ComponentType<SkeletonProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
