import { readFileSync } from 'node:fs';

import { coursesOf } from '@core/discover';
import { finish } from '@core/job';
import { explain } from '@shared/i18n';
import { createOverpass } from '@shared/overpass';
import { at } from '@test/support/plane';
import { answerFetchWith } from '@test/support/serviceFetch';
import { describeWithShared, readSharedJson, sharedPath } from '@test/support/sharedData';
import { overpass } from '@tools/standIn/overpass';

import { localCycleRoutes } from './localCycleRoutes.service';
import { createOverpassCycleRoutes } from './overpassCycleRoutes.service';

const REGION = [9.4, 47, 9.7, 47.3];
const real = createOverpassCycleRoutes(createOverpass('http://127.0.0.1/'));

const child = (ref, role = '') => ({ type: 'relation', ref, role });
const way = (ref) => ({ type: 'way', ref, role: '', geometry: [at(ref, 0), at(ref + 1, 0)] });
const serve = (membersById) =>
  answerFetchWith(({ body }) => {
    const ids = [...decodeURIComponent(body).matchAll(/rel\((\d+)\)/g)].map(([, id]) => Number(id));
    return { body: JSON.stringify({ elements: ids.map((id) => ({ id, members: membersById[id] })) }) };
  });

afterEach(() => jest.restoreAllMocks());

test('a route of routes is fetched level by level, without its side branches or a cycle', async () => {
  const spy = serve({
    1: [child(2), child(3, 'main'), child(4, 'excursion')],
    2: [way(20), child(1), { type: 'node', ref: 9, role: 'guidepost', ...at(0, 0) }],
    3: [way(30), child(2)],
  });
  expect((await real.ways(1)).map(({ id }) => id)).toEqual([20, 30]);
  expect(spy).toHaveBeenCalledTimes(2);
});

test('a continental route is refused before its parts are fetched', async () => {
  const spy = serve({ 1: Array.from({ length: 80 }, (_, index) => child(index + 2)) });
  await expect(real.ways(1)).rejects.toThrow('discover.tooLarge');
  expect(spy).toHaveBeenCalledTimes(1);
});

test('each route of the local version has a line', async () => {
  const listings = await localCycleRoutes.list(REGION);
  expect(listings).toHaveLength(2);
  for (const { id } of listings) {
    expect(finish(coursesOf(await localCycleRoutes.ways(id))).outward.line.lengthM).toBeGreaterThan(900);
  }
});

describeWithShared('cycle routes from Overpass', () => {
  const recorded = (name) => new Response(readFileSync(sharedPath(`replies/${name}`)));

  test('every relation gives a line or a clear reason', async () => {
    answerFetchWith(overpass);
    const outcomes = {};
    for (const { id } of readSharedJson('world/cycle-routes.json').elements) {
      outcomes[id] = await real
        .ways(id)
        .then((ways) => finish(coursesOf(ways)).outward.line)
        .then(({ lengthM, gaps }) => `${(lengthM / 1000).toFixed(1)} km, ${gaps.length} gaps`, explain);
    }
    const network = 'It is a network of paths, with no single line to follow.';
    expect(outcomes).toEqual({
      8497: '9.5 km, 1 gaps',
      12464: '9.5 km, 1 gaps',
      19664: '9.5 km, 1 gaps',
      27985: network,
      27986: network,
      102638: '9.5 km, 1 gaps',
      912085: network,
      1158583: '25.5 km, 0 gaps',
      1735715: '10.6 km, 0 gaps',
      1735722: '25.5 km, 0 gaps',
      1735751: '1.2 km, 0 gaps',
      2106834: '9.7 km, 4 gaps',
      2171555: '9.5 km, 1 gaps',
      2268041: '0.9 km, 0 gaps',
      2769483: '9.5 km, 1 gaps',
      3755821: '0.4 km, 0 gaps',
      3756060: '0.3 km, 0 gaps',
      3757444: '0.5 km, 0 gaps',
      3902951: '17.3 km, 0 gaps',
      15848013: '0.4 km, 0 gaps',
      16867199: '0.7 km, 0 gaps',
    });
  });

  test("the engine's own list is read", async () => {
    answerFetchWith(overpass).mockResolvedValueOnce(recorded('overpass-local-route-list.json'));
    expect(await real.list(REGION)).toContainEqual({
      id: 14493,
      name: 'Südhessen-Route 11',
      ends: '',
      network: 'rcn',
      lengthM: 2916.466,
    });
  });

  test('when measuring times out, the list comes with the stated lengths', async () => {
    answerFetchWith(overpass).mockResolvedValueOnce(recorded('overpass-timeout-remark.json'));
    expect((await real.list(REGION)).find(({ id }) => id === 1158583).lengthM).toBe(53_000);
  });
});
