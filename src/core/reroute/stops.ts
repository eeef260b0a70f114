import { distanceBetween, lineOf, nearestOnLine } from '@core/geometry';
import type { Address, LatLon, Route, RoutePoint } from '@core/model';

const CLOSED_WITHIN_M = 300;
const SAME_PASS_M = 25;

/** The part of a line in which a new stop is to lie. */
export type Stretch = [fromM: number, toM: number];

/** The pass that the rider chose, as far as it lies beyond `fromM`. */
export const passAt = (alongM: number, fromM = 0): Stretch => [
  Math.max(fromM, alongM - SAME_PASS_M),
  Math.max(fromM, alongM + SAME_PASS_M),
];

export interface StopMark {
  stop: RoutePoint;
  atM: number;
}

export const pointOf = (kind: RoutePoint['kind'], { lat, lon }: LatLon, label = ''): RoutePoint => ({
  kind,
  label,
  lat,
  lon,
});

export function stopMarksOf({ vias, instructions }: Route): StopMark[] {
  const stops = vias.filter(({ kind }) => kind === 'stop');
  return instructions
    .filter(({ type }) => type === 'stop')
    .slice(0, stops.length)
    .map(({ distanceFromStartM }, order) => ({ stop: stops[order], atM: distanceFromStartM }));
}

export const destinationOf = ({ vias, points }: Route): RoutePoint =>
  vias.find(({ kind }) => kind === 'destination') ?? pointOf('destination', points[points.length - 1]);

/** A spliced route keeps the start of the one it came from, though its line begins elsewhere. */
export const startOf = ({ vias, points }: Route): RoutePoint =>
  vias.find(({ kind }) => kind === 'start') ?? pointOf('start', points[0]);

export function isClosed(route: Route): boolean {
  const apartM = distanceBetween(startOf(route), destinationOf(route));
  return route.source === 'roundtrip' || apartM < Math.min(CLOSED_WITHIN_M, route.distanceM / 10);
}

/** Whether the line itself is what the rider came for, and not just one way to some places. */
export const keepsItsLine = (route: Route): boolean =>
  route.source !== 'planned' || (isClosed(route) && !route.vias.some(({ kind }) => kind === 'stop'));

/** The stops from `firstStop` on and the destination, with a new stop where the line passes it. */
export function pointsWith(route: Route, place: Address, stretch: Stretch, firstStop: number): RoutePoint[] {
  const { alongM } = nearestOnLine(lineOf(route), place, ...stretch);
  const marks = stopMarksOf(route).slice(firstStop);
  marks.splice(marks.filter(({ atM }) => atM <= alongM).length, 0, {
    stop: pointOf('stop', place, place.label),
    atM: alongM,
  });
  return [...marks.map(({ stop }) => stop), destinationOf(route)];
}
