import fc from 'fast-check';

import { at } from '@test/support/plane';
import { expectNear, LINE, planned, scenario } from '@test/support/scenario';

const START_T = 1_800_000_000;
const [HOUR, YEAR] = [3600, 31_536_000];
const route = planned(LINE, [[900, 'left']]);
const fixAt = (second, t) => ({ t, ...at(5 * second, 0), speedMps: 5, courseDeg: 90 });
const from =
  (first, errorS, last = Infinity) =>
  (second) =>
    second >= first && second <= last ? errorS : 0;
const right = () => 0;

/** Rides seconds `first` to `last`. Each clock is wrong by what its function says; a replay has no phone's. */
async function rideOn(ride, stampError, phoneError, first = 0, last = 200) {
  for (let second = first; second <= last; second++) {
    const nowS = phoneError && START_T + second + phoneError(second);
    await ride.runner.feed([fixAt(second, START_T + second + stampError(second))], nowS);
    if (phoneError) await ride.runner.tick(nowS + 0.5);
  }
  return ride;
}

function expectWhole(ride, lostS = 3) {
  expectNear(ride.view.progressM, 1000, 3);
  expectNear(ride.view.distanceM, 1000, 25);
  expectNear(ride.view.movingTimeS, 200, lostS);
  expect(ride.view).toMatchObject({ state: 'navigating', isWeakSignal: false });
  expect(ride.events.filter(({ type }) => type !== 'cue')).toEqual([]);
  const { points, gaps } = ride.runner.track();
  expect([gaps, points.filter(({ t }, index) => t <= points[index - 1]?.t)]).toEqual([[], []]);
}

const FAULTS = [
  ['one fix a year ahead', from(50, YEAR, 50)],
  ['one fix an hour ahead', from(50, HOUR, 50)],
  ['one fix 20 s ahead', from(50, 20, 50)],
  ['one fix in milliseconds', from(50, 999 * START_T, 50)],
  ['one fix beyond all dates', from(50, 1e300, 50)],
  ['one fix with no time', from(50, NaN, 50)],
  ['one fix from 1970', from(50, -START_T, 50)],
  ['the first fix a year ahead', from(0, YEAR, 0)],
  ['the second fix a year ahead', from(1, YEAR, 1)],
  ['twenty fixes a year ahead', from(50, YEAR, 69)],
  ['every tenth fix a year ahead', (second) => (second % 10 === 3 ? YEAR : 0)],
  ['all stamps an hour ahead from mid-ride', from(50, HOUR)],
  ['all stamps an hour back from mid-ride', from(50, -HOUR)],
  ['all stamps 40 s back from mid-ride', from(50, -40)],
  ['all stamps twenty years back', from(0, -20 * YEAR)],
];

test.each(FAULTS)('on a phone, %s changes neither the ride nor its date', async (_, stampError) => {
  const ride = await rideOn(scenario(route), stampError, right);
  expectWhole(ride);
  expect(ride.said).toHaveLength(3);
  for (const { t } of ride.runner.track().points) expectNear(t, START_T + 100, 102);
});

test.each(FAULTS)('in a replay, %s does not change the ride', async (_, stampError) => {
  const ride = await rideOn(scenario(route), stampError);
  expectWhole(ride);
  expect(ride.said).toHaveLength(3);
});

describe.each([
  ['the phone’s clock alone', false],
  ['the clock that stamps the fixes too', true],
])('setting %s', (_, isShared) => {
  test.each([HOUR, -HOUR, 90, -90, YEAR, -YEAR])('by %d s does not change the ride', async (errorS) => {
    const error = from(50, errorS);
    const ride = await rideOn(scenario(route), isShared ? error : right, error);
    expectWhole(ride);
    expect(ride.said).toHaveLength(3);
  });
});

test('a clock that is set back and then put right is followed again', async () => {
  const error = from(50, -HOUR, 120);
  const ride = await rideOn(scenario(route), error, error);
  expectWhole(ride);
  expect(ride.view.t).toBe(START_T + 200);
});

test.each([5, 15, 60])('the last %d fixes, delivered again, are ignored', async (count) => {
  const ride = await rideOn(scenario(route), right, undefined, 0, 100);
  for (let second = 101 - count; second <= 100; second++) {
    await ride.runner.feed([fixAt(second, START_T + second)]);
    expectNear(ride.view.progressM, 500, 1);
  }
  expectWhole(await rideOn(ride, right, undefined, 101), 0);
});

test('a stamp in the future neither finishes a ride that has arrived nor times a request out', async () => {
  const arrived = scenario(planned('0,0 300,0'));
  await arrived.go('0,0 300,0');
  await arrived.stand(60);
  await arrived.feed(arrived.fix(300, 0, { t: YEAR, speedMps: 0 }));
  expect(arrived.view.state).toBe('paused');

  const lost = scenario(route, { router: () => new Promise(() => {}) });
  await lost.go('0,0 100,0 100,55');
  await lost.feed(lost.fix(100, 60, { t: YEAR }));
  expect(lost.view.state).toBe('rerouting');
});

test.each([
  ['before', from(50, -HOUR)],
  ['during', from(101, -HOUR)],
])('a clock set back %s a kill does not stall the restored ride', async (_, error) => {
  const { runner } = await rideOn(scenario(route), error, error, 0, 100);
  const resume = JSON.parse(JSON.stringify({ snapshot: runner.snapshot(), track: runner.track() }));
  expectWhole(await rideOn(scenario(route, { resume }), error, error, 101));
});

test('a snapshot without a clock shift still opens', async () => {
  const { runner } = await rideOn(scenario(route), right, right, 0, 100);
  const { clockShiftS, ...snapshot } = runner.snapshot();
  expectWhole(
    await rideOn(scenario(route, { resume: { snapshot, track: runner.track() } }), right, right, 101),
  );
});

test('whatever the clocks did, guidance has the rider again within two minutes', async () => {
  const errorS = fc.oneof(fc.integer({ min: -200, max: 200 }), fc.integer({ min: -YEAR, max: YEAR }));
  const spell = fc.tuple(fc.nat(70), errorS, fc.constantFrom(0, 1, 2, 8, Infinity));
  const clock = fc
    .array(spell, { maxLength: 4 })
    .map(
      (spells) => (second) =>
        spells.reduce((sum, [first, byS, forS]) => sum + from(first, byS, first + forS)(second), 0),
    );
  await fc.assert(
    fc.asyncProperty(clock, fc.option(clock, { nil: undefined }), async (stampError, phoneError) => {
      const ride = await rideOn(scenario(route), stampError, phoneError);
      expectNear(ride.view.progressM, 1000, 3);
      const { points } = ride.runner.track();
      expect(points.filter(({ t }, index) => t <= points[index - 1]?.t)).toEqual([]);
    }),
    { seed: 8, numRuns: 60 },
  );
});
