import { bearingBetween, firstBeyond, pointAt, segmentAt, turnBetween } from '@core/geometry';
import { finish } from '@core/job';
import { ARRIVAL, type Fix, type Instruction, type Route } from '@core/model';

import { isArrival } from './arrival';
import { climbToAnnounce, cueFor, cuesForRevised, cuesFrom } from './cues';
import { guessAt } from './guess';
import type {
  GuidanceEffect,
  GuidanceEvent,
  GuidanceMemory,
  GuidanceState,
  GuidanceStep,
} from './guidance.types';
import { type Guide, guideOf } from './guide';
import { locate } from './locate';
import { isUsable, type Motion, move, startMotion, STILL_MPS } from './motion';
import { breakTrack, NEW_ODOMETER, record } from './odometer';
import { learnPace } from './pace';
import { hasJoined, NOWHERE, type Place, placeAt } from './place';
import { wayBackOf } from './wayBack';

/** A first fix with this long a silence after it was the receiver's last known position. */
const STALE_FIRST_FIX_S = 120;
const SIGNAL_LOST_AFTER_S = 15;
const STOP_REACH_M = 15;
const TURN_ROUND = { overDeg: 125, lookAheadM: 25, doneAfterM: 15 } as const;

const FRESH: GuidanceMemory = {
  place: NOWHERE,
  cues: cuesFrom(0, null),
  odometer: NEW_ODOMETER,
  pace: { riddenS: 0, plannedS: 0 },
  stopsDone: 0,
  isPaused: false,
  isFinished: false,
  arrivedT: null,
};

/** A ride that is taken up again keeps its places, but not how they were moving. */
export const startGuidance = (route: Route, { place, odometer, ...memory } = FRESH): GuidanceState => ({
  ...memory,
  place: {
    ...place,
    noise: 0,
    guesses: place.guesses.map(({ alongM, cost }) => ({ ...guessAt(alongM), cost })),
  },
  odometer: { ...odometer, lineM: null },
  guide: finish(guideOf(route)),
  motion: null,
  isSignalLost: false,
});

export const memoryOf = ({ guide, motion, isSignalLost, ...memory }: GuidanceState): GuidanceMemory => memory;

export const turnRoundAt = ({ line }: Guide, atM: number): Instruction => ({
  index: segmentAt(line, atM),
  type: 'uturn',
  side: null,
  street: '',
  distanceFromStartM: atM,
});

const stopsUpTo = ({ stops }: Guide, progressM: number): number =>
  firstBeyond(stops, progressM + STOP_REACH_M, ({ atM }) => atM);

// The helpers below fill in a state that `step` has just copied, and add to its effects.

function warn(state: GuidanceState, before: Place, motion: Motion, effects: GuidanceEffect[]): void {
  const { guide, place } = state;
  if (place.isOff && !before.isOff) {
    effects.push({ type: 'offRoute', wayBack: wayBackOf(guide, place, motion.fix) });
  }
  if (before.isOff && !place.isOff) effects.push({ type: 'backOnRoute' });
  if (place.isWrongWay && !before.isWrongWay) effects.push({ type: 'wrongWay' });
}

function tickOffStops(
  state: GuidanceState,
  before: Place,
  hasLeapt: boolean,
  effects: GuidanceEffect[],
): void {
  const { guide, place } = state;
  const done = Math.max(state.stopsDone, stopsUpTo(guide, place.progressM));
  for (const { stop, atM } of hasJoined(before) ? guide.stops.slice(state.stopsDone, done) : []) {
    const isSkipped = hasLeapt && place.progressM - atM > ARRIVAL.withinM;
    effects.push({ type: isSkipped ? 'stopSkipped' : 'stopReached', stop });
  }
  state.stopsDone = done;
}

function cue(
  state: GuidanceState,
  motion: Motion,
  distancesM: readonly number[],
  effects: GuidanceEffect[],
): void {
  const { route } = state.guide;
  const { progressM } = state.place;
  const { turnRoundAtM } = state.cues;
  if (turnRoundAtM !== null) {
    const aheadDeg = bearingAhead(state.guide, progressM);
    const hasTurned = Math.abs(turnBetween(motion.courseDeg ?? aheadDeg, aheadDeg)) < 90;
    if (!hasTurned && progressM - turnRoundAtM < TURN_ROUND.doneAfterM) return;
    state.cues = cuesFrom(progressM, state.cues.announcedTop);
  }
  const [cues, due] = cueFor(state.guide, state.cues, progressM, motion, distancesM);
  const climb = due || !motion.previous ? null : climbToAnnounce(route, cues, progressM);
  state.cues = climb ? { ...cues, announcedTop: route.points[climb.climb.endIdx] } : cues;
  if (due?.turns[0].type === 'arrive') effects.push({ type: 'nearDestination', inM: due.inM });
  else if (due) effects.push({ type: 'cue', ...due });
  if (climb) effects.push({ type: 'climb', ...climb });
}

const bearingAhead = ({ line }: Guide, atM: number): number =>
  bearingBetween(pointAt(line, atM), pointAt(line, atM + TURN_ROUND.lookAheadM));

