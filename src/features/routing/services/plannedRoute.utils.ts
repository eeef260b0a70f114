import { distanceBetween, type Line, measure, passesNear } from '@core/geometry';
import { finish, type Job } from '@core/job';
import { type Path, Problem, type Route, type RoutePoint, type RouteStamp } from '@core/model';
import { headingOfLoop, type HintedLine, isNearDuplicate, kindAt } from '@core/planning';
import { assembleRoute } from '@core/route';
import { instructionsFromHints } from '@core/turns';
import { t } from '@shared/i18n';
import type { RouteOptions } from '@shared/ports';
import { runInSlices } from '@shared/utils';

/** A farm, a summit or the middle of a lake may lie this far from a way. Beyond it, the route leads elsewhere. */
const MAX_SNAP_M = 1500;

/** Shaping points beyond the end of the map all move to its edge, which may be next to the start. */
const COLLAPSED_M = 500;

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export interface RouteRequest {
  /** Without them, the ends of the line are the start and the destination. */
  points?: RoutePoint[];
  profile: string;
  stamp: RouteStamp;
  isLoop?: boolean;
}

/** A call that waits for a single route is a rider's on the road; planning listens to several. */
export const isPlanning = ({ onRoute, isLoop }: RouteOptions): boolean => Boolean(onRoute ?? isLoop);

/** Slices need timers, which Android stops during a ride in the background. */
export const runFor = async <Result>(options: RouteOptions, job: Job<Result>): Promise<Result> =>
  isPlanning(options) ? runInSlices(job, options) : finish(job);

/** The index of the first point that a line does not come near, or -1. */
export function firstMissed(line: Line, vias: RoutePoint[], withinM: number): number {
  return vias.findIndex((via, index) => {
    if (index === 0) return distanceBetween(via, line.points[0]) > withinM;
    if (index === vias.length - 1) return distanceBetween(via, line.points[line.points.length - 1]) > withinM;
    return passesNear(line, via, withinM).length === 0;
  });
}

/** BRouter silently moves a point up to 60 km, to the nearest way that it knows. */
function checkReached(line: Line, vias: RoutePoint[]): void {
  const number = firstMissed(line, vias, MAX_SNAP_M);
  if (number >= 0) throw new Problem(`routing.${kindAt(number, vias.length)}NotMapped`, { number });
}

function viasOf({ points: line }: HintedLine, { points, isLoop }: RouteRequest): RoutePoint[] {
  if (points) return isLoop ? [points[0], points[points.length - 1]] : points;
  const [first, last] = [line[0], line[line.length - 1]];
  return [
    { lat: first.lat, lon: first.lon, label: '', kind: 'start' },
    { lat: last.lat, lon: last.lon, label: '', kind: 'destination' },
  ];
}

const tripName = ({ label }: RoutePoint): string =>
  label ? t('routing.nameTo', { place: label }) : t('routing.unnamed');

export const loopDirectionText = (loop: Path): string =>
  t(`routing.direction.${COMPASS[Math.round(headingOfLoop(loop) / 45) % COMPASS.length]}`);

export const loopName = (loop: Path): string => t('routing.loopName', { direction: loopDirectionText(loop) });

export function* routeAlong(routed: HintedLine, request: RouteRequest): Job<Route> {
  const { profile, stamp, isLoop } = request;
  const { points, hints } = routed;
  const line = yield* measure({ points, gaps: [] });
  const vias = viasOf(routed, request);
  checkReached(line, line.lengthM > 0 ? vias : [vias[0], vias[vias.length - 1]]);
  if (isLoop && line.lengthM < COLLAPSED_M) throw new Problem('routing.noLoop');
  if (line.lengthM === 0) throw new Problem('routing.samePoint');
  return yield* assembleRoute({
    ...stamp,
    name: isLoop ? loopName(line) : tripName(vias[vias.length - 1]),
    source: isLoop ? 'roundtrip' : 'planned',
    profile,
    points,
    vias,
    instructions: instructionsFromHints(line, hints, vias.slice(1, -1)),
    cueSource: 'router',
  });
}

/** Asks for one alternative after another. Once there is a route, a failure only ends the search. */
export async function distinctRoutes(
  count: number,
  options: RouteOptions,
  alternative: (index: number) => Promise<Route>,
): Promise<Route[]> {
  const routes: Route[] = [];
  try {
    for (let index = 0; index < count; index++) {
      const route = await alternative(index + (options.skips ?? 0));
      if (await runFor(options, isNearDuplicate(route, routes))) continue;
      routes.push(route);
      options.onRoute?.(route);
    }
  } catch (error) {
    if (routes.length === 0 || options.signal?.aborted) throw error;
    options.onCutShort?.(error);
  }
  return routes;
}
