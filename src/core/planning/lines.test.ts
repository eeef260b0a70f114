import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import { crossLoops } from './crossings';
import { cutSpurs, headingOfLoop, isNearDuplicate } from './index';

const path = (corners, stepM) => ({ points: through(corners, stepM), gaps: [] });
/** Corners as "east,north" in metres. */
const corners = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const cut = (text, hints = []) => finish(cutSpurs({ points: through(corners(text)), hints }));

describe('spurs', () => {
  const SQUARE = '0,0 0,4000 4000,4000 4000,0 0,0';

  test('21c: a dead end of 400 m goes, and its junction gets the turn that is left', () => {
    const hints = [
      [1, 1, 0],
      [2, 15, 0],
      [3, 2, 0],
      [4, 5, 0],
    ];
    const { points, hints: kept } = cut('0,0 0,4000 0,4400 0,4000 4000,4000 4000,0 0,0', hints);
    expect(points).toEqual(through(corners(SQUARE)));
    expect(kept.map((hint) => hint.slice(0, 2))).toEqual([
      [1, 5],
      [2, 5],
    ]);
  });

  test('a spur that turns round a block goes too', () => {
    const { points } = cut('0,0 0,4000 0,5000 0,5200 200,5200 200,5000 0,5000 0,4000 4000,4000 4000,0 0,0');
    expect(points).toEqual(through(corners(SQUARE)));
  });

  test('a spur from a roundabout adds its exit to the count', () => {
    const hints = [
      [1, 13, 1],
      [4, 13, 2],
    ];
    expect(cut('0,0 0,3980 0,4000 0,4400 0,4000 4000,4000 4000,0 0,0', hints).hints).toEqual([[1, 13, 3]]);
  });

  test.each([
    ['the only road to a narrow loop', '0,0 0,3000 0,12000 300,12000 300,3000 0,3000 0,0'],
    [
      'both halves of a figure of eight',
      '0,0 0,3000 3000,3000 5000,3000 5000,5000 3000,5000 3000,3000 3000,0 0,0',
    ],
  ])('%s stays', (_, text) => expect(cut(text).points).toEqual(through(corners(text))));

  test('whatever the walk, what is left is connected, closed and never turns straight back', () => {
    const moves = fc.array(fc.constantFrom([0, 1], [1, 0], [0, -1], [-1, 0]), {
      minLength: 1,
      maxLength: 60,
    });
    fc.assert(
      fc.property(moves, (steps) => {
        const walk = [[0, 0]];
        for (const [east, north] of steps)
          walk.push([walk.at(-1)[0] + east * 900, walk.at(-1)[1] + north * 900]);
        const ridden = [...walk, [0, 0]].map(([east, north]) => at(east, north));
        const { points } = finish(cutSpurs({ points: ridden, hints: [] }));
        const segments = (line) => line.slice(1).map((point, index) => JSON.stringify([line[index], point]));
        expect(segments(ridden)).toEqual(expect.arrayContaining(segments(points)));
        expect([points[0], points.at(-1)]).toEqual([at(0, 0), at(0, 0)]);
        points.slice(2).forEach((point, index) => expect(point).not.toEqual(points[index]));
      }),
      { seed: 21, numRuns: 200 },
    );
  });
});

test.each([
  [500, true],
  [1500, false],
])('an alternative that leaves 10 km for %i m is a near-duplicate: %s', (awayM, isDuplicate) => {
  const other = path(
    [
      [0, 0],
      [4000, 0],
      [4000, 60],
      [4000 + awayM, 60],
      [4000 + awayM, 0],
      [10_000, 0],
    ],
    70,
  );
  expect(finish(isNearDuplicate(other, [path(corners('0,0 10000,0'), 50)]))).toBe(isDuplicate);
});

test('a long and a short loop that meet make one between them', () => {
  const long = path(corners('0,0 0,9000 9000,9000 9000,3000 3000,3000 3000,-6000 0,-6000 0,0'));
  const short = path(corners('0,0 0,3000 3000,3000 3000,0 0,0'));
  const loops = finish(crossLoops(short, long, (lengthM) => lengthM > 20_000));
  expect(loops.map((loop) => Math.round(lineOf(loop).lengthM / 1000))).toEqual([24]);
  expect(headingOfLoop(short)).toBeCloseTo(45, 0);
});
