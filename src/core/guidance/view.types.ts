import type { Instruction, LatLon, NavState, Route, RoutePoint, TargetKind, Waypoint } from '@core/model';

export interface Rider extends LatLon {
  courseDeg?: number;
}

export interface WayBack {
  /** The rider has left the line, has yet to reach it, or is crossing one of its gaps. */
  cause: 'left' | 'away' | 'gap';
  point: LatLon;
  distanceM: number;
  /** From the rider to the point, clockwise from north. */
  bearingDeg: number;
}

/** All that a screen shows of a ride. */
export interface GuidanceView {
  /** An auto-pause is 'paused' too. Arrival is not 'finished': recording goes on. */
  state: NavState;
  /** The line being followed. After a reroute it begins where the rider then was. */
  route: Route;
  targetKind: TargetKind;
  /** The time of the latest fix, which is null, like `rider`, until one has come. */
  t: number | null;
  /** Drawn on the line while the rider is close to it. */
  rider: Rider | null;
  speedMps: number;
  progressM: number;
  leftM: number;
  /** At the rider's own pace. */
  leftS: number;
  /** Null after arrival, and for a rider who has yet to reach the line. */
  next: { instruction: Instruction; inM: number } | null;
  /** The instruction after `next`, when it is close behind it. */
  following: Instruction | null;
  /** Set while off route, and from the first fix of a ride that starts away from the line. */
  wayBack: WayBack | null;
  isWrongWay: boolean;
  isWeakSignal: boolean;
  isAutoPaused: boolean;
  hasArrived: boolean;
  /** The stops still to come, then the destination. */
  pointsAhead: RoutePoint[];
  nextWaypoint: { waypoint: Waypoint; inM: number } | null;
  /** A break in the line within the next two kilometres, and how far it is across. */
  gapAhead: { inM: number; acrossM: number } | null;
  distanceM: number;
  movingTimeS: number;
}
