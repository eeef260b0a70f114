import { BROWSING_CACHE, keepInCache } from './browserCache';
import { requestMapFile } from './mapRequest.service';

const BROWSING_FILES = 1000;

/** The Cache API is missing from a page that is neither on HTTPS nor on this computer. */
const storage = globalThis.caches as CacheStorage | undefined;

async function trimBrowsingCache(): Promise<void> {
  const cache = await storage?.open(BROWSING_CACHE);
  for (const oldest of (await cache?.keys())?.slice(0, -BROWSING_FILES) ?? []) await cache?.delete(oldest);
}

// The map works without its cache, so neither a failed trim nor a failed write is the rider's concern.
trimBrowsingCache().catch(() => {});

/** From a download or the browsing cache, else from the service. */
export async function readMapFile(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const stored = await storage?.match(url);
  if (stored) return stored.arrayBuffer();
  const bytes = await requestMapFile(url, signal);
  await storage
    ?.open(BROWSING_CACHE)
    .then((cache) => keepInCache(cache, url, bytes))
    .catch(() => {});
  return bytes;
}
