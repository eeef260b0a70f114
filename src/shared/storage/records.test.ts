import fc from 'fast-check';

import { disk } from '@test/fakes/asyncStorage';
import { at } from '@test/support/plane';
import { sampleRide, sampleRoute, sampleStamp, sampleTrack } from '@test/support/sampleRecords';

import {
  createRecords,
  decodeTrack,
  encodeTrack,
  rideFormat,
  routeFormat,
  savedRides,
  useSavedRides,
} from '.';
import formatOne from './formatOne.fixture.json';

const routeRecords = () => createRecords('routes', routeFormat);
const rideRecords = () => createRecords('rides', rideFormat);

const snap = (value, scale) => Math.round(value * scale) / scale;
const onGrid = ({ lat, lon, ele, ...rest }) => ({
  ...rest,
  lat: snap(lat, 1e7),
  lon: snap(lon, 1e7),
  ...(ele === undefined ? {} : { ele: snap(ele, 20) }),
});
const asStored = (route) => ({
  ...route,
  points: route.points.map(onGrid),
  instructions: route.instructions.map((turn) => ({
    ...turn,
    distanceFromStartM: snap(turn.distanceFromStartM, 100),
  })),
});
const chunkKeys = () => [...disk.entries.keys()].filter((key) => key.includes('/chunk/'));
const idsOf = ({ summaries }) => summaries.map(({ id }) => id).sort();

const first = sampleRoute({ waypoints: [{ ...at(5, 5), name: '007', desc: 'Café & Bar' }] });
const second = { ...sampleRoute({ points: first.points.slice(0, 30) }), name: 'Shorter' };
const other = { ...first, ...sampleStamp('route-1/other') };

beforeEach(() => disk.reset());

test('a route reopens with its cues, names and waypoints', async () => {
  const turn = { ...first.instructions[0], type: 'roundabout', exit: 2, street: 'Äule "Nord"\n' };
  const route = { ...first, instructions: [turn, ...first.instructions.slice(1)], missingProfile: 'gravel' };
  await routeRecords().save(route);
  expect(await routeRecords().open(route.id)).toEqual(asStored(route));
});

test('any track decodes to within a centimetre and a millisecond', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const point = fc.record(
    { lat: within(90), lon: within(180), ele: within(9000), t: within(4e9) },
    { requiredKeys: ['lat', 'lon', 't'] },
  );
  const property = fc.property(fc.array(point), (track) => {
    const expected = track.map((fix) => ({ ...onGrid(fix), t: snap(fix.t, 1000) }));
    expect(decodeTrack(encodeTrack(track))).toEqual(JSON.parse(JSON.stringify(expected)));
  });
  fc.assert(property, { seed: 4, numRuns: 100 });
});

// The fixture is what the first release wrote. It is never regenerated.
test('records of format 1 open', async () => {
  disk.reset({ entries: new Map(Object.entries(formatOne.entries)) });
  expect(idsOf(await routeRecords().list())).toEqual([formatOne.route.id]);
  expect(await routeRecords().open(formatOne.route.id)).toMatchObject(formatOne.route);
  expect(await rideRecords().open(formatOne.ride.id)).toMatchObject(formatOne.ride);
});

test('13e: 30 rides of six hours and the longest route reopen after a restart', async () => {
  const track = sampleTrack(21_600);
  const points = Array.from({ length: 256_000 }, (_, index) =>
    at((index % 2000) * 90, index, 400 + (index % 50)),
  );
  const waypoints = points
    .slice(0, 1000)
    .map((point) => ({ ...point, name: 'Hut', desc: '山'.repeat(1000) }));
  for (let day = 0; day < 30; day++) await rideRecords().save(sampleRide({ id: `day-${day}`, track }));
  await routeRecords().save({ ...first, points, waypoints });
  disk.restart();

  const { summaries } = await rideRecords().list();
  expect(summaries).toHaveLength(30);
  expect(disk.readKeys.filter((key) => key.includes('/chunk/'))).toEqual([]);
  for (const { id } of summaries) {
    const reopened = (await rideRecords().open(id)).track;
    expect([reopened.length, reopened.at(-1)]).toEqual([track.length, onGrid(track.at(-1))]);
  }
  const route = await routeRecords().open(first.id);
  expect([route.points.length, route.points.at(-1)]).toEqual([points.length, onGrid(points.at(-1))]);
  expect(route.waypoints).toEqual(waypoints);
  expect([...disk.entries.values()].filter((value) => Buffer.byteLength(value) >= 500_000)).toHaveLength(0);
});

