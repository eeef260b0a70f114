import fc from 'fast-check';

import { runsOf } from '@core/geometry';
import { finish } from '@core/job';

import { MAX_DRAWN_POINTS, overviewOf } from './overview.utils';

const COUNT = 60_000;
const points = Array.from({ length: COUNT }, (_, at) => ({ lat: 47 + (at % 2) / 1e4, lon: at / 1000 }));
const endsOf = (path) => runsOf(path).map((run) => [run[0], run.at(-1)]);

test('a long line keeps its ends, its gaps and every point in a close view', () => {
  const index = fc.integer({ min: 1, max: COUNT - 1 });
  const property = fc.property(fc.uniqueArray(index), index, fc.constantFrom(0, 360), (cuts, at, turn) => {
    const path = { points, gaps: cuts.sort((a, b) => a - b) };
    const { lon } = points[at];
    const overview = finish(overviewOf(path, [lon + turn - 0.1, 46.9, lon + turn + 0.1, 47.1]));
    const inView = (line) => line.points.filter((point) => Math.abs(point.lon - lon) <= 0.1);
    expect(inView(overview)).toEqual(inView(path));
    expect(endsOf(overview)).toEqual(endsOf(path));
    expect(overview.points.length).toBeLessThan(MAX_DRAWN_POINTS / 2);
  });
  fc.assert(property, { seed: 8, numRuns: 20 });
});

test('seen whole it stays small, and a short line is left alone', () => {
  expect(finish(overviewOf({ points, gaps: [] }, [0, 40, 60, 50])).points.length).toBeLessThan(9000);
  const short = { points: points.slice(0, MAX_DRAWN_POINTS), gaps: [] };
  expect(finish(overviewOf(short, null))).toBe(short);
});
