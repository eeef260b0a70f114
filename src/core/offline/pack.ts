import { OFFLINE_PACK } from '@core/model';

import type { PackBox } from './boxes';
import type { PackPlan, PlannedBox } from './plan';

/** Why a pack is unfinished. The first two are nobody's fault. */
export type StopCause =
  'cancelled' | 'interrupted' | 'storage' | 'connection' | 'stalled' | 'service' | 'limit' | 'missing';

/** What the device says of one box. After a resume the counts start again from zero. */
export interface BoxCounts {
  isComplete: boolean;
  files: number;
  tiles: number;
  tileBytes: number;
  /** Fonts and the style, which every box counts again. */
  otherBytes: number;
}

interface Share {
  tileCount: number;
  bytes: number;
}

interface StoredBox extends PackBox, Share {
  /** As the device counted them on completion, to check against later. */
  deviceTiles: number;
}

/** A route's download, however many boxes it takes. */
export interface OfflinePack {
  routeId: string;
  status: 'queued' | 'downloading' | 'done' | 'failed';
  cause?: StopCause;
  lengthM: number;
  /** The address under which its tiles are filed. */
  tileTemplate: string;
  hasStreetNames: boolean;
  /** Complete, and from the start of the route without a break. */
  boxes: StoredBox[];
  /** The box after those. */
  underway?: Share & { atM: number };
  fontBytes: number;
  /** What earlier downloads held when each was stopped by the limit. */
  earlierBytes?: number;
}

export const emptyPack = (routeId: string, lengthM: number): OfflinePack => ({
  routeId,
  status: 'queued',
  lengthM,
  tileTemplate: '',
  hasStreetNames: false,
  boxes: [],
  fontBytes: 0,
});

const sumOf = ({ boxes, underway }: OfflinePack, field: keyof Share): number =>
  boxes.reduce((sum, box) => sum + box[field], underway?.[field] ?? 0);

export const tileCountOf = (pack: OfflinePack): number => sumOf(pack, 'tileCount');

export const tileBytesOf = (pack: OfflinePack): number => sumOf(pack, 'bytes');

export const bytesOf = (pack: OfflinePack): number => tileBytesOf(pack) + pack.fontBytes;

/** Up to here the map is whole. */
export const reachOf = ({ boxes }: OfflinePack): number => boxes.at(-1)?.reachM ?? 0;

export const isActive = ({ status }: OfflinePack): boolean => status === 'queued' || status === 'downloading';

export const isFull = (pack: OfflinePack): boolean =>
  bytesOf(pack) - (pack.earlierBytes ?? 0) >= OFFLINE_PACK.maxBytes;

/** After the limit the rider may ask for more, which is a download with a limit of its own. */
export const withRoom = (pack: OfflinePack): OfflinePack =>
  isFull(pack) ? { ...pack, earlierBytes: bytesOf(pack) } : pack;

export const stopped = (pack: OfflinePack, cause: StopCause): OfflinePack => ({
  ...pack,
  status: 'failed',
  cause,
});

/** False when the route has been given another line since the pack was begun. */
export const followsPlan = (pack: OfflinePack, plan: PackPlan): boolean =>
  Math.abs(pack.lengthM - plan.lengthM) < 1 + plan.lengthM / 1000 &&
  pack.boxes.every(({ bounds }, box) =>
    bounds.every((edge, side) => Math.abs(edge - plan.boxes[box]?.bounds[side]) < 0.001),
  );

/** Takes in the counts of the box that is underway. Its figures never go backwards. */
export function withCounts(pack: OfflinePack, box: PlannedBox, counts: BoxCounts): OfflinePack {
  const { underway, ...rest } = pack;
  // The device counts a tile in every box that holds it, but stores it once.
  const newShare = box.newTiles / box.tiles;
  const share = {
    tileCount: Math.max(underway?.tileCount ?? 0, Math.ceil(counts.tiles * newShare)),
    bytes: Math.max(underway?.bytes ?? 0, Math.round(counts.tileBytes * newShare)),
  };
  const counted = { ...rest, fontBytes: Math.max(pack.fontBytes, counts.otherBytes) };
  if (counts.isComplete) {
    const stored = { bounds: box.bounds, reachM: box.reachM, deviceTiles: counts.tiles, ...share };
    return { ...counted, boxes: [...pack.boxes, stored] };
  }
  const atM = reachOf(pack) + (box.reachM - reachOf(pack)) * Math.min(1, counts.tiles / box.tiles);
  return { ...counted, underway: { ...share, atM: Math.max(underway?.atM ?? 0, atM) } };
}

/** Cuts a pack back to what the device still holds of each box. */
export function checkedAgainst(pack: OfflinePack, deviceTiles: number[]): OfflinePack {
  const firstLost = pack.boxes.findIndex((box, at) => (deviceTiles[at] ?? 0) < box.deviceTiles);
  if (firstLost < 0) return pack;
  const kept = { ...pack, boxes: pack.boxes.slice(0, firstLost), underway: undefined };
  return stopped({ ...kept, earlierBytes: Math.min(pack.earlierBytes ?? 0, bytesOf(kept)) }, 'missing');
}
