import { bearingBetween, distanceBetween, isOnEarth, wrapDeg } from '@core/geometry';
import { AUTO_PAUSE, type Fix, OFF_ROUTE, type TrackPoint } from '@core/model';

export const STILL_MPS = AUTO_PAUSE.belowKmh / 3.6;
/** Below this a receiver's course is noise. */
const COURSE_FROM_MPS = 1.2;
const TOP_SPEED_MPS = 40;
const JUMP_SLACK_M = 100;
const SMOOTHING_S = 2;
const SPEED_BASE_S = 5;
const COURSE_BASE_M = 12;
/** Some phones report an unknown speed as 0. This long at 0 while covering ground gives them away. */
const FALSE_ZERO = { afterS: 8, overMps: 2.5, overM: 45 } as const;
const SETTING_OFF = { fixM: 14, smoothedM: 7, surelyMps: 2 } as const;

/** How the rider moves, from the fixes alone. */
export interface Motion {
  fix: Fix;
  /** The accepted fix before it. */
  previous: Fix | null;
  /** The usual time between fixes, which one outage does not change. */
  intervalS: number;
  speedMps: number;
  /** The receiver's own, where it gave one that can be believed. */
  measuredSpeedMps?: number;
  measuredCourseDeg?: number;
  /** The last known direction of travel. */
  courseDeg?: number;
  smoothed: TrackPoint;
  /** Smoothed positions of the last half minute, oldest first. */
  trail: TrackPoint[];
  slowSinceT: number | null;
  /** Set once the rider has been still for the time of an auto-pause. */
  stillSinceT: number | null;
  isStanding: boolean;
  /** The fix lies farther from the one before than anyone rides, and later ones bore it out. */
  hasJumped: boolean;
  /** The run of such fixes that is not believed yet. */
  doubt: { count: number; sinceT: number } | null;
}

const known = (value: number | undefined): number | undefined =>
  typeof value === 'number' && value >= 0 && value < Infinity ? value : undefined;

export const accuracyOf = ({ accuracyM }: Fix): number => known(accuracyM) ?? 0;

export const isWeak = (fix: Fix): boolean => accuracyOf(fix) > OFF_ROUTE.beyondM;

export const isUsable = (fix: Fix, motion: Motion | null): boolean =>
  isOnEarth(fix) && Number.isFinite(fix.t) && (!motion || fix.t > motion.fix.t);

function measuredOf(fix: Fix): Pick<Motion, 'measuredSpeedMps' | 'measuredCourseDeg'> {
  const speedMps = known(fix.speedMps);
  return {
    measuredSpeedMps: speedMps !== undefined && speedMps <= TOP_SPEED_MPS ? speedMps : undefined,
    measuredCourseDeg: (speedMps ?? Infinity) >= COURSE_FROM_MPS ? known(fix.courseDeg) : undefined,
  };
}

export function startMotion(fix: Fix): Motion {
  const { measuredSpeedMps, measuredCourseDeg } = measuredOf(fix);
  const smoothed = { t: fix.t, lat: fix.lat, lon: fix.lon };
  return {
    fix,
    previous: null,
    intervalS: 1,
    speedMps: measuredSpeedMps ?? 0,
    measuredSpeedMps,
    measuredCourseDeg,
    courseDeg: measuredCourseDeg,
    smoothed,
    trail: [smoothed],
    slowSinceT: (measuredSpeedMps ?? Infinity) < STILL_MPS ? fix.t : null,
    stillSinceT: null,
    isStanding: false,
    hasJumped: false,
    doubt: null,
  };
}

function smoothTowards(from: TrackPoint, { t, lat, lon }: Fix): TrackPoint {
  const share = (t - from.t) / (t - from.t + SMOOTHING_S);
  return {
    t,
    lat: from.lat + (lat - from.lat) * share,
    lon: wrapDeg(from.lon + wrapDeg(lon - from.lon) * share),
  };
}

function extendTrail(trail: TrackPoint[], point: TrackPoint): TrackPoint[] {
  let first = 0;
  while (first + 1 < trail.length && point.t - trail[first + 1].t >= AUTO_PAUSE.seconds) first++;
  const kept = trail.slice(first);
  if (point.t - trail[trail.length - 1].t >= 0.9) kept.push(point);
  return kept;
}

function latest(trail: TrackPoint[], isFarEnough: (point: TrackPoint) => boolean): TrackPoint | undefined {
  for (let index = trail.length - 1; index >= 0; index--) if (isFarEnough(trail[index])) return trail[index];
  return undefined;
}

