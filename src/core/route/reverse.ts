import type { Job } from '@core/job';
import type { Route, RoutePoint, RouteStamp } from '@core/model';

import { assembleRoute } from './assemble';

const OPPOSITE_KINDS = { start: 'destination', stop: 'stop', destination: 'start' } as const;

const reverseVias = (vias: RoutePoint[]): RoutePoint[] =>
  vias.map((via) => ({ ...via, kind: OPPOSITE_KINDS[via.kind] })).reverse();

/** The same line from its other end. Junctions look different from there, so its cues are made anew. */
export function reverseRoute(route: Route, stamp: RouteStamp): Job<Route> {
  const last = route.points.length - 1;
  return assembleRoute({
    ...route,
    ...stamp,
    points: [...route.points].reverse(),
    gaps: route.gaps.map((gap) => last + 1 - gap).reverse(),
    stages: route.stages
      .map(({ name, startIdx, endIdx }) => ({ name, startIdx: last - endIdx, endIdx: last - startIdx }))
      .reverse(),
    vias: reverseVias(route.vias),
    instructions: undefined,
  });
}
