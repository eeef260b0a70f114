import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { instructionsFromHints, isTurn } from '@core/turns';
import { at, through } from '@test/support/plane';

import { cutSpurs, headingOfLoop, isNearDuplicate, turnsBack } from './index';
import { LoopPool } from './loopPool';

const path = (corners, stepM) => ({ points: through(corners, stepM), gaps: [] });
/** Corners as "east,north" in metres. */
const corners = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const routeOf = (points, hints = []) =>
  finish(
    assembleRoute({ points, instructions: instructionsFromHints(lineOf({ points, gaps: [] }), hints, []) }),
  );
const routed = (text, hints?) => routeOf(through(corners(text)), hints);
const cut = (text, hints?) => finish(cutSpurs(routed(text, hints)));
const turnsOf = ({ instructions }) =>
  instructions.filter(isTurn).map(({ index, type, exit }) => [index, type, exit]);

describe('spurs', () => {
  const SQUARE = '0,0 0,4000 4000,4000 4000,0 0,0';

  test('21c: a dead end of 400 m goes, and its junction gets the turn that is left', () => {
    const hints = [
      [1, 1, 0],
      [2, 15, 0],
      [3, 2, 0],
      [4, 5, 0],
    ];
    const loop = cut('0,0 0,4000 0,4400 0,4000 4000,4000 4000,0 0,0', hints);
    expect(loop.points).toEqual(through(corners(SQUARE)));
    expect(turnsOf(loop)).toEqual([
      [1, 'right', undefined],
      [2, 'right', undefined],
    ]);
  });

  test('a spur that turns round a block goes too', () => {
    const { points } = cut('0,0 0,4000 0,5000 0,5200 200,5200 200,5000 0,5000 0,4000 4000,4000 4000,0 0,0');
    expect(points).toEqual(through(corners(SQUARE)));
  });

  test('a roundabout whose exit led to a spur is still announced, but without that exit', () => {
    const ring = '0,0 0,3970 10,3980 10,3990 0,4000 0,4400 0,4000 -10,3990 -4000,3990 -4000,0 0,0';
    const loop = cut(ring, [
      [1, 13, 1],
      [5, 15, 0],
      [6, 13, 1],
      [8, 2, 0],
    ]);
    expect(turnsOf(loop)).toEqual([
      [1, 'roundabout', undefined],
      [6, 'left', undefined],
    ]);
  });

  test.each([
    ['a long narrow lobe', '0,0 0,4000 4000,4000 9000,4000 9000,4200 4000,4000 4000,0 0,0'],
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
        const { points } = finish(cutSpurs(routeOf(ridden)));
        // Nothing but spurs is left as it is.
        if (points === ridden) return;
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

test('an alternative that only adds a detour is a near-duplicate too', () => {
  const detour = path(corners('0,0 5000,0 5000,1500 5500,1500 5500,0 10000,0'));
  expect(finish(isNearDuplicate(detour, [path(corners('0,0 10000,0'))]))).toBe(true);
});

describe('loops from the roads of several replies', () => {
  function poolOf(lengthM, ...replies) {
    const pool = new LoopPool(lengthM);
    replies.forEach((reply) => finish(pool.add(reply)));
    return (bearingDeg) => finish(pool.take([bearingDeg], Infinity))?.route;
  }
  const SHORT = routed('0,0 0,3000 3000,3000 3000,0 0,0', [
    [1, 5, 0],
    [2, 5, 0],
    [3, 5, 0],
  ]);

  test('a long and a short loop that meet make one between them, with a turn where they do', () => {
    const long = routed('0,0 0,9000 9000,9000 9000,3000 3000,3000 3000,-6000 0,-6000 0,0', [
      [3, 5, 0],
      [4, 2, 0],
      [5, 7, 0],
    ]);
    const loop = poolOf(24_000, SHORT, long)(90);
    expect(loop.points).toEqual(through(corners('0,0 0,3000 3000,3000 3000,-6000 0,-6000 0,0')));
    expect(turnsOf(loop).map(([index, type]) => `${index} ${type}`)).toEqual([
      '1 right',
      '2 right',
      '3 sharp',
    ]);
    expect(headingOfLoop(SHORT)).toBeCloseTo(45, 0);
  });

  test('two out-and-back replies that meet make a loop, which is offered once', () => {
    const take = poolOf(
      12_000,
      routed('0,0 0,3000 3000,3000 4000,4000 3000,3000 0,3000 0,0'),
      routed('0,0 3000,0 3000,3000 3000,0 0,0'),
    );
    expect([take(45).distanceM, take(45)]).toEqual([expect.closeTo(12_000, -2), undefined]);
  });

  test('a road is ridden only in a direction in which it was routed', () => {
    const anticlockwise = routed('0,0 3000,0 3000,3000 -3000,3000 -3000,0 0,0');
    const mirrored = routed('0,0 -6000,-3000 -3000,3000 0,0');
    const stepsOf = ({ points }) => points.slice(1).map((point, index) => [points[index], point]);
    const replies = [SHORT, anticlockwise, mirrored];
    for (const lengthM of [12_000, 16_000, 20_000]) {
      const loop = poolOf(lengthM, ...replies)(300);
      expect(replies.flatMap(stepsOf)).toEqual(expect.arrayContaining(stepsOf(loop)));
    }
  });
});

test.each([
  ['0,0 500,0 500,8 0,8', true],
  ['0,0 500,0 500,40 0,40', false],
])('the line %s turns back beside itself: %s', (text, isSpur) =>
  expect(finish(turnsBack(path(corners(text))))).toBe(isSpur),
);
