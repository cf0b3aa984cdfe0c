import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import type { Coordinates } from '../../domain/geography/coordinates';
import type { ServiceArea } from '../../domain/geography/serviceArea';
import type { MapMarkerSymbol } from '../assets/MapMarkerArtwork';

/** The centre of a map and its visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface CameraRegion extends MapRegion {
  /** A new id moves the camera back to an unchanged region. */
  moveId?: string;
}

export interface MapMarker {
  /** It must change with the marker's appearance, because Android keeps the first bitmap. */
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Announced after the label. */
  description?: string;
  color: string;
  symbol: MapMarkerSymbol;
  onPress(): void;
}

/** The map fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /** The camera moves when these values change; the user can pan in between. */
  region: CameraRegion;
  /** False renders a static thumbnail. */
  isInteractive: boolean;
  serviceArea?: ServiceArea;
  pin?: Coordinates;
  pinAccessibilityLabel?: string;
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

/**
 * A transparent layer over the app. It appears while its screen is focused, once the modals
 * mounted before it have closed, except for those that contain it.
 */
export interface ModalProps {
  children: ReactNode;
  /** Called for Android's back button. */
  onRequestClose(): void;
}

export interface PlatformViews {
  DatePicker: ComponentType<DatePickerProps>;
  /** Pads its bottom by the height that the keyboard covers. */
  KeyboardAvoidingView: ComponentType<ViewProps>;
  /** Encloses the app, and tracks the keyboard for every `KeyboardAvoidingView`. */
  KeyboardProvider: ComponentType<{ children: ReactNode }>;
  MapView: ComponentType<MapViewProps>;
  Modal: ComponentType<ModalProps>;
  PhotoGallery: ComponentType<PhotoGalleryProps>;
  Skeleton: ComponentType<SkeletonProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
