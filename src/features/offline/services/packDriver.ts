import {
  OfflineManager,
  type OfflinePack as NativePack,
  type OfflinePackStatus,
  TransformRequestManager,
} from '@maplibre/maplibre-react-native';
import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { OFFLINE_PACK } from '@core/model';
import type { BoxCounts } from '@core/offline';
import type { TileAddress } from '@features/map';

import type { PackDriver } from '../types';

const packsOf = async (routeId: string): Promise<NativePack[]> =>
  (await OfflineManager.getPacks()).filter(({ metadata }) => metadata.routeId === routeId);

/** Null, despite its type, for a pack that is gone. */
const statusOf = (pack: NativePack): Promise<OfflinePackStatus | null> => pack.status();

const countsOf = (status: OfflinePackStatus | null): BoxCounts => ({
  // A pack whose style was not found also ends as complete, with nothing in it.
  isComplete: status?.state === 'complete' && status.completedTileCount > 0,
  files: status?.completedResourceCount ?? 0,
  tiles: status?.completedTileCount ?? 0,
  tileBytes: status?.completedTileSize ?? 0,
  otherBytes: status ? status.completedResourceSize - status.completedTileSize : 0,
});

/** The downloader reads the TileJSON by itself. This sends it to that of the build which the map draws. */
function pinTileJson({ tileJsonUrl, tileTemplate }: TileAddress): void {
  const build = tileTemplate.split('/{z}')[0];
  if (!tileJsonUrl || !build.startsWith(`${tileJsonUrl}/`)) return;
  const find = `^${tileJsonUrl.replace(/[^\w/:-]/g, '\\$&')}$`;
  TransformRequestManager.addUrlTransform({ id: 'tile-json', find, replace: build });
}

/** Where MapLibre Native keeps packs and browsing cache, in one file. */
const database = (): File =>
  Platform.OS === 'ios'
    ? new File(
        Paths.document.parentDirectory,
        'Library',
        'Application Support',
        Constants.expoConfig?.ios?.bundleIdentifier ?? '',
        '.mapbox',
        'cache.db',
      )
    : new File(Paths.document, 'mbgl-offline.db');

/** One of MapLibre's packs for each box. They share tiles, and a tile goes only with its last pack. */
export const packDriver: PackDriver = {
  fontBytes: 8_000_000,

  async transfer({ routeId, box, bounds, address, onNews, onError }) {
    pinTileJson(address);
    // Only this event tells of completion for certain: after a skipped 404, `status()` stays short of it.
    let completion: OfflinePackStatus | undefined;
    const onProgress = (_: NativePack, status: OfflinePackStatus): void => {
      if (countsOf(status).isComplete) completion = status;
      onNews();
    };
    const begun = (await packsOf(routeId)).find(({ metadata }) => metadata.box === box);
    if (begun) await OfflineManager.addListener(begun.id, onProgress, onError);
    await begun?.resume();
    const { zoomMin: minZoom, zoomMax: maxZoom } = OFFLINE_PACK;
    const options = { mapStyle: address.styleUrl, bounds, minZoom, maxZoom, metadata: { routeId, box } };
    const pack = begun ?? (await OfflineManager.createPack(options, onProgress, onError));
    return {
      counts: async () => countsOf(completion ?? (await statusOf(pack))),
      stop: async () => {
        OfflineManager.removeListener(pack.id);
        await pack.pause();
      },
    };
  },

  async storedTiles(routeId, boxes) {
    const packs = await packsOf(routeId);
    return Promise.all(
      boxes.map(async (_, box) => {
        const pack = packs.find(({ metadata }) => metadata.box === box);
        return pack ? countsOf(await statusOf(pack)).tiles : 0;
      }),
    );
  },

  routeIds: async () => [
    ...new Set((await OfflineManager.getPacks()).map(({ metadata }) => String(metadata.routeId))),
  ],

  async remove(routeId) {
    for (const { id } of await packsOf(routeId)) await OfflineManager.deletePack(id);
  },

  freeBytes: async () => Paths.availableDiskSpace,

  async browsingBytes(downloadBytes) {
    const file = database();
    return file.exists ? Math.max(0, file.size - downloadBytes) : null;
  },

  clearBrowsingCache: () => OfflineManager.clearAmbientCache(),
};
