import fc from 'fast-check';

import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { at, through } from '@test/support/plane';
import { gaussian, seededRandom } from '@tools/measure/noise';

import { categoryOf, climbAhead, climbsOf, gainOf, gainUpTo, heightsOf, rideTimeS } from '.';

/** A road due east, from `[length in metres, gradient in percent]` pairs. */
function road(stretches, stepM = 20) {
  const corners = [[0, 0, 400]];
  for (const [lengthM, gradePct] of stretches) {
    const [eastM, , eleM] = corners.at(-1);
    corners.push([eastM + lengthM, 0, eleM + (lengthM * gradePct) / 100]);
  }
  return through(corners, stepM);
}

const FLAT = [1000, 0];
const gain = (points, gaps = []) => finish(gainOf({ points, gaps }));
const climbs = (points, gaps = []) => finish(climbsOf({ points, gaps }));
const routeOn = (points) => finish(assembleRoute({ source: 'gpx', profile: 'trekking', points }));
const expectNear = (value, wanted, slack) => expect(Math.abs(value - wanted)).toBeLessThanOrEqual(slack);

function withNoise(points, seed) {
  const random = seededRandom(seed);
  return points.map((point) => ({ ...point, ele: point.ele + 3 * gaussian(random) }));
}

describe('gain', () => {
  test.each([1, 2, 3])('a flat hour with 3 m of altitude noise gains at most 30 m (seed %i)', (seed) => {
    const points = withNoise(road([[18_000, 0]], 5), seed);
    expect(gain(points)).toBeLessThanOrEqual(30);
    expect(climbs(points)).toEqual([]);
  });

  test('three noisy hills of 100 m gain 300 m', () => {
    const hills = [5, -5, 5, -5, 5, -5].map((gradePct) => [2000, gradePct]);
    expectNear(gain(withNoise(road(hills, 5), 4)), 300, 30);
  });

  test('without heights there is no gain and no elevation', () => {
    const route = routeOn([at(0, 0), at(500, 0), at(1000, 0)]);
    expect(route).toMatchObject({ gainM: 0, hasElevation: false, climbs: [] });
  });

  test('a missing height is not sea level', () => {
    const plateau = road([[5000, 0]]).map((point, index) => ({
      ...point,
      ele: index % 10 ? 800 : undefined,
    }));
    expect(routeOn(plateau)).toMatchObject({ gainM: 0, hasElevation: true });
  });

  test.each([1, 3])('%i false heights in a row make no climb and no gain', (count) => {
    const points = road([[3000, 0]], 30);
    for (let index = 50; index < 50 + count; index++) points[index].ele += 40;
    expect([gain(points), climbs(points)]).toEqual([0, []]);
  });

  test('an altimeter that starts at zero gains nothing when it finds its height', () => {
    expect(gain(road([FLAT], 5).map((point, index) => (index < 30 ? { ...point, ele: 0 } : point)))).toBe(0);
  });

  test.each([10, 100, 300])('a kilometre of zeros at 180 m is no valley, with points every %i m', (stepM) => {
    const points = through(
      [
        [0, 0, 180],
        [6000, 0, 180],
      ],
      stepM,
    );
    const holed = points.map((point, index) =>
      Math.abs(index * stepM - 3000) <= 500 ? { ...point, ele: 0 } : point,
    );
    const { runs, gainM } = finish(heightsOf({ points: holed, gaps: [] }));
    expect([gainM, climbs(holed), runs.length]).toEqual([0, [], 1]);
    expect(Math.min(...runs[0].eleM)).toBeCloseTo(180);
  });

  test('a road that really leads down to the sea and up again keeps its zeros', () => {
    expectNear(
      gain(
        through(
          [
            [0, 0, 80],
            [1000, 0, 0],
            [3000, 0, 0],
            [4000, 0, 80],
          ],
          250,
        ),
      ),
      80,
      2,
    );
  });

  test.each([1, 10, 25])('heights in steps of %i m give the same hill', (stepM) => {
    const points = road([FLAT, [3000, 10], FLAT], 10).map((point) => ({
      ...point,
      ele: stepM * Math.round(point.ele / stepM),
    }));
    expectNear(gain(points), 300, 1);
    expect(climbs(points)).toMatchObject([{ ascentM: expect.closeTo(300, -1) }]);
  });

  test('a gap adds no gain', () => {
    expect(gain([at(0, 0, 100), at(1000, 0, 100), at(9000, 0, 130), at(10_000, 0, 130)], [2])).toBe(0);
  });

  test('a summit between far-apart points is no spike', () => {
    expectNear(gain([at(0, 0, 0), at(1000, 0, 100), at(2000, 0, 0)]), 100, 3);
  });

  test('the gain so far grows along a slope', () => {
    const heights = finish(heightsOf({ points: road([FLAT, [2000, 5], FLAT]), gaps: [] }));
    const gains = [-5, 900, 2000, 3500, 9000].map((atM) => Math.round(gainUpTo(heights, atM)));
    expect(gains).toEqual([0, 0, 50, 100, 100]);
  });
});

