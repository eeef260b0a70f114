import { distanceBetween } from '@core/geometry';
import { ARRIVAL } from '@core/model';

import type { Guide } from './guide';
import type { Motion } from './motion';
import { hasJoined, type Place } from './place';

/** A single fix has to be this near, so that noise does not announce the arrival early. */
const SURELY_WITHIN_M = 18;

/** Near the end of the line and near its last point, so that passing the destination earlier is no arrival. */
export function isArrival({ line, homeFromM }: Guide, before: Place, place: Place, motion: Motion): boolean {
  const leftM = line.lengthM - place.progressM;
  // Round a corner the speed from sparse positions reads low, which the way along the line does not.
  const stepM =
    Math.max(motion.speedMps, Math.min(place.guesses[0]?.speedMps ?? 0, 2 * motion.speedMps)) *
    motion.intervalS;
  if (!motion.previous || !hasJoined(place) || place.progressM < homeFromM - stepM) return false;
  const { fix, previous, isStanding } = motion;
  const end = line.points[line.points.length - 1];
  const toEndM = distanceBetween(fix, end);
  const isAstray = place.isOff || place.strikes !== null;
  if (toEndM > ARRIVAL.withinM) {
    // The end went by between two fixes, or the rider has left the tangle that a recording ends in.
    const viaEndM = previous
      ? distanceBetween(previous, end) + toEndM - distanceBetween(previous, fix)
      : Infinity;
    return (
      viaEndM < ARRIVAL.withinM / 2 || (isAstray && place.progressM >= homeFromM && leftM > ARRIVAL.withinM)
    );
  }
  if (leftM > ARRIVAL.withinM) return isStanding && place.progressM >= homeFromM;
  return leftM <= Math.max(SURELY_WITHIN_M, stepM) || line.lengthM - before.progressM <= ARRIVAL.withinM;
}
