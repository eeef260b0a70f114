import type { PoiCategory } from './place.types';
import type { LatLngEle, LatLon } from './route.types';

/** One position from the receiver. What it does not know is left out. */
export interface Fix extends LatLon {
  /** Seconds; on a real ride, since 1970. */
  t: number;
  speedMps?: number;
  courseDeg?: number;
  accuracyM?: number;
  altitudeM?: number;
}

export interface TrackPoint extends LatLngEle {
  /** Seconds, as in `Fix`. */
  t: number;
}

export type NavState = 'idle' | 'navigating' | 'paused' | 'offRoute' | 'rerouting' | 'finished';

export type TargetKind = 'destination' | 'loop' | 'start';

/** What a list shows of a ride, without its track. */
export interface RideSummary {
  id: string;
  routeId?: string;
  name: string;
  startedAt: string;
  endedAt: string;
  movingTimeS: number;
  distanceM: number;
  gainM: number;
  savedToHealth: boolean;
  isSimulated: boolean;
  /** POI ids. */
  medals: string[];
}

export interface Ride extends RideSummary {
  track: TrackPoint[];
  /** Indexes of the track points that follow a pause or an interruption. */
  gaps: number[];
  /** The places behind `medals`, kept because the POI cache expires. */
  medalPlaces: MedalPlace[];
}

export interface MedalPlace {
  id: string;
  category: PoiCategory;
  name?: string;
}
