import { climbAhead } from '@core/elevation';
import { distanceBetween, firstBeyond } from '@core/geometry';
import { ARRIVAL, type Climb, CUES, type Instruction, type LatLon, type Route } from '@core/model';

import { gapNear, type Guide } from './guide';
import type { Motion } from './motion';

/** A turn stays the next one for this far, in case the progress is a little ahead of the rider. */
const PASSED_AFTER_M = 8;
const TOO_LATE_M = 3;
/** The last cue comes at least this long before its turn, whatever the speed. */
const LAST_CUE_S = 6.2;
const REACTION_S = 3;
const MOST_TURNS_IN_A_CUE = 3;
/** One turn more is let in if it follows too closely for a cue of its own. */
const INSEPARABLE_M = 15;
const CLIMB_NOTICE = { withinM: 300, clearOfTurnM: 120, sameWithinM: 200 } as const;

export interface CueMemory {
  /** The farthest progress, so that noise does not bring a turn back. */
  reachedM: number;
  /** The turn that cues are counted for, and how many of its distances are used up. */
  turnAtM: number;
  used: number;
  /** Turns up to here have had their last cue. */
  namedUpToM: number;
  /** The rider has not come here past the usual cues, so the next turn is named whatever its distance. */
  isCatchingUp: boolean;
  /** Where the rider was told to turn round, until that is done. */
  turnRoundAtM: number | null;
  announcedTop: LatLon | null;
}

export interface Cue {
  turns: Instruction[];
  inM: number;
  isLast: boolean;
}

export const cuesFrom = (progressM: number, announcedTop: LatLon | null): CueMemory => ({
  reachedM: progressM,
  turnAtM: -1,
  used: 0,
  namedUpToM: -1,
  isCatchingUp: true,
  turnRoundAtM: null,
  announcedTop,
});

const placeOf = ({ distanceFromStartM }: Instruction): number => distanceFromStartM;

/** The arrival stays the next instruction to the end. */
export const nextIndexOf = ({ instructions }: Route, { reachedM }: CueMemory): number =>
  Math.min(instructions.length - 1, firstBeyond(instructions, reachedM - PASSED_AFTER_M, placeOf));

/** How far before a turn each cue starts, the farthest first. Each allows for the wait until the next fix. */
function triggersOf(distancesM: readonly number[], { speedMps, intervalS }: Motion): number[] {
  const leadM = speedMps * Math.max(1.2, Math.min(2.9, 0.6 * intervalS));
  const leastM = speedMps * Math.max(LAST_CUE_S, intervalS + REACTION_S);
  return [...new Set(distancesM)]
    .sort((a, b) => b - a)
    .map((distanceM) => Math.max(leastM, distanceM + leadM));
}

/** Turns before `hurryToM` are let in however many there are, since no fix will come in time for another cue. */
function chainFrom(
  instructions: Instruction[],
  first: number,
  apartM: number,
  most: number,
  hurryToM: number,
): Instruction[] {
  let end = first + 1;
  for (; end < instructions.length; end++) {
    const atM = placeOf(instructions[end]);
    const limitM = end - first < most || atM < hurryToM ? apartM : end - first <= most ? INSEPARABLE_M : 0;
    if (atM - placeOf(instructions[end - 1]) >= limitM) break;
  }
  return instructions.slice(first, end);
}

/** A cue that is on time says the rider's own round figure. */
const spokenFigure = (inM: number, distancesM: readonly number[]): number =>
  distancesM.find((distanceM) => Math.abs(inM - distanceM) <= Math.max(7, distanceM / 20)) ?? inM;

