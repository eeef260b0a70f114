import { z } from 'zod';
import { create } from 'zustand';

import type { Tile } from '@core/geometry';
import { tileKeyOf } from '@core/geometry';
import type { Job } from '@core/job';
import { PLACES, type Poi, type PoiCategory } from '@core/model';
import type { Lack, Piece } from '@core/places';
import { keyValue } from '@shared/storage';

const PREFIX = 'v1/places/';
const LIFETIME_MS = PLACES.cacheDays * 86_400_000;
const KEYS_PER_READ = 500;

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

/** Counts changes, so that whatever shows places reads them again. */
export const usePlaceCacheRevision = create<number>(() => 0);

const announceChange = (): void => usePlaceCacheRevision.setState((revision) => revision + 1);

/** Entries that storage has not taken, as when it is full. They still serve until the app ends. */
const unsaved = new Map<string, string>();

const keyOf = (tileKey: string, category: PoiCategory): string => `${PREFIX}${tileKey}/${category}`;

const storedKeys = async (): Promise<string[]> =>
  (await keyValue.keys()).filter((key) => key.startsWith(PREFIX));

function freshEntry(text: string | null): Entry | null {
  if (text === null) return null;
  try {
    const entry = entrySchema.parse(JSON.parse(text));
    return Math.abs(Date.now() - Date.parse(entry.fetchedAt)) < LIFETIME_MS ? entry : null;
  } catch {
    return null;
  }
}

function* decode(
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

/** One entry for each tile and category. An entry without rows means "none here"; no entry, "not downloaded". */
export const placeCache = {
  /** Gives a job, which a screen runs in slices and a ride in the background finishes at once. */
  async read(tiles: readonly Tile[], categories: readonly PoiCategory[]): Promise<Job<CachedPlaces>> {
    const keys = tiles.map(tileKeyOf).flatMap((tileKey) => categories.map((one) => keyOf(tileKey, one)));
    const pending = keys.map((key) => unsaved.get(key));
    const stored = await keyValue.getMany(keys).catch(() => []);
    return decode(
      tiles,
      categories,
      pending.map((text, index) => text ?? stored[index] ?? null),
    );
  },

  /** The places can be read at once; rejects if they could not be stored as well. */
  async write({ tileKeys, categories }: Piece, pois: readonly Poi[]): Promise<void> {
    const fetchedAt = new Date().toISOString();
    const rowsByKey = new Map<string, Row[]>();
    for (const tileKey of tileKeys) categories.forEach((one) => rowsByKey.set(keyOf(tileKey, one), []));
    for (const { id, lat, lon, name = '', tileKey, category } of pois) {
      rowsByKey.get(keyOf(tileKey, category))?.push([id, lat, lon, name]);
    }
    rowsByKey.forEach((rows, key) => unsaved.set(key, JSON.stringify({ fetchedAt, rows })));
    announceChange();
    for (const [key, text] of unsaved) {
      await keyValue.set(key, text);
      unsaved.delete(key);
    }
  },

  /** Removes what has expired, and tells about how many bytes remain. */
  async sweep(): Promise<number> {
    const keys = await storedKeys();
    let bytes = 0;
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const batch = keys.slice(start, start + KEYS_PER_READ);
      const texts = await keyValue.getMany(batch);
      const expired: string[] = [];
      batch.forEach((key, index) => {
        if (freshEntry(texts[index])) bytes += key.length + (texts[index]?.length ?? 0);
        else expired.push(key);
      });
      await keyValue.remove(expired);
    }
    return bytes;
  },

  async clear(): Promise<void> {
    unsaved.clear();
    await keyValue.remove(await storedKeys());
    announceChange();
  },
};
