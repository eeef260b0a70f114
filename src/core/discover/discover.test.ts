import fc from 'fast-check';

import { distanceBetween, pointAt } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import {
  coursesOf,
  listRoutes,
  searchableArea,
  stageOf,
  turnedEnds,
  wholeOf,
  withEndAt,
  withEndNear,
  wrongWayM,
} from '.';

let nextId = 0;
const way = (role, ...corners) => ({ id: nextId++, role, points: through(corners, 250) });
const waysThrough = (role, ...corners) => corners.slice(1).map((to, index) => way(role, corners[index], to));
const courses = (...ways) => finish(coursesOf(ways.flat()));
const km = (metres) => Number((metres / 1000).toFixed(1));
const passes = ({ line }, east, north) =>
  line.points.some((point) => distanceBetween(point, at(east, north)) < 1);
const endsOf = ({ points }) => [points[0], points.at(-1)];

const SQUARE = [
  [0, 0],
  [2000, 0],
  [2000, 2000],
  [0, 2000],
  [0, 0],
];

test('shuffled, reversed, repeated and broken ways give the line with its gaps', () => {
  const step = fc.record({
    north: fc.integer({ min: -300, max: 300 }),
    isFlipped: fc.boolean(),
    isMissing: fc.boolean(),
    rank: fc.nat(),
  });
  const property = fc.property(fc.array(step, { minLength: 2, maxLength: 25 }), (steps) => {
    const cornerOf = (index) => [index * 1000, steps[index]?.north ?? 0];
    const isMissing = (index) => index % 3 === 1 && index < steps.length - 1 && steps[index].isMissing;
    const ways = steps
      .map(({ isFlipped, rank }, index) => ({
        rank,
        ...way('', cornerOf(index + Number(isFlipped)), cornerOf(index + Number(!isFlipped))),
      }))
      .filter((_, index) => !isMissing(index))
      .sort((a, b) => a.rank - b.rank);
    const { outward, back, leftOutM } = courses(ways, ways.slice(0, 2));
    const eastward = [outward, back].find(({ line }) => line.points[0].lon === at(0, 0).lon).line;
    expect(eastward.points.every(({ lon }, index) => lon > (eastward.points[index - 1]?.lon ?? 0))).toBe(
      true,
    );
    expect(eastward.gaps).toHaveLength(steps.filter((_, index) => isMissing(index)).length);
    expect(endsOf(back.line)).toEqual(endsOf(outward.line).reverse());
    expect(leftOutM).toBeCloseTo(0);
  });
  fc.assert(property, { seed: 7, numRuns: 60 });
});

test('the order of the members gives the direction', () => {
  const ways = waysThrough('', [0, 0], [1000, 0], [2000, 0]);
  expect(courses(ways).outward.line.points[0]).toEqual(at(0, 0));
  expect(courses([...ways].reverse()).outward.line.points[0]).toEqual(at(2000, 0));
  expect(courses(ways[0]).outward.line.points[0]).toEqual(at(0, 0));
});

test('each direction takes its own carriageway and its own side of a roundabout', () => {
  const { outward, back } = courses(
    way('', [0, 0], [1000, 0]),
    way('forward', [1000, 0], [1500, -30], [2000, 0]),
    way('backward', [1000, 0], [1500, 60], [2000, 0]),
    way('', [2000, 0], [3000, 0]),
    way('', [3020, 20], [3000, 0], [3020, -20], [3040, 0], [3020, 20]),
    way('', [3040, 0], [4000, 0]),
  );
  const sides = (course) =>
    [
      [1500, -30],
      [1500, 60],
      [3020, -20],
      [3020, 20],
    ].map((corner) => passes(course, ...corner));
  expect(sides(outward)).toEqual([true, false, true, false]);
  expect(sides(back)).toEqual([false, true, false, true]);
  expect(wrongWayM(outward) + wrongWayM(back)).toBe(0);
});

test('a route that ends in two carriageways is not ridden out on one and back on the other', () => {
  const { outward, back } = courses(
    way('', [0, 0], [3000, 0]),
    way('forward', [3000, 0], [3500, -30]),
    way('forward', [3510, 30], [3000, 0]),
  );
  expect(endsOf(outward.line)).toEqual([at(0, 0), at(3500, -30)]);
  expect(endsOf(back.line)).toEqual([at(3510, 30), at(0, 0)]);
});

test.each([
  ['a loop', [waysThrough('', ...SQUARE)], 8],
  ['a loop of one way', [way('', ...SQUARE)], 8],
  [
    'a loop with stubs at opposite corners',
    [waysThrough('', ...SQUARE), way('', [0, 0], [-20, 0]), way('', [2000, 2000], [2020, 2000])],
    8,
  ],
  ['a loop on a stick', [way('', [-3000, 0], [0, 0]), waysThrough('', ...SQUARE)], 11],
  [
    'a figure of eight',
    [waysThrough('', ...SQUARE), waysThrough('', ...SQUARE.map(([east, north]) => [-east, -north]))],
    16,
  ],
])('%s is followed all the way round', (_, ways, lengthKm) => {
  const { outward, back } = courses(...ways);
  expect([km(outward.line.lengthM), km(back.line.lengthM), outward.line.gaps]).toEqual([
    lengthKm,
    lengthKm,
    [],
  ]);
});

test('a one-way loop runs as signed, and says so of the other direction', () => {
  const { outward, back } = courses(waysThrough('forward', ...SQUARE).reverse());
  expect([km(outward.line.lengthM), wrongWayM(outward), km(wrongWayM(back))]).toEqual([8, 0, 8]);
});

