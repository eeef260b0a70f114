import { distanceBetween } from '@core/geometry';
import { AUTO_PAUSE, type Fix, type LatLon, type TrackPoint } from '@core/model';

import type { GuidanceEffect } from './guidance.types';
import { isWeak, type Motion, STILL_MPS } from './motion';

/** Track points lie this far apart; farther without a measured speed, when only distance tells jitter from riding. */
const SPACING_M = { withSpeed: 8, withoutSpeed: 15 } as const;
const HEIGHT_M = { lowest: -500, highest: 9000 } as const;
/** Noise and bends part a measured distance from the straight one by less than this. */
const AGREEING_M = 60;
const SPIKE = { slackM: 25, overMps: 25 } as const;
/** An outage counts as riding if it is as short as a tunnel, or was covered at a bicycle's speed. */
const OUTAGE = {
  fromS: 10,
  shortS: 600,
  shortUnderMps: 25,
  longS: 3600,
  longFromMps: 2,
  longUnderMps: 9,
} as const;

export interface Odometer {
  distanceM: number;
  movingTimeS: number;
  /** The latest fix that was taken in, and the latest track point. */
  fix: Fix | null;
  point: TrackPoint | null;
  /** The place up to which the distance is counted. */
  countedTo: LatLon | null;
  /** Since that point: the distance by measured speed, that along the line if it was followed, the heights seen. */
  rolledM: number;
  lineM: number | null;
  heightSumM: number;
  heights: number;
  isBroken: boolean;
  hasSkippedSpike: boolean;
}

export const NEW_ODOMETER: Odometer = {
  distanceM: 0,
  movingTimeS: 0,
  fix: null,
  point: null,
  countedTo: null,
  rolledM: 0,
  lineM: null,
  heightSumM: 0,
  heights: 0,
  isBroken: false,
  hasSkippedSpike: false,
};

type Recorded = [Odometer, GuidanceEffect[]];

function addPoint(
  odometer: Odometer,
  { t, lat, lon }: Fix,
  stepM: number,
  countedTo: LatLon = { lat, lon },
): Recorded {
  const { heightSumM, heights, isBroken, distanceM } = odometer;
  const point = heights > 0 ? { t, lat, lon, ele: heightSumM / heights } : { t, lat, lon };
  return [
    {
      ...odometer,
      point,
      countedTo,
      distanceM: distanceM + stepM,
      rolledM: 0,
      lineM: 0,
      heightSumM: 0,
      heights: 0,
      isBroken: false,
    },
    [{ type: 'track', point, isAfterGap: isBroken && odometer.point !== null }],
  ];
}

function withHeight(odometer: Odometer, { altitudeM }: Fix): Odometer {
  if (typeof altitudeM !== 'number' || !(altitudeM > HEIGHT_M.lowest && altitudeM < HEIGHT_M.highest))
    return odometer;
  return { ...odometer, heightSumM: odometer.heightSumM + altitudeM, heights: odometer.heights + 1 };
}

/** Ends a stretch of track at the latest fix. What follows adds neither time nor distance for the way there. */
export function breakTrack(before: Odometer): Recorded {
  const { fix, point, countedTo } = before;
  const stepM = fix && countedTo && !before.isBroken ? distanceBetween(countedTo, fix) : 0;
  const [odometer, effects] =
    fix && fix.t !== point?.t && stepM >= 1 ? addPoint(before, fix, 0) : [before, []];
  const distanceM = before.distanceM + stepM;
  return [
    { ...odometer, distanceM, fix: null, rolledM: 0, heightSumM: 0, heights: 0, isBroken: true },
    effects,
  ];
}

function isRidden(seconds: number, speedMps: number): boolean {
  if (seconds <= OUTAGE.shortS) return speedMps <= OUTAGE.shortUnderMps;
  return seconds <= OUTAGE.longS && speedMps >= OUTAGE.longFromMps && speedMps <= OUTAGE.longUnderMps;
}

/** `lineStepM` is the way along the route since the last fix, if the rider followed it. */
export function record(before: Odometer, motion: Motion, lineStepM: number | null): Recorded {
  const { fix, measuredSpeedMps, isStanding, hasJumped } = motion;
  if (isWeak(fix)) return [before, []];
  // A stretch's first fix waits for the second, which tells whether it was an old one.
  if (!before.fix) return [{ ...withHeight(before, fix), fix }, []];
  const seconds = fix.t - before.fix.t;
  const movedM = distanceBetween(before.fix, fix);
  if (seconds <= 0) return [before, []];
  if (!hasJumped && !before.hasSkippedSpike && movedM > SPIKE.slackM + SPIKE.overMps * seconds) {
    return [{ ...before, hasSkippedSpike: true }, []];
  }
  const isOutage = seconds > OUTAGE.fromS;
  const wasRest = isOutage && movedM < Math.min(STILL_MPS * seconds, 100);
  if (hasJumped || (isOutage && !wasRest && !isRidden(seconds, movedM / seconds))) {
    const [broken, effects] = breakTrack(before);
    return [{ ...withHeight(broken, fix), fix, hasSkippedSpike: false }, effects];
  }

  const [started, first] = before.point && !before.isBroken ? [before, []] : addPoint(before, before.fix, 0);
  const odometer = { ...(isStanding ? started : withHeight(started, fix)), fix, hasSkippedSpike: false };
  if (isStanding) return [odometer, first];
  odometer.movingTimeS += wasRest ? Math.min(seconds, motion.intervalS, AUTO_PAUSE.seconds) : seconds;
  odometer.rolledM += motion.speedMps * Math.min(seconds, OUTAGE.fromS);
  odometer.lineM = odometer.lineM === null || lineStepM === null ? null : odometer.lineM + lineStepM;

  const isSmoothed = measuredSpeedMps === undefined && !isOutage && lineStepM === null;
  const reached = isSmoothed ? motion.smoothed : fix;
  const chordM = distanceBetween(odometer.countedTo ?? fix, reached);
  // Noise lengthens a chord and a bend shortens it. The measured speed is free of both, and so is the line.
  const tracedM =
    odometer.lineM === null
      ? chordM
      : Math.min(Math.abs(odometer.lineM), chordM + Math.max(chordM, AGREEING_M));
  const isDue =
    measuredSpeedMps === undefined
      ? tracedM >= SPACING_M.withoutSpeed
      : chordM >= SPACING_M.withSpeed && measuredSpeedMps >= STILL_MPS;
  if (!isDue) return [odometer, first];
  const isRolled =
    measuredSpeedMps !== undefined && !isOutage && Math.abs(odometer.rolledM - chordM) < AGREEING_M;
  const [added, effects] = addPoint(odometer, fix, isRolled ? odometer.rolledM : tracedM, reached);
  return [added, [...first, ...effects]];
}
