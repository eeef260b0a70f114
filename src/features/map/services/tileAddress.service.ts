import { z } from 'zod';

import type { Tile } from '@core/geometry';
import { Problem } from '@core/model';
import { requestJson } from '@shared/api';

const TIMEOUT_S = 15;
export const OPENMAPTILES_MAX_ZOOM = 14;

export const tileAddressSchema = z.object({
  styleUrl: z.string(),
  /** Absent where the style lists its tiles itself. */
  tileJsonUrl: z.string().optional(),
  tileTemplate: z.string(),
  glyphTemplate: z.string(),
  maxZoom: z.number(),
});

/** Where the tile service keeps its tiles and letters. */
export type TileAddress = z.infer<typeof tileAddressSchema>;

const tileSetSchema = z.object({
  tiles: z.array(z.string()).optional(),
  maxzoom: z.number().default(OPENMAPTILES_MAX_ZOOM),
});

const styleSchema = z.object({
  glyphs: z.string(),
  sources: z.record(z.string(), tileSetSchema.extend({ type: z.string(), url: z.string().optional() })),
});

export async function fetchTileAddress(styleUrl: string, signal?: AbortSignal): Promise<TileAddress> {
  const style = await requestJson({ url: styleUrl, timeoutS: TIMEOUT_S, signal }, styleSchema);
  const source = Object.values(style.sources).find(({ type }) => type === 'vector');
  const tileSet = source?.url
    ? await requestJson({ url: source.url, timeoutS: TIMEOUT_S, signal }, tileSetSchema)
    : source;
  if (!tileSet?.tiles?.length) throw new Problem('map.noVectorTiles');
  return {
    styleUrl,
    tileJsonUrl: source?.url,
    tileTemplate: tileSet.tiles[0],
    glyphTemplate: style.glyphs,
    maxZoom: tileSet.maxzoom,
  };
}

export const tileUrlOf = ({ tileTemplate }: TileAddress, tile: Tile): string =>
  tileTemplate.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
