import { gainOf } from '@core/elevation';
import { finish } from '@core/job';
import { at } from '@test/support/plane';
import { expectNear, LINE, planned, scenario, SEEDS, SPUR, track } from '@test/support/scenario';
import { gaussian, seededRandom } from '@tools/measure/noise';

const line = track(LINE);
const pausedAt = (ride) => ride.log.flatMap(({ state, t }) => (state === 'paused' ? [t] : []));

test.each([
  ['14a: a flat hour', () => 500, 0, 30],
  ['14b: three hills', (east) => 600 - Math.abs(100 - (Math.min(east, 12_000) % 4000) / 20), 300, 30],
])('%s with 3 m of altitude noise', async (_, heightAt, gainM, toleranceM) => {
  for (const seed of SEEDS.slice(0, 2)) {
    const random = seededRandom(seed);
    const ride = scenario(line);
    await ride.go('0,0 18000,0', {
      change: (east) => ({ altitudeM: heightAt(east) + 3 * gaussian(random) }),
    });
    expectNear(finish(gainOf(ride.runner.track())), gainM, toleranceM);
  }
});

test('16a, 16b: time left follows the gain that is left, and a rest leaves it as it was', async () => {
  const ride = scenario(track('0,0,400 18000,0,700 36000,0,700'));
  expectNear(ride.view.leftS / 60, 150, 1);
  await ride.go('0,0 18000,0', { speedMps: 18_000 / 5400, seconds: 3 });
  expectNear(ride.view.leftS / 60, 60, 2);
  await ride.stand(1200, 3);
  expectNear(ride.view.leftS / 60, 60, 2);
});

test.each([false, true])('16c: the estimate learns a faster pace (bare fixes: %s)', async (isBare) => {
  const ride = scenario(track('0,0 36000,0'), { isBare });
  await ride.go('0,0 12000,0', { speedMps: 24 / 3.6 });
  const { leftS } = ride.view;
  expectNear(leftS / 60, 65, 5);
  await ride.stand(90, 3);
  expectNear(ride.view.leftS, leftS, 60);
});

describe.each([false, true])('bare fixes: %s', (isBare) => {
  test('17a: auto-pause', async () => {
    for (const seed of SEEDS.slice(0, 5)) {
      const ride = scenario(line, { isBare, seed });
      await ride.go('0,0 3000,0');
      await ride.stand(300, 3);
      await ride.go('to 6000,0');
      expectNear(pausedAt(ride)[0] - 601, 31, 2);
      expectNear(pausedAt(ride).at(-1) - 901, 1, isBare ? 2 : 1);
      expectNear(ride.view.movingTimeS, 1217.5, 17.5);
      expectNear(ride.view.distanceM, 6000, 60);
    }
  });

  test('17b: neither pushing nor a red light pauses', async () => {
    const ride = scenario(line, { isBare });
    await ride.go('0,0 500,0');
    await ride.stand(25, 3);
    await ride.go('to 1000,0');
    await ride.go('to 1200,0', { speedMps: 3 / 3.6 });
    expect(pausedAt(ride)).toEqual([]);
  });

  test('17c: a pause by hand holds while moving, and breaks the track', async () => {
    const ride = scenario(line, { isBare });
    await ride.go('0,0 1000,0');
    await ride.runner.pause();
    await ride.go('to 1000,500 3000,500 3000,0');
    expect(ride.view.state).toBe('paused');
    await ride.runner.resume();
    await ride.go('to 4000,0');
    expectNear(ride.view.progressM, 4000, 5);
    await ride.runner.stop();
    expectNear(ride.view.distanceM, 2000, 10);
    expectNear(ride.view.movingTimeS, 400, 2);
    const { points, gaps } = ride.runner.track();
    expect(gaps.map((gap) => points[gap].t - points[gap - 1].t)).toEqual([601]);
    expect([...ride.requests, ...ride.said]).toEqual([]);
  });

  test('standing for three minutes after arriving finishes the ride', async () => {
    const ride = scenario(track('0,0 1000,0'), { isBare });
    await ride.go('0,0 500,0');
    await ride.stand(400, 3);
    await ride.go('to 1000,0 1000,300');
    await ride.stand(170, 3);
    expect(ride.view).toMatchObject({ hasArrived: true, next: null, state: 'paused' });
    await ride.stand(20, 3);
    expect(ride.events.map(({ type }) => type)).toEqual(['arrive', 'finished']);
    expectNear(ride.view.distanceM, 1300, 40);
  });

  test.each([0, 5, 10])('bends do not shorten a ride, nor does %d m of noise lengthen it', async (noiseM) => {
    const stairs = Array.from(
      { length: 31 },
      (_, at) => `${100 * Math.ceil(at / 2)},${100 * Math.floor(at / 2)}`,
    ).join(' ');
    const ride = scenario(planned(stairs), { isBare, noiseM });
    await ride.go(stairs);
    expectNear(ride.view.distanceM, 3000, noiseM > 5 ? 90 : 45);
  });
});

