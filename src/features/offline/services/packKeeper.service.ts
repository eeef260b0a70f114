import { isActive } from '@core/offline';
import { adoptTileAddress, useTileAddress } from '@features/map';
import { usesLocalServices } from '@shared/config';
import { appInFront } from '@shared/lifecycle';
import { useConnection } from '@shared/network';
import { savedRoutes } from '@shared/storage';

import {
  cancelDownload,
  checkedOnDevice,
  inTurn,
  pinnedAddress,
  recallDownloads,
} from './packDownload.service';
import { packDriver } from './packDriver';
import { allPacks, forgetPack, keepPack, packOf } from '../store/packsStore';

const RETRY_ADDRESS_MS = 30_000;

/** Overlapping packs stay whole. */
export async function removePack(routeId: string): Promise<void> {
  await cancelDownload(routeId);
  // The record goes first: tiles without one are swept at launch, while the reverse would promise a map.
  await forgetPack(routeId);
  await packDriver.remove(routeId);
}

export async function removeAllPacks(): Promise<void> {
  const routeIds = allPacks().map(({ routeId }) => routeId);
  await Promise.all(routeIds.map(cancelDownload));
  for (const routeId of routeIds) await removePack(routeId);
  // The phone only moves a deleted pack's tiles into its browsing cache.
  await packDriver.clearBrowsingCache();
}

/** Makes the pack say no more than the device holds. */
export async function checkPack(routeId: string): Promise<void> {
  const pack = packOf(routeId);
  if (!pack || isActive(pack)) return;
  const checked = await checkedOnDevice(pack);
  if (checked !== pack && packOf(routeId) === pack) await keepPack(checked);
}

/** Removes what belongs to no saved route, as when the app was closed in the middle of a deletion. */
async function sweep(): Promise<void> {
  const { summaries, unreadableIds } = await savedRoutes.list();
  const saved = new Set([...summaries.map(({ id }) => id), ...unreadableIds]);
  for (const pack of allPacks())
    if (!saved.has(pack.routeId) && !isActive(pack)) await forgetPack(pack.routeId);
  for (const routeId of await packDriver.routeIds()) if (!packOf(routeId)) await packDriver.remove(routeId);
}

let retry: ReturnType<typeof setTimeout> | undefined;

const hasAddress = (): boolean => useTileAddress.getState().address !== null;

/** Follows the service to its present address, unless downloads depend on the old one. */
async function refreshAddress(): Promise<void> {
  // The system also starts the app for a fix or a widget, which is no reason to call the service.
  await appInFront();
  await inTurn(async () => {
    if (!(await pinnedAddress()) && useConnection.getState().isOnline) await adoptTileAddress();
  }).catch(() => {
    // The remembered address goes on working; only a map that has none needs another try.
    clearTimeout(retry);
    if (!hasAddress()) retry = setTimeout(() => void refreshAddress(), RETRY_ADDRESS_MS);
  });
}

export async function launchOfflineMaps(): Promise<void> {
  if (usesLocalServices) return;
  const recalled = inTurn(recallDownloads);
  void refreshAddress();
  // A new address empties the map until its tiles arrive, so a map that has one keeps it through dead spots.
  useConnection.subscribe(({ isOnline }, before) => {
    if (isOnline && !before.isOnline && !hasAddress()) void refreshAddress();
  });
  await recalled;
  await inTurn(sweep);
}
