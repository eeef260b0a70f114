/** The Cache API's store for what the browser's map has shown. Each download has a store of its own. */
export const BROWSING_CACHE = 'v1/map/browsing';

export const keepInCache = (cache: Cache, url: string, bytes: ArrayBuffer): Promise<void> =>
  cache.put(url, new Response(bytes, { headers: { 'Content-Length': String(bytes.byteLength) } }));
