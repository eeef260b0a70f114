import { Problem } from '@core/model';
import { requestBytes, successBody } from '@shared/api';
import { useConnection } from '@shared/network';

const TIMEOUT_S = 30;

/** A tile or a range of letters. One that the service lacks is empty, as MapLibre treats it. */
export async function requestMapFile(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  if (!useConnection.getState().isOnline) throw new Problem('problem.unreachable');
  const reply = await requestBytes({ url, timeoutS: TIMEOUT_S, signal });
  return reply.status === 404 ? new ArrayBuffer(0) : successBody(reply);
}
