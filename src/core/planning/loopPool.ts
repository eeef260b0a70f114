import { turnBetween } from '@core/geometry';
import { lengthOf, type Link, placeKey, type Trail } from '@core/graph';
import type { Job } from '@core/job';
import { ROUND_TRIP, type Route } from '@core/model';

import { loopsIn } from './loopSearch';
import { turnsBack } from './overlap';
import { type Reply, RoadCollection } from './roadNet';
import { pathOf, routeOfTrail } from './trailRoute';
import { headingOfTrail, retracedShare, roundnessOf, withoutSpurs } from './trailShape';

/** What each fault, measured from 0 to 1, adds to a loop's flaw. */
const WEIGHTS = {
  riddenTwice: 1,
  narrow: 0.5,
  wrongLength: 0.15,
  wrongDirection: 0.6,
  sharedWithTaken: 0.6,
  besideTaken: 0.5,
  turnsBack: 0.3,
};

const BESIDE_UNDER_DEG = 90;

/** Beyond these shares of its length, a loop is an out-and-back ride or one that the rider already has. */
const MAX_SHARES = { riddenTwice: 0.75, sharedWithTaken: 0.8 };

/** Only so many of the best are followed point by point, to see whether they turn back. */
const SHORTLIST = 20;

interface Candidate {
  trail: Trail;
  headingDeg: number;
  flaw: number;
}

export interface FoundLoop {
  route: Route;
  bearingDeg: number;
}

const apartDeg = (oneDeg: number, otherDeg: number): number => Math.abs(turnBetween(oneDeg, otherDeg));

/** The loops of one length that the roads of all replies so far allow. */
export class LoopPool {
  private readonly roads = new RoadCollection();
  private replies: Reply[] = [];
  private candidates: Candidate[] = [];
  private readonly takenHeadingsDeg: number[] = [];
  private readonly takenPlaces = new Set<string>();

  constructor(private readonly lengthM: number) {}

  /** Gives the reply's length without its spurs. */
  *add(route: Route): Job<number> {
    yield* this.roads.add(route);
    const net = yield* this.roads.net();
    const slackM = this.lengthM * ROUND_TRIP.tolerance;
    this.replies = net.replies;
    this.candidates = [];
    for (const trail of yield* loopsIn(net, this.lengthM - slackM, this.lengthM + slackM)) {
      const riddenTwice = retracedShare(trail);
      const flaw =
        WEIGHTS.riddenTwice * riddenTwice +
        WEIGHTS.narrow * (1 - Math.sqrt(roundnessOf(trail))) +
        (WEIGHTS.wrongLength * Math.abs(lengthOf(trail) - this.lengthM)) / slackM;
      if (riddenTwice <= MAX_SHARES.riddenTwice) {
        this.candidates.push({ trail, headingDeg: headingOfTrail(trail), flaw });
      }
      yield;
    }
    return lengthOf(withoutSpurs(net.replies[net.replies.length - 1].trail));
  }

  /** The best loop for any of the bearings, unless its flaw is too great. */
  *take(bearingsDeg: number[], maxFlaw: number): Job<FoundLoop | undefined> {
    const rated = yield* this.rate(bearingsDeg, maxFlaw);
    let best: (typeof rated)[number] | undefined;
    for (const one of rated.slice(0, SHORTLIST)) {
      const limit = best?.flaw ?? maxFlaw;
      if (one.flaw >= limit) break;
      if (yield* turnsBack(pathOf(one.trail))) one.flaw += WEIGHTS.turnsBack;
      if (one.flaw < limit) best = one;
    }
    if (!best) return undefined;
    const route = yield* routeOfTrail(best.trail, this.replies);
    this.takenHeadingsDeg.push(best.headingDeg);
    route.points.forEach((point) => this.takenPlaces.add(placeKey(point)));
    return { route, bearingDeg: best.bearingDeg };
  }

  /** Best first, each for the bearing nearest to it and against the loops taken before. */
  private *rate(bearingsDeg: number[], maxFlaw: number): Job<(Candidate & { bearingDeg: number })[]> {
    const isTaken = ({ points }: Link): boolean =>
      this.takenPlaces.has(placeKey(points[0])) && this.takenPlaces.has(placeKey(points[1]));
    const rated = [];
    for (const { trail, headingDeg, flaw: ownFlaw } of this.candidates.filter(({ flaw }) => flaw < maxFlaw)) {
      const awayDeg = (otherDeg: number): number => apartDeg(otherDeg, headingDeg);
      const [bearingDeg] = [...bearingsDeg].sort((one, other) => awayDeg(one) - awayDeg(other));
      const shared = lengthOf(trail.filter(isTaken)) / lengthOf(trail);
      const flaw =
        ownFlaw +
        (WEIGHTS.wrongDirection * awayDeg(bearingDeg)) / 180 +
        WEIGHTS.sharedWithTaken * shared +
        WEIGHTS.besideTaken *
          Math.max(0, 1 - Math.min(...this.takenHeadingsDeg.map(awayDeg)) / BESIDE_UNDER_DEG);
      if (shared <= MAX_SHARES.sharedWithTaken) rated.push({ trail, headingDeg, bearingDeg, flaw });
      yield;
    }
    return rated.sort((one, other) => one.flaw - other.flaw);
  }
}
