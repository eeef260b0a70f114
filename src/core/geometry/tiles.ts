import type { Bounds, LatLon } from '@core/model';

import { RADIANS_PER_DEG } from './sphere';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const tileKeyOf = ({ z, x, y }: Tile): string => `${z}/${x}/${y}`;

export function tileAt({ lat, lon }: LatLon, z: number): Tile {
  const count = 2 ** z;
  const toIndex = (share: number): number => Math.max(0, Math.min(count - 1, Math.floor(share * count)));
  const northShare = Math.asinh(Math.tan(lat * RADIANS_PER_DEG)) / (2 * Math.PI);
  return { z, x: toIndex(lon / 360 + 0.5), y: toIndex(0.5 - northShare) };
}

/** A tile's north-west corner, or with fractional x and y a place within it. */
export const tileCorner = ({ z, x, y }: Tile): LatLon => ({
  lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEG,
  lon: (x / 2 ** z) * 360 - 180,
});

export function boundsOfTile({ z, x, y }: Tile): Bounds {
  const northWest = tileCorner({ z, x, y });
  const southEast = tileCorner({ z, x: x + 1, y: y + 1 });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function tilesIn([west, south, east, north]: Bounds, z: number): Tile[] {
  const first = tileAt({ lat: north, lon: west }, z);
  const last = tileAt({ lat: south, lon: east }, z);
  const tiles: Tile[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
}
