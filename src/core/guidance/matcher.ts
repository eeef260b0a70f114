import {
  bearingAt,
  distanceBetween,
  firstBeyond,
  type Line,
  pointAt,
  projectOnSegments,
  RADIANS_PER_DEG,
} from '@core/geometry';
import type { LatLon } from '@core/model';

import { carryOn, correctTo, type Guess, guessAt, isSettled, OUTAGE_FROM_S, surpriseAt } from './guess';
import { STILL_MPS } from './motion';

const WINDOW_M = 300;
const SAME_PLACE_M = 25;
const MOST_GUESSES = 5;
/** A guess that costs this much more than the best is given up. */
const HOPELESS = 25;
/** The share of its recent distance from the line that a guess may put down to drift, and how fast that is learnt. */
const DRIFT = { share: 0.6, rate: 0.4, mostM: 20 } as const;
const BACKWARDS_UNDER = -0.7;
const COST = {
  /** Riders seldom turn back, so each metre forwards earns a little and each one back costs more. */
  perMetreForwards: -0.1,
  perMetreBack: 0.3,
  /** For each metre that the rider could have ridden on a winding road, but was not seen to. */
  perMetreUnseen: 0.01,
  perMetreLeapt: 0.12,
  /** For giving up a guess's speed, and for each metre by which that missed the rider. */
  freshStart: 5,
  perMetreMissed: 0.05,
  /** For taking a fix for an outlier. */
  outlier: 7,
  againstCourse: 0.8,
  offScaleM: 12,
  /** For showing a guess far from the one shown so far. */
  perMetreOfChange: 0.05,
  mostForChange: 2,
} as const;

/** What has happened since the guesses were made. */
export interface Sighting {
  position: LatLon;
  seconds: number;
  /** The variance of the receiver's noise. */
  noise: number;
  /** As measured. */
  speedMps?: number;
  courseDeg?: number;
  /** In a straight line. */
  movedM: number;
  /** By speed and time. */
  rolledM: number;
}

interface Foot {
  alongM: number;
  offM: number;
  /** The cosine of the angle between the line and the rider's course. */
  agreement: number;
}

/** 1 where the line runs the rider's way, -1 where it runs against it, 0 across it or without a course. */
export const agreementAt = (line: Line, atM: number, courseDeg: number | undefined): number =>
  courseDeg === undefined ? 0 : Math.cos((bearingAt(line, atM) - courseDeg) * RADIANS_PER_DEG);

/** Every place in a stretch where the line comes nearer to the rider than just before and after. */
function feetOn(
  line: Line,
  { position, courseDeg }: Sighting,
  fromM: number,
  toM: number,
  reachM: number,
): Foot[] {
  const east = courseDeg === undefined ? 0 : Math.sin(courseDeg * RADIANS_PER_DEG);
  const north = courseDeg === undefined ? 0 : Math.cos(courseDeg * RADIANS_PER_DEG);
  const feet: Foot[] = [];
  let corner: Foot | null = null;
  let cornerAtM = -1;
  projectOnSegments(
    line,
    position,
    fromM,
    toM,
    () => reachM,
    (segment, alongM, offM, eastM, northM) => {
      const foot = {
        alongM,
        offM,
        agreement: (eastM * east + northM * north) / (Math.hypot(eastM, northM) || 1),
      };
      const startM = line.alongM[segment];
      const isAtStart = alongM - startM < 1e-6;
      const isAtEnd = line.alongM[segment + 1] - alongM < 1e-6;
      const isJoined = cornerAtM === line.alongM[segment];
      // A segment's end is a foot only if the next segment does not lead nearer still.
      if (corner && (!isJoined || corner.offM <= offM + 1e-6)) {
        feet.push(isJoined ? { ...corner, agreement: Math.max(corner.agreement, foot.agreement) } : corner);
      }
      const isAfterBreak = !isJoined || (corner !== null && offM < corner.offM - 1e-6);
      if (!isAtEnd && (!isAtStart || isAfterBreak)) feet.push(foot);
      corner = isAtEnd ? foot : null;
      cornerAtM = line.alongM[segment + 1];
    },
  );
  if (corner) feet.push(corner);
  return feet;
}

/** The cost of a step by the distance covered alone, for where a guess's own speed does not explain it. */
function costOfStep(stepM: number, { movedM, rolledM }: Sighting): number {
  const unseenM = Math.max(0, Math.abs(stepM) - movedM);
  const allowedM = Math.min(unseenM, stepM > 0 ? Math.max(5, rolledM - movedM) : 5);
  return allowedM * COST.perMetreUnseen + (unseenM - allowedM) * COST.perMetreLeapt;
}

/** The measured speed along the line. Without a course it has no direction, unless the rider hardly moves. */
function measuredAt({ speedMps, courseDeg }: Sighting, agreement: number): number | undefined {
  if (speedMps === undefined) return undefined;
  if (courseDeg === undefined) return speedMps < STILL_MPS ? 0 : undefined;
  return agreement < BACKWARDS_UNDER ? -speedMps : speedMps;
}

