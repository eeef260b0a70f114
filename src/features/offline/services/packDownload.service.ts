import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { Problem, type Route } from '@core/model';
import {
  checkedAgainst,
  emptyPack,
  estimatePack,
  followsPlan,
  type OfflinePack,
  type PackEstimate,
  planPack,
  reachOf,
  type StopCause,
  stopped,
  tileBytesOf,
  tileCountOf,
  withRoom,
} from '@core/offline';
import {
  adoptTileAddress,
  OPENMAPTILES_MAX_ZOOM,
  recallTileAddress,
  type TileAddress,
  useTileAddress,
} from '@features/map';
import { useConnection } from '@shared/network';
import { savedRoutes } from '@shared/storage';
import { runInSlices } from '@shared/utils';

import { downloadBox } from './boxDownload.service';
import { packDriver } from './packDriver';
import { allPacks, forgetPack, keepPack, loadPacks, packOf, showPack } from '../store/packsStore';
import type { PrepareRoute } from '../types';

const TYPICAL_TILE_BYTES = 40_000;
const AWAKE_TAG = 'map-download';

const running = new Map<string, { cancel: AbortController; ended: Promise<void> }>();
let lastInLine: Promise<unknown> = Promise.resolve();

/** Runs after all that was queued before. One download at a time keeps the load on the service small. */
export function inTurn(work: () => Promise<void>): Promise<void> {
  const turn = lastInLine.then(work);
  lastInLine = turn.catch(() => {});
  return turn;
}

let isRecalled = false;

/** Rejects while the records cannot be read, since taking that for "no downloads" would delete their tiles. */
export async function recallDownloads(): Promise<void> {
  if (isRecalled) return;
  await recallTileAddress().catch((error: unknown) => {
    const isDamaged = error instanceof Problem && error.code === 'problem.badReply';
    if (!isDamaged) throw error;
  });
  await loadPacks();
  isRecalled = true;
}

/** The address that stored tiles are filed under, which must not change while there are any. */
export async function pinnedAddress(): Promise<TileAddress | null> {
  await recallDownloads();
  const { address } = useTileAddress.getState();
  const users = allPacks().filter(
    (pack) => pack.tileTemplate === address?.tileTemplate && tileCountOf(pack) > 0,
  );
  const onDevice = users.length > 0 ? await packDriver.routeIds() : [];
  return users.some(({ routeId }) => onDevice.includes(routeId)) ? address : null;
}

async function freshAddress(signal: AbortSignal): Promise<TileAddress> {
  const address = await adoptTileAddress(signal);
  // The phone's downloader would reuse an older TileJSON that a leftover pack or the cache still holds.
  for (const routeId of await packDriver.routeIds()) await packDriver.remove(routeId);
  await packDriver.clearBrowsingCache();
  return address;
}

export async function checkedOnDevice(pack: OfflinePack): Promise<OfflinePack> {
  const { address } = useTileAddress.getState();
  const isReadable = pack.boxes.length > 0 && address?.tileTemplate === pack.tileTemplate;
  const boxes = pack.boxes.map(({ bounds }) => bounds);
  return checkedAgainst(pack, isReadable ? await packDriver.storedTiles(pack.routeId, boxes, address) : []);
}

export async function expectedPackSize(route: Route): Promise<PackEstimate> {
  const maxZoom = useTileAddress.getState().address?.maxZoom ?? OPENMAPTILES_MAX_ZOOM;
  // Tiles differ tenfold between regions, so the rider's own downloads soon outweigh the first guess.
  const packs = allPacks();
  const bytes = packs.reduce((sum, pack) => sum + tileBytesOf(pack), 50 * TYPICAL_TILE_BYTES);
  const tiles = packs.reduce((sum, pack) => sum + tileCountOf(pack), 50);
  return estimatePack(await runInSlices(planPack(route, maxZoom)), bytes / tiles, packDriver.fontBytes);
}

function causeOf(error: unknown): StopCause {
  if (!useConnection.getState().isOnline) return 'connection';
  if (error instanceof Problem && !error.code.startsWith('storage.'))
    return error.code === 'problem.timeout' ? 'stalled' : 'service';
  // Whatever is not the service's fault is a read or write that the device refused.
  return 'storage';
}

async function download(route: Route, queued: OfflinePack, signal: AbortSignal): Promise<void> {
  const address = (await pinnedAddress()) ?? (await freshAddress(signal));
  const plan = await runInSlices(planPack(route, address.maxZoom), { signal });
  const { tileTemplate } = address;
  const canGoOn = queued.tileTemplate === tileTemplate && followsPlan(queued, plan);
  if (!canGoOn) await packDriver.remove(route.id);
  const begun = canGoOn ? withRoom(await checkedOnDevice(queued)) : emptyPack(route.id, plan.lengthM);
  const { hasStreetNames } = queued;
  let pack: OfflinePack = { ...begun, tileTemplate, hasStreetNames, status: 'downloading', cause: undefined };
  for (const box of plan.boxes.slice(pack.boxes.length)) {
    await keepPack(pack);
    pack = await downloadBox(pack, box, address, signal);
    if (pack.status === 'failed') return keepPack(pack);
  }
  return keepPack(reachOf(pack) < plan.lengthM - 1 ? stopped(pack, 'limit') : { ...pack, status: 'done' });
}

/** Waits for work that has touched no tiles yet, and no longer once the rider cancels. */
const unlessCancelled = <Result>(work: Promise<Result>, signal: AbortSignal): Promise<Result> =>
  new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Problem('problem.cancelled'));
    if (signal.aborted) giveUp();
    signal.addEventListener('abort', giveUp);
    work.then(resolve, reject);
  });

async function prepareAndDownload(route: Route, prepare: PrepareRoute, signal: AbortSignal): Promise<void> {
  const before = packOf(route.id);
  const queued: OfflinePack = { ...(before ?? emptyPack(route.id, route.distanceM)), status: 'queued' };
  showPack(queued);
  try {
    if (!(await unlessCancelled(prepare(signal), signal)))
      return before ? showPack(before) : forgetPack(route.id);
    const hasStreetNames = (await savedRoutes.open(route.id)).isRefined;
    await unlessCancelled(lastInLine, signal);
    await inTurn(() => download(route, { ...queued, hasStreetNames }, signal));
  } catch (error) {
    const pack = packOf(route.id) ?? queued;
    const hasBegun = pack.status !== 'queued';
    if (!hasBegun && before?.status === 'done') return showPack(before);
    if (!hasBegun && !before && signal.aborted) return forgetPack(route.id);
    // On a full disk the cause is still shown, though it cannot be written down.
    await keepPack(stopped(pack, signal.aborted ? 'cancelled' : causeOf(error))).catch(() => {});
  }
}

/** Begins a route's download, or goes on where it stopped. How it went is in the route's pack. */
export function startDownload(route: Route, prepare: PrepareRoute): Promise<void> {
  const underway = running.get(route.id);
  if (underway) return underway.ended;
  const cancel = new AbortController();
  // A locked phone suspends the download. A browser may refuse to stay awake, which does no harm.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});
  const ended = prepareAndDownload(route, prepare, cancel.signal).finally(() => {
    running.delete(route.id);
    if (running.size === 0) deactivateKeepAwake(AWAKE_TAG).catch(() => {});
  });
  running.set(route.id, { cancel, ended });
  return ended;
}

/** Keeps what has arrived. */
export async function cancelDownload(routeId: string): Promise<void> {
  const underway = running.get(routeId);
  underway?.cancel.abort();
  await underway?.ended;
}
