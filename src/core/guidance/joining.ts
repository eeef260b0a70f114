import { bearingAt, distanceBetween, type Line, passesNear, pointAt, type Projection } from '@core/geometry';
import { ARRIVAL, OFF_ROUTE } from '@core/model';
import { keepsItsLine } from '@core/reroute';

import type { Guide } from './guide';
import { agreementAt } from './matcher';
import type { Motion } from './motion';
import type { Lead, Place } from './place';

/** Nobody sets out to ride only this much of a loop. */
const LOOP_TAIL_M = 200;
const SETTING_OUT = { withinM: 1500, share: 0.05 } as const;
const EARLIER_PASS_BONUS_M = 15;
const AGAINST_COURSE_M = 20;
const NEARBY_M = 100;
const BRISK_MPS = 10;
const TANGLE = { withinM: 100, stepM: 50, longestM: 10_000 } as const;
/** How far a rider follows a distant pass before it is taken for a shortcut and not for a crossing. */
const PROOF_M = 50;
const TURNING_BACK_WITHIN_M = 300;

const passesWorthRiding = ({ line, isClosed }: Guide, motion: Motion, reachM: number): Projection[] =>
  passesNear(line, motion.fix, reachM).filter(
    ({ alongM }) => !isClosed || alongM < Math.max(line.lengthM - LOOP_TAIL_M, line.lengthM / 2),
  );

/** Where a ride begins: on the earliest pass that fits about as well as any. */
export function firstPass(guide: Guide, motion: Motion, reachM: number): number | undefined {
  const passes = passesWorthRiding(guide, motion, reachM);
  const costs = passes.map(({ alongM, offM }) =>
    // At the very start a rider may well be facing the other way.
    alongM < NEARBY_M
      ? offM - AGAINST_COURSE_M
      : offM - AGAINST_COURSE_M * agreementAt(guide.line, alongM, motion.courseDeg),
  );
  const least = costs.reduce((a, b) => Math.min(a, b), Infinity);
  return passes.find((_, order) => costs[order] <= least + EARLIER_PASS_BONUS_M)?.alongM;
}

/** The same road in the other direction, for a rider who has turned round on it. */
export function oppositePass(guide: Guide, place: Place, motion: Motion): number | undefined {
  const { progressM, isTentative, hasTurnedEarly } = place;
  const courseDeg = bearingAt(guide.line, progressM) + 180;
  const { lengthM } = guide.line;
  // A rider who turns back just after setting out has forgotten something, and has not ridden the loop.
  const tailM = isTentative ? 0 : Math.min(SETTING_OUT.withinM, SETTING_OUT.share * lengthM);
  return passesNear(guide.line, motion.fix, OFF_ROUTE.backWithinM)
    .map(({ alongM }) => alongM)
    .filter((alongM) => alongM > progressM || isTentative || hasTurnedEarly)
    .filter((alongM) => alongM < lengthM - Math.max(NEARBY_M, progressM < tailM ? 2 * tailM : 0))
    .filter((alongM) => agreementAt(guide.line, alongM, courseDeg) > 0.5)
    .sort((a, b) => Math.abs(a - progressM) - Math.abs(b - progressM))[0];
}

/** Whether a stretch only winds about on the spot, as a recording does where its rider had a rest. */
function isTangle(line: Line, fromM: number, toM: number): boolean {
  if (toM < fromM || toM - fromM > TANGLE.longestM) return false;
  const spot = pointAt(line, fromM);
  for (let atM = fromM; atM < toM; atM += TANGLE.stepM) {
    if (distanceBetween(spot, pointAt(line, atM)) > TANGLE.withinM) return false;
  }
  return true;
}

/** On a way through stops, riding on along a later pass is leaving a stop out, and no cause for a warning. */
export const isLeavingOutStop = (
  { route, line, stops }: Guide,
  { leads, progressM }: Place,
  motion: Motion,
): boolean =>
  !keepsItsLine(route) &&
  leads.some(
    ({ alongM }) =>
      stops.some(({ atM }) => atM > progressM && atM < alongM) &&
      agreementAt(line, alongM, motion.courseDeg) > 0.7,
  );

export function leadsNear({ line }: Guide, before: Lead[], { fix, previous }: Motion): Lead[] {
  const stepM = OFF_ROUTE.beyondM + (previous ? 1.5 * distanceBetween(previous, fix) : 0);
  return passesNear(line, fix, OFF_ROUTE.backWithinM).map(({ alongM }) => {
    const same = before.find((lead) => Math.abs(lead.alongM - alongM) <= stepM);
    return { alongM, firstM: same?.firstM ?? alongM, fixes: (same?.fixes ?? 0) + 1 };
  });
}

/**
 * The lead that the rider is back on. A pass within reach of the distance ridden needs no proof; any other
 * has to be followed for a while, since the way home often runs close by.
 */
export function regainedPass(
  { route, line, stops }: Guide,
  place: Place,
  motion: Motion,
  leads: Lead[],
): number | undefined {
  const { progressM, strayM, seen, isTentative } = place;
  const { fix, previous, courseDeg } = motion;
  const fromSeenM = seen ? distanceBetween(seen, fix) : Infinity;
  const isTurningBack =
    fromSeenM < TURNING_BACK_WITHIN_M &&
    seen &&
    previous &&
    fromSeenM < distanceBetween(seen, motion.smoothed);
  // No fixes came for a while, in which the rider may have ridden any distance that a bicycle can.
  const unseenM = seen && !place.isOff && !place.strikes ? (fix.t - seen.t) * BRISK_MPS : 0;
  const isBoundForEnd = !keepsItsLine(route) && stops.every(({ atM }) => atM <= progressM);
  const isRegained = ({ alongM, firstM }: Lead): boolean => {
    const aheadM = alongM - progressM;
    const agreement = agreementAt(line, alongM, courseDeg);
    if (isTentative && agreement > 0.5 && alongM < line.lengthM - LOOP_TAIL_M) return true;
    if (isBoundForEnd && alongM > line.lengthM - ARRIVAL.withinM) return true;
    if (aheadM > 0 && aheadM < unseenM && agreement > -0.5) return true;
    if (aheadM < -strayM - NEARBY_M || aheadM > 2 * strayM + NEARBY_M) {
      return (alongM - firstM >= PROOF_M && !isTurningBack) || isTangle(line, progressM, alongM);
    }
    return aheadM < NEARBY_M || agreement > -0.5 || Math.abs(alongM - firstM) >= PROOF_M;
  };
  return leads
    .filter(isRegained)
    .map(({ alongM }) => alongM)
    .sort((a, b) => Math.abs(a - progressM) - Math.abs(b - progressM))[0];
}
