import { randomUUID } from 'expo-crypto';

import type { RouteStamp } from '@core/model';

export function newStamp(): RouteStamp {
  const now = new Date().toISOString();
  return { id: randomUUID(), createdAt: now, updatedAt: now };
}
