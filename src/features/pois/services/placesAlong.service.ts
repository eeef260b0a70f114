import PQueue from 'p-queue';

import { Problem, type PoiCategory } from '@core/model';
import { type Corridor, listAlong, piecesFor, type PlaceOnRoute } from '@core/places';
import { port } from '@shared/ports';
import { runInSlices } from '@shared/utils';

import { placeCache } from './placeCache.repository';
import type { CachedPlaces } from './placeEntries.parser';

export interface PlaceListing {
  places: PlaceOnRoute[];
  /** How much of the corridor the cache holds, for the categories asked for. */
  coverage: 'none' | 'part' | 'all';
}

// A download plans only after the one before has stored its last reply, so nothing is asked for twice.
const downloads = new PQueue({ concurrency: 1 });
let firstSweep: Promise<unknown> | undefined;

async function readCorridor(
  { tiles }: Corridor,
  categories: readonly PoiCategory[],
  signal?: AbortSignal,
): Promise<CachedPlaces> {
  const wanted = [...tiles.values()].map(({ tile }) => tile);
  return runInSlices(await placeCache.read(wanted, categories), { signal });
}

export async function listCachedPlaces(
  corridor: Corridor,
  categories: readonly PoiCategory[],
  signal?: AbortSignal,
): Promise<PlaceListing> {
  const { pois, lacks } = await readCorridor(corridor, categories, signal);
  const places = await runInSlices(listAlong(corridor, pois), { signal });
  const lacking = lacks.reduce((sum, lack) => sum + lack.categories.length, 0);
  if (lacking === 0) return { places, coverage: 'all' };
  return { places, coverage: lacking === corridor.tiles.size * categories.length ? 'none' : 'part' };
}

/** Fetches what the cache lacks, nearest first, and stops at the first request that fails. */
export const downloadPlaces = (
  corridor: Corridor,
  categories: readonly PoiCategory[],
  signal?: AbortSignal,
): Promise<void> =>
  downloads.add(async () => {
    const { lacks } = await readCorridor(corridor, categories, signal);
    for (const piece of piecesFor(lacks)) {
      if (signal?.aborted) return;
      placeCache.add(piece, await port('pois').fetch(piece.bounds, piece.categories, signal));
      // Full storage is no reason to stop looking; the last flush reports it.
      await placeCache.flush().catch(() => undefined);
    }
    if (lacks.length > 0) await (firstSweep ??= placeCache.sweep().catch(() => undefined));
    await placeCache.flush().catch((cause: unknown) => {
      throw new Problem('pois.notStored', {}, { cause });
    });
  });
