import fc from 'fast-check';

import { distanceBetween, lineOf, nearestOnLine, pointAt, tileAt, tileKeyOf } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import { corridorAhead, isOpenPlaceOf, listAlong, piecesFor, PLACE_TILE_ZOOM } from '.';

const pathOf = (...corners) => ({ points: through(corners, 40), gaps: [] });
const LINE = pathOf([0, 0], [20_000, 0]);
const SPUR = pathOf([0, 0], [3000, 0], [0, 0]);

function poiAt(east, north, category = 'water') {
  const point = at(east, north);
  return {
    ...point,
    id: `node/${east},${north}`,
    category,
    tileKey: tileKeyOf(tileAt(point, PLACE_TILE_ZOOM)),
  };
}

const list = (path, progressM, pois) => finish(listAlong(finish(corridorAhead(path, progressM)), pois));
const figures = (places) =>
  places.map(({ alongM, offM }) => [Math.round(alongM / 10) * 10, Math.round(offM)]);
const lacksOf = (path) =>
  [...finish(corridorAhead(path, 0)).tiles.values()].map(({ tile }) => ({ tile, categories: ['water'] }));

describe('22a', () => {
  test('only what is ahead and within 1 km is listed', () => {
    const pois = [poiAt(4000, 20), poiAt(4900, 20), poiAt(7000, 300), poiAt(9000, 1200)];
    expect(figures(list(LINE, 5000, pois))).toEqual([[7000, 300]]);
  });

  test.each([
    [1000, 5000],
    [2500, 3500],
  ])('on the Spur a tap at %i m appears again on the way home', (outM, homeM) => {
    expect(figures(list(SPUR, 0, [poiAt(outM, 20)]))).toEqual([
      [outM, 20],
      [homeM, 20],
    ]);
    expect(figures(list(SPUR, 3000, [poiAt(outM, 20)]))).toEqual([[homeM, 20]]);
  });

  test.each([
    [{ amenity: 'drinking_water' }, true],
    [{ amenity: 'drinking_water', access: 'customers' }, true],
    [{ amenity: 'fountain', drinking_water: 'yes' }, true],
    [{ amenity: 'fountain' }, false],
    [{ natural: 'spring' }, false],
    [{ amenity: 'drinking_water', access: 'private' }, false],
    [{ amenity: 'drinking_water', access: 'no' }, false],
    [{ amenity: 'water_point', drinking_water: 'no' }, false],
  ])('%j is water: %s', (tags, isWater) => expect(isOpenPlaceOf('water', tags)).toBe(isWater));
});

test('hairpins list a place once, where they come nearest', () => {
  const hairpins = pathOf([0, 0], [600, 0], [600, 150], [0, 150], [0, 300], [600, 300], [600, 450], [0, 450]);
  expect(figures(list(hairpins, 0, [poiAt(100, 160)]))).toEqual([[1250, 10]]);
});

test('a place of two categories is listed once', () => {
  const places = list(LINE, 0, [poiAt(500, 0), poiAt(500, 0, 'fountain')]);
  expect(places.map(({ poi }) => poi.category)).toEqual(['water']);
});

test('a gap has no places, and the line after it has its own', () => {
  const path = { points: [at(0, 0), at(1000, 0), at(9000, 0), at(10_000, 0)], gaps: [2] };
  expect(figures(list(path, 0, [poiAt(5000, 0), poiAt(9500, 50)]))).toEqual([[1500, 50]]);
});

test('a 6,000 km tour is covered for 200 km, in few requests, nearest first', () => {
  const tour = {
    points: Array.from({ length: 601 }, (_, step) => ({ lat: 47 + step / 200, lon: step / 7.4 })),
    gaps: [],
  };
  expect(lineOf(tour).lengthM).toBeGreaterThan(5_900_000);
  expect(finish(corridorAhead(tour, 50_000)).toM).toBe(250_000);
  const wests = piecesFor(lacksOf(tour)).map(({ bounds }) => bounds[0]);
  expect(wests.length).toBeLessThanOrEqual(10);
  expect(wests).toEqual([...wests].sort((a, b) => a - b));
});

test('on any route, exactly the places within 1 km are listed, in order, from tiles that are fetched', () => {
  const corner = fc.tuple(fc.integer({ min: 0, max: 9000 }), fc.integer({ min: 0, max: 9000 }));
  const corners = fc.uniqueArray(corner, { minLength: 2, maxLength: 6, selector: String });
  const property = fc.property(
    corners,
    fc.uniqueArray(corner, { minLength: 20, maxLength: 40, selector: String }),
    (route, spots) => {
      const path = pathOf(...route);
      const line = lineOf(path);
      const pois = spots.map(([east, north]) => poiAt(east, north));
      const places = list(path, 0, pois);
      const fetched = piecesFor(lacksOf(path)).flatMap(({ tileKeys }) => tileKeys);
      for (const poi of pois) {
        const { offM } = nearestOnLine(line, poi);
        const passes = places.filter((place) => place.poi === poi);
        if (offM > 1000) expect(passes).toEqual([]);
        if (offM > 950) continue;
        expect(fetched).toContain(poi.tileKey);
        expect(Math.min(...passes.map((pass) => pass.offM))).toBeLessThan(offM + 50);
        for (const pass of passes)
          expect(Math.abs(distanceBetween(pointAt(line, pass.alongM), poi) - pass.offM)).toBeLessThan(1);
      }
      expect(places.every((place, index) => place.alongM >= (places[index - 1]?.alongM ?? 0))).toBe(true);
    },
  );
  fc.assert(property, { seed: 22, numRuns: 40 });
});
