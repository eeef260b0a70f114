import type { Bounds } from '@core/model';
import type { BoxCounts } from '@core/offline';
import type { TileAddress } from '@features/map';

interface BoxOrder {
  routeId: string;
  /** Its place in the route's chain. */
  box: number;
  bounds: Bounds;
  address: TileAddress;
  /** The counts may have changed. */
  onNews: () => void;
  /** Not final: the transfer goes on trying. */
  onError: () => void;
}

interface BoxTransfer {
  /** Rejects if the transfer has ended without the box. */
  counts(): Promise<BoxCounts>;
  stop(): Promise<void>;
}

/** All that differs between the phone's tile store and the browser's. */
export interface PackDriver {
  /** What the fonts of a pack are expected to take. */
  fontBytes: number;
  /** Begins a box, or goes on with it. */
  transfer(order: BoxOrder): Promise<BoxTransfer>;
  /** How many tiles the device holds of each box. */
  storedTiles(routeId: string, boxes: Bounds[], address: TileAddress): Promise<number[]>;
  routeIds(): Promise<string[]>;
  remove(routeId: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** Null where the system does not tell. */
  browsingBytes(downloadBytes: number): Promise<number | null>;
  clearBrowsingCache(): Promise<void>;
}

/** Saves the route and finishes its cues. False if it could not be saved, which the rider has been told. */
export type PrepareRoute = (signal: AbortSignal) => Promise<boolean>;