/** A gap has no length, so a guess that rolls on past its edge would be miles away. */
function isGapBetween({ gaps, alongM }: Line, oneM: number, otherM: number): boolean {
  const gap = gaps[firstBeyond(gaps, Math.min(oneM, otherM) - 1, (index) => alongM[index])];
  return gap !== undefined && alongM[gap] <= Math.max(oneM, otherM);
}

/** A guess moved to a foot, by riding on or by a fresh start there, whichever costs less. */
function moveTo(guess: Guess, { alongM, offM, agreement }: Foot, sighting: Sighting): Guess {
  const { seconds, noise, movedM, rolledM, courseDeg } = sighting;
  const stepM = alongM - guess.alongM;
  let moved = guessAt(alongM, seconds > OUTAGE_FROM_S ? 0 : Math.sign(stepM) * Math.abs(guess.speedMps));
  let cost = costOfStep(stepM, sighting);
  let riddenM = Math.max(-movedM, Math.min(movedM, stepM));
  if (seconds <= OUTAGE_FROM_S) {
    const expected = carryOn(guess, seconds, measuredAt(sighting, agreement));
    const surprise = surpriseAt(expected, alongM, noise);
    // A guess that has begun to run backwards has most likely missed a hairpin, and holds on to nothing.
    const hasMissedBend = guess.speedMps < -STILL_MPS && stepM > SAME_PLACE_M / 2;
    if (!hasMissedBend) cost += COST.freshStart + COST.perMetreMissed * Math.abs(alongM - expected.alongM);
    if (surprise < cost) [moved, cost] = [correctTo(expected, alongM, noise), surprise];
    riddenM = Math.max(-rolledM, Math.min(rolledM, moved.speedMps * seconds));
  }
  // Fixes taken on the spot share one error, so they count for little.
  const weight = Math.max(0.1, Math.min(3, rolledM / 5));
  const misfit =
    (Math.max(0, offM - DRIFT.share * guess.driftM) / COST.offScaleM) ** 2 +
    (courseDeg === undefined ? 0 : COST.againstCourse * (1 - agreement));
  moved.offM = offM;
  moved.driftM = guess.driftM + DRIFT.rate * (Math.min(offM, DRIFT.mostM) - guess.driftM);
  // A fix that lies right on the line, as on the rider's own recording, is worth a little more.
  moved.cost =
    guess.cost +
    cost +
    Math.abs(riddenM) * (riddenM > 0 ? COST.perMetreForwards : COST.perMetreBack) +
    weight * misfit +
    Math.min(offM, 1) / 2;
  return moved;
}

/** Keeps the best guess alive through one fix that fits it nowhere. */
function coast(line: Line, best: Guess, others: Guess[], sighting: Sighting): Guess[] {
  if (!isSettled(best) || sighting.seconds > OUTAGE_FROM_S) return [];
  const { alongM, speedMps } = carryOn(best, sighting.seconds);
  if (isGapBetween(line, best.alongM, alongM)) return [];
  if (others.some((other) => Math.abs(other.alongM - alongM) < SAME_PLACE_M)) return [];
  const offM = distanceBetween(pointAt(line, alongM), sighting.position);
  return [{ ...guessAt(alongM, speedMps), offM, driftM: best.driftM, cost: COST.outlier }];
}

/**
 * Carries the guesses on to a new fix, the best first; none if the line nearby is out of reach. Keeping
 * several lets the next fixes settle what one cannot: which side of a U-turn or a hairpin the rider is on.
 */
export function followGuesses(line: Line, guesses: Guess[], sighting: Sighting, reachM: number): Guess[] {
  const { movedM, rolledM } = sighting;
  const lastM = guesses[0].alongM;
  const toM = lastM + WINDOW_M + Math.max(2 * movedM, rolledM);
  const next = feetOn(line, sighting, Math.max(0, lastM - WINDOW_M - movedM), toM, reachM).map((foot) => {
    const best = guesses
      .map((guess) => moveTo(guess, foot, sighting))
      .reduce((a, b) => (b.cost < a.cost ? b : a));
    return isGapBetween(line, foot.alongM, best.alongM) ? { ...best, alongM: foot.alongM } : best;
  });
  if (next.length === 0) return next;
  next.push(...coast(line, guesses[0], next, sighting));
  next.sort((a, b) => a.cost - b.cost || a.alongM - b.alongM);
  const bestCost = next[0].cost;
  const kept = next.slice(0, MOST_GUESSES).filter(({ cost }) => cost < bestCost + HOPELESS);
  for (const guess of kept) {
    guess.cost -= bestCost;
    guess.alongM = Math.max(0, Math.min(line.lengthM, guess.alongM));
  }
  return kept;
}

/** The progress to show. A narrow lead is not enough to move it far, or it would flicker at sharp corners. */
export function likeliest(guesses: Guess[], expectedM: number): number {
  const costOf = ({ alongM, cost }: Guess): number =>
    cost + Math.min(COST.mostForChange, COST.perMetreOfChange * Math.abs(alongM - expectedM));
  return guesses.reduce((best, guess) => (costOf(guess) < costOf(best) ? guess : best)).alongM;
}
