import { distanceBetween, lineOf, passesNear, pointAt } from '@core/geometry';
import { type Job } from '@core/job';
import { type Path, ROUTING } from '@core/model';

const SAMPLES = 400;
const SAME_ROAD_M = 20;
const SPUR = { lengthM: 50, widthM: 15 };

/** Whether most of a line lies on one of the others, or most of one of them on it. */
export function* isNearDuplicate(candidate: Path, others: readonly Path[]): Job<boolean> {
  const line = lineOf(candidate);
  for (const other of others.map(lineOf)) {
    let shared = 0;
    for (let sample = 0; sample < SAMPLES; sample++) {
      const place = pointAt(line, ((sample + 0.5) / SAMPLES) * line.lengthM);
      if (passesNear(other, place, SAME_ROAD_M).length > 0) shared++;
      yield;
    }
    const sharedM = (line.lengthM * shared) / SAMPLES;
    if (sharedM >= ROUTING.duplicateShare * Math.min(line.lengthM, other.lengthM)) return true;
  }
  return false;
}

/** Whether a line somewhere comes straight back beside itself, as on the other side of a street. */
export function* turnsBack(path: Path): Job<boolean> {
  const line = lineOf(path);
  const mirrors = (tipM: number, awayM: number): boolean =>
    distanceBetween(pointAt(line, tipM - awayM), pointAt(line, tipM + awayM)) < SPUR.widthM;
  for (const [index, tipM] of line.alongM.entries()) {
    if (mirrors(tipM, SPUR.lengthM) && mirrors(tipM, SPUR.lengthM / 2)) return true;
    if (index % 128 === 0) yield;
  }
  return false;
}
