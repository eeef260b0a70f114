import type { StopCause } from './pack';

/** Kept free, so that a download never takes the room that a ride needs to be saved. */
export const RESERVE_BYTES = 50_000_000;

/** Seconds without a new file. The phone writes 64 at a time, which takes a while on a slow line. */
const PATIENCE_S = { offline: 3, afterError: 20, silent: 90 };

export interface DownloadSigns {
  freeBytes: number;
  isOnline: boolean;
  /** A request has failed since the last new file. The phone's downloader retries for ever. */
  hasErred: boolean;
  idleS: number;
}

/** The phone's downloader has no failed state and is silent on a full disk, so the app decides. */
export function causeToStop({ freeBytes, isOnline, hasErred, idleS }: DownloadSigns): StopCause | null {
  if (freeBytes < RESERVE_BYTES) return 'storage';
  if (!isOnline && idleS >= PATIENCE_S.offline) return 'connection';
  if (hasErred && idleS >= PATIENCE_S.afterError) return 'service';
  return idleS >= PATIENCE_S.silent ? 'stalled' : null;
}
