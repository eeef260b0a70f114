import type { GuidanceView } from '@core/guidance';
import type { Job } from '@core/job';
import type { Address, Fix, Path, Route, RoutePoint, RouteStamp, Settings, TrackPoint } from '@core/model';
import type { Haptics, Router, Voice } from '@shared/ports';

export interface RideView extends GuidanceView {
  /** "Routing unavailable" and its cause, until a request succeeds or is no longer needed. Offer Retry. */
  routingError: string | null;
}

/** What happened, for logs and for `bike replay`. */
export type RideEvent =
  | { type: 'cue'; text: string; turnsAtM: number[] }
  | { type: 'offRoute' | 'backOnRoute' | 'wrongWay' | 'rerouted' | 'arrive' | 'finished' }
  /** Worth a toast: a skipped stop, how far it is to rejoin. */
  | { type: 'notice'; text: string };

export interface RideChange {
  events: RideEvent[];
  /** The fixes that were taken in, also while paused, in the ride's time. */
  fixes: Fix[];
}

/** Plain JSON of a few hundred bytes. With the route of its time and the track, it brings a ride back. */
export type RideSnapshot = Record<string, unknown>;

export interface RideRunnerDeps {
  router: Router;
  voice: Voice;
  haptics: Haptics;
  settings: () => Settings;
  isOnline: () => boolean;
  stamp: () => RouteStamp;
  /** Gives a rerouted line its street names. The ride does not wait for it. */
  refine?: (route: Route, signal: AbortSignal) => Promise<Route>;
  /** Runs the splicing of a long route; at once if left out. */
  runJob?: <Result>(job: Job<Result>) => Promise<Result>;
  /** Called once for each batch of fixes, command or reply. It must not reject. */
  onChange: (view: RideView, change: RideChange) => void | Promise<void>;
}

export interface RideStart {
  route: Route;
  /** Its fixes may run faster than the clock, so they do not time requests out. */
  isSimulated?: boolean;
  /** From the journal. `route` is then the one that was being followed. */
  resume?: { snapshot: RideSnapshot; track: Path<TrackPoint> };
}

/**
 * Every method takes effect before it returns. A promise only tells when `onChange`, and any routing request
 * that the call began, have ended: do not hold later fixes back for it. None rejects.
 */
export interface RideRunner {
  view(): RideView;
  snapshot(): RideSnapshot;
  /** The runner's own arrays, which only grow. */
  track(): Path<TrackPoint>;
  /** On a real ride, pass the clock as `nowS`, so that late fixes stay silent and wrong stamps show. */
  feed(fixes: readonly Fix[], nowS?: number): Promise<void>;
  /** Lets time pass without a fix: a lost signal, a request's deadline, the end after arrival. */
  tick(nowS: number): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Ends in the state 'finished', after which nothing runs. */
  stop(): Promise<void>;
  /** Repeats the request that failed. */
  retry(): Promise<void>;
  /** Stops, then the destination, as in `view.pointsAhead`. */
  changeStops(points: RoutePoint[]): Promise<void>;
  /** A stop at the pass `alongM`, or else where the line comes nearest; on a loop or a track, a side trip that keeps the line. */
  addVia(place: Address, alongM?: number): Promise<void>;
  skipStop(): Promise<void>;
  /** Offline, it retraces the ridden track. */
  backToStart(): Promise<void>;
  connectionChanged(): Promise<void>;
  /** Takes the instructions of a refined copy of the route, and ignores any other route. */
  takeRefined(route: Route): Promise<void>;
}

export type CreateRideRunner = (deps: RideRunnerDeps, start: RideStart) => RideRunner;