describe.each(['android', 'ios'])('on %s', (system) => {
  const changes = [
    ['saving a new route', null, (routes) => routes.save(first), first],
    ['replacing a route', first, (routes) => routes.save(second), second],
    ['renaming', first, (routes) => routes.amend(first.id, { name: 'New' }), { ...first, name: 'New' }],
    ['removing', first, (routes) => routes.remove(first.id), null],
  ];
  const failures = [
    ['one write fails', (failing) => (number) => number === failing],
    ['the writes stop', (failing) => (number) => number >= failing],
  ];

  async function expectStored(routes, route) {
    const listing = await routes.list();
    expect([idsOf(listing), listing.unreadableIds]).toEqual([route ? [route.id, other.id] : [other.id], []]);
    for (const kept of route ? [route, other] : [other])
      expect(await routes.open(kept.id)).toEqual(asStored(kept));
  }

  describe.each(failures)('when %s, at each write in turn', (_, failsFrom) => {
    test.each(changes)('%s happens wholly or not at all', async (_, before, change, after) => {
      for (let failing = 0, wasReached = true; wasReached; failing++) {
        disk.reset({ system });
        const routes = routeRecords();
        for (const route of before ? [before, other] : [other]) await routes.save(route);
        Object.assign(disk, { writeCount: 0, failsWrite: failsFrom(failing) });
        const outcome = await change(routes).then(
          () => after,
          () => before,
        );
        wasReached = disk.writeCount > failing;

        await expectStored(routes, outcome);
        disk.restart();
        await expectStored(routeRecords(), outcome);
        const revisions = new Set(chunkKeys().map((key) => key.replace(/[^/]+$/, '')));
        expect(revisions.size).toBe(outcome ? 2 : 1);
      }
    });
  });

  test('13d: with the storage full a save fails with the cause, and Retry leaves one ride', async () => {
    disk.reset({ system, isFull: true });
    await useSavedRides.getState().refresh();
    await expect(savedRides.save(sampleRide())).rejects.toThrow(
      system === 'ios' ? 'storage.writeFailed' : 'storage.full',
    );
    expect(useSavedRides.getState().summaries).toEqual([]);
    disk.isFull = false;
    await Promise.all([savedRides.save(sampleRide()), savedRides.save(sampleRide())]);
    expect(idsOf(useSavedRides.getState())).toEqual(['ride-1']);
    disk.restart();
    expect(idsOf(await rideRecords().list())).toEqual(['ride-1']);
  });
});

describe('damage', () => {
  const indexKey = `v1/routes/index/${first.id}`;
  beforeEach(async () => {
    for (const route of [first, other]) await routeRecords().save(route);
  });

  test.each([
    ['is cut off', () => disk.entries.set(indexKey, disk.entries.get(indexKey).slice(0, 50))],
    ['has another shape', () => disk.entries.set(indexKey, '{"summary":{"id":"route-1"}}')],
    ['is too large to read', () => disk.entries.set(indexKey, 'x'.repeat(3e6))],
    ['cannot be read', () => (disk.failsRead = (key) => key === indexKey)],
  ])('an index entry that %s hides no other, and is kept until it is removed', async (_, damage) => {
    const keys = chunkKeys();
    damage();
    const routes = routeRecords();
    const listing = await routes.list();
    expect([idsOf(listing), listing.unreadableIds, chunkKeys()]).toEqual([[other.id], [first.id], keys]);
    await routes.remove(first.id);
    expect((await routes.list()).unreadableIds).toEqual([]);
    expect(chunkKeys()).toHaveLength(keys.length / 2);
  });

  test.each([
    ['missing', (key) => disk.entries.delete(key)],
    ['changed', (key) => disk.entries.set(key, disk.entries.get(key).replace(/.$/, 'A'))],
  ])('a %s chunk is reported, not opened as another route', async (_, damage) => {
    damage(chunkKeys()[0]);
    await expect(routeRecords().open(first.id)).rejects.toThrow('storage.damaged');
    expect((await routeRecords().open(other.id)).id).toBe(other.id);
  });

  test('a read error is not an empty list, and changes nothing', async () => {
    Object.assign(disk, { failsRead: () => true, writeCount: 0 });
    await useSavedRides.getState().refresh();
    expect(useSavedRides.getState().status).toBe('failed');
    await expect(routeRecords().list()).rejects.toThrow('storage.readFailed');
    await expect(routeRecords().open(first.id)).rejects.toThrow('storage.readFailed');
    expect(disk.writeCount).toBe(0);
  });
});
