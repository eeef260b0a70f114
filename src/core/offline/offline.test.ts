import fc from 'fast-check';

import { lineOf, moveBy, pointAt, tileAt, tileKeyOf } from '@core/geometry';
import { finish } from '@core/job';
import { at, through } from '@test/support/plane';

import {
  bytesOf,
  checkedAgainst,
  emptyPack,
  estimatePack,
  followsPlan,
  packBoxesOf,
  packTilesIn,
  planPack,
  reachOf,
  withCounts,
} from '.';

const pathOf = (corners, stepM?) => ({ points: through(corners, stepM), gaps: [] });
const holds = ([west, south, east, north], { lat, lon }) =>
  lon >= west && lon <= east && lat >= south && lat <= north;
const covers = (boxes, place) => boxes.some((box) => holds(box, place));
const tileCount = (plan) => plan.boxes.reduce((sum, box) => sum + box.newTiles, 0);
const diagonal = pathOf(
  [
    [0, 0],
    [70_711, 70_711],
  ],
  100,
);

describe('boxes', () => {
  test('a route under 10 km each way is one box, however long it winds', () => {
    const boxes = packBoxesOf(
      pathOf(
        [
          [0, 0],
          [9000, 0],
          [9000, 9000],
          [0, 9000],
          [0, 0],
        ],
        50,
      ),
    );
    expect(boxes).toHaveLength(1);
    expect(covers(boxes, at(-990, -990))).toBe(true);
    expect(covers(boxes, at(-1100, 0))).toBe(false);
    expect(
      packBoxesOf(
        pathOf([
          [0, 0],
          [11_000, 0],
        ]),
      ),
    ).toHaveLength(3);
  });

  test('a line of two distant points is still a chain, in riding order', () => {
    const wests = packBoxesOf(
      pathOf([
        [60_000, 0],
        [0, 0],
      ]),
    ).map(([west]) => west);
    expect(wests.length).toBeGreaterThanOrEqual(12);
    expect(wests).toEqual([...wests].sort((a, b) => b - a));
  });

  test("a tour's gap is left out, and both of its ends are covered", () => {
    const [before, after] = [
      through(
        [
          [0, 0],
          [7000, 0],
        ],
        100,
      ),
      through(
        [
          [60_000, 0],
          [67_000, 0],
        ],
        100,
      ),
    ];
    const boxes = packBoxesOf({
      points: [...before, at(30_000, 9000), ...after],
      gaps: [before.length, before.length + 1],
    });
    expect([at(7900, 0), at(30_000, 9000), at(59_100, 0)].every((place) => covers(boxes, place))).toBe(true);
    for (let eastM = 8200; eastM < 58_800; eastM += 500) expect(covers(boxes, at(eastM, 0))).toBe(false);
  });

  test('crossing the 180th meridian does not span the earth', () => {
    const points = [
      { lat: -16.8, lon: 179.95 },
      { lat: -16.8, lon: -179.95 },
    ];
    const boxes = packBoxesOf({ points, gaps: [] });
    expect(boxes.every(([west, , east]) => east > west && east - west < 0.1)).toBe(true);
    expect([179.999, -179.999].every((lon) => covers(boxes, { lat: -16.8, lon }))).toBe(true);
  });

  test('any line anywhere is covered for 1 km on every side, up to where each box says', () => {
    const leg = fc.record({
      lengthM: fc.integer({ min: 1, max: 12_000 }),
      deg: fc.integer({ min: 0, max: 359 }),
    });
    const start = fc.record({
      lat: fc.integer({ min: -70, max: 70 }),
      lon: fc.integer({ min: -170, max: 170 }),
    });
    const property = fc.property(start, fc.array(leg, { minLength: 1, maxLength: 10 }), (first, legs) => {
      const points = legs.reduce(
        (all, { lengthM, deg }) => [...all, moveBy(all.at(-1), lengthM, deg)],
        [first],
      );
      const line = lineOf({ points, gaps: [] });
      const { boxes } = finish(planPack(line, 14));
      expect(boxes.at(-1).reachM).toBe(line.lengthM);
      for (let atM = 0; atM < line.lengthM; atM += 700) {
        const needed = boxes
          .slice(0, boxes.findIndex(({ reachM }) => reachM >= atM) + 1)
          .map(({ bounds }) => bounds);
        expect([0, 90, 180, 270].every((deg) => covers(needed, moveBy(pointAt(line, atM), 995, deg)))).toBe(
          true,
        );
      }
    });
    fc.assert(property, { seed: 6, numRuns: 60 });
  });

  test('a line that jumps about the earth is planned only as far as any pack could reach', () => {
    const points = Array.from({ length: 2000 }, (_, index) => ({
      lat: index % 2 ? 60 : -60,
      lon: index % 170,
    }));
    const plan = finish(planPack({ points, gaps: [] }, 14));
    expect(plan.boxes.length).toBeLessThanOrEqual(5000);
    expect(estimatePack(plan, 20_000, 0).stopsAtM).toBeLessThan(plan.lengthM);
  });
});

