import { tileKeyOf, tilesIn } from '@core/geometry';

// MapLibre Native's downloader, from its source. It has no failed state, retries errors for ever, skips a 404,
// drops writes on a full disk without a word, writes in batches, and counts from zero after a resume.

const FILES_PER_TICK = 32;
const BATCH = 64;
const FONT_RANGES = 130;
const TICK_MS = 300;

const fresh = () => ({
  build: 'week1',
  tileBytes: 20_000,
  isReachable: true,
  isSilent: false,
  isNotFound: (_key) => false,
  capacityBytes: 8e9,
  requests: [],
  /** The one database: by key, each file's bytes, and for the TileJSON its tile template. */
  files: new Map(),
  regions: new Map(),
  transforms: [],
  nextId: 0,
});

/** What outlives the app: the tile service and the phone's disk. Kept global, to outlive `resetModules` too. */
export const world = (globalThis.offlineWorld ??= fresh());

export function killApp() {
  world.regions.forEach(pause);
  world.transforms = [];
}

export function resetWorld() {
  killApp();
  Object.assign(world, fresh());
}

export const usedBytes = () => [...world.files.values()].reduce((sum, { bytes }) => sum + bytes, 0);

export const templateOf = (build) => `http://127.0.0.1:1/planet/${build}/{z}/{x}/{y}.pbf`;

/** The key under which the map looks for a tile. */
export const keyOfTile = (template, tile) => `tile ${template} ${tileKeyOf(tile)}`;

function wantedBy({ bounds, minZoom, maxZoom }) {
  const template = (world.files.get('tilejson') ?? { template: templateOf(world.build) }).template;
  const keys = ['tilejson', 'style', ...Array.from({ length: FONT_RANGES }, (_, range) => `font ${range}`)];
  for (let zoom = minZoom; zoom <= Math.min(maxZoom, 14); zoom++) {
    keys.push(...tilesIn(bounds, zoom).map((tile) => keyOfTile(template, tile)));
  }
  return keys;
}

function statusOf(region) {
  const { run } = region;
  const keys = [...(run?.counted ?? region.keys)].filter((key) => world.files.has(key));
  const tiles = keys.filter((key) => key.startsWith('tile '));
  const sizeOf = (some) => some.reduce((sum, key) => sum + world.files.get(key).bytes, 0);
  const required = run?.required ?? wantedBy(region).length;
  return {
    id: region.id,
    state: keys.length >= required ? 'complete' : run ? 'active' : 'inactive',
    percentage: (100 * keys.length) / required,
    completedResourceCount: keys.length,
    completedResourceSize: sizeOf(keys),
    completedTileCount: tiles.length,
    completedTileSize: sizeOf(tiles),
    requiredResourceCount: required,
  };
}

function pause(region) {
  clearInterval(region.run?.timer);
  region.run = undefined;
}

function step(region) {
  const { run } = region;
  const count = (key) => run.counted.add(key) && region.keys.add(key);
  for (let budget = FILES_PER_TICK; budget > 0 && run.wanted.length > 0 && run.batch.length < BATCH;) {
    const key = run.wanted[0];
    if (world.files.has(key)) count(key);
    else if (world.isSilent) return;
    else if (!world.isReachable)
      return region.onError?.(handleOf(region), { message: 'Unable to resolve host' });
    else if (world.isNotFound(key)) {
      run.required--;
      region.onError?.(handleOf(region), { message: 'HTTP status code 404' });
    } else {
      world.requests.push(key);
      run.batch.push(key);
      budget--;
    }
    run.wanted.shift();
  }
  if (run.batch.length >= BATCH || run.wanted.length === 0) {
    const written = run.batch
      .splice(0)
      .map((key) => ({ key, bytes: key.startsWith('tile ') ? world.tileBytes : 30_000 }));
    if (written.reduce((sum, { bytes }) => sum + bytes, usedBytes()) > world.capacityBytes) return;
    for (const { key, bytes } of written) {
      world.files.set(key, { bytes, template: run.template });
      count(key);
    }
  }
  const status = statusOf(region);
  region.onProgress?.(handleOf(region), status);
  if (status.state !== 'complete') return;
  pause(region);
  OfflineManager.removeListener(region.id);
}

function resume(region) {
  if (region.run) return;
  const wanted = wantedBy(region);
  const timer = setInterval(() => step(region), TICK_MS);
  const template = templateOf(world.build);
  region.run = { wanted, required: wanted.length, batch: [], counted: new Set(), template, timer };
}

const handleOf = (region) => ({
  id: region.id,
  bounds: region.bounds,
  metadata: region.metadata,
  status: async () => (world.regions.has(region.id) ? statusOf(region) : null),
  pause: async () => pause(region),
  resume: async () => resume(region),
});

function regionOf(id) {
  if (!world.regions.has(id)) throw new Error(`OfflinePack ${id} not found`);
  return world.regions.get(id);
}

export const OfflineManager = {
  async createPack({ minZoom = 10, maxZoom = 20, ...options }, onProgress, onError) {
    if (!/^https?:/.test(options.mapStyle)) throw new Error('The style must be an http(s) URL');
    const id = `pack-${world.nextId++}`;
    const region = { ...options, id, minZoom, maxZoom, onProgress, onError, keys: new Set() };
    world.regions.set(id, region);
    resume(region);
    return handleOf(region);
  },
  getPacks: async () => [...world.regions.values()].map(handleOf),
  async addListener(id, onProgress, onError) {
    Object.assign(regionOf(id), { onProgress, onError });
    if (require('react-native').Platform.OS === 'android') resume(regionOf(id));
  },
  removeListener: (id) => Object.assign(world.regions.get(id) ?? {}, { onProgress: null, onError: null }),
  /** Its files stay, as part of the browsing cache. */
  async deletePack(id) {
    pause(regionOf(id));
    world.regions.delete(id);
  },
  async clearAmbientCache() {
    const regions = [...world.regions.values()];
    for (const key of world.files.keys())
      if (!regions.some(({ keys }) => keys.has(key))) world.files.delete(key);
  },
};

export const TransformRequestManager = { addUrlTransform: (transform) => world.transforms.push(transform) };
