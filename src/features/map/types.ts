import type {
  FilterSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-react-native';
import type { ReactElement, ReactNode } from 'react';

import type { Bounds, LatLon, Path } from '@core/model';
import type { IconName } from '@shared/components';
import type { PaletteColor } from '@shared/design';

export type MapCamera =
  | { kind: 'fit'; bounds: Bounds }
  | { kind: 'centre'; center: LatLon; zoom?: number }
  /** Track-up, with `center` low in the padded area. */
  | { kind: 'follow'; center: LatLon; bearingDeg: number; zoom?: number; glideMs: number };

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** How far other things cover each edge of the map. */
export type MapPadding = Partial<Insets>;

export interface MapPin extends LatLon {
  id: string;
  color: PaletteColor;
  icon?: IconName;
  number?: number;
  /** For screen readers. */
  label: string;
}

export interface MapLine {
  id: string;
  path: Path;
  color: PaletteColor;
}

/** With a course it is drawn as an arrow, without as a dot. */
export interface MapRider extends LatLon {
  courseDeg?: number | null;
}

export interface MapView {
  center: LatLon;
  bounds: Bounds;
}

export interface MapPose extends MapView {
  zoom: number;
  bearingDeg: number;
}

export interface CameraMove {
  center: [lon: number, lat: number];
  /** Left out, it stays as it is. */
  zoom?: number;
  bearing: number;
  padding: Insets;
  duration: number;
  isLinear: boolean;
}

/** The package exports no type for expressions; this is the one place where it names it alone. */
export type Expression = Exclude<Extract<FilterSpecification, ['!', unknown]>[1], boolean>;

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

export type AppLayer = WithoutSource<Extract<LayerSpecification, { type: 'line' | 'fill' | 'circle' }>> & {
  beforeId?: string;
};

// What the phone's map and the browser's each implement.

export interface MapSurfaceProps {
  mapStyle: StyleSpecification;
  /** The first is where the map opens; each new one is carried out. */
  move: CameraMove | null;
  onPress?: (place: LatLon) => void;
  onLongPress?: (place: LatLon) => void;
  onUserMove: () => void;
  onSettle: (pose: MapPose) => void;
  children: ReactNode;
}

export interface MapSourceProps {
  id: string;
  /** As text, because the phone's map would otherwise serialise it again on every render. */
  geoJson: string;
  layers: AppLayer[];
  /** Hears the `id` property of a tapped feature. */
  onPress?: (id: string) => void;
}

export const MARKER_RANK = { direction: 1, landmark: 2, pin: 3, rider: 4 } as const;

export interface MapMarkerProps {
  place: LatLon;
  /** Without one it is decoration. */
  label?: string;
  /** A higher one lies on top. */
  rank: keyof typeof MARKER_RANK;
  onPress?: () => void;
  children: ReactElement;
}
