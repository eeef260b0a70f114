import { lineOf, nearestOnLine, pointAt } from '@core/geometry';
import type { Job } from '@core/job';
import type { LatLon, Route } from '@core/model';

import { pieceOf, splice } from './splice';
import { stopMarksOf } from './stops';
import { entryOf, nearestAhead } from './target';

/** Aiming a little past the nearest place spares the rider a U-turn where a road leads on to the line. */
const AIM_AHEAD_M = 300;
const SAME_ROAD_M = 12;
const MERGE_STEP_M = 10;

/** Distances on a route that begins with a way to the rider's own line. Both are 0 on any other. */
export interface Joint {
  /** Where the own line begins. */
  ownFromM: number;
  /** What the last request aimed at. The next never aims short of it. */
  aimM: number;
}

export const NO_JOINT: Joint = { ownFromM: 0, aimM: 0 };

export interface RejoinPlan {
  target: LatLon;
  aimM: number;
  /** The stretch in which the new way may meet the line. */
  fromM: number;
  toM: number;
}

/** `progressM` is null for a rider who has not been on the line yet. No stop is skipped on the way back. */
export function planRejoin(
  route: Route,
  joint: Joint,
  position: LatLon,
  progressM: number | null,
  stopsDone: number,
): RejoinPlan {
  const line = lineOf(route);
  if (progressM === null) {
    const { alongM } = entryOf(route, position);
    return { target: pointAt(line, alongM), aimM: alongM, fromM: 0, toM: alongM };
  }
  const toM = stopMarksOf(route)[stopsDone]?.atM ?? line.lengthM;
  const fromM = Math.min(toM, Math.max(progressM, joint.ownFromM));
  const { alongM } = nearestAhead(route, position, fromM);
  const aimM = Math.min(toM, Math.max(joint.aimM, alongM + AIM_AHEAD_M));
  return { target: pointAt(line, aimM), aimM, fromM, toM };
}

/** A router often reaches its target along the line itself, from either side. This finds where it got onto it. */
function mergeOf(
  route: Route,
  way: Route,
  { aimM, fromM, toM }: RejoinPlan,
): { wayM: number; joinM: number } {
  const line = lineOf(route);
  const wayLine = lineOf(way);
  let merge = { wayM: wayLine.lengthM, joinM: aimM };
  for (let index = wayLine.points.length - 2; index >= 0; index--) {
    const cornerM = wayLine.alongM[index];
    for (let wayM = merge.wayM; wayM > cornerM;) {
      wayM = Math.max(cornerM, wayM - MERGE_STEP_M);
      const lowM = Math.max(fromM, merge.joinM - 2 * MERGE_STEP_M);
      const highM = Math.min(toM, merge.joinM + 2 * MERGE_STEP_M);
      const { alongM, offM } = nearestOnLine(line, pointAt(wayLine, wayM), lowM, highM);
      // A side road stays near the line for its first metres too, but does not run along it.
      if (offM > SAME_ROAD_M || Math.abs(alongM - merge.joinM) < (merge.wayM - wayM) / 2 - 1) return merge;
      merge = { wayM, joinM: alongM };
    }
  }
  return merge;
}

export interface Rejoined {
  route: Route;
  joint: Joint;
  skippedM: number;
}

/** The way to the line, then all the rest of the line as it was. */
export function* rejoin(route: Route, plan: RejoinPlan, way: Route): Job<Rejoined> {
  const { wayM, joinM } = mergeOf(route, way, plan);
  const pieces = [pieceOf(way, 0, wayM), pieceOf(route, joinM)];
  const joined = yield* splice({ ...route, isRefined: false }, pieces);
  const ownFromM = lineOf(joined).alongM[pieces[0].points.length];
  return {
    route: joined,
    joint: { ownFromM, aimM: ownFromM + Math.max(0, plan.aimM - joinM) },
    skippedM: joinM - plan.fromM,
  };
}