function isSettingOff(before: Motion, fix: Fix, smoothed: TrackPoint, speedMps: number | undefined): boolean {
  if (speedMps !== undefined) {
    return speedMps >= SETTING_OFF.surelyMps || (speedMps >= STILL_MPS && before.slowSinceT === null);
  }
  const spot = before.trail[before.trail.length >> 1];
  return (
    distanceBetween(spot, fix) > SETTING_OFF.fixM && distanceBetween(spot, smoothed) > SETTING_OFF.smoothedM
  );
}

/** Takes in a usable fix. Where the fix is not believed, the result keeps the fix that it had. */
export function move(before: Motion, fix: Fix): Motion {
  const seconds = fix.t - before.fix.t;
  const slackM = JUMP_SLACK_M + accuracyOf(before.fix);
  if (distanceBetween(before.fix, fix) > slackM + TOP_SPEED_MPS * seconds) {
    const doubt = { count: (before.doubt?.count ?? 0) + 1, sinceT: before.doubt?.sinceT ?? fix.t };
    if (doubt.count < OFF_ROUTE.fixes && fix.t - doubt.sinceT < OFF_ROUTE.seconds)
      return { ...before, doubt };
    return { ...startMotion(fix), previous: before.fix, hasJumped: true };
  }

  const smoothed = smoothTowards(before.smoothed, fix);
  const trail = extendTrail(before.trail, smoothed);
  const base = latest(before.trail, ({ t }) => fix.t - t >= SPEED_BASE_S) ?? before.trail[0];
  const derivedMps = distanceBetween(base, smoothed) / (fix.t - base.t);
  const measured = measuredOf(fix);
  const isSlow = (measured.measuredSpeedMps ?? Infinity) < STILL_MPS;
  const slowSinceT = isSlow ? (before.slowSinceT ?? fix.t) : null;
  const slowForS = fix.t - (slowSinceT ?? fix.t);
  const isFalseZero = slowForS > FALSE_ZERO.afterS && derivedMps > FALSE_ZERO.overMps;
  const measuredSpeedMps = isFalseZero ? undefined : measured.measuredSpeedMps;

  const staysWithin = (radiusM: number): boolean =>
    fix.t - trail[0].t >= AUTO_PAUSE.seconds &&
    trail.every((point) => distanceBetween(point, smoothed) < radiusM);
  const isStill =
    measured.measuredSpeedMps === undefined
      ? staysWithin(STILL_MPS * AUTO_PAUSE.seconds)
      : (before.isStanding || slowForS >= AUTO_PAUSE.seconds) && staysWithin(FALSE_ZERO.overM);
  const isStanding = isStill && !isSettingOff(before, fix, smoothed, measured.measuredSpeedMps);
  const speedMps = isStanding ? 0 : (measuredSpeedMps ?? Math.min(TOP_SPEED_MPS, derivedMps));

  const behind =
    measured.measuredCourseDeg === undefined && speedMps >= STILL_MPS
      ? latest(trail, (point) => distanceBetween(point, smoothed) >= COURSE_BASE_M)
      : undefined;
  return {
    fix,
    previous: before.fix,
    intervalS: Math.min(seconds, before.previous ? before.fix.t - before.previous.t : seconds, 10),
    speedMps,
    measuredSpeedMps,
    measuredCourseDeg: measured.measuredCourseDeg,
    courseDeg: measured.measuredCourseDeg ?? (behind ? bearingBetween(behind, smoothed) : before.courseDeg),
    smoothed,
    trail,
    slowSinceT,
    stillSinceT: isStill ? (before.stillSinceT ?? fix.t - AUTO_PAUSE.seconds) : null,
    isStanding,
    hasJumped: false,
    doubt: null,
  };
}

/** The speed from positions alone dips in a hairpin, so there the speed of the way into it counts. */
export function carriedSpeedOf({ fix, trail, speedMps, measuredSpeedMps }: Motion): number {
  if (measuredSpeedMps !== undefined) return speedMps;
  const [from, to] = [3, 1].map((spans) => latest(trail, ({ t }) => fix.t - t >= spans * SPEED_BASE_S));
  const isRecent = from && to && from !== to && fix.t - to.t <= 2 * SPEED_BASE_S;
  return isRecent ? Math.max(speedMps, distanceBetween(from, to) / (to.t - from.t)) : speedMps;
}
