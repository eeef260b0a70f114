import fc from 'fast-check';

import { lineOf, nearestOnLine, pointAt, tileAt } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import { moveFor } from './camera.utils';
import { routeGeoJson, routeHeadAt } from './geoJson.utils';
import { directionsAlong } from './pins.utils';

const linesIn = (geoJson, kind = 'line') =>
  JSON.parse(geoJson).features.filter(({ properties }) => properties.kind === kind);
const segmentsIn = (features) =>
  features.reduce((sum, { geometry }) => sum + geometry.coordinates.length - 1, 0);

test('the pieces of any route hold each segment once, and what is bright starts at the rider', () => {
  const property = fc.property(
    fc.integer({ min: 2, max: 400 }),
    fc.uniqueArray(fc.integer({ min: 2, max: 399 }), { maxLength: 4 }),
    fc.double({ min: 0, max: 0.999, noNaN: true }),
    (count, cuts, share) => {
      const points = Array.from({ length: count }, (_, index) => at(index * 10, 0));
      const gaps = cuts.filter((cut) => cut < count).sort((a, b) => a - b);
      const geoJson = finish(routeGeoJson({ points, gaps }, true));
      expect([segmentsIn(linesIn(geoJson)), linesIn(geoJson, 'gap').length]).toEqual([
        count - 1 - gaps.length,
        gaps.length,
      ]);

      const line = lineOf({ points, gaps });
      const head = routeHeadAt(line, share * line.lengthM);
      const rest = linesIn(geoJson).filter(({ properties }) => properties.piece >= head.firstBrightPiece);
      const bright = [...linesIn(head.geoJson), ...rest].map(({ geometry }) =>
        geometry.coordinates.map(([lon]) => lon),
      );
      const riderLon = pointAt(line, share * line.lengthM).lon;
      expect(Math.min(...bright.flat())).toBeCloseTo(riderLon, 5);
      const isBright = (lon) => bright.some((lons) => lons[0] <= lon && lon <= lons.at(-1));
      const ahead = points.filter(({ lon }, index) => index > 0 && lon - 2e-5 > riderLon + 2e-6);
      expect(
        ahead.every((point) => isBright(point.lon - 2e-5) !== gaps.includes(points.indexOf(point))),
      ).toBe(true);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 80 });
});

test('what a fix sends does not grow with the route', () => {
  const line = lineOf({
    points: through(
      [
        [0, 0],
        [200_000, 0],
      ],
      10,
    ),
    gaps: [],
  });
  expect(segmentsIn(linesIn(routeHeadAt(line, 50_000).geoJson))).toBeLessThanOrEqual(128);
});

test('a line over the 180th meridian takes the short way', () => {
  const geoJson = finish(
    routeGeoJson(
      {
        points: [
          { lat: 0, lon: 179.9 },
          { lat: 0, lon: -179.9 },
        ],
        gaps: [],
      },
      false,
    ),
  );
  expect(linesIn(geoJson)[0].geometry.coordinates).toEqual([
    [179.9, 0],
    [180.1, 0],
  ]);
});

describe('fitting a box', () => {
  const size = { width: 390, height: 800 };
  const covered = { top: 100, right: 0, bottom: 400, left: 0 };

  test('fills the uncovered height, less the margin', () => {
    const { zoom } = moveFor({ kind: 'fit', bounds: [9.5, 47, 9.51, 47.2] }, covered, size);
    const heightDp =
      (tileAt({ lat: 47, lon: 0 }, 25).y - tileAt({ lat: 47.2, lon: 0 }, 25).y) * 512 * 2 ** (zoom - 25);
    expect(heightDp).toBeCloseTo(300 - 2 * 38, 0);
  });

  test('copes with a single point and with padding larger than the map', () => {
    const move = moveFor({ kind: 'fit', bounds: [9.5, 47, 9.5, 47] }, { ...covered, bottom: 900 }, size);
    expect(move.zoom).toBe(16);
    expect(move.padding.top + move.padding.bottom).toBeLessThan(size.height);
  });
});

test('a very long line is thinned for riding, but keeps its corners, a turn back and a long halt', () => {
  const corners = [
    [0, 0],
    [30_000, 0],
    [30_000, 500],
    [30_000, 0],
    [40_000, 0],
  ];
  const points = [...through(corners, 2), ...Array(600).fill(at(40_000, 0))];
  const pieces = linesIn(finish(routeGeoJson({ points, gaps: [] }, true)));
  const coordinates = pieces.flatMap(({ geometry }) => geometry.coordinates);
  expect(coordinates.length).toBeLessThan(points.length / 20);
  const drawn = lineOf({ points: coordinates.map(([lon, lat]) => ({ lat, lon })), gaps: [] });
  for (const corner of corners) expect(nearestOnLine(drawn, at(...corner)).offM).toBeLessThan(3);
});

test('direction marks lie on the line and point along it, however few points it has', () => {
  const property = fc.property(fc.integer({ min: 2, max: 300 }), (count) => {
    const points = Array.from({ length: count }, (_, index) => at(-index * 10, 0));
    const marks = finish(directionsAlong({ points, gaps: [] }));
    expect(
      new Set(marks.map(({ bearingDeg, lat }) => `${Math.round(bearingDeg)} ${lat.toFixed(5)}`)),
    ).toEqual(new Set(['270 47.00000']));
  });
  fc.assert(property, { seed: 3, numRuns: 60, examples: [[2], [3], [25]] });
});
