import { moveBy } from '@core/geometry';
import type { Fix } from '@core/model';

/** Even between 0 and 1, and the same for the same seed. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
    return ((mixed ^ (mixed >>> 15)) >>> 0) / 2 ** 32;
  };
}

export const gaussian = (random: () => number): number =>
  Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());

/** The fix with an independent Gaussian error on each axis. */
export const withNoise = (fix: Fix, sigmaM: number, random: () => number): Fix => ({
  ...fix,
  ...moveBy(fix, sigmaM * Math.sqrt(-2 * Math.log(1 - random())), 360 * random()),
});

/** A receiver whose error on each axis wanders, and forgets itself over `memoryS`. With 0 it is plain noise. */
export function driftingReceiver(sigmaM: number, memoryS: number, random: () => number): (fix: Fix) => Fix {
  let [eastM, northM, lastT] = [0, 0, -Infinity];
  return (fix) => {
    const kept = Math.exp((lastT - fix.t) / memoryS);
    const next = (offM: number): number => kept * offM + Math.sqrt(1 - kept ** 2) * sigmaM * gaussian(random);
    [eastM, northM, lastT] = [next(eastM), next(northM), fix.t];
    return { ...fix, ...moveBy(moveBy(fix, eastM, 90), northM, 0) };
  };
}
