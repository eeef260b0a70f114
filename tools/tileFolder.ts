import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { tileKeyOf } from '@core/geometry';
import type { TileSource } from '@shared/ports';

/** Reads tiles from a `{z}/{x}/{y}.pbf` folder. */
export const tileFolder =
  (folder: string): TileSource =>
  (tile) =>
    readFile(join(folder, `${tileKeyOf(tile)}.pbf`));
