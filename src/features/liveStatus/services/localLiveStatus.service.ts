import type { LiveStatus, RideGlance } from '@shared/ports';

import { createLiveStatus } from './liveStatus.service';

export interface LocalLiveStatus extends LiveStatus {
  /** What a lock screen would have shown, in order and paced as there. Null where it was cleared. */
  shown: (RideGlance | null)[];
}

export function createLocalLiveStatus(log: (line: string) => void = () => {}): LocalLiveStatus {
  const shown: LocalLiveStatus['shown'] = [];
  async function record(glance: RideGlance | null): Promise<void> {
    shown.push(glance);
    log(`liveStatus ${JSON.stringify(glance)}`);
  }
  return { ...createLiveStatus([{ show: record, clear: () => record(null) }]), shown };
}
