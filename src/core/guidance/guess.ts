/** Fixes farther apart than this say nothing of the speed between them. */
export const OUTAGE_FROM_S = 12;
/** Variances. A rider's speed changes; a measured one is off a little, and so is the line's length. */
const DOUBT = { speedPerS: 0.5, newSpeed: 50, newPlace: 50, measuredPerS: 1, measuredShare: 0.3 } as const;
/** However clean the fixes, the line is drawn only so well, most of all at its corners. */
const LINE_VARIANCE = 40;

/**
 * One place where the rider may be, and the cost of the likeliest ride that ends there. Place and speed along
 * the line are a Kalman filter, so a guess carries on through a U-turn or a hairpin as the rider does.
 */
export interface Guess {
  alongM: number;
  /** Negative against the line. */
  speedMps: number;
  /** The variances of place and speed, and their covariance. */
  doubt: [place: number, speed: number, both: number];
  /** The fix's distance from the line, and its mean over the last few. */
  offM: number;
  driftM: number;
  cost: number;
}

export const guessAt = (alongM: number, speedMps = 0): Guess => ({
  alongM,
  speedMps,
  doubt: [DOUBT.newPlace, DOUBT.newSpeed, 0],
  offM: 0,
  driftM: 0,
  cost: 0,
});

/** It has followed the rider for some fixes. */
export const isSettled = ({ doubt }: Guess): boolean => doubt[1] < DOUBT.newSpeed / 10;

/** The guess some seconds on: at the measured speed if there is one, else at its own. */
export function carryOn(guess: Guess, seconds: number, measuredMps?: number): Guess {
  const [place, speed, both] = guess.doubt;
  const speedMps = measuredMps ?? guess.speedMps;
  const stepM = ((guess.speedMps + speedMps) / 2) * seconds;
  // The speed changed at some time between the fixes.
  const unsureM = ((speedMps - guess.speedMps) / 2) * seconds;
  const change = DOUBT.speedPerS * seconds;
  const doubt: Guess['doubt'] =
    measuredMps === undefined
      ? [
          place + seconds * (2 * both + seconds * (speed + change / 3)),
          speed + change,
          both + seconds * (speed + change / 2),
        ]
      : [place + DOUBT.measuredPerS * seconds + (DOUBT.measuredShare * stepM) ** 2 + unsureM ** 2, change, 0];
  return {
    alongM: guess.alongM + stepM,
    speedMps,
    doubt,
    offM: guess.offM,
    driftM: guess.driftM,
    cost: guess.cost,
  };
}

/** What it costs a guess that the rider is seen at `seenM`, by a receiver whose noise has this variance. */
export const surpriseAt = ({ alongM, doubt }: Guess, seenM: number, noise: number): number =>
  (seenM - alongM) ** 2 / (2 * (doubt[0] + noise + LINE_VARIANCE));

export function correctTo(guess: Guess, seenM: number, noise: number): Guess {
  const [place, speed, both] = guess.doubt;
  const total = place + noise;
  const missM = seenM - guess.alongM;
  return {
    ...guess,
    alongM: guess.alongM + (missM * place) / total,
    speedMps: guess.speedMps + (missM * both) / total,
    doubt: [(place * noise) / total, speed - (both * both) / total, (both * noise) / total],
  };
}
