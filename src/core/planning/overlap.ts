import { type Line, lineOf, passesNear, pointAt } from '@core/geometry';
import { type Job } from '@core/job';
import { type Path, ROUTING } from '@core/model';

const SAMPLES = 400;
const SAME_ROAD_M = 20;

function* shareWhere(line: Line, holds: (atM: number) => boolean): Job<number> {
  let count = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    if (holds(((sample + 0.5) / SAMPLES) * line.lengthM)) count++;
    yield;
  }
  return count / SAMPLES;
}

export function* isNearDuplicate(candidate: Path, others: readonly Path[]): Job<boolean> {
  const line = lineOf(candidate);
  for (const other of others.map(lineOf)) {
    const isShared = (atM: number): boolean => passesNear(other, pointAt(line, atM), SAME_ROAD_M).length > 0;
    if ((yield* shareWhere(line, isShared)) >= ROUTING.duplicateShare) return true;
  }
  return false;
}

/** The share of a line that lies on roads which it rides twice. */
export function retracedShare(path: Path): Job<number> {
  const line = lineOf(path);
  return shareWhere(line, (atM) => passesNear(line, pointAt(line, atM), SAME_ROAD_M).length > 1);
}
