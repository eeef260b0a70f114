import {
  boundsOf,
  type Line,
  measure,
  padBounds,
  pointAt,
  type Tile,
  tileKeyOf,
  tilesIn,
} from '@core/geometry';
import type { Job } from '@core/job';
import { type LatLon, type Path, PLACES } from '@core/model';

/** Cache tiles are about 3 km wide in central Europe. */
export const PLACE_TILE_ZOOM = 13;

/** A long day's ride. A whole tour would cost a public service hundreds of requests. */
export const PLACES_AHEAD_M = 200_000;

export const POST_SPACING_M = 100;

/** A point of the line, at a regular spacing. */
export interface Post extends LatLon {
  alongM: number;
}

/** The land within the buffer of a stretch of a route. */
export interface Corridor {
  line: Line;
  fromM: number;
  toM: number;
  /** By tile key, in riding order, each with the posts that may be within the buffer of a place in it. */
  tiles: Map<string, { tile: Tile; posts: Post[] }>;
}

export const tilesAround = (point: LatLon, radiusM: number): Tile[] =>
  tilesIn(padBounds(boundsOf([point]), radiusM), PLACE_TILE_ZOOM);

export function* corridorAhead(path: Path, progressM: number): Job<Corridor> {
  const line = yield* measure(path);
  const fromM = Math.min(progressM, line.lengthM);
  const toM = Math.min(fromM + PLACES_AHEAD_M, line.lengthM);
  const tiles: Corridor['tiles'] = new Map();
  for (let step = 0; fromM + (step - 1) * POST_SPACING_M < toM; step++) {
    const alongM = Math.min(fromM + step * POST_SPACING_M, toM);
    const { lat, lon } = pointAt(line, alongM);
    const post = { lat, lon, alongM };
    for (const tile of tilesAround(post, PLACES.bufferM + POST_SPACING_M)) {
      const key = tileKeyOf(tile);
      const known = tiles.get(key);
      if (known) known.posts.push(post);
      else tiles.set(key, { tile, posts: [post] });
    }
    if (step % 64 === 0) yield;
  }
  return { line, fromM, toM, tiles };
}
