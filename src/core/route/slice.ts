import { type Line, measure, nearestOnLine, segmentAt, sliceLine } from '@core/geometry';
import type { Job } from '@core/job';
import type { Instruction, Path, Route, RoutePoint, RouteStamp, Waypoint } from '@core/model';

import { assembleRoute } from './assemble';

/** A part of a line, whose point k lies at index `firstIdx + k` of the whole. */
interface Part {
  path: Path;
  firstIdx: number;
  fromM: number;
  toM: number;
}

/** A hotel between two stages belongs to both. */
const WAYPOINT_SLACK_M = 1000;

/** The waypoints that are about as near to the part as to any of the line. */
function* waypointsOf(waypoints: Waypoint[], line: Line, { fromM, toM }: Part): Job<Waypoint[]> {
  const kept: Waypoint[] = [];
  for (const waypoint of waypoints) {
    const { offM } = nearestOnLine(line, waypoint, fromM, toM);
    if (offM <= WAYPOINT_SLACK_M || offM <= nearestOnLine(line, waypoint).offM + WAYPOINT_SLACK_M) {
      kept.push(waypoint);
    }
    yield;
  }
  return kept;
}

function viasOf(
  route: Route,
  { path, fromM, toM }: Part,
  isKept: (stop: Instruction) => boolean,
): RoutePoint[] {
  if (route.vias.length === 0) return [];
  const marks = route.instructions.filter(({ type }) => type === 'stop');
  const stops = route.vias.filter(({ kind }) => kind === 'stop').filter((_, order) => isKept(marks[order]));
  const endAt = (kind: RoutePoint['kind'], isUncut: boolean, index: number): RoutePoint => {
    const { lat, lon } = path.points[index];
    return route.vias.find((via) => isUncut && via.kind === kind) ?? { kind, label: '', lat, lon };
  };
  const destination = endAt('destination', toM >= route.distanceM, path.points.length - 1);
  return [endAt('start', fromM <= 0, 0), ...stops, destination];
}

function* cutOut(route: Route, line: Line, part: Part, name: string, stamp: RouteStamp): Job<Route> {
  const { path, firstIdx, fromM, toM } = part;
  const toIndex = (index: number): number => Math.max(0, Math.min(path.points.length - 1, index - firstIdx));
  const isKept = ({ distanceFromStartM }: Instruction): boolean =>
    (distanceFromStartM > fromM || fromM <= 0) && distanceFromStartM < toM;
  return yield* assembleRoute({
    ...route,
    ...stamp,
    ...path,
    name,
    waypoints: yield* waypointsOf(route.waypoints, line, part),
    vias: viasOf(route, part, isKept),
    stages: route.stages
      .map((stage) => ({ ...stage, startIdx: toIndex(stage.startIdx), endIdx: toIndex(stage.endIdx) }))
      .filter(({ startIdx, endIdx }) => startIdx < endIdx),
    instructions: route.instructions.filter(isKept).map((instruction) => ({
      ...instruction,
      index: toIndex(instruction.index),
      distanceFromStartM: instruction.distanceFromStartM - fromM,
    })),
  });
}

/** The route between two distances, with the cues, stops, stages and waypoints of that stretch. */
export function* sliceRoute(route: Route, startM: number, endM: number, stamp: RouteStamp): Job<Route> {
  const line = yield* measure(route);
  const fromM = Math.max(0, Math.min(line.lengthM, startM));
  const toM = Math.max(fromM, Math.min(line.lengthM, endM));
  const part = { path: sliceLine(line, fromM, toM), firstIdx: segmentAt(line, fromM), fromM, toM };
  return yield* cutOut(route, line, part, route.name, stamp);
}

function nameOfStages({ name, stages }: Route, first: number, last: number): string {
  if (last - first + 1 === stages.length) return name;
  if (first === last) return stages[first].name || `${name} ${first + 1}`;
  return `${name} ${first + 1}–${last + 1}`;
}

/** The stages from `first` to `last`, counted from 0, as a route of their own. */
export function* takeStages(route: Route, first: number, last: number, stamp: RouteStamp): Job<Route> {
  const line = yield* measure(route);
  const firstIdx = route.stages[first].startIdx;
  const lastIdx = route.stages[last].endIdx;
  const path = {
    points: route.points.slice(firstIdx, lastIdx + 1),
    gaps: route.gaps.filter((gap) => gap > firstIdx && gap <= lastIdx).map((gap) => gap - firstIdx),
  };
  const part = { path, firstIdx, fromM: line.alongM[firstIdx], toM: line.alongM[lastIdx] };
  return yield* cutOut(route, line, part, nameOfStages(route, first, last), stamp);
}
