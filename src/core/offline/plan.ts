import { measure, type Tile, tileKeyOf, tilesIn } from '@core/geometry';
import type { Job } from '@core/job';
import { type Bounds, OFFLINE_PACK, type Path } from '@core/model';

import { boxesAlong, type PackBox } from './boxes';

/** At 2 kB each these would fill a pack, so planning further is wasted. */
const MAX_TILES = OFFLINE_PACK.maxBytes / 2000;

export interface PlannedBox extends PackBox {
  tiles: number;
  /** Those that no earlier box holds. */
  newTiles: number;
}

export interface PackPlan {
  lengthM: number;
  boxes: PlannedBox[];
}

export interface PackEstimate {
  /** For the whole route, which may be more than the limit. */
  bytes: number;
  /** Where the limit will stop it, if it does. */
  stopsAtM: number | null;
}

/** A map draws its closest views from the service's last zoom, so no tiles lie beyond that. */
export function packTilesIn(bounds: Bounds, serviceMaxZoom: number): Tile[] {
  const last = Math.min(OFFLINE_PACK.zoomMax, serviceMaxZoom);
  const zooms = Array.from({ length: last - OFFLINE_PACK.zoomMin + 1 }, (_, at) => OFFLINE_PACK.zoomMin + at);
  return zooms.flatMap((zoom) => tilesIn(bounds, zoom));
}

export function* planPack(path: Path, serviceMaxZoom: number): Job<PackPlan> {
  const seen = new Set<string>();
  const boxes: PlannedBox[] = [];
  for (const box of yield* boxesAlong(path)) {
    const tiles = packTilesIn(box.bounds, serviceMaxZoom);
    const seenBefore = seen.size;
    for (const tile of tiles) seen.add(tileKeyOf(tile));
    boxes.push({ ...box, tiles: tiles.length, newTiles: seen.size - seenBefore });
    if (seen.size > MAX_TILES) break;
    yield;
  }
  return { lengthM: (yield* measure(path)).lengthM, boxes };
}

export function estimatePack({ boxes }: PackPlan, bytesPerTile: number, fontBytes: number): PackEstimate {
  let bytes = fontBytes;
  let stopsAtM: number | null = null;
  boxes.forEach(({ newTiles }, at) => {
    bytes += newTiles * bytesPerTile;
    if (bytes > OFFLINE_PACK.maxBytes) stopsAtM ??= boxes[at - 1]?.reachM ?? 0;
  });
  return { bytes, stopsAtM };
}
