import type {ReactElement, Ref} from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type MapType = 'road' | 'satellite';

/** Keep the object stable while the marker is unchanged, so that it is not rendered again. */
export interface MapMarker {
  id: string;
  position: Coordinates;
  accessibilityLabel: string;
  /** Centred on `position`. */
  content: ReactElement;
  /** A phone draws `content` into a bitmap, and draws it again only when this key changes. */
  appearanceKey: string;
  zIndex?: number;
}

export interface MapPath {
  id: string;
  points: Coordinates[];
  color: string;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  zoomBy(levelCount: number): void;
  fitTo(points: Coordinates[], padding: MapPadding): void;
}

export interface MapViewProps {
  ref: Ref<MapCamera>;
  mapType: MapType;
  initialCentre: Coordinates;
  markers: MapMarker[];
  paths: MapPath[];
  /** Height covered by a sheet. The camera and the attribution stay above it. */
  bottomInset: number;
  /** The camera can be moved from this point on. */
  onReady: () => void;
  onMarkerPress?: (markerId: string) => void;
}
