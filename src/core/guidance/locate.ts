import { distanceBetween } from '@core/geometry';
import { OFF_ROUTE } from '@core/model';

import type { Guess } from './guess';
import { gapNear, type Guide } from './guide';
import { firstPass, isLeavingOutStop, leadsNear, oppositePass, regainedPass } from './joining';
import { followGuesses, likeliest, type Sighting } from './matcher';
import { accuracyOf, carriedSpeedOf, isWeak, type Motion } from './motion';
import { hasJoined, type Place, placeAt } from './place';

/** Wider than the off-route limit, so that one stray fix does not end the right guess. */
const GUESS_REACH_M = 60;
const WRONG_WAY = { afterM: 65, tentativeAfterM: 30, endsAfterM: 30 } as const;
const NOISE = { mostM: 25, scatterWeight: 1.2, offsetWeight: 0.2, rate: 0.12 } as const;
const TENTATIVE_FOR_M = 100;
const LEAP_M = 40;
/** A first fix this near the start is at the start, so that noise does not hide a turn in the first metres. */
const AT_START_M = 20;
/** How far a winding road may lead in an outage, beyond twice the straight line. */
const WINDING_M = 1500;
/** A line of far-apart points raises alarms again only once it has traced the road for this far. */
const COARSE_PROOF_M = 500;

/** A place, and whether the rider got there other than by riding the line in between. */
export type Located = [place: Place, hasLeapt: boolean];

function sightingOf(guide: Guide, { seen, progressM, noise }: Place, motion: Motion): Sighting {
  const { fix, measuredSpeedMps, measuredCourseDeg } = motion;
  const directM = distanceBetween(seen ?? fix, fix);
  // The way across a gap is no part of the line.
  const gap = directM > LEAP_M ? gapNear(guide, progressM) : undefined;
  const overGapM = gap
    ? Math.max(0, gap.atM - progressM) + distanceBetween(guide.line.points[gap.index], fix)
    : Infinity;
  const movedM = Math.min(directM, overGapM);
  const seconds = Math.max(0, fix.t - (seen ?? fix).t);
  const rolledM = Math.min(carriedSpeedOf(motion) * seconds, WINDING_M + 2 * movedM);
  return {
    position: fix,
    seconds,
    noise,
    speedMps: measuredSpeedMps,
    courseDeg: measuredCourseDeg,
    movedM,
    rolledM,
  };
}

function join(guide: Guide, before: Place, motion: Motion): Located | undefined {
  const alongM = firstPass(guide, motion, before.isOff ? OFF_ROUTE.backWithinM : OFF_ROUTE.beyondM);
  if (alongM === undefined) return undefined;
  const isAtStart =
    alongM < TENTATIVE_FOR_M && distanceBetween(motion.fix, guide.line.points[0]) < AT_START_M;
  const atM = isAtStart && !motion.previous ? 0 : alongM;
  return [{ ...placeAt(before, atM, motion.fix), isTentative: alongM > TENTATIVE_FOR_M }, true];
}

/** Scatter from fix to fix is noise. A steady offset may be a path beside the line, and counts for less. */
function noiseAfter({ noise, guesses }: Place, { offM }: Guess): number {
  const [nowM, beforeM] = [offM, guesses[0].offM].map((metres) => Math.min(NOISE.mostM, metres));
  const sample = NOISE.scatterWeight * (nowM - beforeM) ** 2 + NOISE.offsetWeight * nowM ** 2;
  return noise + NOISE.rate * (sample - noise);
}