/** Gives the distance ridden along the line since the last fix, or null if the rider did not follow it. */
function follow(
  state: GuidanceState,
  motion: Motion,
  distancesM: readonly number[],
  effects: GuidanceEffect[],
): number | null {
  const { guide, place: before } = state;
  const [place, hasLeapt] = locate(guide, before, motion);
  if (state.arrivedT !== null) {
    if (!place.isOff && place.progressM >= before.progressM) state.place = { ...place, isWrongWay: false };
    return null;
  }
  state.place = place;
  if (isArrival(guide, before, place, motion)) {
    state.place = { ...place, isOff: false, isWrongWay: false };
    state.arrivedT = motion.fix.t;
    state.stopsDone = guide.stops.length;
    effects.push({ type: 'arrive' });
    return null;
  }
  warn(state, before, motion, effects);
  if (place.seen?.t !== motion.fix.t) return null;
  tickOffStops(state, before, hasLeapt, effects);

  const seconds = motion.fix.t - (before.seen ?? motion.fix).t;
  const isOutage = seconds > motion.intervalS + SIGNAL_LOST_AFTER_S;
  if (!hasLeapt && !isOutage && !place.isWrongWay && motion.speedMps >= STILL_MPS) {
    state.pace = learnPace(state.pace, guide, before.progressM, place.progressM, seconds);
  }
  const isBack = before.isWrongWay || (hasLeapt && place.progressM < state.cues.reachedM - ARRIVAL.withinM);
  if (isBack || before.isOff) state.cues = cuesFrom(place.progressM, state.cues.announcedTop);
  else if (hasLeapt || isOutage) state.cues = { ...state.cues, isCatchingUp: true };
  if (!place.isWrongWay) cue(state, motion, distancesM, effects);
  return hasLeapt || before.seen?.t !== state.odometer.fix?.t ? null : place.progressM - before.progressM;
}

function end(before: GuidanceState, effects: GuidanceEffect[] = []): GuidanceStep {
  const [odometer, last] = breakTrack(before.odometer);
  return [{ ...before, odometer, isFinished: true }, [...effects, ...last, { type: 'finished' }]];
}

const hasRested = ({ arrivedT }: GuidanceState, stillSinceT: number | null, t: number): boolean =>
  arrivedT !== null &&
  stillSinceT !== null &&
  t - Math.max(arrivedT, stillSinceT) >= ARRIVAL.finishAfterStandingS;

function takeFix(before: GuidanceState, fix: Fix, distancesM: readonly number[]): GuidanceStep {
  const last = before.motion;
  if (!isUsable(fix, last)) return [before, []];
  const wasStale =
    last && !last.previous && !before.odometer.point && fix.t - last.fix.t >= STALE_FIRST_FIX_S;
  const motion = last && !wasStale ? move(last, fix) : startMotion(fix);
  // Not a first fix any more, or fixes that always come this far apart would never start the ride.
  if (wasStale) motion.previous = fix;
  const state = {
    ...before,
    ...(wasStale && { ...FRESH, isPaused: before.isPaused }),
    motion,
    isSignalLost: false,
  };
  if (motion.fix !== fix || state.isPaused) return [state, []];

  const effects: GuidanceEffect[] = [];
  const [odometer, points] = record(state.odometer, motion, follow(state, motion, distancesM, effects));
  state.odometer = odometer;
  effects.push(...points);
  return hasRested(state, motion.stillSinceT, fix.t) ? end(state, effects) : [state, effects];
}

function tick(before: GuidanceState, t: number): GuidanceStep {
  const { motion } = before;
  if (!motion) return [before, []];
  // Receivers fall silent when the phone lies still, or is carried indoors.
  if (hasRested(before, motion.stillSinceT ?? motion.fix.t, t) && !before.isPaused) return end(before);
  const isSignalLost = t - motion.fix.t > SIGNAL_LOST_AFTER_S && motion.speedMps >= STILL_MPS;
  return [isSignalLost === before.isSignalLost ? before : { ...before, isSignalLost }, []];
}

function reroute(
  before: GuidanceState,
  route: Route,
  atM: number,
  distancesM: readonly number[],
): GuidanceStep {
  const { motion } = before;
  const guide = finish(guideOf(route));
  const state: GuidanceState = {
    ...before,
    guide,
    place: motion ? placeAt(before.place, atM, motion.fix) : NOWHERE,
    cues: cuesFrom(atM, before.cues.announcedTop),
    stopsDone: 0,
    arrivedT: null,
  };
  const effects: GuidanceEffect[] = [];
  if (!motion || state.isPaused) return [state, effects];
  const turnDeg =
    motion.courseDeg === undefined ? 0 : turnBetween(motion.courseDeg, bearingAhead(guide, atM));
  if (Math.abs(turnDeg) > TURN_ROUND.overDeg && guide.line.lengthM - atM > ARRIVAL.withinM) {
    state.cues.turnRoundAtM = atM;
    effects.push({ type: 'turnRound', turn: turnRoundAt(guide, atM) });
  } else cue(state, motion, distancesM, effects);
  return [state, effects];
}

/** The whole of guidance. It has no clock but the times in its events, and changes nothing that it is given. */
export function step(state: GuidanceState, event: GuidanceEvent): GuidanceStep {
  if (state.isFinished) return [state, []];
  switch (event.type) {
    case 'fix':
      return takeFix(state, event.fix, event.cueDistancesM);
    case 'tick':
      return tick(state, event.t);
    case 'pause': {
      const [odometer, effects] = breakTrack(state.odometer);
      return [{ ...state, odometer, isPaused: true, place: { ...state.place, strikes: null } }, effects];
    }
    case 'resume':
      return [{ ...state, isPaused: false }, []];
    case 'stop':
      return end(state);
    case 'reroute':
      return reroute(state, event.route, event.atM, event.cueDistancesM);
    case 'revise': {
      const guide = finish(guideOf(event.route));
      return [{ ...state, guide, cues: cuesForRevised(event.route, state.cues) }, []];
    }
  }
}
