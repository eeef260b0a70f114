import { type Line, lineOf } from '@core/geometry';
import { type Job, STEPS_PER_YIELD } from '@core/job';
import type { Path } from '@core/model';

import { placeKey } from './loopShape';
import { cutSpurs } from './spurs';

const indexes = new WeakMap<Line, Map<string, number>>();

function lastVisits(line: Line): Map<string, number> {
  const known = indexes.get(line) ?? new Map(line.points.map((point, index) => [placeKey(point), index]));
  indexes.set(line, known);
  return known;
}

/**
 * The loops that set out on one known loop and, where it meets another, come home on that one. A loop that is
 * too long and one that is too short often make a fitting one between them.
 */
export function* crossLoops(outward: Path, homeward: Path, fits: (lengthM: number) => boolean): Job<Path[]> {
  const [out, home] = [lineOf(outward), lineOf(homeward)];
  const homeIndexes = lastVisits(home);
  const crossed: Path[] = [];
  let previous: number | undefined = 0;
  for (let index = 1; index < out.points.length; index++) {
    const met = homeIndexes.get(placeKey(out.points[index]));
    // Along a shared road, every point gives the same loop as the first.
    const isNewMeeting = met !== undefined && (previous === undefined || Math.abs(met - previous) !== 1);
    previous = met;
    if (index % STEPS_PER_YIELD === 0) yield;
    if (!isNewMeeting || (out === home && met === index)) continue;
    if (!fits(out.alongM[index] + home.lengthM - home.alongM[met])) continue;
    const joined = out.points.slice(0, index).concat(home.points.slice(met));
    const loop = { points: (yield* cutSpurs({ points: joined, hints: [] })).points, gaps: [] };
    if (fits(lineOf(loop).lengthM)) crossed.push(loop);
  }
  return crossed;
}
