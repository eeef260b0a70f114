import { readFileSync } from 'node:fs';

import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

import { distanceBetween, lineOf, moveBy, tileAt, tileKeyOf } from '@core/geometry';
import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { instructionsFromHints, isTurn } from '@core/turns';
import { describeWithShared, sharedPath } from '@test/support/sharedData';
import { scoreCues, scoreNames } from '@tools/cues/accuracy';
import { readRecordings } from '@tools/cues/recordings';
import { tileFolder } from '@tools/tileFolder';

import { refineRoute } from '.';

const routeOf = (points, hints?) =>
  finish(
    assembleRoute({
      points,
      instructions: hints && instructionsFromHints(lineOf({ points, gaps: [] }), hints, []),
    }),
  );

describeWithShared('cues refined from tiles', () => {
  const tiles = tileFolder(sharedPath('world/tiles'));
  let recordings;
  beforeAll(() => (recordings = readRecordings()));
  const recorded = (wanted) => recordings.find(({ id }) => id === wanted);
  const planned = (id) => routeOf(recorded(id).points, recorded(id).hints);

  test('95 % of named turns get their name, and at most 3 % of all a wrong one', async () => {
    const { named, wrong } = await scoreNames(recordings);
    expect(named).toBeGreaterThanOrEqual(0.95);
    expect(wrong).toBeLessThanOrEqual(0.03);
  });

  test.each([
    ['exact', undefined, 0.85, 0.9],
    ['drifting', { errorM: 3, memoryM: 50 }, 0.8, 0.85],
    ['swiftly drifting', { errorM: 3, memoryM: 20 }, 0.8, 0.85],
  ])('cues on %s bare lines agree with the router', async (_, drift, minRight, minCued) => {
    const { right, cued, misnamed, sameExit } = await scoreCues(recordings, { hasTiles: true, drift });
    expect(right).toBeGreaterThanOrEqual(minRight);
    expect(cued).toBeGreaterThanOrEqual(minCued);
    expect(misnamed).toBeLessThanOrEqual(0.03);
    expect(sameExit).toBeGreaterThanOrEqual(0.6);
  });

  test('a reversed line, which goes round the wrong way, is given no exit numbers', async () => {
    const { points } = recorded('long-fastbike-alt0');
    const exitsOf = async (line) =>
      (await refineRoute(routeOf(line), tiles)).instructions.filter(({ exit }) => exit);
    expect(await exitsOf(points)).not.toEqual([]);
    expect(await exitsOf([...points].reverse())).toEqual([]);
  });

  test('only tiles that hold a turn are fetched, each once', async () => {
    const route = planned('gravel-alt0');
    const source = jest.fn(tiles);
    const refined = await refineRoute(route, source);
    const held = route.instructions
      .filter(isTurn)
      .map(({ index }) => tileKeyOf(tileAt(route.points[index], 14)));
    expect(source.mock.calls.map(([tile]) => tileKeyOf(tile))).toEqual([...new Set(held)]);
    expect(refined.isRefined).toBe(true);
    expect(refined.points).toBe(route.points);
  });

  test('the bends of a mountain road lose their cues, but not where the map lacks the road', async () => {
    const route = routeOf(recorded('climb-malbun').points);
    const bendsOf = ({ instructions }) => instructions.filter(({ isBend }) => isBend);
    expect(bendsOf(route)).not.toEqual([]);
    expect(bendsOf(await refineRoute(route, tiles))).toEqual([]);
    expect((await refineRoute(route, async () => new Uint8Array())).instructions).toEqual(route.instructions);
  });

  test.each([
    ['fail', () => Promise.reject(new Error('offline'))],
    ['are damaged', async () => new Uint8Array(40).fill(255)],
  ])('when tiles %s, the cues stay and can be refined later', async (_, source) => {
    for (const route of [planned('rolling'), routeOf(recorded('rolling').points)]) {
      expect(await refineRoute(route, source)).toMatchObject({
        instructions: route.instructions,
        isRefined: false,
      });
    }
  });

  test('once aborted, it fetches no more and rejects', async () => {
    const stop = new AbortController();
    const source = jest.fn((tile) => (stop.abort(), tiles(tile)));
    await expect(refineRoute(planned('stops'), source, { signal: stop.signal })).rejects.toThrow('cancelled');
    expect(source).toHaveBeenCalledTimes(1);
  });

  test("turns onto the streets of a genuine city tile get those streets' names", async () => {
    const bytes = readFileSync(sharedPath('world/genuine-tiles/14-14552-6452_toranomon.pbf'));
    const layer = new VectorTile(new PbfReader(bytes)).layers.transportation_name;
    const streets = Array.from({ length: layer.length }, (_, index) =>
      layer.feature(index).toGeoJSON(14552, 6452, 14),
    )
      .filter(
        ({ geometry, properties }) =>
          geometry.type === 'LineString' && properties.name && properties.class === 'minor',
      )
      .map(({ geometry, properties }) => [
        properties.name,
        geometry.coordinates.map(([lon, lat]) => ({ lat, lon })),
      ])
      .filter(
        ([, points]) =>
          tileKeyOf(tileAt(points[0], 14)) === '14/14552/6452' &&
          distanceBetween(points[0], points.at(-1)) > 40,
      )
      .slice(0, 12);
    expect(streets).toHaveLength(12);
    for (const [name, points] of streets) {
      const refined = await refineRoute(
        routeOf([moveBy(points[0], 30, 0), ...points], [[1, 2, 0]]),
        async () => bytes,
      );
      expect(refined.instructions[0].street).toBe(name);
    }
  });
});
