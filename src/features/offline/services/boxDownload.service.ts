import {
  causeToStop,
  isFull,
  type OfflinePack,
  type PlannedBox,
  RESERVE_BYTES,
  stopped,
  withCounts,
} from '@core/offline';
import type { TileAddress } from '@features/map';
import { useConnection } from '@shared/network';

import { packDriver } from './packDriver';
import { showPack } from '../store/packsStore';

const POLL_MS = 500;

/** Downloads the pack's next box. The pack comes back with that box in it, or stopped. */
export async function downloadBox(
  start: OfflinePack,
  box: PlannedBox,
  address: TileAddress,
  signal: AbortSignal,
): Promise<OfflinePack> {
  if (signal.aborted) return stopped(start, 'cancelled');
  if (isFull(start)) return stopped(start, 'limit');
  if ((await packDriver.freeBytes()) < RESERVE_BYTES) return stopped(start, 'storage');

  let pack = start;
  let [files, idleS, hasErred] = [0, 0, false];
  let wake = (): void => {};
  const onNews = (): void => wake();
  const transfer = await packDriver.transfer({
    routeId: pack.routeId,
    box: pack.boxes.length,
    bounds: box.bounds,
    address,
    onNews,
    onError: () => (hasErred = true),
  });
  signal.addEventListener('abort', onNews);
  // Idle time is counted in polls, not by the clock, so that a suspended app is not taken for a stall.
  const poll = setInterval(() => {
    idleS += POLL_MS / 1000;
    wake();
  }, POLL_MS);
  try {
    for (;;) {
      const news = new Promise<void>((resume) => (wake = resume));
      const counts = await transfer.counts();
      if (counts.files !== files) [files, idleS, hasErred] = [counts.files, 0, false];
      pack = withCounts(pack, box, counts);
      if (counts.isComplete) return pack;
      if (signal.aborted) return stopped(pack, 'cancelled');
      if (isFull(pack)) return stopped(pack, 'limit');
      const freeBytes = await packDriver.freeBytes();
      const cause = causeToStop({ freeBytes, isOnline: useConnection.getState().isOnline, hasErred, idleS });
      if (cause) return stopped(pack, cause);
      showPack(pack);
      await news;
    }
  } finally {
    clearInterval(poll);
    signal.removeEventListener('abort', onNews);
    await transfer.stop();
  }
}
