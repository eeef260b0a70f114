import { distanceBetween, type Line, nearestOnLine, pointAt, sliceLine } from '@core/geometry';
import type { LatLon, Path } from '@core/model';

import { type Course, wrongWayM } from './course';

/** The two directions differ in length by their one-way stretches, which move a place this far at most. */
const DIRECTIONS_DIFFER_M = 2000;

const MIN_STAGE_M = 100;

/** Distances along a course. Where `toM` is the smaller, the stage runs across the start of a loop. */
export interface StageEnds {
  fromM: number;
  toM: number;
}

export interface CourseStage {
  path: Path;
  lengthM: number;
  wrongWayM: number;
}

const isLoop = ({ points }: Line): boolean => distanceBetween(points[0], points[points.length - 1]) === 0;

export const wholeOf = ({ lengthM }: Line): StageEnds => ({ fromM: 0, toM: lengthM });

/** On a loop, equal ends mean once round from there. */
export function stageOf(course: Course, { fromM, toM }: StageEnds): CourseStage {
  const { line } = course;
  const parts =
    fromM < toM
      ? [[fromM, toM]]
      : [
          [fromM, line.lengthM],
          [0, toM],
        ];
  const stage: CourseStage = { path: { points: [], gaps: [] }, lengthM: 0, wrongWayM: 0 };
  for (const [startM, endM] of parts.filter(([start, end]) => start < end)) {
    const { points, gaps } = sliceLine(line, startM, endM);
    const before = stage.path.points.slice(0, -1);
    stage.path = {
      points: before.concat(points),
      gaps: stage.path.gaps.concat(gaps.map((gap) => gap + before.length)),
    };
    stage.lengthM += endM - startM;
    stage.wrongWayM += wrongWayM(course, startM, endM);
  }
  return stage;
}

/** Moves one end. Unless the line is a loop, it stops short of the other. */
export function withEndAt(line: Line, ends: StageEnds, end: keyof StageEnds, atM: number): StageEnds {
  const apartM = isLoop(line) ? -Infinity : Math.min(MIN_STAGE_M, ends.toM - ends.fromM);
  const [lowM, highM] = end === 'fromM' ? [0, ends.toM - apartM] : [ends.fromM + apartM, line.lengthM];
  const moved = { ...ends, [end]: Math.max(0, lowM, Math.min(line.lengthM, highM, atM)) };
  return moved.fromM === line.lengthM && moved.toM === 0 ? wholeOf(line) : moved;
}

/** Moves whichever end is nearer along the line to a place that the rider tapped. */
export function withEndNear(line: Line, ends: StageEnds, place: LatLon): StageEnds {
  const { alongM } = nearestOnLine(line, place);
  const isStart = Math.abs(alongM - ends.fromM) <= Math.abs(alongM - ends.toM);
  return withEndAt(line, ends, isStart ? 'fromM' : 'toM', alongM);
}

/** The same stage on the line of the other direction. */
export function turnedEnds(line: Line, { fromM, toM }: StageEnds, other: Line): StageEnds {
  const reachM = DIRECTIONS_DIFFER_M + Math.abs(line.lengthM - other.lengthM);
  function across(atM: number): number {
    const guessM = other.lengthM * (1 - atM / line.lengthM);
    if (atM === 0 || atM === line.lengthM) return guessM;
    return nearestOnLine(other, pointAt(line, atM), guessM - reachM, guessM + reachM).alongM;
  }
  const turned = { fromM: across(toM), toM: across(fromM) };
  return turned.fromM < turned.toM || isLoop(other) ? turned : wholeOf(other);
}
