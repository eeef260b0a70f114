import { boundsOfTile, type Tile, tileKeyOf } from '@core/geometry';
import type { Bounds, PoiCategory } from '@core/model';

/** About 250 km² in central Europe: few requests, and a reply of a few megabytes even in a city. */
const MAX_TILES = 24;

export interface Lack {
  tile: Tile;
  categories: PoiCategory[];
}

/** One request: a block of whole tiles, so that its reply also shows which of them are empty. */
export interface Piece {
  bounds: Bounds;
  tileKeys: string[];
  categories: PoiCategory[];
}

interface Block {
  first: Tile;
  last: Tile;
  categories: PoiCategory[];
}

const grown = ({ first, last, categories }: Block, { tile, categories: more }: Lack): Block => ({
  first: { z: tile.z, x: Math.min(first.x, tile.x), y: Math.min(first.y, tile.y) },
  last: { z: tile.z, x: Math.max(last.x, tile.x), y: Math.max(last.y, tile.y) },
  categories: [...new Set([...categories, ...more])],
});

const tileCount = ({ first, last }: Block): number => (last.x - first.x + 1) * (last.y - first.y + 1);

function toPiece({ first, last, categories }: Block): Piece {
  const [west, , , north] = boundsOfTile(first);
  const [, south, east] = boundsOfTile(last);
  const tileKeys: string[] = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tileKeys.push(tileKeyOf({ z: first.z, x, y }));
  }
  return { bounds: [west, south, east, north], tileKeys, categories };
}

/** Gathers what the cache lacks into requests, in the order given. */
export function piecesFor(lacks: readonly Lack[]): Piece[] {
  const blocks: Block[] = [];
  for (const lack of lacks) {
    const covering = blocks.findIndex((block) => tileCount(grown(block, lack)) === tileCount(block));
    const index = covering >= 0 ? covering : blocks.length - 1;
    const larger = index >= 0 && grown(blocks[index], lack);
    if (larger && tileCount(larger) <= MAX_TILES) blocks[index] = larger;
    else blocks.push({ first: lack.tile, last: lack.tile, categories: lack.categories });
  }
  return blocks.map(toPiece);
}