test('a receiver that falls silent after the arrival finishes the ride too', async () => {
  const ride = scenario(track('0,0 1000,0'));
  await ride.go('0,0 1000,0');
  await ride.runner.tick(ride.t + 170);
  expect(ride.view.state).toBe('navigating');
  await ride.runner.tick(ride.t + 180);
  expect(ride.view.state).toBe('finished');
});

test('a phone that reports every speed as 0 still rides', async () => {
  const ride = scenario(planned(LINE, [[900, 'left']]));
  await ride.go('0,0 1000,0', { change: () => ({ speedMps: 0, courseDeg: 0 }) });
  expect(pausedAt(ride)).toEqual([]);
  expectNear(ride.view.speedMps, 5, 0.2);
  expectNear(ride.view.distanceM, 1000, 20);
  expect(ride.of('cue')).toHaveLength(3);
});

describe('after the app was killed', () => {
  const revive = (ride, seconds) => {
    const resume = JSON.parse(
      JSON.stringify({ snapshot: ride.runner.snapshot(), track: ride.runner.track() }),
    );
    return scenario(JSON.parse(JSON.stringify(ride.view.route)), { resume, t: ride.t + seconds });
  };

  test('13b: the homeward pass, the totals and a pause come back', async () => {
    const ride = scenario(track(SPUR));
    await ride.go('0,0 3000,0 2000,0');
    await ride.runner.pause();
    const revived = revive(ride, 120);
    expect(revived.view).toMatchObject({ state: 'paused', progressM: ride.view.progressM, movingTimeS: 800 });
    await revived.runner.resume();
    revived.position = [2000, 0];
    await revived.stand(5);
    expectNear(revived.view.leftM, 2000, 5);
    await revived.go('to 0,0');
    expect(revived.events.map(({ type }) => type)).toEqual(['arrive']);
  });

  test('13b: a way back to the line comes back as such', async () => {
    const ride = scenario(track(LINE));
    await ride.go('0,0 1000,0 1000,55');
    const revived = revive(ride, 5);
    await revived.go('1000,60 1000,200');
    expect(revived.requests[0].targets[0][1]).toBeCloseTo(0);
    expect(revived.requests[0].targets[0][0]).toBeGreaterThanOrEqual(ride.requests[0].targets[0][0]);
  });

  test('13c: a day and 30 km later, neither is added', async () => {
    const ride = scenario(line, { isOnline: false });
    await ride.go('0,0 1000,0');
    const revived = revive(ride, 14 * 3600);
    await revived.feed({ t: revived.t, ...at(0, 30_000) });
    expect(revived.view).toMatchObject({ distanceM: expect.closeTo(1000, -1), movingTimeS: 200 });
  });

  test('a snapshot of another format is refused', () => {
    const resume = {
      snapshot: { ...scenario(line).runner.snapshot(), version: 2 },
      track: { points: [], gaps: [] },
    };
    expect(() => scenario(line, { resume })).toThrow();
  });
});
