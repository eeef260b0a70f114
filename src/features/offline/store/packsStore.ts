import { create } from 'zustand';

import { isActive, type OfflinePack, stopped } from '@core/offline';
import { keyValue } from '@shared/storage';

const KEY_PREFIX = 'v1/pack/';

interface PacksState {
  packs: Partial<Record<string, OfflinePack>>;
}

/** Every route's download, by the route's id. */
export const usePacks = create<PacksState>(() => ({ packs: {} }));

export const packOf = (routeId: string): OfflinePack | undefined => usePacks.getState().packs[routeId];

export const packsIn = ({ packs }: PacksState): OfflinePack[] =>
  Object.values(packs).filter((pack) => pack !== undefined);

export const allPacks = (): OfflinePack[] => packsIn(usePacks.getState());

export const showPack = (pack: OfflinePack): void =>
  usePacks.setState(({ packs }) => ({ packs: { ...packs, [pack.routeId]: pack } }));

export function keepPack(pack: OfflinePack): Promise<void> {
  showPack(pack);
  return keyValue.set(KEY_PREFIX + pack.routeId, JSON.stringify(pack));
}

export function forgetPack(routeId: string): Promise<void> {
  usePacks.setState(({ packs }) => ({ packs: { ...packs, [routeId]: undefined } }));
  return keyValue.remove([KEY_PREFIX + routeId]);
}

/** A damaged record costs only its own download. */
function packIn(text: string | null): OfflinePack | null {
  try {
    const pack = JSON.parse(text ?? '') as OfflinePack;
    return Array.isArray(pack.boxes) ? pack : null;
  } catch {
    return null;
  }
}

export async function loadPacks(): Promise<void> {
  const keys = (await keyValue.keys()).filter((key) => key.startsWith(KEY_PREFIX));
  for (const text of await keyValue.getMany(keys)) {
    const pack = packIn(text);
    if (pack && !packOf(pack.routeId)) showPack(isActive(pack) ? stopped(pack, 'interrupted') : pack);
  }
}