export function cueFor(
  guide: Guide,
  before: CueMemory,
  progressM: number,
  motion: Motion,
  distancesM: readonly number[],
): [CueMemory, Cue | null] {
  const { route } = guide;
  const memory = { ...before, reachedM: Math.max(before.reachedM, progressM) };
  let first = nextIndexOf(route, memory);
  const isOver = (turn: Instruction, after: Instruction | undefined): boolean =>
    after !== undefined &&
    (placeOf(turn) > memory.namedUpToM
      ? placeOf(turn) - progressM < TOO_LATE_M
      : placeOf(turn) <= progressM && placeOf(after) - placeOf(turn) < 2 * INSEPARABLE_M);
  while (isOver(route.instructions[first], route.instructions[first + 1])) first++;
  const next = route.instructions[first];
  const inM = placeOf(next) - progressM;
  if (inM <= 0) return [memory, null];
  if ((gapNear(guide, progressM)?.atM ?? Infinity) < placeOf(next))
    return [{ ...memory, isCatchingUp: true }, null];

  const triggersM = triggersOf(distancesM, motion);
  const reached = triggersM.filter((triggerM) => inM <= triggerM).length;
  const isLast = reached === triggersM.length;
  // A first fix may be an old one, so it waits for the second unless the turn is upon the rider.
  if (!motion.previous && !isLast) return [memory, null];
  if (next.type === 'arrive') {
    // One cue is enough here, since the arrival is announced too.
    const isDue = inM <= triggersM[Math.max(0, triggersM.length - 2)] && inM > 2 * ARRIVAL.withinM;
    if (!isDue || placeOf(next) <= memory.namedUpToM) return [memory, null];
    memory.namedUpToM = placeOf(next);
    return [memory, { turns: [next], inM: spokenFigure(inM, distancesM), isLast }];
  }
  const isNewTurn = placeOf(next) !== memory.turnAtM;
  const isCatchUpWorthIt = isLast || inM - triggersM[reached] > REACTION_S * motion.speedMps;
  const isDue = isNewTurn
    ? isLast || (memory.isCatchingUp && reached > 0 && isCatchUpWorthIt)
    : reached > memory.used;
  Object.assign(memory, {
    turnAtM: placeOf(next),
    used: isNewTurn ? reached : Math.max(reached, memory.used),
    isCatchingUp: false,
  });

  const apartM = Math.max(CUES.togetherUnderM, motion.speedMps * (motion.intervalS + REACTION_S));
  const hurryToM = progressM + motion.speedMps * (motion.intervalS + 1);
  const turns = chainFrom(route.instructions, first, apartM, isLast ? MOST_TURNS_IN_A_CUE : 2, hurryToM);
  if (placeOf(next) <= memory.namedUpToM) {
    // In a long run of close turns, those that the last cue had no room for.
    const unnamed = turns.find((turn) => placeOf(turn) > memory.namedUpToM && turn.type !== 'arrive');
    if (!unnamed || placeOf(unnamed) - progressM > Math.max(0.8 * apartM, hurryToM - progressM))
      return [memory, null];
  } else if (!isDue) return [memory, null];
  if (isLast) memory.namedUpToM = placeOf(turns[turns.length - 1]);
  return [memory, { turns, inM: spokenFigure(inM, distancesM), isLast }];
}

/** Keeps count for the next turn when new instructions have moved it a little. */
export function cuesForRevised(route: Route, memory: CueMemory): CueMemory {
  const turnAtM = placeOf(route.instructions[nextIndexOf(route, memory)]);
  if (Math.abs(turnAtM - memory.turnAtM) > CUES.togetherUnderM / 2) {
    return { ...memory, namedUpToM: Math.min(memory.namedUpToM, memory.reachedM), isCatchingUp: true };
  }
  const wasNamed = memory.namedUpToM >= memory.turnAtM;
  return {
    ...memory,
    turnAtM,
    namedUpToM: wasNamed ? Math.max(memory.namedUpToM, turnAtM) : memory.namedUpToM,
  };
}

/** A climb is announced once, before its foot, at a moment when no turn needs the voice. */
export function climbToAnnounce(
  route: Route,
  memory: CueMemory,
  progressM: number,
): { climb: Climb; inM: number } | null {
  const ahead = climbAhead(route, progressM);
  if (!ahead || ahead.toFootM === 0 || ahead.toFootM > CLIMB_NOTICE.withinM) return null;
  const { climb, toFootM } = ahead;
  const { announcedTop, turnAtM } = memory;
  const isKnown =
    announcedTop && distanceBetween(announcedTop, route.points[climb.endIdx]) < CLIMB_NOTICE.sameWithinM;
  const isBusy = turnAtM > progressM && turnAtM - progressM < CLIMB_NOTICE.clearOfTurnM;
  return isKnown || isBusy ? null : { climb, inM: toFootM };
}
