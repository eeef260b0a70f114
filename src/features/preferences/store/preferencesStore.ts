import { z } from 'zod';
import { create } from 'zustand';

import { CUES, DEFAULT_SETTINGS, PROFILES, type Settings } from '@core/model';
import { keyValue } from '@shared/storage';

const KEY = 'v1/settings';

const cueDistance = z.number().min(CUES.minDistanceM).max(CUES.maxDistanceM);

// Field by field, so that one unreadable value does not reset the others.
const storedSchema = z.object({
  voice: z.boolean().catch(DEFAULT_SETTINGS.voice),
  cueDistancesM: z.tuple([cueDistance, cueDistance, cueDistance]).catch(DEFAULT_SETTINGS.cueDistancesM),
  haptics: z.boolean().catch(DEFAULT_SETTINGS.haptics),
  units: z.enum(['metric', 'imperial']).catch(DEFAULT_SETTINGS.units),
  defaultProfile: z.enum(PROFILES).catch(DEFAULT_SETTINGS.defaultProfile),
  medals: z.boolean().catch(DEFAULT_SETTINGS.medals),
  health: z.boolean().catch(DEFAULT_SETTINGS.health),
});

export const usePreferences = create<Settings>(() => DEFAULT_SETTINGS);

let isLoaded = false;
let changes: Partial<Settings> = {};

function decode(text: string): Partial<Settings> {
  try {
    return storedSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

export async function loadPreferences(): Promise<void> {
  const text = await keyValue.get(KEY);
  usePreferences.setState({ ...(text === null ? {} : decode(text)), ...changes });
  isLoaded = true;
}

/** Takes effect at once, and rejects if it could not be stored. */
export async function changePreferences(change: Partial<Settings>): Promise<void> {
  changes = { ...changes, ...change };
  usePreferences.setState(change);
  // After a failed read, writing would replace the rider's settings with defaults.
  if (!isLoaded) await loadPreferences();
  await keyValue.set(KEY, JSON.stringify(usePreferences.getState()));
}
