import { distanceBetween, lineOf, nearestOnLine, pointAt } from '@core/geometry';
import type { Job } from '@core/job';
import { type Address, ARRIVAL, type Route, type RoutePoint } from '@core/model';
import { inRidingOrder } from '@core/turns';

import { pieceOf, splice } from './splice';
import { destinationOf, pointOf, startOf, stopMarksOf, type Stretch } from './stops';

/** A side trip leaves this far before its place and returns this far after, so it can take a road through. */
const SPAN_M = 50;
const SPUR = { sameRoadM: 15, stepM: 5 } as const;

export interface SideTrip {
  /** What to ask the router for; null if the place is at the roadside. */
  points: RoutePoint[] | null;
  stop: RoutePoint;
  atM: number;
  leaveM: number;
  returnM: number;
}

/** The stop lies in `stretch`, and the line stays as it is up to `fromM`. */
export function planSideTrip(route: Route, place: Address, stretch: Stretch, fromM: number): SideTrip {
  const line = lineOf(route);
  const { alongM: atM, offM } = nearestOnLine(line, place, ...stretch);
  const stopsAtM = stopMarksOf(route).map((mark) => mark.atM);
  // It takes the place of the line between its ends, where no other stop may lie.
  const leaveM = Math.max(
    fromM,
    atM - SPAN_M,
    ...stopsAtM.filter((m) => m < atM).map((m) => Math.min(atM, m + 1)),
  );
  const returnM = Math.min(line.lengthM, atM + SPAN_M, ...stopsAtM.filter((m) => m >= atM));
  const stop = pointOf('stop', place, place.label);
  const points = [
    pointOf('start', pointAt(line, leaveM)),
    stop,
    pointOf('destination', pointAt(line, returnM)),
  ];
  return { points: offM > ARRIVAL.withinM ? points : null, stop, atM, leaveM, returnM };
}

/** The route with a stop at a place, and with the router's way there and back if one was needed. */
export function* withSideTrip(route: Route, trip: SideTrip, way: Route | null): Job<Route> {
  const { stop, atM, leaveM, returnM } = trip;
  if (way) {
    const pieces = [pieceOf(route, 0, leaveM), pieceOf(way), pieceOf(route, returnM)];
    return yield* splice({ ...route, isRefined: false }, pieces, route.stages);
  }
  const line = lineOf(route);
  const marks = [...stopMarksOf(route), { stop, atM }].sort((a, b) => a.atM - b.atM);
  const { segment: index } = nearestOnLine(line, stop, atM, atM);
  const mark = { index, type: 'stop', side: null, street: stop.label, distanceFromStartM: atM } as const;

  return {
    ...route,
    vias: [startOf(route), ...marks.map((each) => each.stop), destinationOf(route)],
    instructions: inRidingOrder(line, [...route.instructions, mark]),
  };
}

/** The route without one of its stops, and without the spur to it as far as that lies beyond `fromM`. */
export function* withoutStop(route: Route, order: number, fromM: number): Job<Route> {
  const line = lineOf(route);
  const marks = stopMarksOf(route);
  const { stop, atM } = marks[order];
  const mark = route.instructions.filter(({ type }) => type === 'stop')[order];
  const rest = {
    ...route,
    vias: route.vias.filter((via) => via !== stop),
    instructions: route.instructions.filter((instruction) => instruction !== mark),
  };
  const earliestM = Math.max(fromM, (marks[order - 1]?.atM ?? -1) + 1);
  const longestM = Math.min(atM - earliestM, (marks[order + 1]?.atM ?? line.lengthM) - atM);
  const isDoubled = (spurM: number): boolean =>
    distanceBetween(pointAt(line, atM - spurM), pointAt(line, atM + spurM)) < SPUR.sameRoadM;
  let spurM = 0;
  while (spurM + SPUR.stepM <= longestM && isDoubled(spurM + SPUR.stepM)) spurM += SPUR.stepM;
  if (spurM < 2 * SPUR.sameRoadM) return rest;
  return yield* splice(rest, [pieceOf(rest, 0, atM - spurM), pieceOf(rest, atM + spurM)]);
}
