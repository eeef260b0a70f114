import type { MedalPlace, Path, Route, TrackPoint } from '@core/model';

import type { RideSnapshot } from './services/rideRunner.types';

/** 'interrupted': the app was killed during a ride. 'summary': a ride has ended and is not saved yet. */
export type RideStatus = 'idle' | 'riding' | 'interrupted' | 'summary';

/** What is known of a ride besides its line and its track. */
export interface RideNotes {
  id: string;
  name: string;
  routeId?: string;
  isSimulated: boolean;
  isFinished: boolean;
  /** The clock at Start, and when these notes were taken. */
  startedAtS: number;
  notedAtS: number;
  distanceM: number;
  movingTimeS: number;
  medalPlaces: MedalPlace[];
}

/** A ride at one moment. Without route and snapshot it can be saved, but not resumed. */
export interface RideRecord {
  notes: RideNotes;
  track: Path<TrackPoint>;
  guidance: { route: Route; snapshot: RideSnapshot } | null;
}

/** What can lie over the riding screen. 'home' and 'stop' ask before they act. */
export type Panel = 'menu' | 'weather' | 'places' | 'stops' | 'home' | 'stop';
