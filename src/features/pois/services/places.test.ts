import { readFileSync } from 'node:fs';

import { finish } from '@core/job';
import { POI_CATEGORIES } from '@core/model';
import { corridorAhead } from '@core/places';
import { createOverpass } from '@shared/overpass';
import { providePorts } from '@shared/ports';
import { keyValue } from '@shared/storage';
import { at, through } from '@test/support/plane';
import { answerFetchWith } from '@test/support/serviceFetch';
import { describeWithShared, readSharedJson, sharedPath } from '@test/support/sharedData';
import { overpass } from '@tools/standIn/overpass';

import { localPlaces } from './localPlaces.service';
import { createMedalWatch } from './medalWatch.service';
import { createOverpassPlaces } from './overpassPlaces.service';
import { placeCache } from './placeCache.repository';
import { downloadPlaces, listCachedPlaces } from './placesAlong.service';

const REGION = [9.4, 47, 9.7, 47.3];
const DAY_MS = 86_400_000;

const real = createOverpassPlaces(createOverpass('http://127.0.0.1/'));
const corridorTo = (eastM) =>
  finish(
    corridorAhead(
      {
        points: through(
          [
            [0, 0],
            [eastM, 0],
          ],
          500,
        ),
        gaps: [],
      },
      0,
    ),
  );
const corridor = corridorTo(20_000);
const node = (id, east, north, tags = { amenity: 'drinking_water' }) => ({
  type: 'node',
  id,
  ...at(east, north),
  tags,
});
const serve = (...elements) => answerFetchWith(() => ({ body: JSON.stringify({ elements }) }));

async function listed(categories = ['water'], along = corridor) {
  const { places, coverage } = await listCachedPlaces(along, categories);
  return [coverage, ...places.map(({ poi }) => poi.id)];
}

beforeEach(async () => {
  jest.restoreAllMocks();
  providePorts({ pois: real });
  await placeCache.clear();
});

describe('the cache', () => {
  test('22b: knows "not downloaded" from "none", for each category', async () => {
    expect(await listed()).toEqual(['none']);
    serve();
    await downloadPlaces(corridor, ['water']);
    expect(await listed()).toEqual(['all']);
    expect(await listed(['water', 'toilets'])).toEqual(['part']);
    expect(await listed(['toilets'])).toEqual(['none']);
  });

  test('asks only for what it lacks', async () => {
    const spy = serve(node(1, 500, 20));
    await Promise.all([downloadPlaces(corridor, ['water']), downloadPlaces(corridor, ['water'])]);
    await downloadPlaces(corridorTo(5000), ['water']);
    expect(spy).toHaveBeenCalledTimes(1);
    await downloadPlaces(corridor, ['water', 'toilets']);
    expect(spy.mock.lastCall[1].body).toContain('toilets');
    expect(spy.mock.lastCall[1].body).not.toContain('water');
    expect(await listed()).toEqual(['all', 'node/1']);
  });

  test('forgets after 30 days, and frees the space', async () => {
    serve(node(1, 500, 20));
    await downloadPlaces(corridor, ['water']);
    const nowMs = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs + 29 * DAY_MS);
    expect(await placeCache.sweep()).toBeGreaterThan(0);
    expect(await listed()).toEqual(['all', 'node/1']);
    clock.mockReturnValue(nowMs + 30 * DAY_MS);
    expect(await listed()).toEqual(['none']);
    expect(await placeCache.sweep()).toBe(0);
    expect(await keyValue.keys()).toEqual([]);
  });

  test('keeps the near pieces when a later one fails, and stops asking', async () => {
    const long = corridorTo(150_000);
    const spy = answerFetchWith(() => ({ status: 504, body: '' }));
    spy.mockResolvedValueOnce(new Response(JSON.stringify({ elements: [node(1, 500, 20)] })));
    await expect(downloadPlaces(long, ['water'])).rejects.toThrow('problem.busy');
    expect(spy).toHaveBeenCalledTimes(2);
    expect(await listed(['water'], long)).toEqual(['part', 'node/1']);
  });

  test('still shows places that full storage refuses, says so, and stores them on a retry', async () => {
    serve(node(1, 500, 20));
    const full = jest.spyOn(keyValue, 'set').mockRejectedValue(new Error('disk is full'));
    await expect(downloadPlaces(corridor, ['water'])).rejects.toThrow('pois.notStored');
    expect(await listed()).toEqual(['all', 'node/1']);
    full.mockRestore();
    await downloadPlaces(corridor, ['water']);
    expect(await placeCache.sweep()).toBeGreaterThan(0);
  });

  test('treats a damaged entry as not downloaded, and clears only its own keys', async () => {
    serve(node(1, 500, 20));
    await downloadPlaces(corridor, ['water']);
    for (const key of await keyValue.keys()) await keyValue.set(key, '{"rows":[[');
    expect(await listed()).toEqual(['none']);
    await keyValue.set('v1/other', 'kept');
    await placeCache.clear();
    expect(await keyValue.keys()).toEqual(['v1/other']);
    await keyValue.remove(['v1/other']);
  });
});