function advance(guide: Guide, before: Place, motion: Motion, guesses: Guess[], sighting: Sighting): Located {
  const { t, lat, lon } = motion.fix;
  const progressM = likeliest(guesses, before.progressM + sighting.rolledM);
  const hasLeapt =
    Math.abs(progressM - before.progressM) > Math.max(sighting.movedM, sighting.rolledM) + LEAP_M;
  const place = { ...before, progressM, guesses, seen: { t, lat, lon }, strayM: 0, strikes: null, leads: [] };
  place.noise = noiseAfter(before, guesses[0]);
  place.isTentative &&= Math.abs(progressM - place.joinedAtM) < TENTATIVE_FOR_M;
  if (hasLeapt) return [{ ...place, extremeM: progressM, isWrongWay: false }, true];

  if (place.isWrongWay) {
    place.isWrongWay = progressM - place.extremeM < WRONG_WAY.endsAfterM;
    place.extremeM = place.isWrongWay ? Math.min(place.extremeM, progressM) : progressM;
    return [place, false];
  }
  place.extremeM = Math.max(place.extremeM, progressM);
  const hasTurned = place.extremeM - progressM > WRONG_WAY.afterM && !isWeak(motion.fix);
  if (hasTurned || (place.isTentative && place.joinedAtM - progressM > WRONG_WAY.tentativeAfterM)) {
    const oppositeM = oppositePass(guide, place, motion);
    if (oppositeM !== undefined) {
      return [{ ...placeAt(place, oppositeM, motion.fix), hasTurnedEarly: oppositeM > progressM }, true];
    }
  }
  return [hasTurned ? { ...place, isWrongWay: true, extremeM: progressM } : place, false];
}

function stray(guide: Guide, before: Place, motion: Motion): Located {
  const { fix, previous, speedMps } = motion;
  const riddenM = before.strayM + speedMps * Math.min(10, fix.t - (previous ?? fix).t);
  const place = { ...before, strayM: Math.max(riddenM, distanceBetween(before.seen ?? fix, fix)) };
  if (isWeak(fix)) return [place, false];
  place.leads = leadsNear(guide, before.leads, motion);
  const steadyLeads = place.leads.filter(({ fixes }) => !place.isOff || fixes >= OFF_ROUTE.backFixes);
  const alongM = regainedPass(guide, place, motion, steadyLeads);
  return alongM === undefined ? [place, false] : [placeAt(place, alongM, fix), true];
}

function strike(before: Place, motion: Motion): Place {
  const { fix, hasJumped, isStanding } = motion;
  // The fixes that bore out a jump were off the route too.
  const count = (before.strikes?.count ?? 0) + (hasJumped ? OFF_ROUTE.fixes : 1);
  const strikes = { count, sinceT: before.strikes?.sinceT ?? fix.t };
  const isOff = !isStanding && (count >= OFF_ROUTE.fixes || fix.t - strikes.sinceT >= OFF_ROUTE.seconds);
  return isOff
    ? { ...before, strikes: null, isOff, isWrongWay: false, hasBeenWarned: true }
    : { ...before, strikes };
}

/** Whether a fix is off the line by more than its own uncertainty. */
function isClearlyOff(guide: Guide, place: Place, motion: Motion, sighting: Sighting): boolean {
  if (!isWeak(motion.fix)) return true;
  const reachM = 1.5 * accuracyOf(motion.fix);
  return hasJoined(place)
    ? followGuesses(guide.line, place.guesses, sighting, reachM).length === 0
    : firstPass(guide, motion, reachM) === undefined;
}

export function locate(guide: Guide, before: Place, motion: Motion): Located {
  const sighting = sightingOf(guide, before, motion);
  let found: Located = [before, false];
  if (!hasJoined(before)) {
    found = join(guide, before, motion) ?? found;
  } else if (before.isOff) {
    found = stray(guide, before, motion);
  } else {
    const isLoose =
      guide.route.isCoarse && before.hasBeenWarned && before.progressM - before.joinedAtM < COARSE_PROOF_M;
    const guesses = followGuesses(guide.line, before.guesses, sighting, isLoose ? Infinity : GUESS_REACH_M);
    if (guesses.some(({ offM }) => offM <= OFF_ROUTE.beyondM)) {
      return advance(guide, before, motion, guesses, sighting);
    }
    if (isLoose && guesses.length > 0) return [placeAt(before, guesses[0].alongM, motion.fix), false];
    found = stray(guide, before, motion);
  }
  const [place, hasLeapt] = found;
  const isAstray =
    !hasLeapt &&
    !place.isOff &&
    !isLeavingOutStop(guide, place, motion) &&
    isClearlyOff(guide, place, motion, sighting);
  return isAstray ? [strike(place, motion), false] : found;
}
