import { type Line, measure, pointAt, type Tile, tileAt, tileKeyOf } from '@core/geometry';
import type { Job } from '@core/job';
import type { Instruction, Route } from '@core/model';

import { type Corner, cornersOf, SHAPE_TURN_DEG, TURN_ROUND_DEG } from './corners';
import { fitAround } from './fit';
import { isChoice } from './junctions';
import { inRidingOrder, isTurn } from './landmarks';
import { readRoadTile, ROAD_ZOOM, type RoadTile } from './roadTile';
import { RING_BEND_M, passageAt, roundaboutsAmong } from './roundabouts';
import { type CuedCorner, cuesFor } from './shapeCues';
import { leavesAtM, streetAlong } from './streetNames';

/** Refines a route's cues from tiles that arrive in any order, or never. */
export interface Survey {
  /** Those that hold a turn, each once, in riding order. */
  tiles: Tile[];
  /** Throws for bytes that are no vector tile. */
  examine: (tile: Tile, bytes: Uint8Array) => Job<void>;
  /** Where a tile was not examined, the route's cues stay as they are. */
  conclude: () => Job<Route>;
}

/** The places at which a kind of cue consults the tiles, and what it makes of the answers. */
interface Inquiry<Answer> {
  placesM: number[];
  ask: (place: number, roads: RoadTile) => Answer;
  turnsFrom: (answers: (Answer | undefined)[], isSurveyed: (atM: number) => boolean) => Job<Instruction[]>;
}

/** At a junction, even a corner this gentle can be a turn. */
const JUNCTION_TURN_DEG = 26;

/** A gentle corner where the mapped ways run on straight is the receiver's doing. */
const DRIFT = { underDeg: 48, mappedUnderDeg: 35 };

/** The next turn ends a street, unless it is a twin of this one. */
const MIN_STREET_M = 1;

function nameInquiry(line: Line, turns: Instruction[]): Inquiry<string> {
  const placesM = turns.map((turn) => leavesAtM(line, turn));
  return {
    placesM,
    ask(place, roads) {
      const fromM = placesM[place];
      const next = turns
        .slice(place + 1, place + 4)
        .find((turn) => turn.distanceFromStartM > fromM + MIN_STREET_M);
      const exact = { spotAt: (atM: number) => roads.spotOf(pointAt(line, atM)), strayM: 0 };
      return streetAlong(roads, exact, fromM, next?.distanceFromStartM ?? line.lengthM);
    },
    *turnsFrom(streets) {
      return turns.map((turn, place) => ({ ...turn, street: streets[place] ?? turn.street }));
    },
  };
}

function junctionInquiry(line: Line, turns: Instruction[], corners: Corner[]): Inquiry<CuedCorner | null> {
  return {
    placesM: corners.map(({ atM }) => atM),
    ask(place, roads) {
      const corner = corners[place];
      const turnDeg = Math.abs(corner.turnDeg);
      const fit = fitAround(line, corner.atM, roads);
      const passage = passageAt(roads, fit, corner.atM, line.points[corner.index]);
      if (passage) {
        const nextM =
          corners.slice(place).find(({ atM }) => atM > passage.exitM + RING_BEND_M)?.atM ?? line.lengthM;
        return { ...corner, passage, street: streetAlong(roads, fit, passage.exitM, nextM) };
      }
      if (!fit.isOnWays) return turnDeg >= SHAPE_TURN_DEG && !corner.isJog ? corner : null;
      const isDrift = turnDeg < DRIFT.underDeg && Math.abs(fit.mappedTurnDeg ?? 90) < DRIFT.mappedUnderDeg;
      if (isDrift) return null;
      const isJunction = isChoice(corner, fit);
      if (!isJunction && turnDeg < TURN_ROUND_DEG) return null;
      const nextM = corners[place + 1]?.atM ?? line.lengthM;
      return { ...corner, isJunction, street: streetAlong(roads, fit, corner.atM, nextM) };
    },
    *turnsFrom(answers, isSurveyed) {
      const { roundabouts, others } = roundaboutsAmong(
        line,
        answers.flatMap((answer) => answer ?? []),
      );
      return (yield* cuesFor(others)).concat(
        roundabouts,
        turns.filter((turn) => !isSurveyed(turn.distanceFromStartM)),
      );
    },
  };
}

function* surveyBy<Answer>(
  route: Route,
  line: Line,
  { placesM, ask, turnsFrom }: Inquiry<Answer>,
): Job<Survey> {
  const tileUnder = (atM: number): Tile => tileAt(pointAt(line, atM), ROAD_ZOOM);
  const unseen = new Map<string, { tile: Tile; places: number[] }>();
  for (const [place, atM] of placesM.entries()) {
    const tile = tileUnder(atM);
    const entry = unseen.get(tileKeyOf(tile)) ?? { tile, places: [] };
    entry.places.push(place);
    unseen.set(tileKeyOf(tile), entry);
    if (place % 128 === 0) yield;
  }
  const answers = new Array<Answer | undefined>(placesM.length);
  return {
    tiles: Array.from(unseen.values(), ({ tile }) => tile),
    *examine(tile, bytes) {
      const roads = yield* readRoadTile(bytes, tile);
      for (const place of unseen.get(tileKeyOf(tile))?.places ?? []) {
        answers[place] = ask(place, roads);
        yield;
      }
      unseen.delete(tileKeyOf(tile));
    },
    *conclude() {
      const isRefined = unseen.size === 0;
      const turns = yield* turnsFrom(answers, (atM) => isRefined || !unseen.has(tileKeyOf(tileUnder(atM))));
      const stops = route.instructions.filter((instruction) => !isTurn(instruction));
      return { ...route, instructions: inRidingOrder(line, turns.concat(stops)), isRefined };
    },
  };
}

/** A router's turns only need names. Cues from a shape are made anew, from the junctions along it. */
export function* surveyOf(route: Route): Job<Survey> {
  const line = yield* measure(route);
  const turns = route.instructions.filter(isTurn);
  if (route.cueSource === 'router') return yield* surveyBy(route, line, nameInquiry(line, turns));
  return yield* surveyBy(
    route,
    line,
    junctionInquiry(line, turns, yield* cornersOf(line, { minDeg: JUNCTION_TURN_DEG, countsJogs: true })),
  );
}
