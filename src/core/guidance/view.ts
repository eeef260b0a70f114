import { bearingBetween, distanceBetween, firstBeyond, pointAt, turnBetween } from '@core/geometry';
import type { NavState, RoutePoint } from '@core/model';
import { destinationOf } from '@core/reroute';

import { nextIndexOf } from './cues';
import { turnRoundAt } from './engine';
import type { GuidanceState } from './guidance.types';
import { isWeak } from './motion';
import { timeLeftS } from './pace';
import { hasJoined } from './place';
import type { GuidanceView, Rider } from './view.types';
import { wayBackOf } from './wayBack';

const SNAP_WITHIN_M = 20;
const BEARING_SPAN_M = 12;
const FOLLOWING_WITHIN_M = 150;
const GAP_NOTICE_M = 2000;

function riderOf({ motion, place, guide: { line }, arrivedT }: GuidanceState): Rider | null {
  if (!motion) return null;
  const { fix, courseDeg } = motion;
  const { lat, lon } = pointAt(line, place.progressM);
  const isOnLine =
    arrivedT === null && place.seen?.t === fix.t && distanceBetween(fix, { lat, lon }) <= SNAP_WITHIN_M;
  if (!isOnLine) return { lat: fix.lat, lon: fix.lon, courseDeg };
  // The line's own direction keeps a track-up map calm, as long as the rider goes that way.
  const lineDeg = bearingBetween(
    pointAt(line, place.progressM - BEARING_SPAN_M / 2),
    pointAt(line, place.progressM + BEARING_SPAN_M),
  );
  return {
    lat,
    lon,
    courseDeg: Math.abs(turnBetween(courseDeg ?? lineDeg, lineDeg)) < 100 ? lineDeg : courseDeg,
  };
}

function instructionsAhead({
  guide,
  cues,
  place,
  arrivedT,
  motion,
}: GuidanceState): Pick<GuidanceView, 'next' | 'following'> {
  if (arrivedT !== null || (motion && !hasJoined(place))) return { next: null, following: null };
  const index = nextIndexOf(guide.route, cues);
  const ahead = guide.route.instructions.slice(index, index + 2);
  if (cues.turnRoundAtM !== null || place.isWrongWay) ahead.unshift(turnRoundAt(guide, place.progressM));
  const [instruction, after] = ahead;
  const isClose = after && after.distanceFromStartM - instruction.distanceFromStartM <= FOLLOWING_WITHIN_M;
  return {
    next: { instruction, inM: Math.max(0, instruction.distanceFromStartM - place.progressM) },
    following: isClose ? after : null,
  };
}

function stateOf({ isFinished, isPaused, place, motion }: GuidanceState): NavState {
  if (isFinished) return 'finished';
  if (isPaused) return 'paused';
  if (place.isOff) return 'offRoute';
  return motion?.isStanding ? 'paused' : 'navigating';
}

export const pointsAheadOf = ({ guide, stopsDone }: GuidanceState): RoutePoint[] => [
  ...guide.stops.slice(stopsDone).map(({ stop }) => stop),
  destinationOf(guide.route),
];

export function viewOf(state: GuidanceState): Omit<GuidanceView, 'targetKind'> {
  const { guide, place, motion, odometer, isSignalLost, isPaused } = state;
  const { progressM } = place;
  const waypoint = guide.waypoints[firstBeyond(guide.waypoints, progressM, ({ atM }) => atM)];
  const gap = guide.gaps[firstBeyond(guide.gaps, progressM, ({ atM }) => atM)];
  const { next, following } = instructionsAhead(state);
  // Away from the start there is no last good turn to go on showing, so the way to the line shows at once.
  const isAway = place.isOff || (place.strikes !== null && !hasJoined(place));
  return {
    state: stateOf(state),
    route: guide.route,
    t: motion?.fix.t ?? null,
    rider: riderOf(state),
    speedMps: motion && !isSignalLost ? motion.speedMps : 0,
    progressM,
    leftM: Math.max(0, guide.line.lengthM - progressM),
    leftS: timeLeftS(state.pace, guide, progressM),
    next,
    following,
    wayBack: isAway && motion && !isPaused ? wayBackOf(guide, place, motion.fix) : null,
    isWrongWay: place.isWrongWay && !isPaused,
    isWeakSignal: isSignalLost || (motion !== null && isWeak(motion.fix)),
    isAutoPaused: !isPaused && Boolean(motion?.isStanding),
    hasArrived: state.arrivedT !== null,
    pointsAhead: pointsAheadOf(state),
    nextWaypoint: waypoint ? { waypoint: waypoint.waypoint, inM: waypoint.atM - progressM } : null,
    gapAhead:
      gap && gap.atM - progressM <= GAP_NOTICE_M ? { inM: gap.atM - progressM, acrossM: gap.acrossM } : null,
    distanceM: odometer.distanceM,
    movingTimeS: odometer.movingTimeS,
  };
}
