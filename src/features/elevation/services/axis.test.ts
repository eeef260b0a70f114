import fc from 'fast-check';

import { distanceTicks, heightTicks } from './axis.utils';

const texts = (ticks) => ticks.map(({ text }) => text.replace('\u00a0', ' '));

test('axes are labelled with round figures in the rider’s units', () => {
  expect(texts(heightTicks(451, 511, 'metric'))).toEqual(['460 m', '480 m', '500 m']);
  expect(texts(heightTicks(-2, 469, 'metric'))).toEqual(['0 m', '200 m', '400 m']);
  expect(texts(heightTicks(457, 883, 'imperial'))).toEqual(['1,500 ft', '2,000 ft', '2,500 ft']);
  expect(texts(distanceTicks(1_155_000, 'metric', 3))).toEqual(['500 km', '1,000 km']);
  expect(texts(distanceTicks(700, 'metric', 3))).toEqual(['0.2 km', '0.4 km', '0.6 km']);
  expect(distanceTicks(0, 'imperial', 3)).toEqual([]);
});

test('any profile gets one to four different heights, all within its range', () => {
  const range = [fc.integer({ min: -400, max: 5000 }), fc.integer({ min: 60, max: 5000 })];
  fc.assert(
    fc.property(...range, fc.constantFrom('metric', 'imperial'), (lowM, spanM, units) => {
      const ticks = heightTicks(lowM, lowM + spanM, units);
      expect([1, 2, 3, 4]).toContain(new Set(texts(ticks)).size);
      expect(ticks.every(({ atM }) => atM > lowM - 1e-6 && atM < lowM + spanM + 1e-6)).toBe(true);
    }),
    { seed: 1 },
  );
});
