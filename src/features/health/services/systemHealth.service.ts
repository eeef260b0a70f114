import type { HealthStore } from '@shared/ports';

/** A browser has no health store. The phones use this file's .ios and .android twins. */
export const systemHealth: HealthStore = {
  isAvailable: async () => false,
  requestAccess: async () => false,
  writeWorkout: () => Promise.reject(new Error('No health store here')),
};
