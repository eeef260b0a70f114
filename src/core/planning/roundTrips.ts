import { bearingBetween, lineOf, moveBy, pointAt, turnBetween } from '@core/geometry';
import type { Job } from '@core/job';
import {
  type LatLon,
  type Path,
  Problem,
  type ProblemCode,
  ROUND_TRIP,
  type Route,
  ROUTING,
} from '@core/model';

import { isNearDuplicate, retracedShare } from './overlap';
import { type Attempt, nextTriangle, type Triangle } from './triangles';

/** A loop that rides more of its length twice is offered only when nothing rounder turns up. */
const MAX_RETRACED = 0.3;
const MIN_APART_DEG = 60;
const HEADING_SAMPLES = 24;

/** These tell of the generated points, so other points may do. */
const BAD_LUCK: ProblemCode[] = [
  'routing.stopNotMapped',
  'routing.noData',
  'routing.notConnected',
  'routing.noLoop',
  'routing.tooLong',
];

interface RoundTrip {
  route: Route;
  bearingDeg: number;
}

export interface RoundTripSearch {
  start: LatLon;
  lengthM: number;
  firstBearingDeg: number;
  /** Routes from the start through the corners and back. Calls `spend` before each request. */
  routeThrough: (corners: LatLon[], spend: () => void) => Promise<Route>;
  run: <Result>(job: Job<Result>) => Promise<Result>;
  onFound: (trip: RoundTrip) => void;
}

interface Direction {
  bearingDeg: number;
  attempts: Attempt[];
  isDone: boolean;
  /** The roundest loop of the right length that was not good enough. */
  reserve?: RoundTrip & { retraced: number };
}

const cornersOf = (start: LatLon, { bearingDeg, halfAngleDeg, reachM }: Triangle): LatLon[] =>
  [-halfAngleDeg, halfAngleDeg].map((asideDeg) => moveBy(start, reachM, bearingDeg + asideDeg));

/** Where a loop really lies, which a coast or a ridge can make quite different from where it was aimed. */
export function headingOfLoop(loop: Path): number {
  const line = lineOf(loop);
  const [start] = line.points;
  const middle = { ...start };
  for (let sample = 0; sample < HEADING_SAMPLES; sample++) {
    const { lat, lon } = pointAt(line, (line.lengthM * (sample + 0.5)) / HEADING_SAMPLES);
    middle.lat += (lat - start.lat) / HEADING_SAMPLES;
    middle.lon += turnBetween(start.lon, lon) / HEADING_SAMPLES;
  }
  return bearingBetween(start, middle);
}

/**
 * Seeks one loop of about the wanted length in each of three directions, within a fixed number of requests.
 * Resolves with the failure that cut the search short, if one did, and rejects if it found nothing.
 */
export async function findRoundTrips(search: RoundTripSearch): Promise<unknown> {
  const { start, lengthM, routeThrough, run } = search;
  const directions = Array.from({ length: ROUTING.alternatives }, (_, index): Direction => ({
    bearingDeg: search.firstBearingDeg + index * ROUND_TRIP.apartDeg,
    attempts: [],
    isDone: false,
  }));
  const found: Route[] = [];
  const exhausted = new Problem('routing.noLoop');
  let requests = 0;

  function spend(): void {
    if (requests === ROUND_TRIP.maxRequests) throw exhausted;
    requests++;
  }

  async function offerIfDistinct(direction: Direction, { route, bearingDeg }: RoundTrip): Promise<void> {
    const isBeside = (other: Route): boolean =>
      Math.abs(turnBetween(headingOfLoop(other), headingOfLoop(route))) < MIN_APART_DEG;
    if (found.some(isBeside) || (await run(isNearDuplicate(route, found)))) return;
    direction.isDone = true;
    found.push(route);
    search.onFound({ route, bearingDeg: (bearingDeg + 360) % 360 });
  }

  async function attempt(direction: Direction): Promise<void> {
    const others = directions.flatMap(({ attempts }) => attempts);
    const triangle = nextTriangle(direction.bearingDeg, lengthM, direction.attempts, others);
    const route = await routeThrough(cornersOf(start, triangle), spend).catch((error: unknown) => {
      if (error instanceof Problem && BAD_LUCK.includes(error.code)) return undefined;
      throw error;
    });
    direction.attempts.push({ ...triangle, lengthM: route?.distanceM });
    if (!route || Math.abs(route.distanceM / lengthM - 1) > ROUND_TRIP.tolerance) return;
    if (Math.abs(turnBetween(direction.bearingDeg, headingOfLoop(route))) > ROUND_TRIP.apartDeg / 2) return;
    const trip = { route, bearingDeg: triangle.bearingDeg, retraced: await run(retracedShare(route)) };
    if (trip.retraced <= MAX_RETRACED) await offerIfDistinct(direction, trip);
    else if (trip.retraced < (direction.reserve?.retraced ?? 1)) direction.reserve = trip;
  }

  let failure: unknown;
  try {
    for (let turn = 0; turn < ROUND_TRIP.maxRequests && requests < ROUND_TRIP.maxRequests; turn++) {
      const [next] = directions
        .filter(({ isDone }) => !isDone)
        .sort((one, other) => one.attempts.length - other.attempts.length);
      if (next) await attempt(next);
    }
  } catch (error) {
    failure = error;
  }
  for (const direction of directions) {
    if (!direction.isDone && direction.reserve) await offerIfDistinct(direction, direction.reserve);
  }
  if (found.length === 0) throw failure ?? exhausted;
  return failure;
}
