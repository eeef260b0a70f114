import type { Address, LatLon, RoutePoint } from '@core/model';

export const kindAt = (index: number, count: number): RoutePoint['kind'] =>
  index === 0 ? 'start' : index === count - 1 ? 'destination' : 'stop';

/** Makes the first place the start, the last the destination and those between them stops. */
export const asRoutePoints = (places: readonly Address[]): RoutePoint[] =>
  places.map(({ lat, lon, label }, index) => ({ lat, lon, label, kind: kindAt(index, places.length) }));

export const loopPoints = (start: Address, corners: readonly LatLon[]): RoutePoint[] =>
  asRoutePoints([start, ...corners.map((corner) => ({ ...corner, label: '' })), start]);
