import { type Heights, heightsOf } from '@core/elevation';
import { distanceBetween, firstBeyond, type Line, measure, passesNear } from '@core/geometry';
import type { Job } from '@core/job';
import { ARRIVAL, type Route, type Waypoint } from '@core/model';
import { isClosed, type StopMark, stopMarksOf } from '@core/reroute';

const WAYPOINT_REACH_M = 300;
const GAP_EDGE_M = 20;
/** A recording often ends in a tangle where its rider stood; no more than this counts as one. */
const LONGEST_TANGLE_M = 1000;

/** A route with all that guidance looks up, worked out once so that a fix costs the same on any route. */
export interface Guide {
  route: Route;
  line: Line;
  heights: Heights;
  isClosed: boolean;
  /** From here on the line stays within arrival distance of its end. */
  homeFromM: number;
  stops: StopMark[];
  /** In riding order, once for each time that the line passes. */
  waypoints: { waypoint: Waypoint; atM: number }[];
  gaps: { index: number; atM: number; acrossM: number }[];
}

const guides = new WeakMap<Route, Guide>();

function homeFrom({ points, alongM, lengthM }: Line): number {
  const end = points[points.length - 1];
  const isHome = (index: number): boolean =>
    lengthM - alongM[index] < LONGEST_TANGLE_M && distanceBetween(points[index], end) <= ARRIVAL.withinM;
  let first = points.length - 1;
  while (first > 0 && isHome(first - 1)) first--;
  return alongM[first] - (ARRIVAL.withinM - distanceBetween(points[first], end));
}

export function* guideOf(route: Route): Job<Guide> {
  const known = guides.get(route);
  if (known) return known;
  const line = yield* measure(route);
  const waypoints: Guide['waypoints'] = [];
  for (const waypoint of route.waypoints) {
    for (const { alongM } of passesNear(line, waypoint, WAYPOINT_REACH_M)) {
      waypoints.push({ waypoint, atM: alongM });
    }
    yield;
  }
  const guide = {
    route,
    line,
    heights: yield* heightsOf(line),
    isClosed: isClosed(route),
    homeFromM: homeFrom(line),
    stops: stopMarksOf(route),
    waypoints: waypoints.sort((a, b) => a.atM - b.atM),
    gaps: route.gaps.map((index) => ({
      index,
      atM: line.alongM[index],
      acrossM: distanceBetween(route.points[index - 1], route.points[index]),
    })),
  };
  guides.set(route, guide);
  return guide;
}

/** The next gap, which stays so for a few metres in case the progress has run over its edge. */
export const gapNear = ({ gaps }: Guide, progressM: number): Guide['gaps'][number] | undefined =>
  gaps[firstBeyond(gaps, progressM - GAP_EDGE_M, ({ atM }) => atM)];
