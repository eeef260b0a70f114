import { z } from 'zod';

import { type Tile, tileKeyOf } from '@core/geometry';
import type { Job } from '@core/job';
import { PLACES, type Poi, type PoiCategory } from '@core/model';
import type { Lack, Piece } from '@core/places';

export const KEY_PREFIX = 'v1/places/';

const LIFETIME_MS = PLACES.cacheDays * 86_400_000;

type Row = [id: string, lat: number, lon: number, name: string];

// Checking thousands of rows with a schema each would take longer than listing them.
const isRow = (row: unknown): row is Row =>
  Array.isArray(row) && typeof row[0] === 'string' && Number.isFinite(row[1] + row[2]);

const entrySchema = z.object({
  fetchedAt: z.string(),
  rows: z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(isRow)),
});

type Entry = z.infer<typeof entrySchema>;

export interface CachedPlaces {
  pois: Poi[];
  /** In the order of the tiles asked for. */
  lacks: Lack[];
}

const keyOf = (tileKey: string, category: PoiCategory): string => `${KEY_PREFIX}${tileKey}/${category}`;

export const entryKeysOf = (tiles: readonly Tile[], categories: readonly PoiCategory[]): string[] =>
  tiles.map(tileKeyOf).flatMap((tileKey) => categories.map((category) => keyOf(tileKey, category)));

/** The texts to store for a reply, by key, empty tiles included. */
export function encodeEntries({ tileKeys, categories }: Piece, pois: readonly Poi[]): Map<string, string> {
  const fetchedAt = new Date().toISOString();
  const rowsByKey = new Map<string, Row[]>();
  for (const tileKey of tileKeys) categories.forEach((one) => rowsByKey.set(keyOf(tileKey, one), []));
  for (const { id, lat, lon, name = '', tileKey, category } of pois) {
    rowsByKey.get(keyOf(tileKey, category))?.push([id, lat, lon, name]);
  }
  return new Map([...rowsByKey].map(([key, rows]) => [key, JSON.stringify({ fetchedAt, rows })]));
}

/** Null for what is absent, damaged or expired. */
export function freshEntry(text: string | null): Entry | null {
  if (text === null) return null;
  try {
    const entry = entrySchema.parse(JSON.parse(text));
    return Math.abs(Date.now() - Date.parse(entry.fetchedAt)) < LIFETIME_MS ? entry : null;
  } catch {
    return null;
  }
}

/** `texts` are in the order of `entryKeysOf`. */
export function* decodeEntries(
  tiles: readonly Tile[],
  categories: readonly PoiCategory[],
  texts: (string | null)[],
): Job<CachedPlaces> {
  const cached: CachedPlaces = { pois: [], lacks: [] };
  let next = 0;
  for (const tile of tiles) {
    const tileKey = tileKeyOf(tile);
    const lacking: PoiCategory[] = [];
    for (const category of categories) {
      const entry = freshEntry(texts[next++]);
      if (!entry) lacking.push(category);
      entry?.rows.forEach(([id, lat, lon, name]) => {
        cached.pois.push({
          id,
          category,
          name: name || undefined,
          lat,
          lon,
          fetchedAt: entry.fetchedAt,
          tileKey,
        });
      });
      yield;
    }
    if (lacking.length > 0) cached.lacks.push({ tile, categories: lacking });
  }
  return cached;
}
