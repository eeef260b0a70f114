import fc from 'fast-check';

import { lineOf } from '@core/geometry';
import { finish } from '@core/job';
import { through } from '@test/support/plane';

import { relativeWindOf, stationsAhead, windStretches } from '.';

const routeOf = (...corners) => ({ points: through(corners, 50), gaps: [], profile: 'trekking' });
const stationsOf = (route, departure = {}) =>
  finish(stationsAhead(route, { progressM: 0, nowMs: 0, ...departure }));
const timetable = (stations) =>
  stations.map(({ alongM, etaISO }) => [Math.round(alongM / 1000), Math.round(Date.parse(etaISO) / 60_000)]);

function shading(route, windOf) {
  const stations = stationsOf(route).map((station, index) => ({ ...station, windDirDeg: windOf(index) }));
  return windStretches(lineOf(route), stations).map(({ wind, fromM, toM }) => [
    wind,
    Math.round(fromM / 1000),
    Math.round(toM / 1000),
  ]);
}

describe('22d', () => {
  test.each([
    [90, 90, 'head'],
    [90, 50, 'head'],
    [90, 270, 'tail'],
    [90, 0, 'cross'],
    [90, 40, 'cross'],
    [350, 20, 'head'],
    [0, 360, 'head'],
    [90, null, null],
  ])('riding at %i°, wind from %s° is %s', (bearingDeg, windDirDeg, wind) =>
    expect(relativeWindOf(windDirDeg, bearingDeg)).toBe(wind),
  );

  test('the two passes of the Spur are opposite', () => {
    const spur = routeOf([0, 0], [3000, 0], [0, 0]);
    expect(shading(spur, () => 90)).toEqual([
      ['head', 0, 3],
      ['tail', 3, 6],
    ]);
    expect(stationsOf(spur).map(({ bearingDeg }) => relativeWindOf(90, bearingDeg))).toEqual([
      'head',
      'tail',
    ]);
  });

  test('turning round swaps head and tail', () => {
    const degrees = fc.integer({ min: 0, max: 360 });
    const opposite = { head: 'tail', tail: 'head', cross: 'cross' };
    const property = fc.property(
      degrees,
      degrees,
      (wind, bearing) => relativeWindOf(wind, bearing + 180) === opposite[relativeWindOf(wind, bearing)],
    );
    fc.assert(property, { seed: 22 });
  });
});

test('shading follows the nearest forecast, and leaves an unknown wind blank', () => {
  expect(shading(routeOf([0, 0], [20_000, 0]), (index) => [90, null, 270][index])).toEqual([
    ['head', 0, 5],
    ['tail', 15, 20],
  ]);
});

describe('16b', () => {
  const hilly = routeOf([0, 0, 0], [18_000, 0, 600], [36_000, 0, 600]);

  test('points lie every 10 km and at both ends, and climbing delays those after it', () => {
    expect(timetable(stationsOf(hilly))).toEqual([
      [0, 0],
      [10, 67],
      [20, 127],
      [30, 160],
      [36, 180],
    ]);
  });

  test('a 20-minute stop moves the weather times by 20 minutes', () => {
    const after = (minutes) =>
      timetable(stationsOf(hilly, { progressM: 18_000, leftS: 3600, nowMs: minutes * 60_000 }));
    expect(after(120).at(-1)).toEqual([36, 180]);
    expect(after(140)).toEqual(after(120).map(([km, minutes]) => [km, minutes + 20]));
  });

  test("the last point is reached at the ride's own arrival time", () => {
    expect(timetable(stationsOf(hilly, { progressM: 18_000, leftS: 2700 })).at(-1)).toEqual([36, 45]);
    expect(timetable(stationsOf(hilly, { progressM: 40_000, leftS: 0 }))).toEqual([[36, 0]]);
  });
});

test('a long tour is forecast for 300 km', () => {
  const tour = { points: [0, 40, 80].map((lon) => ({ lat: 47, lon })), gaps: [], profile: 'trekking' };
  const stations = stationsOf(tour, { progressM: 1_000_000 });
  expect(stations).toHaveLength(31);
  expect(stations.at(-1).alongM).toBe(1_300_000);
});
