import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { keyValue } from '@shared/storage';
import { newStamp } from '@shared/utils';
import { at, through } from '@test/support/plane';

import { eraseJournal, readJournals } from './journalReader.repository';
import { createJournalWriter } from './journalWriter.repository';

const routeTo = (eastM) =>
  finish(
    assembleRoute({
      ...newStamp(),
      name: `To ${eastM}`,
      source: 'gpx',
      profile: 'trekking',
      points: through(
        [
          [0, 0],
          [eastM, 0],
        ],
        500,
      ),
    }),
  );

const route = routeTo(20_000);
const set = keyValue.set;
const timesOf = ({ points }) => points.map(({ t }) => t);
const upTo = (count) => Array.from({ length: count }, (_, t) => t);

function rideOf(id = 'ride', track = { points: [], gaps: [] }, write = createJournalWriter()) {
  return {
    track,
    async ride(seconds, { line = route, isAfterGap = false } = {}) {
      if (isAfterGap && track.points.length > 0) track.gaps.push(track.points.length);
      for (let second = 0; second < seconds; second++) {
        const t = (track.points.at(-1)?.t ?? -1) + 1;
        track.points.push({ ...at(5 * t, 0), t });
      }
      const count = track.points.length;
      const notes = { id, name: 'Evening', isSimulated: false, isFinished: false, medalPlaces: [] };
      return write({
        notes: { ...notes, startedAtS: 0, notedAtS: count, distanceM: 5 * count, movingTimeS: count },
        track,
        guidance: { route: line, snapshot: { count, line: line.name } },
      });
    },
  };
}

const keysWith = async (part) => (await keyValue.keys()).filter((key) => key.includes(part));
const tear = async (key) => set(key, (await keyValue.get(key)).slice(0, 40));

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

test('a ride comes back with its track, gaps, route and snapshot, and goes on from there', async () => {
  const first = rideOf();
  await first.ride(300);
  await first.ride(410, { isAfterGap: true });
  const [found] = await readJournals();
  expect(found.guidance).toMatchObject({ route: { id: route.id }, snapshot: { count: 710 } });
  expect(found.guidance.route.points).toHaveLength(route.points.length);

  const second = rideOf('ride', found.track, createJournalWriter(found.mark));
  await second.ride(250, { line: found.guidance.route, isAfterGap: true });
  const [again] = await readJournals();
  expect(timesOf(again.track)).toEqual(upTo(960));
  expect(again.track.gaps).toEqual([300, 710]);
  expect(await keysWith('ridden/index')).toHaveLength(1);
});

test('18b: hour ten writes no more than the first minutes, and no page twice', async () => {
  const writes = jest.spyOn(keyValue, 'set');
  const { ride } = rideOf();
  const longestIn = async (seconds) => {
    const from = writes.mock.calls.length;
    for (let second = 0; second < seconds; second += 5) await ride(5);
    return Math.max(...writes.mock.calls.slice(from).map(([, text]) => text.length));
  };
  const early = await longestIn(300);
  await ride(9 * 3600);
  expect(await longestIn(300)).toBeLessThan(early * 1.1);
  const pages = writes.mock.calls.map(([key]) => key).filter((key) => key.includes('page'));
  expect(new Set(pages).size).toBe(pages.length);
});

test('13c: a half-written last record costs only that record, also when it named a new route', async () => {
  const { ride } = rideOf();
  await ride(600);
  const writes = jest.spyOn(keyValue, 'set');
  await ride(5, { line: routeTo(3000) });
  await tear(writes.mock.lastCall[0]);
  const [found] = await readJournals();
  expect(timesOf(found.track)).toEqual(upTo(600));
  expect(found.guidance.route.id).toBe(route.id);
});

test('reroutes leave at most two routes on the disk', async () => {
  const { ride } = rideOf();
  for (const eastM of [1000, 2000, 3000, 4000]) await ride(5, { line: routeTo(eastM) });
  expect(await keysWith('ridden/index')).toHaveLength(2);
  expect((await readJournals())[0].guidance.route.name).toBe('To 4000');
});

test('a damaged page becomes a gap, and damaged tails leave the full pages to save', async () => {
  const { ride } = rideOf();
  await ride(500);
  await ride(500);
  await tear('v1/journal/ride/page.1');
  const [holed] = await readJournals();
  expect([holed.track.points.length, holed.track.gaps]).toEqual([700, [300]]);

  await Promise.all((await keysWith('tail')).map(tear));
  const [{ notes, track, guidance }] = await readJournals();
  expect([track.points.length, notes.isFinished, notes.movingTimeS, guidance]).toEqual([
    600,
    true,
    598,
    null,
  ]);
  expect(notes.distanceM).toBeCloseTo(598 * 5, -1);
});

test('a read error is not taken for "no ride", and erases nothing', async () => {
  await rideOf().ride(10);
  for (const read of ['keys', 'getMany', 'get']) {
    jest.spyOn(keyValue, read).mockRejectedValueOnce(new Error('I/O'));
    await expect(readJournals()).rejects.toThrow();
  }
  expect((await readJournals())[0].guidance).not.toBeNull();
});

test('erasing one ride leaves nothing of it, and all of another', async () => {
  await rideOf('old').ride(400);
  await rideOf('new').ride(500);
  expect((await readJournals()).map(({ notes }) => notes.id)).toEqual(['new', 'old']);
  await eraseJournal('new');
  expect(await keysWith('new')).toEqual([]);
  expect((await readJournals())[0].track.points).toHaveLength(400);
});

test('whichever writes fail or tear, what was reported as stored comes back, with its own route', async () => {
  const lines = [route, routeTo(1000), routeTo(2000)];
  const steps = fc.record({ seconds: fc.integer({ min: 1, max: 400 }), line: fc.constantFrom(...lines) });
  const fates = fc.constantFrom('written', 'written', 'written', 'written', 'written', 'refused', 'torn');
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 1 }), fc.infiniteStream(fates), async (plan, fate) => {
      await AsyncStorage.clear();
      jest.spyOn(keyValue, 'set').mockImplementation(async (key, text) => {
        const { value } = fate.next();
        if (value !== 'refused') await set(key, value === 'torn' ? text.slice(0, text.length / 2) : text);
        if (value !== 'written') throw new Error('database or disk is full');
      });
      const { ride, track } = rideOf();
      let storedCount = 0;
      for (const { seconds, line } of plan)
        if (await ride(seconds, { line })) storedCount = track.points.length;
      const [found] = await readJournals();
      const count = found?.track.points.length ?? 0;
      expect(count).toBeGreaterThanOrEqual(storedCount);
      if (found) expect(timesOf(found.track)).toEqual(upTo(count));
      if (found?.guidance)
        expect(found.guidance.snapshot).toEqual({ count, line: found.guidance.route.name });
    }),
    { seed: 13, numRuns: 60 },
  );
});
