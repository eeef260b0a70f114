import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import { assembleRoute, reverseRoute, sliceRoute, takeStages } from '.';

const stamp = { id: 'new', createdAt: '', updatedAt: '' };
const routeOf = (draft) =>
  finish(assembleRoute({ name: 'Tour', source: 'gpx', profile: 'trekking', ...draft }));
const typesOf = (route) => route.instructions.map(({ type }) => type);

const first = through(
  [
    [0, 0, 400],
    [5000, 0, 400],
    [5000, 5000, 500],
  ],
  100,
);
const second = through(
  [
    [35_000, 5000, 900],
    [45_000, 5000, 900],
  ],
  100,
);
const tour = routeOf({
  points: [...first, ...second],
  gaps: [first.length],
  stages: [
    { name: 'Day 1', startIdx: 0, endIdx: first.length - 1 },
    { name: 'Day 2', startIdx: first.length, endIdx: first.length + second.length - 1 },
  ],
  waypoints: [
    { ...at(2000, 3000), name: 'Spring' },
    { ...at(44_000, 5000), name: 'Hotel' },
  ],
});

test('reversed, a left becomes a right, the climb goes and the waypoints stay', () => {
  const waypoints = [{ ...at(500, 5), name: 'Well' }];
  const route = routeOf({
    points: through(
      [
        [0, 0, 0],
        [1000, 0, 0],
        [1000, 1000, 60],
      ],
      50,
    ),
    waypoints,
  });
  expect([typesOf(route), Math.round(route.gainM), route.climbs.length]).toEqual([['left', 'arrive'], 60, 1]);
  const reversed = finish(reverseRoute(route, stamp));
  expect(typesOf(reversed)).toEqual(['right', 'arrive']);
  expect(reversed).toMatchObject({ id: 'new', gainM: 0, climbs: [], waypoints });
});

test('a gap between stages adds no distance, gain or cue, in either direction', () => {
  expect([Math.round(tour.distanceM / 100), Math.round(tour.gainM)]).toEqual([200, 100]);
  expect(typesOf(tour)).toEqual(['left', 'arrive']);
  const reversed = finish(reverseRoute(tour, stamp));
  expect(reversed.distanceM).toBeCloseTo(tour.distanceM);
  expect(reversed.stages.map(({ name }) => name)).toEqual(['Day 2', 'Day 1']);
});

test.each([
  [0, 'Spring', ['left', 'arrive']],
  [1, 'Hotel', ['arrive']],
])(
  'stage %i keeps the figures that it was offered with, its waypoint and its cues',
  (order, waypoint, types) => {
    const stage = finish(takeStages(tour, order, order, stamp));
    expect(stage).toMatchObject({
      name: tour.stages[order].name,
      gaps: [],
      stages: [],
      waypoints: [{ name: waypoint }],
    });
    expect(stage.distanceM).toBeCloseTo(tour.stages[order].distanceM);
    expect(stage.gainM).toBeCloseTo(tour.stages[order].gainM);
    expect(typesOf(stage)).toEqual(types);
  },
);

test('a slice keeps only the stops within it', () => {
  const vias = ['start', 'stop', 'stop', 'destination'].map((kind, order) => ({
    ...at(1000 * order, 0),
    kind,
    label: `${order}`,
  }));
  const slice = finish(sliceRoute(routeOf({ points: [at(0, 0), at(3000, 0)], vias }), 1500, 9000, stamp));
  expect(slice.vias.map(({ label }) => label)).toEqual(['', '2', '3']);
  expect(typesOf(slice)).toEqual(['stop', 'arrive']);
});

test('any slice has the length asked for, and cues that sit on its own points', () => {
  const property = fc.property(fc.nat(9900), fc.integer({ min: 1, max: 9900 }), (fromM, lengthM) => {
    const slice = finish(sliceRoute(tour, fromM, fromM + lengthM, stamp));
    expect(slice.distanceM).toBeCloseTo(lengthM, 1);
    for (const { index, distanceFromStartM } of slice.instructions) {
      expect(lineOf(slice).alongM[index]).toBeCloseTo(distanceFromStartM, 1);
    }
  });
  fc.assert(property, { seed: 20 });
});

test('five points 5 km apart are too coarse to follow, unless a router drew them', () => {
  const points = [0, 1, 2, 3, 4].map((order) => at(5000 * order, 0));
  expect(
    [routeOf({ points }), routeOf({ points, source: 'planned' }), tour].map(({ isCoarse }) => isCoarse),
  ).toEqual([true, false, false]);
});
