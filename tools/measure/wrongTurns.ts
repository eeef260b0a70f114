// Usage: node tools/run.mjs tools/measure/wrongTurns.ts ROUTER_URL [RIDES] [FOLDER]
// The router has to know the region of FOLDER, a folder of recorded replies in the test data.
import { distanceBetween, lineOf, moveBy, nearestOnLine, pointAt, bearingAt } from '@core/geometry';
import { rideOn, startVirtualRider } from '@core/guidance';
import { type LatLon, OFF_ROUTE, type Route } from '@core/model';
import { keepsItsLine, pointOf } from '@core/reroute';
import { isTurn } from '@core/turns';
import { createBRouter } from '@features/routing/services/brouter.service';
import type { Router } from '@shared/ports';
import { silentRunner } from '@tools/bike/replayRide';

import { seededRandom, withNoise } from './noise';
import { recordedRoutes } from './world';

const SPEED_MPS = 5;
const SAMPLE_M = 50;
const MOST_LOST_M = 2000;
const LONGEST_RIDE_S = 12 * 3600;

interface WrongTurn {
  atM: number;
  /** Real roads from there to a place well off the route. */
  road: Route;
}

async function findWrongTurn(route: Route, router: Router, random: () => number): Promise<WrongTurn> {
  const line = lineOf(route);
  // A turn in the last metres comes after the arrival.
  const turns = route.instructions.filter(
    (turn) => isTurn(turn) && turn.distanceFromStartM < line.lengthM - 100,
  );
  for (let tries = 0; tries < 200; tries++) {
    const atM = turns[Math.floor(random() * turns.length)].distanceFromStartM;
    const from = pointAt(line, atM);
    const to = moveBy(from, 200 + 800 * random(), bearingAt(line, atM) + 60 + 240 * random());
    const points = [pointOf('start', from), pointOf('destination', to)];
    const [road] = await router.route(points, route.profile, 1).catch(() => []);
    if (!road || road.distanceM > 2000) continue;
    const offM = (alongM: number): number => nearestOnLine(line, pointAt(lineOf(road), alongM)).offM;
    if (offM(150) > 60 && offM(road.distanceM) > 100) return { atM, road };
  }
  throw new Error(`Found no wrong turn on ${route.name}.`);
}

/** How much of a line the rider was nowhere near, looking only at what was ridden after the wrong turn. */
function unriddenM(route: Route, fromM: number, ridden: LatLon[]): number {
  const riddenLine = lineOf({ points: ridden, gaps: [] });
  let missedM = 0;
  for (let atM = fromM; atM < route.distanceM; atM += SAMPLE_M) {
    if (nearestOnLine(riddenLine, pointAt(lineOf(route), atM)).offM > OFF_ROUTE.beyondM) missedM += SAMPLE_M;
  }
  return missedM;
}

/** The rider follows the route, takes the wrong road to its end whatever is said, and then does as told. */
async function ride(
  route: Route,
  seed: number,
  router: Router,
): Promise<Record<string, string | number | boolean>> {
  const random = seededRandom(seed);
  const { atM, road } = await findWrongTurn(route, router, random);
  const counts = { offRoute: 0, rerouted: 0, arrive: 0 };
  const runner = silentRunner(route, router, (_, { events }) => {
    for (const { type } of events) if (type in counts) counts[type as keyof typeof counts]++;
  });
  const ridden: LatLon[] = [];
  let t = 0;
  async function follow(
    path: Route,
    fromM: number,
    toM: number,
    isDone = (): boolean => false,
  ): Promise<void> {
    for (let rider = startVirtualRider(t, fromM); rider.atM < toM && !isDone();) {
      const next = rideOn(rider, lineOf(path), SPEED_MPS);
      ({ rider } = next);
      t = rider.t;
      ridden.push(next.fix);
      await runner.feed([withNoise(next.fix, 5, random)]);
    }
  }

  await follow(route, 0, atM);
  ridden.length = 0;
  await follow(road, 0, road.distanceM);
  const here = ridden[ridden.length - 1];
  const standUntilT = t + 150;
  while (runner.view().wayBack && t < standUntilT) {
    await runner.feed([
      withNoise({ t: ++t, lat: here.lat, lon: here.lon, speedMps: 0, accuracyM: 5 }, 5, random),
    ]);
  }
  while (counts.arrive === 0 && t < LONGEST_RIDE_S && !runner.view().wayBack) {
    const { route: shown, progressM } = runner.view();
    const isOver = (): boolean => runner.view().route !== shown || counts.arrive > 0;
    await follow(shown, progressM, shown.distanceM, isOver);
    if (!isOver()) break;
  }

  const fromEndM = distanceBetween(ridden[ridden.length - 1], route.points[route.points.length - 1]);
  const row = { seed, route: route.name, ...counts, isRight: counts.arrive === 1 && fromEndM <= 50 };
  if (!keepsItsLine(route)) return row;
  // What the rider skipped: the loop up to its place nearest to the end of the wrong road.
  const skippedM = nearestOnLine(lineOf(route), here, atM, atM + 2 * road.distanceM).alongM - atM;
  return { ...row, skippedM: Math.round(skippedM), lostM: unriddenM(route, atM + skippedM, ridden) };
}

async function main([url, rides = '50', folder]: string[]): Promise<void> {
  if (!url) throw new Error('Give the address of a BRouter server.');
  const router = createBRouter(url);
  const routes = recordedRoutes(folder).filter(({ instructions }) => instructions.some(isTurn));
  const kinds = [routes.filter(keepsItsLine), routes.filter((route) => !keepsItsLine(route))].filter(
    ({ length }) => length > 0,
  );
  const rows = [];
  for (let seed = 0; seed < Number(rides); seed++) {
    const kind = kinds[seed % kinds.length];
    rows.push(await ride(kind[Math.floor(seed / kinds.length) % kind.length], seed, router));
  }
  console.table(rows);
  const right = rows.filter(({ isRight }) => isRight).length;
  const lostM = Math.max(...rows.map((row) => Number(row.lostM ?? 0)));
  console.log(
    `${right} of ${rows.length} ended at their destination; the most that a loop lost was ${lostM} m.`,
  );
  if (right < rows.length || lostM > MOST_LOST_M) process.exitCode = 1;
}

void main(process.argv.slice(2));
