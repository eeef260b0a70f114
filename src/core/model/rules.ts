import type { ClimbCategory } from './route.types';

export const RIDE_TIME = {
  speedKmhByProfile: new Map([
    ['gravel', 16],
    ['fastbike', 24],
    ['fastbike-lowtraffic', 24],
  ]),
  otherSpeedKmh: 18,
  secondsPerMetreOfGain: 6,
} as const;

export const GAIN = { smoothingM: 100, ignoreUnderM: 5 } as const;

export const CLIMB = { minLengthM: 500, minGradePct: 3 } as const;

/** A climb has the first category whose score it exceeds, on metres × percent. */
export const CLIMB_SCORES: readonly (readonly [ClimbCategory, number])[] = [
  ['HC', 8000],
  ['1', 6400],
  ['2', 3200],
  ['3', 1600],
  ['4', -Infinity],
];

export const OFF_ROUTE = { beyondM: 40, fixes: 3, seconds: 10, backWithinM: 30, backFixes: 2 } as const;

export const CUES = { minDistanceM: 20, maxDistanceM: 1000, togetherUnderM: 50 } as const;

export const ARRIVAL = { withinM: 30, finishAfterStandingS: 180 } as const;

export const AUTO_PAUSE = { belowKmh: 2, seconds: 30 } as const;

export const ROUTING = { timeoutS: 15, alternatives: 3, duplicateShare: 0.9 } as const;

export const ROUND_TRIP = {
  distancesKm: [20, 30, 50, 80, 100],
  apartDeg: 120,
  tolerance: 0.2,
  maxRequests: 12,
} as const;

export const GPX = { maxBytes: 20 * 1024 * 1024, joinGapsUpToM: 200 } as const;

export const PLACES = { bufferM: 1000, cacheDays: 30 } as const;

export const MEDAL = { withinM: 50, seconds: 120 } as const;

export const WEATHER = { everyM: 10_000, windConeDeg: 45 } as const;

export const OFFLINE_PACK = {
  zoomMin: 10,
  zoomMax: 16,
  maxBytes: 200_000_000,
  marginM: 1000,
  boxLineM: 5000,
  singleBoxUnderM: 10_000,
} as const;

export const LIVE_STATUS = { minIntervalS: 5 } as const;
