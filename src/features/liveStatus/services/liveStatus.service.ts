import PQueue from 'p-queue';

import type { LiveStatus, RideGlance } from '@shared/ports';

import type { Surface } from '../types';
import { createGlancePacer } from './pacer.utils';

/** Paced, so it may be told of every fix. It never rejects: a refused surface must not disturb the ride. */
export function createLiveStatus(surfaces: Surface[]): LiveStatus {
  // In order, or an update still under way would bring back what `end` has cleared.
  const queue = new PQueue({ concurrency: 1 });
  let isDue: ReturnType<typeof createGlancePacer> | null = null;

  async function onEach(step: (surface: Surface) => Promise<void> | undefined): Promise<void> {
    await queue.add(() => Promise.allSettled(surfaces.map(async (surface) => step(surface))));
  }

  async function update(glance: RideGlance): Promise<void> {
    if (isDue?.(glance, Date.now())) await onEach((surface) => surface.show(glance));
  }

  return {
    async begin(glance) {
      isDue = createGlancePacer();
      await Promise.all([onEach((surface) => surface.prepare?.()), update(glance)]);
    },
    update,
    end() {
      isDue = null;
      return onEach((surface) => surface.clear());
    },
  };
}