describe('climbs', () => {
  const TABLE = [
    [400, 10, null],
    [1000, 2, null],
    [520, 3, '4'],
    [800, 3.5, '3'],
    [1000, 5, '2'],
    [1200, 6, '1'],
    [2000, 5, 'HC'],
    [5000, 7, 'HC'],
    [14_000, 8, 'HC'],
    [1000, 8, '1'],
    [500, 3.2, '4'],
    [480, 12, null],
  ];

  test.each(TABLE)('%i m at %d percent is category %s', (lengthM, gradePct, category) => {
    expect(categoryOf(lengthM, gradePct)).toBe(category);
    for (const stepM of [5, 100, Infinity]) {
      const found = climbs(road([FLAT, [lengthM, gradePct], FLAT], stepM));
      expect(found).toMatchObject(category ? [{ category, lengthM, avgGradePct: gradePct }] : []);
    }
  });

  test.each([5, 100])('a short flat does not split a climb, with points every %i m', (stepM) => {
    const found = climbs(road([FLAT, [2000, 6], [150, 0], [2000, 6], FLAT], stepM));
    expect(found).toMatchObject([{ lengthM: 4150, ascentM: 240 }]);
  });

  test.each([-5, 0])('a kilometre at %i percent splits two rises', (gradePct) => {
    const found = climbs(road([6, gradePct, 6].map((pct) => [1000, pct])));
    expect(found.map(({ startM }) => Math.round(startM))).toEqual([0, 2000]);
  });

  test.each([
    [1, 8],
    [2.3, 5],
  ])('after a long drag at %d percent the climb starts at the ramp', (dragPct, rampPct) => {
    const found = climbs(
      road([
        [5000, dragPct],
        [1000, rampPct],
      ]),
    );
    expect(found).toHaveLength(1);
    expectNear(found[0].startM, 5000, 150);
  });

  test('any road has climbs that are in order, within the rules and within its gain', () => {
    const stretch = fc.tuple(fc.integer({ min: 30, max: 1500 }), fc.integer({ min: -12, max: 12 }));
    const property = fc.property(fc.array(stretch, { minLength: 1, maxLength: 12 }), (stretches) => {
      const route = routeOn(road(stretches));
      let previousTopM = 0;
      for (const climb of route.climbs) {
        expect(climb.startM).toBeGreaterThanOrEqual(previousTopM - 1);
        expect(categoryOf(climb.lengthM, climb.avgGradePct)).not.toBeNull();
        expect(climb.ascentM).toBeLessThanOrEqual(route.gainM + 1);
        previousTopM = climb.startM + climb.lengthM;
      }
      expect(previousTopM).toBeLessThanOrEqual(route.distanceM + 1);
    });
    fc.assert(property, { seed: 15, numRuns: 200 });
  });
});

describe('the climb ahead', () => {
  const route = routeOn(road([FLAT, [2000, 5], FLAT, [600, 10], FLAT]));

  test('before it, it has its distance and its whole ascent', () => {
    const ahead = climbAhead(route, 400);
    expect(ahead).toMatchObject({ climb: route.climbs[0], ascentLeftM: 100, gradePct: 5 });
    expectNear(ahead.toFootM, 600, 1);
  });

  test('halfway up it is still the one shown, with half its ascent left', () => {
    const ahead = climbAhead(route, 2000);
    expect(ahead).toMatchObject({ climb: route.climbs[0], toFootM: 0 });
    expectNear(ahead.ascentLeftM, 50, 1);
    expectNear(ahead.gradePct, 5, 0.1);
  });

  test('the next one follows at the top, and none after the last', () => {
    expect(climbAhead(route, 3010).climb).toBe(route.climbs[1]);
    expect(climbAhead(route, 4700)).toBeNull();
  });
});

test.each([
  ['trekking', 150],
  ['gravel', 165],
  ['fastbike', 120],
  ['safety', 150],
])('36 km with 300 m of gain on %s take %i minutes', (profile, minutes) => {
  expect(rideTimeS(profile, 36_000, 300)).toBeCloseTo(minutes * 60);
});
