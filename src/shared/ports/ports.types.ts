import type { Tile } from '@core/geometry';
import type {
  Address,
  Bounds,
  InstructionType,
  LatLon,
  Poi,
  PoiCategory,
  RideSummary,
  Route,
  RoutePoint,
  Side,
  WeatherPoint,
} from '@core/model';

export interface RouteOptions {
  signal?: AbortSignal;
  /** The rider's course at the first point. */
  headingDeg?: number;
  /** The middle points only shape a loop: they are no stops, and may lie far from any way. */
  isLoop?: boolean;
  /** Leaves out so many of the best alternatives. */
  skips?: number;
  /** Called before each request, repeats included. It may throw to end the attempt. */
  onRequest?: () => void;
  /** Hears of each route as it arrives. */
  onRoute?: (route: Route) => void;
  /** Hears of the failure that leaves fewer routes than were asked for. */
  onCutShort?: (error: unknown) => void;
}

export interface Router {
  /** Up to `alternatives` distinct routes, the best first. Rejects with a `Problem` if there is none. */
  route(
    points: RoutePoint[],
    profile: string,
    alternatives: number,
    options?: RouteOptions,
  ): Promise<Route[]>;
}

export interface Geocoder {
  search(text: string, options?: { near?: LatLon; signal?: AbortSignal }): Promise<Address[]>;
}

export interface PoiSource {
  fetch(bbox: Bounds, categories: readonly PoiCategory[], signal?: AbortSignal): Promise<Poi[]>;
}

export interface WeatherQuery extends LatLon {
  etaISO: string;
  bearingDeg: number;
}

export interface Weather {
  at(points: WeatherQuery[], signal?: AbortSignal): Promise<WeatherPoint[]>;
}

/** The bytes of a vector tile, for street names and junctions. */
export type TileSource = (tile: Tile, signal?: AbortSignal) => Promise<Uint8Array>;

export interface HealthStore {
  isAvailable(): Promise<boolean>;
  /** Asks for write access and tells whether the rider gave it. */
  requestAccess(): Promise<boolean>;
  /** Writing the same ride again leaves one workout. Rejects if nothing was written. */
  writeWorkout(ride: RideSummary): Promise<void>;
}

/** A ride as the system shows it, in the rider's language and units. */
export interface RideGlance {
  turn: { type: InstructionType; side: Side | null } | null;
  /** "200 m", or a state such as "Off route". */
  headline: string;
  /** "Turn left onto Landstrasse". */
  detail: string;
  distanceLeft: string;
  arrival: string;
}

export interface LiveStatus {
  /** Called at Start, in the foreground, where it may ask to notify. */
  begin(glance: RideGlance): Promise<void>;
  update(glance: RideGlance): Promise<void>;
  /** Also clears what a terminated app left behind. */
  end(): Promise<void>;
}

export interface Voice {
  /** An urgent text cuts off whatever is being said. */
  say(text: string, isUrgent: boolean): void;
  silence(): void;
}

export type Buzz = 'ahead' | 'turn' | 'warning' | 'arrive';

export interface Haptics {
  buzz(kind: Buzz): void;
}
