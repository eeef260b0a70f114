import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import type { Instruction, Route } from '@core/model';
import { assembleRoute, type RouteDraft } from '@core/route';
import { instructionsFromHints, isTurn } from '@core/turns';
import { refineRoute } from '@shared/streets';
import { newStamp } from '@shared/utils';
import { sharedPath } from '@tools/sharedPath';
import { tileFolder } from '@tools/tileFolder';

import { drifting } from './noise';
import type { Recording } from './recordings';

const MATCH_M = 25;
const FULL_TURNS = ['left', 'right', 'sharp', 'uturn'];

const tiles = tileFolder(sharedPath('world/tiles'));

const routeOf = (draft: Pick<RouteDraft, 'points' | 'instructions'>): Route =>
  finish(assembleRoute({ ...newStamp(), name: '', source: 'gpx', profile: 'trekking', ...draft }));

const refine = (route: Route): Promise<Route> => refineRoute(route, tiles, { isInBackground: true });

/** The router's turns with their true names. */
function trueTurnsOf({ points, hints, trueTurns }: Recording): Instruction[] {
  return instructionsFromHints(lineOf({ points, gaps: [] }), hints, [])
    .filter(isTurn)
    .map((turn) => ({ ...turn, street: trueTurns.find(({ index }) => index === turn.index)?.street ?? '' }));
}

const shareOf = <Item>(items: Item[], holds: (item: Item) => boolean): number =>
  items.filter(holds).length / items.length;

export interface NameScore {
  turns: number;
  /** Of the turns onto a named way. */
  named: number;
  /** Of all turns. */
  wrong: number;
}

export async function scoreNames(recordings: Recording[]): Promise<NameScore> {
  const pairs: [found: string, wanted: string][] = [];
  for (const recording of recordings) {
    const truth = trueTurnsOf(recording);
    const instructions = truth.map((turn) => ({ ...turn, street: '' }));
    const route = await refine(routeOf({ points: recording.points, instructions }));
    truth.forEach(({ street }, turn) => pairs.push([route.instructions[turn].street, street]));
  }
  return {
    turns: pairs.length,
    named: shareOf(
      pairs.filter(([, wanted]) => wanted),
      ([found, wanted]) => found === wanted,
    ),
    wrong: shareOf(pairs, ([found, wanted]) => found !== '' && found !== wanted),
  };
}

export interface CueTrial {
  hasTiles: boolean;
  drift?: { errorM: number; memoryM: number };
}

export interface CueScore {
  cues: number;
  /** Of the cues: within 25 m of a hint to the same side. */
  right: number;
  /** Of the router's full turns. */
  cued: number;
  /** Of the right cues: named as no hint within 25 m is. */
  misnamed: number;
  /** Of the right cues at which every hint leads onto a named way. */
  named: number;
  /** Of the router's roundabouts: cued as one, with the same exit. */
  sameExit: number;
}

/** A roundabout or a U-turn goes both ways, and "straight on" may bend to either. */
const sideOf = ({ type, side }: Instruction): string | null =>
  type === 'roundabout' || type === 'uturn' ? null : side;

const matches = (cue: Instruction, hint: Instruction): boolean =>
  Math.abs(cue.distanceFromStartM - hint.distanceFromStartM) <= MATCH_M &&
  (sideOf(hint) === null || cue.side === hint.side);

/** The cues of a recording's bare line, at their true distances along it. */
async function bareCues(
  { points }: Recording,
  seed: number,
  { hasTiles, drift }: CueTrial,
): Promise<Instruction[]> {
  const drifted = drift && drifting(lineOf({ points, gaps: [] }), seed, drift.errorM, drift.memoryM);
  const bare = routeOf({ points: drifted?.points ?? points });
  const cues = (hasTiles ? await refine(bare) : bare).instructions.filter(isTurn);
  return drifted ? cues.map((cue) => ({ ...cue, distanceFromStartM: cue.index * drifted.stepM })) : cues;
}

export async function scoreCues(recordings: Recording[], trial: CueTrial): Promise<CueScore> {
  const judged: { street: string; streets: string[] }[] = [];
  const fullTurns: boolean[] = [];
  const roundabouts: boolean[] = [];
  for (const [order, recording] of recordings.entries()) {
    const truth = trueTurnsOf(recording);
    const cues = await bareCues(recording, order + 1, trial);
    for (const cue of cues) {
      const streets = truth.filter((hint) => matches(cue, hint)).map(({ street }) => street);
      judged.push({ street: cue.street, streets });
    }
    for (const hint of truth.filter(({ type }) => FULL_TURNS.includes(type))) {
      fullTurns.push(cues.some((cue) => matches(cue, hint)));
    }
    for (const hint of truth.filter(({ type }) => type === 'roundabout')) {
      roundabouts.push(cues.some((cue) => matches(cue, hint) && cue.exit === hint.exit));
    }
  }
  const right = judged.filter(({ streets }) => streets.length > 0);
  return {
    cues: judged.length,
    right: right.length / judged.length,
    cued: shareOf(fullTurns, Boolean),
    sameExit: shareOf(roundabouts, Boolean),
    misnamed: shareOf(right, ({ street, streets }) => street !== '' && !streets.includes(street)),
    named: shareOf(
      right.filter(({ streets }) => streets.every(Boolean)),
      ({ street, streets }) => streets.includes(street),
    ),
  };
}
