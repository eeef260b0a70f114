import {
  bearingBetween,
  distanceBetween,
  type Line,
  lineOf,
  measure,
  nearestOnLine,
  pointAt,
  segmentAt,
  sliceLine,
  turnBetween,
} from '@core/geometry';
import type { Job } from '@core/job';
import {
  type Instruction,
  type LatLon,
  OFF_ROUTE,
  type Path,
  type Route,
  type RoutePoint,
  type Stage,
} from '@core/model';
import { assembleRoute } from '@core/route';
import { isTurn } from '@core/turns';

import { destinationOf, startOf, stopMarksOf } from './stops';

/** A turn this near a cut was meant for a rider who stays on the line. */
const SEAM_M = 10;
const SEAM_SPAN_M = 20;
const LATE_REPLY = { searchM: 100, staleAfterM: 150 } as const;

/** A stretch of a route with its instructions, counted from its own start. */
export interface Piece extends Path {
  instructions: Instruction[];
  stops: RoutePoint[];
}

export function pieceOf(route: Route, fromM = 0, toM = route.distanceM): Piece {
  const line = lineOf(route);
  const path = sliceLine(line, fromM, toM);
  const firstIdx = segmentAt(line, fromM);
  const isWithin = (atM: number): boolean => atM >= fromM && (atM < toM || toM >= line.lengthM);
  return {
    ...path,
    stops: stopMarksOf(route).flatMap(({ stop, atM }) => (isWithin(atM) ? [stop] : [])),
    instructions: route.instructions
      .filter(({ type, distanceFromStartM }) => type !== 'arrive' && isWithin(distanceFromStartM))
      .map((instruction) => ({
        ...instruction,
        index: Math.max(0, Math.min(path.points.length - 1, instruction.index - firstIdx)),
        distanceFromStartM: instruction.distanceFromStartM - fromM,
      })),
  };
}

function turnAtSeam(line: Line, index: number): Instruction[] {
  const atM = line.alongM[index];
  if (atM < SEAM_M || atM > line.lengthM - SEAM_M) return [];
  const here = line.points[index];
  const turnDeg = turnBetween(
    bearingBetween(pointAt(line, atM - SEAM_SPAN_M), here),
    bearingBetween(here, pointAt(line, atM + SEAM_SPAN_M)),
  );
  const side = turnDeg < 0 ? 'left' : 'right';
  const size = Math.abs(turnDeg);
  if (size < 30) return [];
  const type = size > 160 ? 'uturn' : size > 120 ? 'sharp' : size > 50 ? side : 'slight';
  return [{ index, type, side: type === 'uturn' ? null : side, street: '', distanceFromStartM: atM }];
}

/**
 * Joins pieces end to end under the name of `base`, with its waypoints and its destination. The turn at each
 * seam comes from the new line, since neither piece knew the other. Stages can be kept where the first
 * piece is the beginning of `base` and the last its end.
 */
export function* splice(base: Route, pieces: Piece[], keptStages: Stage[] = []): Job<Route> {
  const offsets = pieces.map((_, order) =>
    pieces.slice(0, order).reduce((sum, { points }) => sum + points.length, 0),
  );
  const points = ([] as Route['points']).concat(...pieces.map((piece) => piece.points));
  const gaps = pieces.flatMap((piece, order) => piece.gaps.map((gap) => gap + offsets[order]));
  const line = yield* measure({ points, gaps });
  let instructions = pieces.flatMap((piece, order) =>
    piece.instructions.map((instruction) => ({
      ...instruction,
      index: instruction.index + offsets[order],
      distanceFromStartM: instruction.distanceFromStartM + line.alongM[offsets[order]],
    })),
  );
  for (const seam of offsets.slice(1)) {
    yield;
    const isAtSeam = (turn: Instruction): boolean =>
      isTurn(turn) &&
      turn.type !== 'roundabout' &&
      Math.abs(turn.distanceFromStartM - line.alongM[seam]) < SEAM_M;
    const old = instructions.filter(isAtSeam);
    const turns = turnAtSeam(line, seam).map((turn) => ({ ...turn, street: old.at(-1)?.street ?? '' }));
    instructions = instructions.filter((turn) => !old.includes(turn)).concat(turns);
  }
  const vias = [startOf(base), ...pieces.flatMap((piece) => piece.stops), destinationOf(base)];
  const moved = (index: number): number =>
    index < offsets[1] - 1 ? index : Math.max(offsets[1] - 1, index + points.length - base.points.length);
  const stages = keptStages.map(({ name, startIdx, endIdx }) => ({
    name,
    startIdx: startIdx && moved(startIdx),
    endIdx: moved(endIdx),
  }));
  return yield* assembleRoute({ ...base, points, gaps, instructions, vias, stages });
}

/**
 * Matches a new route to where the rider is by now. If it does not pass there, it is drawn out to the rider;
 * null if the rider has come too far for that since asking at `askedAt`.
 */
export function* startFrom(
  route: Route,
  askedAt: LatLon,
  { lat, lon }: LatLon,
): Job<{ route: Route; atM: number; addedM: number } | null> {
  const movedM = distanceBetween(askedAt, { lat, lon });
  const { alongM, offM } = nearestOnLine(
    lineOf(route),
    { lat, lon },
    0,
    2 * movedM + (movedM && LATE_REPLY.searchM),
  );
  if (offM <= OFF_ROUTE.backWithinM) return { route, atM: alongM, addedM: 0 };
  if (movedM > LATE_REPLY.staleAfterM) return null;
  const here = { points: [{ lat, lon }], gaps: [], instructions: [], stops: [] };
  const drawnOut = yield* splice(route, [here, pieceOf(route)]);
  return { route: drawnOut, atM: 0, addedM: drawnOut.distanceM - route.distanceM };
}
