import { distanceBetween } from '@core/geometry';
import { type GuidanceState, hasJoined, pointsAheadOf } from '@core/guidance';
import {
  type Address,
  ARRIVAL,
  type LatLon,
  type Path,
  Problem,
  type Route,
  type RoutePoint,
  type TargetKind,
} from '@core/model';
import {
  destinationOf,
  type Joint,
  keepsItsLine,
  NO_JOINT,
  passAt,
  planRejoin,
  pointOf,
  pointsWith,
  rejoin,
  retrace,
  stopMarksOf,
  type Stretch,
  withoutStop,
} from '@core/reroute';
import { assembleRoute } from '@core/route';
import { t } from '@shared/i18n';

import { inPlaceOf, type Plan, type RunJob, takeSideTrip } from './viaPlace';

interface ViaErrand {
  kind: 'addVia';
  place: Address;
  /** Where on which line the rider chose it. */
  pass?: { points: Route['points']; alongM: number };
}

/** A reason for another route. All but the first are the rider's wish. */
export type Errand =
  | { kind: 'offRoute' | 'backToStart' }
  | { kind: 'skipStop'; stop: RoutePoint }
  | { kind: 'changeStops'; points: RoutePoint[] }
  | ViaErrand;

/** The ride as it was when the errand began. */
export interface Situation {
  state: GuidanceState;
  joint: Joint;
  track: Path;
  isOnline: boolean;
  /** Between any points; and from the rider, with the heading, to some points. */
  plan: Plan;
  planFromHere: Plan;
  run: RunJob;
}

export type Outcome =
  /** The same line as far as the rider. */
  | { kind: 'revised'; route: Route }
  /** A line from where the rider was. */
  | {
      kind: 'rerouted';
      route: Route;
      joint: Joint;
      skippedM?: number;
      targetKind?: TargetKind;
      isRetrace?: boolean;
    };

const isSamePlace = (a: LatLon, b: LatLon): boolean => a.lat === b.lat && a.lon === b.lon;

export function positionOf({ motion }: GuidanceState): LatLon {
  if (!motion) throw new Problem('guidance.needsPosition');
  return motion.fix;
}

async function goThrough(points: RoutePoint[], at: Situation, targetKind?: TargetKind): Promise<Outcome> {
  const route = inPlaceOf(at.state.guide.route, await at.planFromHere(points));
  return { kind: 'rerouted', route, joint: NO_JOINT, targetKind };
}

async function getBack(at: Situation): Promise<Outcome> {
  const { guide, place, stopsDone } = at.state;
  const isLedIn = !hasJoined(place) || place.progressM < at.joint.ownFromM;
  if (!keepsItsLine(guide.route) && !isLedIn) return goThrough(pointsAheadOf(at.state), at);
  const progressM = hasJoined(place) ? place.progressM : null;
  const plan = planRejoin(guide.route, at.joint, positionOf(at.state), progressM, stopsDone);
  const way = await at.planFromHere([pointOf('destination', plan.target)]);
  return { kind: 'rerouted', ...(await at.run(rejoin(guide.route, plan, way))) };
}

/** On a loop or a track, stops are side trips. Each new or moved one goes between its neighbours in the list. */
async function keepLineWith(stops: RoutePoint[], at: Situation): Promise<Outcome> {
  const { guide, place, stopsDone } = at.state;
  const keptOrders: number[] = [];
  const isKept = stops.map((stop) => {
    const fromOrder = (keptOrders.at(-1) ?? stopsDone - 1) + 1;
    const order = guide.stops.findIndex((mark, each) => each >= fromOrder && isSamePlace(mark.stop, stop));
    if (order >= 0) keptOrders.push(order);
    return order >= 0;
  });
  let { route } = guide;
  for (let order = guide.stops.length - 1; order >= stopsDone; order--) {
    if (!keptOrders.includes(order)) route = await at.run(withoutStop(route, order, place.progressM));
  }
  for (const [order, stop] of stops.entries()) {
    if (isKept[order]) continue;
    const marks = stopMarksOf(route).slice(stopsDone);
    const fromM = Math.min(route.distanceM, order > 0 ? marks[order - 1].atM + 1 : place.progressM);
    const toM = Math.max(fromM, order < marks.length ? marks[order].atM - 1 : route.distanceM);
    route = await takeSideTrip(route, stop, [fromM, toM], place.progressM, at.plan, at.run);
  }
  return { kind: 'revised', route };
}

async function addVia({ place, pass }: ViaErrand, at: Situation): Promise<Outcome> {
  const { guide, stopsDone, arrivedT } = at.state;
  const { route } = guide;
  const { progressM } = at.state.place;
  if (arrivedT !== null) return changeStops([pointOf('destination', place, place.label)], at);
  // A wish that is retried may find another line, on which the pass means nothing.
  const stretch: Stretch =
    pass?.points === route.points ? passAt(pass.alongM, progressM) : [progressM, route.distanceM];
  if (!keepsItsLine(route)) return changeStops(pointsWith(route, place, stretch, stopsDone), at);
  return { kind: 'revised', route: await takeSideTrip(route, place, stretch, progressM, at.plan, at.run) };
}

function changeStops(points: RoutePoint[], at: Situation): Promise<Outcome> {
  const { guide, arrivedT } = at.state;
  const isSameEnd = arrivedT === null && isSamePlace(points[points.length - 1], destinationOf(guide.route));
  if (isSameEnd && keepsItsLine(guide.route)) return keepLineWith(points.slice(0, -1), at);
  const inOrder = points.map((point, order) =>
    pointOf(order === points.length - 1 ? 'destination' : 'stop', point, point.label),
  );
  return goThrough(inOrder, at, isSameEnd ? undefined : 'destination');
}

async function backToStart(at: Situation): Promise<Outcome> {
  const { route } = at.state.guide;
  const here = positionOf(at.state);
  const origin = at.track.points[0] ?? here;
  if (distanceBetween(here, origin) <= ARRIVAL.withinM) throw new Problem('guidance.nothingToRetrace');
  const start = pointOf('destination', origin, t('guidance.start'));
  if (at.isOnline) return goThrough([start], at, 'start');
  const path = await at.run(retrace({ points: [...at.track.points, here], gaps: [...at.track.gaps] }));
  const vias = [pointOf('start', here), start];
  const back = await at.run(
    assembleRoute({ ...route, ...path, source: 'gpx', vias, stages: [], instructions: undefined }),
  );
  return { kind: 'rerouted', route: back, joint: NO_JOINT, targetKind: 'start', isRetrace: true };
}

/** Works out the new route, and leaves it to the runner to put it in place. */
export function runErrand(errand: Errand, at: Situation): Promise<Outcome> {
  switch (errand.kind) {
    case 'offRoute':
      return getBack(at);
    case 'backToStart':
      return backToStart(at);
    case 'changeStops':
      return changeStops(errand.points, at);
    case 'addVia':
      return addVia(errand, at);
    case 'skipStop': {
      const rest = pointsAheadOf(at.state).filter((point) => point !== errand.stop);
      return at.isOnline ? changeStops(rest, at) : keepLineWith(rest.slice(0, -1), at);
    }
  }
}
