import { lineOf, turnBetween } from '@core/geometry';
import type { Job } from '@core/job';
import { type Path, ROUND_TRIP, type Route } from '@core/model';

import { crossLoops } from './crossings';
import { headingOfLoop } from './loopShape';
import { isNearDuplicate, retracedShare } from './overlap';

export interface Standard {
  maxOffDeg: number;
  minApartDeg: number;
  /** The share of a loop that it may ride twice, as on the only road out of a valley. */
  maxRetraced: number;
}

export const GOOD: Standard = { maxOffDeg: 50, minApartDeg: 60, maxRetraced: 0.3 };
/** Where a river or a ridge closes one direction, a different loop in another is still worth having. */
export const PASSABLE: Standard = { maxOffDeg: 180, minApartDeg: 0, maxRetraced: 0.75 };

/** A loop of the right length. */
interface Candidate<Loop extends Path = Path> {
  loop: Loop;
  headingDeg: number;
  retraced: number;
}

const apartDeg = (oneDeg: number, otherDeg: number): number => Math.abs(turnBetween(oneDeg, otherDeg));

const isSameLoop = (one: Path, other: Path): boolean =>
  Math.abs(lineOf(one).lengthM - lineOf(other).lengthM) < 1 &&
  apartDeg(headingOfLoop(one), headingOfLoop(other)) < 1;

function* appraise<Loop extends Path>(loop: Loop): Job<Candidate<Loop>> {
  return { loop, headingDeg: headingOfLoop(loop), retraced: yield* retracedShare(loop) };
}

/** All the loops that one search has been given. Each serves the direction in which it really lies. */
export class LoopPool {
  private readonly replies: Route[] = [];
  private readonly fitting: Candidate<Route>[] = [];
  private readonly taken: Candidate[] = [];
  private sketches: Candidate[] = [];
  private sketchedReplies = 0;

  constructor(private readonly lengthM: number) {}

  *add(route: Route): Job<void> {
    if (this.replies.some((known) => isSameLoop(known, route))) return;
    this.replies.push(route);
    if (this.fits(route.distanceM)) this.fitting.push(yield* appraise(route));
  }

  /** The best loop that meets the standard and is unlike those taken before. */
  *take(bearingDeg: number, standard: Standard): Job<Route | undefined> {
    const candidate = yield* this.best(this.fitting, bearingDeg, standard);
    if (candidate) this.taken.push(candidate);
    return candidate?.loop;
  }

  /** A fitting loop pieced together from the replies, which the router has yet to confirm. */
  *takeSketch(bearingDeg: number, isLastChance: boolean): Job<Path | undefined> {
    for (; this.sketchedReplies < this.replies.length; this.sketchedReplies++) {
      const newest = this.replies[this.sketchedReplies];
      for (const other of this.replies.slice(0, this.sketchedReplies + 1)) {
        yield* this.sketch(newest, other);
        if (other !== newest) yield* this.sketch(other, newest);
      }
    }
    const isNeedy = isLastChance && !(yield* this.best(this.fitting, bearingDeg, PASSABLE));
    const chosen = yield* this.best(this.sketches, bearingDeg, isNeedy ? PASSABLE : GOOD);
    this.sketches = this.sketches.filter((sketch) => sketch !== chosen);
    return chosen?.loop;
  }

  private readonly fits = (loopM: number): boolean =>
    Math.abs(loopM / this.lengthM - 1) <= ROUND_TRIP.tolerance;

  private *sketch(outward: Path, homeward: Path): Job<void> {
    for (const loop of yield* crossLoops(outward, homeward, this.fits)) {
      const isKnown = [...this.fitting, ...this.sketches].some((known) => isSameLoop(known.loop, loop));
      if (!isKnown) this.sketches.push(yield* appraise(loop));
    }
  }

  private *best<Found extends Candidate>(
    candidates: Found[],
    bearingDeg: number,
    standard: Standard,
  ): Job<Found | undefined> {
    const flawOf = ({ headingDeg, retraced }: Candidate): number =>
      retraced + apartDeg(headingDeg, bearingDeg) / 180;
    const meetsStandard = ({ headingDeg, retraced }: Candidate): boolean =>
      retraced <= standard.maxRetraced &&
      apartDeg(headingDeg, bearingDeg) <= standard.maxOffDeg &&
      this.taken.every((other) => apartDeg(headingDeg, other.headingDeg) >= standard.minApartDeg);
    const takenLoops = this.taken.map(({ loop }) => loop);
    for (const candidate of candidates
      .filter(meetsStandard)
      .sort((one, other) => flawOf(one) - flawOf(other))) {
      if (!(yield* isNearDuplicate(candidate.loop, takenLoops))) return candidate;
    }
    return undefined;
  }
}
