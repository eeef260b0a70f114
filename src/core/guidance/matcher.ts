import { bearingAt, type Line, projectOnSegments, RADIANS_PER_DEG } from '@core/geometry';
import type { LatLon } from '@core/model';

const WINDOW_M = 300;
const MOST_GUESSES = 5;
/** A guess that costs this much more than the best is given up. */
const HOPELESS = 25;
const COST = {
  /** Earned for each metre forwards and paid for each one back, so that noise cancels out. */
  perMetreRidden: 0.1,
  /** For each metre that the rider could have ridden on a winding road, but was not seen to. */
  perMetreUnseen: 0.01,
  perMetreLeapt: 0.12,
  againstCourse: 0.8,
  offScaleM: 14,
  /** For showing a guess far from the one shown so far. */
  perMetreOfChange: 0.05,
  mostForChange: 2,
} as const;

/** One place where the rider may be, and the cost of the likeliest ride that ends there. */
export interface Guess {
  alongM: number;
  offM: number;
  cost: number;
}

/** What has happened since the guesses were made. */
export interface Sighting {
  position: LatLon;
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

function costOfStep(stepM: number, { movedM, rolledM }: Sighting): number {
  const seenM = Math.max(-movedM, Math.min(movedM, stepM));
  const unseenM = Math.abs(stepM - seenM);
  const allowedM = Math.min(unseenM, stepM > 0 ? Math.max(5, rolledM - movedM) : 5);
  return (
    -seenM * COST.perMetreRidden + allowedM * COST.perMetreUnseen + (unseenM - allowedM) * COST.perMetreLeapt
  );
}

/**
 * Carries the guesses on to a new fix, the best first; none if the line nearby is out of reach. Keeping
 * several lets the next fixes settle what one cannot: which side of a U-turn or a hairpin the rider is on.
 */
export function followGuesses(line: Line, guesses: Guess[], sighting: Sighting, reachM: number): Guess[] {
  const { movedM, rolledM, courseDeg } = sighting;
  const lastM = guesses[0].alongM;
  const toM = lastM + WINDOW_M + Math.max(2 * movedM, rolledM);
  const feet = feetOn(line, sighting, Math.max(0, lastM - WINDOW_M - movedM), toM, reachM);
  // Fixes taken on the spot share one error, so they count for little.
  const weight = Math.max(0.1, Math.min(3, rolledM / 5));
  const next = feet.map(({ alongM, offM, agreement }): Guess => {
    let cost = Infinity;
    for (const guess of guesses)
      cost = Math.min(cost, guess.cost + costOfStep(alongM - guess.alongM, sighting));
    const misfit =
      (offM / COST.offScaleM) ** 2 + (courseDeg === undefined ? 0 : COST.againstCourse * (1 - agreement));
    // A fix that lies right on the line, as on the rider's own recording, is worth a little more.
    return { alongM, offM, cost: cost + weight * misfit + Math.min(offM, 1) / 2 };
  });
  next.sort((a, b) => a.cost - b.cost || a.alongM - b.alongM);
  const bestCost = next[0]?.cost;
  const kept = next.slice(0, MOST_GUESSES).filter(({ cost }) => cost < bestCost + HOPELESS);
  for (const guess of kept) guess.cost -= bestCost;
  return kept;
}

/** The progress to show. A narrow lead is not enough to move it far, or it would flicker at sharp corners. */
export function likeliest(guesses: Guess[], expectedM: number): number {
  const costOf = ({ alongM, cost }: Guess): number =>
    cost + Math.min(COST.mostForChange, COST.perMetreOfChange * Math.abs(alongM - expectedM));
  return guesses.reduce((best, guess) => (costOf(guess) < costOf(best) ? guess : best)).alongM;
}