test('side branches and stray pieces stay off the line', () => {
  const { outward, leftOutM } = courses(
    waysThrough('', [0, 0], [5000, 0], [10_000, 0]),
    way('excursion', [10_000, 0], [15_000, 0]),
    way('', [5000, 0], [5000, 500]),
    way('', [5000, -300], [5200, -300]),
  );
  expect([km(outward.line.lengthM), outward.line.gaps, km(leftOutM)]).toEqual([10, [], 0.7]);
});

test('a mesh and a relation without ways give their reasons', () => {
  const marks = [0, 1, 2, 3, 4, 5, 6, 7].map((mark) => mark * 1000);
  const mesh = marks.flatMap((fixed) => [
    ...waysThrough('', ...marks.map((mark) => [fixed, mark])),
    ...waysThrough('', ...marks.map((mark) => [mark, fixed])),
  ]);
  expect(() => courses(mesh)).toThrow('discover.network');
  expect(() => courses({ id: 1, role: '', points: [] })).toThrow('discover.noWays');
});

test('any tangle gives a line on its own ways, or a reason', () => {
  const corner = fc.tuple(fc.nat(4), fc.nat(4)).map((cell) => cell.map((index) => index * 300));
  const member = fc.tuple(fc.constantFrom('', '', 'forward', 'backward'), corner, corner);
  const property = fc.property(fc.array(member, { minLength: 1, maxLength: 10 }), (members) => {
    const ways = members.map(([role, from, to]) => ({
      id: nextId++,
      role,
      points: [at(...from), at(...to)],
    }));
    const steps = ways
      .flatMap(({ points }) => [points, [...points].reverse()])
      .map((pair) => JSON.stringify(pair));
    let found;
    try {
      found = courses(ways);
    } catch (error) {
      return void expect(error.code).toMatch(/^discover\.(network|noWays)$/);
    }
    for (const { points, gaps, lengthM } of [found.outward.line, found.back.line]) {
      expect(lengthM).toBeGreaterThan(0);
      points.slice(1).forEach((point, index) => {
        if (!gaps.includes(index + 1)) expect(steps).toContain(JSON.stringify([points[index], point]));
      });
    }
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

describe('a stage', () => {
  const { outward, back } = courses(way('', [0, 0], [4000, 0]), way('', [5000, 0], [10_000, 0]));
  const { line } = outward;

  test('lies between two tapped points, in either direction, and keeps its gap', () => {
    const ends = withEndNear(line, withEndNear(line, wholeOf(line), at(1000, 80)), at(8000, -50));
    const there = stageOf(outward, ends);
    const home = stageOf(back, turnedEnds(line, ends, back.line));
    expect([km(there.lengthM), there.path.gaps.length]).toEqual([6, 1]);
    expect(distanceBetween(there.path.points[0], at(1000, 0))).toBeLessThan(1);
    expect(distanceBetween(home.path.points[0], at(8000, 0))).toBeLessThan(1);
    expect(km(home.lengthM)).toBe(6);
  });

  test('cannot be empty', () => {
    expect(withEndAt(line, { fromM: 1000, toM: 3000 }, 'fromM', 5000)).toEqual({ fromM: 2900, toM: 3000 });
    expect(withEndAt(line, { fromM: 1000, toM: 3000 }, 'toM', 0)).toEqual({ fromM: 1000, toM: 1100 });
  });

  test('may run across the start of a loop', () => {
    const loop = courses(waysThrough('', ...SQUARE)).outward;
    const ends = withEndAt(loop.line, { fromM: 7000, toM: 7500 }, 'toM', 1000);
    const { path, lengthM } = stageOf(loop, ends);
    expect(km(lengthM)).toBe(2);
    expect(endsOf(path)).toEqual([pointAt(loop.line, 7000), pointAt(loop.line, 1000)]);
  });
});

describe('the list', () => {
  const listed = (...tagSets) => listRoutes(tagSets.map((tags, id) => ({ id, tags })));

  test.each([
    [{ distance: '31.9' }, 31_900],
    [{ distance: '12,5' }, 12_500],
    [{ distance: '~80 km' }, 80_000],
    [{ distance: '1,230 km' }, 1_230_000],
    [{ distance: '10 mi' }, 16_093.44],
    [{ distance: '800 m' }, 800],
    [{ distance: 'long' }, null],
    [{ distance: '430', length_m: '2916.5' }, 2916.5],
    [{ distance: '38', length_m: '0' }, 38_000],
  ])('%j is %s m long', (tags, lengthM) => expect(listed(tags)[0].lengthM).toBe(lengthM));

  test('has named routes first, by level, and no plans or network links', () => {
    const routes = listed(
      { network: 'icn' },
      { ref: '35', network: 'rcn' },
      { name: 'Rhine', ref: '2;EV15', network: 'ncn' },
      { name: 'Planned', state: 'proposed' },
      { ref: '12-13', 'network:type': 'node_network' },
    );
    expect(routes.map(({ name, network }) => [name, network])).toEqual([
      ['Rhine (2, EV15)', 'ncn'],
      ['35', 'rcn'],
      ['', 'icn'],
    ]);
  });

  test('is never asked for a continent', () => {
    expect(searchableArea(at(0, 0), [7.9, 46.9, 8.1, 47.1])).toEqual([7.9, 46.9, 8.1, 47.1]);
    const [, south, , north] = searchableArea(at(0, 0), [-10, 35, 30, 60]);
    expect(km(distanceBetween({ lat: south, lon: 8 }, { lat: north, lon: 8 }))).toBe(50);
  });
});
