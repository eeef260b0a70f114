import { create } from 'zustand';

import { Problem } from '@core/model';
import { parseReply } from '@shared/api';
import { serviceUrls, usesLocalServices } from '@shared/config';
import type { TileSource } from '@shared/ports';
import { keyValue } from '@shared/storage';

import { readMapFile } from '../services/mapFile.service';
import {
  fetchTileAddress,
  type TileAddress,
  tileAddressSchema,
  tileUrlOf,
} from '../services/tileAddress.service';

const KEY = 'v1/tileAddress';

/** The address that the map draws from. Null until the service has been reached once. */
export const useTileAddress = create<{ address: TileAddress | null }>(() => ({ address: null }));

function show(address: TileAddress): TileAddress {
  const isKnown = JSON.stringify(address) === JSON.stringify(useTileAddress.getState().address);
  if (!isKnown) useTileAddress.setState({ address });
  return address;
}

/** The address of the last launch, unless the app has since been pointed at another service. */
export async function recallTileAddress(): Promise<TileAddress | null> {
  const text = await keyValue.get(KEY);
  const address = text === null ? null : parseReply(text, tileAddressSchema);
  return address?.styleUrl === serviceUrls.mapStyle ? show(address) : null;
}

/** Takes the service's present address. Stored tiles are filed under the old one, so this loses them. */
export async function adoptTileAddress(signal?: AbortSignal): Promise<TileAddress> {
  if (usesLocalServices) throw new Problem('map.noTileService');
  const address = show(await fetchTileAddress(serviceUrls.mapStyle, signal));
  await keyValue.set(KEY, JSON.stringify(address));
  return address;
}

export const fetchTile: TileSource = async (tile, signal) => {
  const address =
    useTileAddress.getState().address ?? (await recallTileAddress()) ?? (await adoptTileAddress(signal));
  return new Uint8Array(await readMapFile(tileUrlOf(address, tile), signal));
};