describe('19b. a straight 100 km stage to the north-east', () => {
  test.each([14, 16])('takes at most a fifth of the tiles of its bounding box, to zoom %i', (zoom) => {
    const [from, to] = [diagonal.points[0], diagonal.points.at(-1)];
    const whole = packTilesIn([from.lon, from.lat, to.lon, to.lat], zoom).length;
    expect(whole / tileCount(finish(planPack(diagonal, zoom)))).toBeGreaterThanOrEqual(5);
  });

  test('is whole at every zoom and under the limit with 20 kB tiles', () => {
    const plan = finish(planPack(diagonal, 16));
    const keys = new Set(plan.boxes.flatMap(({ bounds }) => packTilesIn(bounds, 16)).map(tileKeyOf));
    for (const zoom of [10, 14, 16]) {
      expect(diagonal.points.every((point) => keys.has(tileKeyOf(tileAt(point, zoom))))).toBe(true);
    }
    expect(estimatePack(plan, 20_000, 0)).toEqual({ bytes: keys.size * 20_000, stopsAtM: null });
  });
});

describe('a pack', () => {
  const plan = finish(planPack(diagonal, 14));
  const counts = (tiles, isComplete = false) => ({
    isComplete,
    files: tiles,
    tiles,
    tileBytes: tiles * 1000,
    otherBytes: 5e6,
  });
  const whole = plan.boxes.reduce(
    (pack, box) => withCounts(pack, box, counts(box.tiles, true)),
    emptyPack('r', plan.lengthM),
  );

  test('counts shared tiles and fonts once', () => {
    expect(bytesOf(whole)).toBe(tileCount(plan) * 1000 + 5e6);
  });

  test('does not go backwards when the counters restart, and reaches only as far as whole boxes', () => {
    const begun = withCounts(emptyPack('r', plan.lengthM), plan.boxes[0], counts(20));
    expect(withCounts(begun, plan.boxes[0], counts(0))).toEqual(begun);
    expect(reachOf(begun)).toBe(0);
  });

  test('is cut back to the first box that has lost a tile', () => {
    const held = plan.boxes.map(({ tiles }) => tiles);
    expect(checkedAgainst(whole, held)).toBe(whole);
    held[3]--;
    const checked = checkedAgainst(whole, held);
    expect([checked.status, checked.cause, reachOf(checked)]).toEqual([
      'failed',
      'missing',
      plan.boxes[2].reachM,
    ]);
  });

  test('does not serve the same line in reverse', () => {
    expect(followsPlan(whole, plan)).toBe(true);
    expect(
      followsPlan(whole, finish(planPack({ points: [...diagonal.points].reverse(), gaps: [] }, 14))),
    ).toBe(false);
  });
});
