import { create } from 'zustand';

import type { Tile } from '@core/geometry';
import type { Job } from '@core/job';
import type { Poi, PoiCategory } from '@core/model';
import type { Piece } from '@core/places';
import { keyValue } from '@shared/storage';

import {
  type CachedPlaces,
  decodeEntries,
  encodeEntries,
  entryKeysOf,
  freshEntry,
  KEY_PREFIX,
} from './placeEntries.parser';

const KEYS_PER_READ = 500;

/** Counts changes, so that whatever shows places reads them again. */
export const usePlaceCacheRevision = create<number>(() => 0);

const announceChange = (): void => usePlaceCacheRevision.setState((revision) => revision + 1);

/** Entries that storage has not taken, as when it is full. They still serve until the app ends. */
const unsaved = new Map<string, string>();

const storedKeys = async (): Promise<string[]> =>
  (await keyValue.keys()).filter((key) => key.startsWith(KEY_PREFIX));

/** One entry for each tile and category. An entry without rows means "none here"; no entry, "not downloaded". */
export const placeCache = {
  /** Gives a job, which a screen runs in slices and a ride in the background finishes at once. */
  async read(tiles: readonly Tile[], categories: readonly PoiCategory[]): Promise<Job<CachedPlaces>> {
    const keys = entryKeysOf(tiles, categories);
    const pending = keys.map((key) => unsaved.get(key));
    const stored = await keyValue.getMany(keys).catch(() => []);
    return decodeEntries(
      tiles,
      categories,
      pending.map((text, index) => text ?? stored[index] ?? null),
    );
  },

  /** The places can be read at once, and last once they are flushed. */
  add(piece: Piece, pois: readonly Poi[]): void {
    encodeEntries(piece, pois).forEach((text, key) => unsaved.set(key, text));
    announceChange();
  },

  async flush(): Promise<void> {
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
