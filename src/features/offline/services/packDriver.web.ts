import PQueue from 'p-queue';

import type { Bounds } from '@core/model';
import { type BoxCounts, packTilesIn } from '@core/offline';
import {
  BROWSING_CACHE,
  keepInCache,
  LABEL_FONT,
  requestMapFile,
  type TileAddress,
  tileUrlOf,
} from '@features/map';

import type { PackDriver } from '../types';

const PACK_CACHE = 'v1/map/pack/';
const REQUESTS_AT_ONCE = 4;
/** Ranges of 256 letters, up to where the East Asian scripts begin, which the browser draws itself. */
const FONT_RANGES = 48;

const tileUrls = (bounds: Bounds, address: TileAddress): string[] =>
  packTilesIn(bounds, address.maxZoom).map((tile) => new URL(tileUrlOf(address, tile)).href);

const fontUrls = ({ glyphTemplate }: TileAddress): string[] =>
  Array.from({ length: FONT_RANGES }, (_, range) =>
    glyphTemplate
      .replace('{fontstack}', LABEL_FONT)
      .replace('{range}', `${range * 256}-${range * 256 + 255}`),
  );

const sizeOf = (response: Response): number => Number(response.headers.get('Content-Length'));

async function download(cache: Cache, url: string, signal: AbortSignal): Promise<number> {
  const kept = await cache.match(url);
  if (kept) return sizeOf(kept);
  const bytes = await ((await caches.match(url))?.arrayBuffer() ?? requestMapFile(url, signal));
  await keepInCache(cache, url, bytes);
  return bytes.byteLength;
}

/** One store of the Cache API for each route. The browser's map looks for its files in all of them. */
export const packDriver: PackDriver = {
  fontBytes: 2_000_000,

  async transfer({ routeId, bounds, address, onNews }) {
    const cache = await caches.open(PACK_CACHE + routeId);
    // Asks the browser not to evict the tiles when it runs short.
    void navigator.storage.persist();
    const counts: BoxCounts = { isComplete: false, files: 0, tiles: 0, tileBytes: 0, otherBytes: 0 };
    const stopping = new AbortController();
    const queue = new PQueue({ concurrency: REQUESTS_AT_ONCE });
    const fetchFile = (url: string, isTile: boolean): Promise<void> =>
      queue.add(async () => {
        const bytes = await download(cache, url, stopping.signal);
        counts.files++;
        counts.tiles += Number(isTile);
        counts[isTile ? 'tileBytes' : 'otherBytes'] += bytes;
      });
    let failure: unknown;
    void Promise.all([
      ...fontUrls(address).map((url) => fetchFile(url, false)),
      ...tileUrls(bounds, address).map((url) => fetchFile(url, true)),
    ])
      .then(
        () => (counts.isComplete = true),
        (error: unknown) => (failure = error),
      )
      .then(onNews);
    return {
      counts: () => (failure ? Promise.reject(failure) : Promise.resolve({ ...counts })),
      stop: () => {
        queue.clear();
        stopping.abort();
        return queue.onIdle();
      },
    };
  },

  async storedTiles(routeId, boxes, address) {
    const requests = await (await caches.open(PACK_CACHE + routeId)).keys();
    const kept = new Set(requests.map(({ url }) => url));
    return boxes.map((bounds) => tileUrls(bounds, address).filter((url) => kept.has(url)).length);
  },

  routeIds: async () =>
    (await caches.keys())
      .filter((name) => name.startsWith(PACK_CACHE))
      .map((name) => name.slice(PACK_CACHE.length)),

  remove: async (routeId) => void (await caches.delete(PACK_CACHE + routeId)),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async browsingBytes() {
    const files = await (await caches.open(BROWSING_CACHE)).matchAll();
    return files.reduce((sum, response) => sum + sizeOf(response), 0);
  },

  clearBrowsingCache: async () => void (await caches.delete(BROWSING_CACHE)),
};
