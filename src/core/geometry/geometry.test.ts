import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';

import { at, through } from '@test/support/plane';

import {
  bearingAt,
  boundsOf,
  boundsOfTile,
  distanceBetween,
  lineOf,
  nearestOnLine,
  padBounds,
  passesNear,
  pointAt,
  projectOnSegments,
  runsOf,
  sliceLine,
  tileAt,
  toPosition,
} from '.';

const metres = fc.integer({ min: -3000, max: 3000 });
const corner = fc.tuple(metres, metres);
const corners = fc.uniqueArray(corner, { minLength: 2, maxLength: 8, selector: String });
const broken = lineOf({ points: [at(0, 0), at(1000, 0), at(9000, 0), at(9000, 1000)], gaps: [2] });

test('a gap has no length, and nothing is matched to it', () => {
  expect(broken.lengthM).toBeCloseTo(2000, 0);
  expect(nearestOnLine(broken, at(4000, 0)).offM).toBeCloseTo(3000, 0);
  expect(bearingAt(broken, 1001)).toBeCloseTo(0, 0);
  expect(runsOf(broken).map((run) => run.length)).toEqual([2, 2]);
});

test('a slice keeps the gaps inside it and none at its ends', () => {
  expect(sliceLine(broken, 500, 1500).gaps).toEqual([2]);
  expect(sliceLine(broken, 0, broken.alongM[1])).toEqual({ points: broken.points.slice(0, 2), gaps: [] });
  expect(sliceLine(broken, broken.alongM[1], 5000)).toEqual({ points: broken.points.slice(2), gaps: [] });
});

test('skipping far segments does not skip what follows a gap', () => {
  const first = through([[0, 0], [100, 0], [100, 9000]], 10); // prettier-ignore
  const second = through([[0, -500], [50, -500]], 10); // prettier-ignore
  const line = lineOf({ points: [...first, ...second], gaps: [first.length] });
  expect(nearestOnLine(line, at(20, -490)).offM).toBeCloseTo(10, 1);
});

test('an out-and-back passes a place twice', () => {
  const line = lineOf({ points: through([[0, 0], [3000, 0], [0, 0]], 20), gaps: [] }); // prettier-ignore
  expect(passesNear(line, at(1000, 30), 100).map((pass) => Math.round(pass.alongM))).toEqual([1000, 5000]);
});

test('a line may cross the 180th meridian', () => {
  const line = lineOf({ points: [{ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.997 }], gaps: [] }); // prettier-ignore
  expect(pointAt(line, line.lengthM / 2).lon).toBeCloseTo(-179.999, 6);
  expect(nearestOnLine(line, { lat: 0.0001, lon: -179.999 }).offM).toBeCloseTo(11.1, 1);
});

test('the nearest place agrees with Turf', () => {
  const agrees = fc.property(corners, corner, (shape, [eastM, northM]) => {
    const points = through(shape, 60);
    const position = at(eastM, northM);
    const turf = nearestPointOnLine(
      { type: 'LineString', coordinates: points.map(toPosition) },
      toPosition(position),
    );
    const { offM } = nearestOnLine(lineOf({ points, gaps: [] }), position);
    expect(Math.abs(offM - turf.properties.dist * 1000)).toBeLessThan(0.1 + offM / 1000);
  });
  fc.assert(agrees, { seed: 1, numRuns: 60 });
});

test('on any stretch of a line with gaps, the nearest place is the one that reading every segment finds', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const holds = fc.property(
    corners,
    corner,
    fc.array(share),
    share,
    share,
    (shape, place, breaks, one, other) => {
      const points = through(shape, 10);
      const gaps = [...new Set(breaks.map((each) => Math.ceil(each * (points.length - 1))))].filter(Boolean);
      const line = lineOf({ points, gaps: gaps.sort((a, b) => a - b) });
      const stretch = [Math.min(one, other) * line.lengthM, Math.max(one, other) * line.lengthM];
      let leastM = Infinity;
      projectOnSegments(
        line,
        at(...place),
        ...stretch,
        () => Infinity,
        (_, __, offM) => (leastM = Math.min(leastM, offM)),
      );
      expect(nearestOnLine(line, at(...place), ...stretch).offM).toBeCloseTo(leastM, 1);
    },
  );
  fc.assert(holds, { seed: 3 });
});

test('a slice is as long as its ends are apart', () => {
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const holds = fc.property(corners, share, share, (shape, one, other) => {
    const line = lineOf({ points: through(shape, 200), gaps: [] });
    const [fromM, toM] = [Math.min(one, other) * line.lengthM, Math.max(one, other) * line.lengthM];
    expect(lineOf(sliceLine(line, fromM, toM)).lengthM).toBeCloseTo(toM - fromM, 1);
  });
  fc.assert(holds, { seed: 2 });
});

test('a padded box and a tile hold their point', () => {
  const point = { lat: 69.65, lon: 18.96 };
  const [west, south] = padBounds(boundsOf([point]), 1000);
  expect(distanceBetween(point, { ...point, lon: west })).toBeGreaterThanOrEqual(1000);
  expect(distanceBetween(point, { ...point, lat: south })).toBeCloseTo(1000, 3);
  expect(tileAt({ lat: 35.29, lon: 139.49 }, 14)).toEqual({ z: 14, x: 14540, y: 6473 });
  const [left, bottom, right, top] = boundsOfTile(tileAt(point, 14));
  expect(left <= point.lon && point.lon < right && bottom < point.lat && point.lat <= top).toBe(true);
});
