import type { Job } from '@core/job';
import { type LatLon, Problem, type ProblemCode, ROUND_TRIP, type Route, ROUTING } from '@core/model';

import { GOOD, LoopPool, PASSABLE, type Standard } from './loopPool';
import { pointsAround } from './loopShape';
import { type Attempt, cornersOf, nextTriangle } from './triangles';

/** These tell of the generated points, so other points may do. */
const BAD_LUCK: ProblemCode[] = [
  'routing.stopNotMapped',
  'routing.noData',
  'routing.notConnected',
  'routing.noLoop',
  'routing.tooLong',
];

export interface RoundTripSearch {
  start: LatLon;
  lengthM: number;
  firstBearingDeg: number;
  /** Routes from the start through the corners and back. Calls `spend` before each request. */
  routeThrough: (corners: LatLon[], spend: () => void) => Promise<Route>;
  run: <Result>(job: Job<Result>) => Promise<Result>;
  onFound: (trip: { route: Route; bearingDeg: number }) => void;
}

interface Direction {
  bearingDeg: number;
  triangles: Attempt[];
  tries: number;
}

/**
 * Seeks one loop of about the wanted length in each of three directions, within a fixed number of requests.
 * Resolves with the failure that cut the search short, if one did, and rejects if it found nothing.
 */
export async function findRoundTrips(search: RoundTripSearch): Promise<unknown> {
  const { start, lengthM, firstBearingDeg, routeThrough, run, onFound } = search;
  const directions = Array.from({ length: ROUTING.alternatives }, (_, index): Direction => ({
    bearingDeg: (firstBearingDeg + 360 + index * ROUND_TRIP.apartDeg) % 360,
    triangles: [],
    tries: 0,
  }));
  const open = new Set(directions);
  const pool = new LoopPool(lengthM);
  let requestsLeft: number = ROUND_TRIP.maxRequests;
  let hasAnswer = false;
  let failure: unknown;

  function spend(): void {
    if (requestsLeft === 0) throw new Problem('problem.busy');
    requestsLeft--;
  }

  async function ask(corners: LatLon[]): Promise<Route | undefined> {
    try {
      const route = await routeThrough(corners, spend);
      hasAnswer = true;
      await run(pool.add(route));
      return route;
    } catch (error) {
      if (error instanceof Problem && BAD_LUCK.includes(error.code)) return undefined;
      // A router that has answered before is forgiven one failure.
      if (failure || !hasAnswer) throw error;
      failure = error;
      return undefined;
    }
  }

  async function tryOnce(direction: Direction): Promise<void> {
    const { bearingDeg, triangles } = direction;
    const sketch =
      direction.tries++ > 0 && (await run(pool.takeSketch(bearingDeg, requestsLeft <= open.size)));
    if (sketch) {
      await ask(pointsAround(sketch));
      return;
    }
    const all = directions.flatMap((other) => other.triangles);
    const triangle = nextTriangle(bearingDeg, lengthM, triangles, all);
    triangles.push({ ...triangle, lengthM: (await ask(cornersOf(start, triangle)))?.distanceM });
  }

  async function offerAll(standard: Standard): Promise<void> {
    for (const direction of open) {
      const route = await run(pool.take(direction.bearingDeg, standard));
      if (!route) continue;
      open.delete(direction);
      onFound({ route, bearingDeg: direction.bearingDeg });
    }
  }

  try {
    for (let turn = 0; turn < ROUND_TRIP.maxRequests && requestsLeft > 0 && open.size > 0; turn++) {
      await tryOnce([...open].reduce((least, other) => (other.tries < least.tries ? other : least)));
      await offerAll(GOOD);
    }
  } catch (error) {
    failure = error;
  }
  // Twice, so that a loop goes to the direction nearest to it before any other may claim it.
  await offerAll({ ...PASSABLE, maxOffDeg: ROUND_TRIP.apartDeg / 2 });
  await offerAll(PASSABLE);
  if (open.size === directions.length) throw failure ?? new Problem('routing.noLoop');
  return failure;
}
