import { tileAt } from '@core/geometry';
import { finish } from '@core/job';
import { reachOf } from '@core/offline';
import { assembleRoute } from '@core/route';

import { through } from './plane';
import { keyOfTile, killApp, resetWorld, templateOf, usedBytes, world } from '../fakes/offlineManager';

export const STYLE_URL = 'http://127.0.0.1:1/styles/liberty';
export const config = { serviceUrls: { mapStyle: STYLE_URL }, usesLocalServices: false };
export const records = { entries: new Map(), isUnreadable: false };

const read = (key) => {
  if (records.isUnreadable) throw new Error('Failed to read storage file.');
  return records.entries.get(key) ?? null;
};

function mockPhone() {
  jest.doMock('@shared/config', () => config);
  jest.doMock('@shared/components', () => ({}));
  jest.doMock('@features/map/components/MapCanvas', () => ({}));
  jest.doMock('@shared/storage/keyValue', () => ({
    keyValue: {
      get: async (key) => read(key),
      getMany: async (keys) => keys.map(read),
      set: async (key, value) => void records.entries.set(key, value),
      remove: async (keys) => keys.forEach((key) => records.entries.delete(key)),
      keys: async () => [...records.entries.keys()],
    },
  }));
  jest.doMock('expo-file-system', () => ({
    Paths: {
      get availableDiskSpace() {
        return world.capacityBytes - (world.hidesFullDisk ? -1e9 : usedBytes());
      },
    },
  }));
}

export const routeOf = (id, corners) =>
  finish(
    assembleRoute({
      ...{ id, createdAt: '2026-05-01T08:00:00.000Z', updatedAt: '2026-05-01T08:00:00.000Z' },
      ...{ name: id, source: 'gpx', profile: 'trekking', points: through(corners, 500) },
    }),
  );

export const stage = routeOf('stage', [
  [0, 0],
  [35_000, 35_000],
]);
export const crossing = routeOf('crossing', [
  [0, 12_000],
  [12_000, 0],
]);

/** Lets the fake clock run until the work is done. */
export async function settled(work) {
  let isDone = false;
  void work.finally(() => (isDone = true)).catch(() => {});
  for (let tick = 0; tick < 2000 && !isDone; tick++) await jest.advanceTimersByTimeAsync(300);
  expect(isDone).toBe(true);
  return work;
}

/** A cold start: only the disk and the tile service are as before. */
export async function launchApp({ isOnline = true, appState = 'active' } = {}) {
  killApp();
  jest.clearAllTimers();
  jest.resetModules();
  mockPhone();
  const { setAppState } = require('../fakes/appState');
  setAppState(appState);
  const keeper = require('@features/offline/services/packKeeper.service');
  const downloads = require('@features/offline/services/packDownload.service');
  const { packOf } = require('@features/offline/store/packsStore');
  const { statusText } = require('@features/offline/utils/packText.utils');
  const { savedRoutes } = require('@shared/storage');
  const { useConnection } = require('@shared/network');
  const { useTileAddress } = require('@features/map');
  const save = (route) => savedRoutes.save({ ...route, isRefined: true }).then(() => true);
  const app = {
    ...keeper,
    ...downloads,
    packOf,
    savedRoutes,
    setAppState,
    address: () => useTileAddress.getState().address,
    begin: (route) => downloads.startDownload(route, () => save(route)),
    download: (route) => settled(app.begin(route)),
    status: (route) => statusText(packOf(route.id), 'metric').replaceAll('\u00a0', ' '),
    setOnline(isNow) {
      world.isReachable = isNow;
      useConnection.setState({ isOnline: isNow });
    },
    async runUntil(route, reachM) {
      while (reachOf(packOf(route.id)) < reachM) await jest.advanceTimersByTimeAsync(100);
    },
    /** Whether the map, with the address that it draws from, finds every tile under the route. */
    canDraw: (route) =>
      route.points.every((point) =>
        [10, 14].every((zoom) =>
          world.files.has(keyOfTile(useTileAddress.getState().address.tileTemplate, tileAt(point, zoom))),
        ),
      ),
  };
  app.setOnline(isOnline);
  await settled(keeper.launchOfflineMaps().catch(() => {}));
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  resetWorld();
  Object.assign(records, { entries: new Map(), isUnreadable: false });
  Object.assign(world, { hidesFullDisk: false });
  config.usesLocalServices = false;
  const style = { glyphs: 'fonts', sources: { tiles: { type: 'vector', url: 'http://127.0.0.1:1/planet' } } };
  global.fetch = jest.fn(async (url) => {
    if (!world.isReachable) throw new TypeError('Network request failed');
    const body = url === STYLE_URL ? style : { tiles: [templateOf(world.build)], maxzoom: 14 };
    return { status: 200, text: async () => JSON.stringify(body) };
  });
});

afterEach(() => jest.clearAllTimers());
