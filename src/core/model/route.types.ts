export interface LatLon {
  lat: number;
  lon: number;
}

/** A missing height is unknown, not zero. */
export interface LatLngEle extends LatLon {
  ele?: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export interface Path<Point extends LatLon = LatLngEle> {
  points: Point[];
  /** Ascending indexes of the points that follow a gap. A gap has no length, gain or cue. */
  gaps: number[];
}

export interface RoutePoint extends LatLon {
  label: string;
  kind: 'start' | 'stop' | 'destination';
}

export interface Waypoint extends LatLon {
  name: string;
  desc?: string;
}

export type Side = 'left' | 'right';

export type InstructionType =
  'left' | 'right' | 'slight' | 'sharp' | 'straight' | 'keep' | 'uturn' | 'roundabout' | 'stop' | 'arrive';

export interface Instruction {
  /** Into the route's points. */
  index: number;
  type: InstructionType;
  /** For a roundabout, the way round it: 'right' is anticlockwise. */
  side: Side | null;
  /** Empty where none is known. For a stop, its label. */
  street: string;
  distanceFromStartM: number;
  /** A roundabout's exit, counted from 1. */
  exit?: number;
  /** The road itself turns, as at a hairpin. */
  isBend?: boolean;
}

export type ClimbCategory = '4' | '3' | '2' | '1' | 'HC';

export interface Climb {
  startIdx: number;
  endIdx: number;
  startM: number;
  lengthM: number;
  ascentM: number;
  avgGradePct: number;
  category: ClimbCategory;
}

/** One track of a tour. Both indexes belong to it. */
export interface Stage {
  name: string;
  startIdx: number;
  endIdx: number;
  distanceM: number;
  gainM: number;
}

export type RouteSource = 'planned' | 'gpx' | 'discovered' | 'demo' | 'roundtrip';

export interface RouteStamp {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** What a list shows of a route, without its geometry. */
export interface RouteSummary extends RouteStamp {
  name: string;
  source: RouteSource;
  profile: string;
  distanceM: number;
  gainM: number;
  durationS: number;
  hasElevation: boolean;
}

/** Never changed in place: measurements are cached by the identity of `points`. */
export interface Route extends RouteSummary, Path {
  waypoints: Waypoint[];
  /** Start, stops and destination as the rider set them. Empty for a line that was not planned. */
  vias: RoutePoint[];
  /** In riding order. The last is 'arrive'; each stop in `vias` has one 'stop', in the same order. */
  instructions: Instruction[];
  cueSource: 'router' | 'shape';
  /** Tiles have given the cues their street names and, for shape cues, their junctions. */
  isRefined: boolean;
  climbs: Climb[];
  /** Empty unless the route has several. */
  stages: Stage[];
  /** Its points are too far apart to trace a road. */
  isCoarse: boolean;
  /** The profile that the rider chose, where the router lacked it. */
  missingProfile?: string;
}

export type VariantKey = 'A' | 'B' | 'C';

export interface Variant {
  key: VariantKey;
  route: Route;
  roundTripDistanceKm?: number;
  bearingDeg?: number;
}

export interface Address extends LatLon {
  label: string;
}