test('a place mapped as a point and as a building is one, and an odd element costs only itself', async () => {
  const tags = { shop: 'bakery', name: 'Hof' };
  serve(
    node(1, 0, 0, tags),
    { type: 'way', id: 1, center: at(10, 0), tags },
    { type: 'way', id: 2, center: at(900, 0), tags },
    { type: 'way', id: 3, tags },
  );
  expect((await real.fetch(REGION, ['bakery'])).map(({ id }) => id)).toEqual(['node/1', 'way/2']);
});

test('the local version has every category, and only within the box', async () => {
  const pois = await localPlaces.fetch(REGION, POI_CATEGORIES);
  expect(new Set(pois.map(({ category }) => category))).toEqual(new Set(POI_CATEGORIES));
  expect(await localPlaces.fetch([8, 46, 9, 47], POI_CATEGORIES)).toEqual([]);
});

describe('22c: medals', () => {
  const standing = (east, fromS, toS, more = {}) =>
    Array.from({ length: toS - fromS + 1 }, (_, second) => ({ ...at(east, 0), t: fromS + second, ...more }));
  const earnedBy = async (fixes, earnedIds?) =>
    (await Promise.all(fixes.map(createMedalWatch(earnedIds)))).flat().map(({ id }) => id);

  beforeEach(() => {
    serve(node(1, 1000, 0));
    return downloadPlaces(corridor, ['water']);
  });

  test.each([
    ['120 s within 50 m', standing(1045, 0, 120), ['node/1']],
    [
      'two stays',
      [...standing(1000, 0, 300), ...standing(1500, 301, 310), ...standing(1000, 311, 600)],
      ['node/1'],
    ],
    ['a stay with hardly any fixes', [...standing(1000, 0, 0), ...standing(1000, 130, 130)], ['node/1']],
    [
      'a stay with a poor fix',
      [...standing(1000, 0, 59), ...standing(1200, 60, 60, { accuracyM: 300 }), ...standing(1000, 61, 120)],
      ['node/1'],
    ],
    ['110 s', [...standing(900, 0, 60), ...standing(1000, 61, 171), ...standing(1100, 172, 400)], []],
    ['a stay 55 m away', standing(1055, 0, 300), []],
    [
      'two short stays',
      [...standing(1000, 0, 80), ...standing(1070, 81, 90), ...standing(1000, 91, 170)],
      [],
    ],
  ])('%s', async (_, fixes, medals) => expect(await earnedBy(fixes)).toEqual(medals));

  test('a resumed ride does not earn its medal again', async () => {
    expect(await earnedBy(standing(1000, 0, 200), ['node/1'])).toEqual([]);
  });

  test('riding on reads nothing', async () => {
    const reads = jest.spyOn(keyValue, 'getMany');
    await earnedBy(Array.from({ length: 600 }, (_, t) => ({ ...at(t * 5, 0), t })));
    expect(reads).not.toHaveBeenCalled();
  });
});

describeWithShared('places from Overpass', () => {
  const recorded = (name) => answerFetchWith(() => ({ body: readFileSync(sharedPath(`replies/${name}`)) }));

  test('every category finds its places in the region, by its own query', async () => {
    answerFetchWith(overpass);
    const counts = {};
    for (const category of POI_CATEGORIES) counts[category] = (await real.fetch(REGION, [category])).length;
    expect(counts).toEqual({
      water: 85,
      fountain: 41,
      toilets: 43,
      bakery: 10,
      restaurant: 93,
      cafe: 15,
      supermarket: 24,
      bikePump: 2,
      bikeShop: 8,
      repairStation: 1,
      petrolStation: 11,
      hut: 3,
      hotel: 33,
      picnicSpot: 61,
      shelter: 5,
      swimmingSpot: 3,
      atm: 21,
      pharmacy: 6,
      hospital: 2,
      defibrillator: 190,
      bench: 611,
    });
  });

  test('buildings are in; private places, garden pools and bus shelters are out', async () => {
    answerFetchWith(overpass);
    const found = new Set((await real.fetch(REGION, POI_CATEGORIES)).map(({ id }) => id));
    const offered = readSharedJson('world/pois.json').elements.filter(({ type, id }) =>
      found.has(`${type}/${id}`),
    );
    const isUnwanted = ({ tags }) =>
      ['private', 'no'].includes(tags.access) ||
      tags.leisure === 'swimming_pool' ||
      tags.shelter_type === 'public_transport';
    expect(offered.filter(({ type }) => type === 'way').length).toBeGreaterThan(50);
    expect(offered.filter(isUnwanted)).toEqual([]);
  });

  test("the engine's own reply is read", async () => {
    recorded('overpass-local-pois.json');
    const pois = await real.fetch([8.7, 49.99, 8.73, 50.01], ['restaurant', 'pharmacy']);
    expect(new Set(pois.map(({ category }) => category))).toEqual(new Set(['restaurant', 'pharmacy']));
  });

  test('a reply that timed out is not stored as "none"', async () => {
    recorded('overpass-timeout-remark.json');
    await expect(downloadPlaces(corridor, ['water'])).rejects.toThrow('problem.timeout');
    expect(await listed()).toEqual(['none']);
  });
});
