import type { Job } from '@core/job';
import { type LatLon, Problem, type ProblemCode, ROUND_TRIP, type Route, ROUTING } from '@core/model';

import { type FoundLoop, LoopPool } from './loopPool';
import { type Attempt, cornersOf, nextTriangle, type Triangle } from './triangles';

/** These tell of the generated points, so other points may do. */
const BAD_LUCK: ProblemCode[] = [
  'routing.stopNotMapped',
  'routing.noData',
  'routing.notConnected',
  'routing.noLoop',
  'routing.tooLong',
];

/** A good loop is shown at once. The longer the rider has waited, the less good it need be. */
const ACCEPTED_FLAW = { atFirst: 0.45, perTry: 0.02 };

export interface RoundTripSearch {
  start: LatLon;
  lengthM: number;
  firstBearingDeg: number;
  /** Routes from the start through the corners and back. Calls `spend` before each request. */
  routeThrough: (corners: LatLon[], alternative: number, spend: () => void) => Promise<Route>;
  run: <Result>(job: Job<Result>) => Promise<Result>;
  onFound: (loop: FoundLoop) => void;
}

interface Direction {
  bearingDeg: number;
  triangles: Attempt[];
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
  }));
  const open = new Map(directions.map((direction) => [direction.bearingDeg, direction]));
  const pool = new LoopPool(lengthM);
  let requestsLeft: number = ROUND_TRIP.maxRequests;
  let hasAnswer = false;
  let failure: unknown;

  function spend(): void {
    if (requestsLeft === 0) throw new Problem('problem.busy');
    requestsLeft--;
  }

  async function ask(triangle: Triangle): Promise<number | undefined> {
    try {
      const route = await routeThrough(cornersOf(start, triangle), triangle.alternative, spend);
      hasAnswer = true;
      return await run(pool.add(route));
    } catch (error) {
      if (error instanceof Problem && BAD_LUCK.includes(error.code)) return undefined;
      // A router that has answered before is forgiven one failure.
      if (failure || !hasAnswer) throw error;
      failure = error;
      return undefined;
    }
  }

  async function tryOnce({ bearingDeg, triangles }: Direction): Promise<void> {
    const all = directions.flatMap((other) => other.triangles);
    const triangle = nextTriangle(bearingDeg, lengthM, triangles, all);
    triangles.push({ ...triangle, lengthM: await ask(triangle) });
  }

  async function offerAll(maxFlaw: number): Promise<void> {
    while (open.size > 0) {
      const found = await run(pool.take([...open.keys()], maxFlaw));
      if (!found) return;
      open.delete(found.bearingDeg);
      onFound(found);
    }
  }

  try {
    for (let turn = 0; turn < ROUND_TRIP.maxRequests && requestsLeft > 0 && open.size > 0; turn++) {
      await tryOnce([...open.values()].sort((a, b) => a.triangles.length - b.triangles.length)[0]);
      await offerAll(ACCEPTED_FLAW.atFirst + ACCEPTED_FLAW.perTry * turn);
    }
  } catch (error) {
    failure = error;
  }
  await offerAll(Infinity);
  if (open.size === directions.length) throw failure ?? new Problem('routing.noLoop');
  return failure;
}
