import fc from 'fast-check';

import { createLocalLiveStatus } from '@features/liveStatus/services/localLiveStatus.service';
import { keyValue } from '@shared/storage';
import { disk } from '@test/fakes/asyncStorage';
import { at } from '@test/support/plane';
import { answer, expectNear, track } from '@test/support/scenario';
import { silentDeps } from '@tools/bike/replayRide';

import { readJournals } from './journalReader.repository';
import { createJournalWriter } from './journalWriter.repository';
import { createReportedRide, newNotes } from './reportedRide.service';
import { useRide } from '../store/rideStore';

const route = track('0,0 30000,0', { stepM: 400 });
const router = { route: async (points) => [answer(points)] };
const set = keyValue.set;
const settle = () => new Promise(setImmediate);

/** Every 150 s the rider strays, so that the journal has a new route to keep. */
const fixAt = (t) => ({ t, ...at(10 * t, t % 150 > 140 ? 60 : 0), speedMps: 10, courseDeg: 90 });

/** Starts the app's ride, from the journal if there is one. */
async function launch(onEnd = async () => {}) {
  const [found] = await readJournals();
  const deps = { ...silentDeps(router), liveStatus: createLocalLiveStatus(), follow: async () => [], onEnd };
  const start = found
    ? { ...found.guidance, notes: found.notes, resume: { ...found.guidance, track: found.track } }
    : { route, notes: newNotes(route, false) };
  const { runner } = createReportedRide(deps, { ...start, writeJournal: createJournalWriter(found?.mark) });
  await settle();
  return runner;
}

beforeEach(() => disk.reset());
afterEach(() => jest.restoreAllMocks());

test.each(['android', 'ios'])(
  'on %s, kills at any write lose 15 s each at most, and the ride goes on',
  async (system) => {
    const kill = fc.record({ atWrite: fc.nat(70), share: fc.constantFrom(0, 0.5, 1) });
    await fc.assert(
      fc.asyncProperty(fc.array(kill, { minLength: 1, maxLength: 3 }), async (kills) => {
        disk.reset({ system });
        let runner = await launch();
        let t = 0;
        await runner.feed([fixAt(t++), fixAt(t++)]);
        for (const { atWrite, share } of kills) {
          let writesLeft = atWrite;
          // The last write gets this share of its text to the disk, and nothing follows it.
          const writes = jest.spyOn(keyValue, 'set').mockImplementation(async (key, text) => {
            if (writesLeft-- > 0) return set(key, text);
            if (share > 0) await set(key, text.slice(0, share * text.length));
            disk.failsWrite = () => true;
            throw new Error('Killed');
          });
          while (writesLeft >= 0) await runner.feed([fixAt(t++)]);
          await settle();
          const ridden = runner.track().points;
          writes.mockRestore();
          disk.restart();

          runner = await launch();
          const keptTimes = runner.track().points.map((point) => point.t);
          expect(keptTimes).toEqual(ridden.slice(0, keptTimes.length).map((point) => point.t));
          expect(t - (keptTimes.at(-1) ?? 0)).toBeLessThanOrEqual(15);
        }
        for (const endT = 150 * Math.ceil(t / 150) + 60; t <= endT;) await runner.feed([fixAt(t++)]);
        expect(runner.view().state).toBe('navigating');
        expectNear(runner.view().leftM, 30_000 - 10 * (t - 1), 20);
        expectNear(runner.view().movingTimeS, t - 1, 5);
      }),
      { seed: 4, numRuns: 10 },
    );
  },
);

test.each(['android', 'ios'])(
  'on %s, once the disk works again the whole ride is stored and can be resumed',
  async (system) => {
    const spell = fc.tuple(fc.nat(400), fc.nat(300));
    await fc.assert(
      fc.asyncProperty(fc.array(spell, { minLength: 1, maxLength: 3 }), async (spells) => {
        disk.reset({ system, isFull: spells[0][0] < 100 });
        const runner = await launch();
        for (let t = 0; t < 800; t++) {
          disk.isFull = spells.some(([fromT, forS]) => t >= fromT && t < fromT + forS);
          await runner.feed([fixAt(t)]);
        }
        expect(useRide.getState().isJournalFailing).toBe(false);
        disk.restart();
        const resumed = await launch();
        expect(runner.track().points.length - resumed.track().points.length).toBeLessThanOrEqual(5);
        expectNear(resumed.view().leftM, runner.view().leftM, 50);
        expect(
          (await keyValue.keys()).filter((key) => key.includes('ridden/index')).length,
        ).toBeLessThanOrEqual(2);
      }),
      { seed: 5, numRuns: 4 },
    );
  },
);

test('a ride that was never stored still ends with its whole track', async () => {
  disk.isFull = true;
  const onEnd = jest.fn(async () => {});
  const runner = await launch(onEnd);
  for (let t = 0; t <= 100; t++) await runner.feed([fixAt(t)]);
  expect(useRide.getState().isJournalFailing).toBe(true);
  await runner.stop();
  const [[{ notes, track: ridden }]] = onEnd.mock.calls;
  expect([notes.distanceM, ridden.points.length]).toEqual([expect.closeTo(1000, 0), 101]);
});
